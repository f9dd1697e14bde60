import { act, screen } from "@testing-library/react-native";

import { advanceTime } from "./app";
import { getTestRect } from "./layout";

const PAST_TAP_GUARD_MS = 350;

/** Finds a key by its character ("a", " ") or by the suffix of its test id ("speak"). */
export function getKey(key) {
  const id = key.length === 1 ? key.toUpperCase().replace(" ", "space") : key;
  return screen.getByTestId(`key-${id}`);
}

function createTouchEvent(key, identifier) {
  const { left, top, width, height } = getTestRect(getKey(key).props);
  const touch = { identifier, pageX: left + width / 2, pageY: top + height / 2 };
  return { nativeEvent: { changedTouches: [touch], timestamp: Date.now() }, preventDefault() {} };
}

const getSurfaceProps = () => screen.getByTestId("touch-surface").props;

function sendTouchStart(event) {
  return act(async () => {
    if (getSurfaceProps().onStartShouldSetResponder(event))
      getSurfaceProps().onResponderStart(event);
  });
}

const sendTouchEnd = (event) => act(async () => getSurfaceProps().onResponderEnd(event));

export const touchDown = (key, fingerId = 0) => sendTouchStart(createTouchEvent(key, fingerId));

export function touchMove(key, fingerId = 0) {
  return act(async () => getSurfaceProps().onResponderMove(createTouchEvent(key, fingerId)));
}

export const touchUp = (key, fingerId = 0) => sendTouchEnd(createTouchEvent(key, fingerId));

/** Touches and lifts without advancing the clock. */
export async function tapKeyNow(key) {
  const event = createTouchEvent(key, 0);
  await sendTouchStart(event);
  await sendTouchEnd(event);
}

/** Taps each key, and after each advances the clock past the default Tap Guard. */
export async function tapKeys(...keys) {
  for (const key of keys) {
    await tapKeyNow(key);
    await advanceTime(PAST_TAP_GUARD_MS);
  }
}

/** Selects the keys before React renders again, as fingers that land in one event do. */
export function selectKeysTogether(...keys) {
  const handlers = keys.map((key) => getKey(key).props.onAccessibilityTap);
  return act(async () => handlers.forEach((selectKey) => selectKey()));
}

export const spellText = (text) => tapKeys(...text);

function collectText(node) {
  return typeof node === "string" ? node : node.children.map(collectText).join("");
}

export const getMessageText = () => collectText(screen.getByTestId("message-text"));

/** Returns the texts that the fake system voice has spoken, oldest first. */
export const listSpokenTexts = ({ speech }) => speech.utterances.map(({ text }) => text);

/** Presses and releases a key of the fake hardware keyboard. */
export function pressHardwareKey({ keyboard }, key) {
  return act(async () => {
    keyboard.emit({ key, phase: "down" });
    keyboard.emit({ key, phase: "up" });
  });
}
