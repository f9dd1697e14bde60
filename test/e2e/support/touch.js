// Playwright's touchscreen has one finger and no hold, so these use the DevTools protocol.
import { setTimeout as delay } from "node:timers/promises";

const TAP_GUARD_MS = 300;
const TAP_GUARD_MARGIN_MS = 30;
const touchscreens = new WeakMap();

/**
 * @typedef {import("@playwright/test").Locator | { x: number, y: number }} TouchTarget
 * @typedef {object} TouchOptions
 * @property {number} [fingerId] Identifies one of several simultaneous touches; default 0.
 * @property {number} [timestampMs] The event's time since the Unix epoch; default now.
 */

function getTouchscreen(page) {
  if (!touchscreens.has(page)) {
    const sessionPromise = page.context().newCDPSession(page);
    touchscreens.set(page, { sessionPromise, fingers: new Map(), timestampMs: 0, lastTap: null });
  }
  return touchscreens.get(page);
}

async function dispatchTouch(page, type, touchPoints, timestampMs) {
  const touchscreen = getTouchscreen(page);
  // An earlier explicit timestamp may be ahead of the clock, and event time never runs backward.
  touchscreen.timestampMs = timestampMs ?? Math.max(Date.now(), touchscreen.timestampMs);
  const timestamp = touchscreen.timestampMs / 1000;
  const session = await touchscreen.sessionPromise;
  await session.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp });
}

async function setFingerPosition(page, type, target, { fingerId = 0, timestampMs } = {}) {
  const { fingers } = getTouchscreen(page);
  fingers.set(fingerId, { id: fingerId, ...(await getCenter(target)) });
  await dispatchTouch(page, type, [...fingers.values()], timestampMs);
}

/** Returns the center of a locator in CSS pixels; a point is returned unchanged. */
export async function getCenter(target) {
  if (!target.boundingBox) return target;
  await target.waitFor();
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Locates a key by its character ("a", "7", " ") or by its test id's suffix ("speak"). */
export function getKey(page, key) {
  const name = key.length === 1 ? key.toUpperCase().replace(" ", "space") : key;
  // A screen under the current one may hold the same key.
  return page.getByTestId(`key-${name}`).filter({ visible: true }).last();
}

/** @type {(page: object, target: TouchTarget, options?: TouchOptions) => Promise<void>} */
export function touchDown(page, target, options) {
  return setFingerPosition(page, "touchStart", target, options);
}

/** @type {(page: object, target: TouchTarget, options?: TouchOptions) => Promise<void>} */
export function touchMove(page, target, options) {
  return setFingerPosition(page, "touchMove", target, options);
}

/** Lifts one finger where it is; the others stay down. */
export async function touchUp(page, { fingerId = 0, timestampMs } = {}) {
  const { fingers } = getTouchscreen(page);
  const finger = fingers.get(fingerId);
  if (!finger) throw new Error(`fingerId ${fingerId} is not down`);
  fingers.delete(fingerId);
  await dispatchTouch(page, "touchEnd", [finger], timestampMs);
}

/** @type {(page: object, target: TouchTarget, options?: TouchOptions) => Promise<void>} */
export async function tapTarget(page, target, options) {
  await touchDown(page, target, options);
  await touchUp(page, options);
}

/** Taps a key (see `getKey`) at once, even within the Tap Guard interval. */
export async function tapKey(page, key, options) {
  await tapTarget(page, getKey(page, key), options);
  const touchscreen = getTouchscreen(page);
  const timestampMs = Math.max(Date.now(), touchscreen.timestampMs);
  touchscreen.lastTap = { key: key.toUpperCase(), timestampMs };
}

/** Taps each character of `text`. A repeated key first waits out the default Tap Guard. */
export async function spellText(page, text, { fingerId } = {}) {
  for (const character of text.toUpperCase()) {
    const { lastTap } = getTouchscreen(page);
    if (lastTap?.key === character) {
      const guardEndMs = lastTap.timestampMs + TAP_GUARD_MS + TAP_GUARD_MARGIN_MS;
      await delay(Math.max(0, guardEndMs - Date.now()));
    }
    await tapKey(page, character, { fingerId });
  }
}
