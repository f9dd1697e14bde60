import { containsPoint } from "@/domain/keyAcceptance";
import { expandRect } from "@/domain/rectangles";

// During a hold, a tremor may carry the finger this far past the key's edge.
const HOLD_TOLERANCE_PX = 8;

function getPoint(touch) {
  return { x: touch.pageX, y: touch.pageY };
}

/**
 * Follows each finger separately, and reports its touch-down, hold and lift to the key input store.
 * @param {() => number} getWindowWidth
 */
export function createTouchTracker(stores, getWindowWidth) {
  const keyInput = stores.keyInput.getState();
  const { bounceFilter } = stores;
  const getHoldMs = () => stores.session.getState().settings.holdMs;
  const fingersById = new Map();

  // Targets are measured at the moment of the touch, so a rectangle is never out of date.
  function findHit(point) {
    const { isScreenSwitchActive, getSwitchTarget } = stores.scanner.getState();
    if (isScreenSwitchActive) {
      return { target: getSwitchTarget({ isFirst: point.x < getWindowWidth() / 2 }) };
    }
    return findTargetHit(point, (target) => !target.isScanOnly);
  }

  function findTargetHit(point, isCandidate) {
    for (const target of keyInput.getActiveScope()?.listTargets() ?? []) {
      const rect = isCandidate(target) && target.getRect();
      if (rect && containsPoint(rect, point)) return { target, rect };
    }
    return null;
  }

  // While another finger is down, a button's touches come here and not to its `Pressable`.
  function findButtonHit(point) {
    return findTargetHit(point, (target) => target.isScanOnly);
  }

  function pressButton({ target, rect }, point, timestampMs) {
    if (findButtonHit(point)?.target !== target) return;
    const press = { buttonId: target.id, point, rect, timestampMs };
    if (bounceFilter.acceptButtonPress(press)) target.onSelect();
  }

  function dispatchToKey(hit, finger, phase, timestampMs) {
    const decision = keyInput.handleKeyEvent(hit.target, {
      phase,
      timestampMs,
      heldMs: phase === "held" ? getHoldMs() : timestampMs - finger.enteredAtMs,
      startKeyId: finger.hit.target.id,
      point: finger.point,
      rect: hit.rect,
    });
    if (decision !== "ignored") finger.hasSelected = true;
  }

  function publishHeldKeys() {
    const heldFingers = [...fingersById.values()].filter(
      (finger) => finger.hit && !finger.hasSelected,
    );
    keyInput.setHeldKeyIds(heldFingers.map((finger) => finger.hit.target.id));
  }

  function completeHold(finger) {
    // The finger may be over a different screen or layout by now.
    const { target } = finger.hit;
    const isStillShown =
      target.isSwitch || keyInput.getActiveScope()?.findTarget(target.id) === target;
    if (isStillShown) dispatchToKey(finger.hit, finger, "held", finger.enteredAtMs + getHoldMs());
    publishHeldKeys();
  }

  function enterKey(finger, timestampMs) {
    clearTimeout(finger.holdTimer);
    Object.assign(finger, { hit: findHit(finger.point), enteredAtMs: timestampMs });
    const rect = finger.hit?.rect;
    if (rect && bounceFilter.isButtonBounce(finger.point, rect, timestampMs)) {
      Object.assign(finger, { isButtonBounce: true, hasSelected: true });
      return;
    }
    if (finger.hit) dispatchToKey(finger.hit, finger, "down", timestampMs);
    if (getHoldMs() === 0) return;
    if (finger.hit) finger.holdTimer = setTimeout(() => completeHold(finger), getHoldMs());
    publishHeldKeys();
  }

  function releaseFinger(fingerId) {
    clearTimeout(fingersById.get(fingerId)?.holdTimer);
    fingersById.delete(fingerId);
    if (getHoldMs() > 0) publishHeldKeys();
  }

  function shouldHandleTouch(touch) {
    return keyInput.getActiveScope()?.kind === "board" || findHit(getPoint(touch)) !== null;
  }

  return {
    /** Tells whether the touch belongs to the keys and not to a scroll view. */
    shouldHandleTouch,

    /** Observes a touch that a button or scroll view may handle. */
    observeTouch(touch, timestampMs) {
      bounceFilter.recordTouchStart(timestampMs);
      if (!shouldHandleTouch(touch)) keyInput.recordButtonTouch(getPoint(touch), timestampMs);
    },

    startTouch(touch, timestampMs) {
      // iOS reports fingers that land together once for each view under them.
      if (fingersById.get(touch.identifier)?.startedAtMs === timestampMs) return;
      releaseFinger(touch.identifier);
      const scope = keyInput.getActiveScope();
      const finger = {
        point: getPoint(touch),
        startedAtMs: timestampMs,
        scope,
        hasSelected: false,
        isButtonBounce: false,
      };
      fingersById.set(touch.identifier, finger);
      bounceFilter.recordTouchStart(timestampMs);
      enterKey(finger, timestampMs);
      if (!finger.hit) finger.buttonHit = findButtonHit(finger.point);
    },

    /** With a hold time, a finger that slides to another key starts its hold again there. */
    moveTouch(touch, timestampMs) {
      const finger = fingersById.get(touch.identifier);
      if (getHoldMs() === 0 || !finger || finger.hasSelected || finger.hit?.target.isSwitch) return;
      const point = getPoint(touch);
      if (finger.hit && containsPoint(expandRect(finger.hit.rect, HOLD_TOLERANCE_PX), point))
        return;
      finger.point = point;
      enterKey(finger, timestampMs);
    },

    /** @returns {boolean} Whether the touch may have opened another screen or sheet. */
    endTouch(touch, timestampMs) {
      const finger = fingersById.get(touch.identifier);
      releaseFinger(touch.identifier);
      if (!finger) return false;
      const hasScopeChanged = finger.scope !== keyInput.getActiveScope();
      const point = getPoint(touch);
      const hit = finger.hit && !finger.hasSelected && !hasScopeChanged && findHit(point);
      if (hit) dispatchToKey(hit, finger, "up", timestampMs);
      if (finger.hasSelected)
        bounceFilter.recordKeyRelease(point, timestampMs, finger.isButtonBounce);
      else if (finger.buttonHit) pressButton(finger.buttonHit, point, timestampMs);
      return hasScopeChanged || Boolean(finger.buttonHit) || (Boolean(hit) && finger.hasSelected);
    },

    cancelTouches: () => [...fingersById.keys()].forEach(releaseFinger),
  };
}
