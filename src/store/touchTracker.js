import { containsPoint } from "@/domain/keyAcceptance";

function getPoint(touch) {
  return { x: touch.pageX, y: touch.pageY };
}

/** Follows each finger separately, and reports its touch-down and lift to the key input store. */
export function createTouchTracker(keyInputStore) {
  const keyInput = keyInputStore.getState();
  const startsByTouchId = new Map();

  // Targets are measured at the moment of the touch, so a rectangle is never out of date.
  function findHit(point) {
    for (const target of keyInput.getActiveScope()?.targets.values() ?? []) {
      const rect = target.getRect();
      if (rect && containsPoint(rect, point)) return { target, rect };
    }
    return null;
  }

  function dispatchTouch(touch, event) {
    const point = getPoint(touch);
    const hit = findHit(point);
    if (hit) keyInput.handleKeyEvent(hit.target, { ...event, point, rect: hit.rect });
    return hit?.target.id;
  }

  return {
    /** Tells whether the touch belongs to the keys and not to a scroll view or button. */
    shouldHandleTouch(touch) {
      return Boolean(keyInput.getActiveScope()?.capturesScreen || findHit(getPoint(touch)));
    },

    /** Observes a touch that a button or scroll view may handle. */
    observeTouch(touch, timestampMs) {
      if (keyInput.getActiveScope()?.capturesScreen || findHit(getPoint(touch))) return;
      keyInput.recordButtonTouch(getPoint(touch), timestampMs);
    },

    startTouch(touch, timestampMs) {
      // iOS reports fingers that land together once for each view under them.
      if (startsByTouchId.get(touch.identifier)?.timestampMs === timestampMs) return;
      const keyId = dispatchTouch(touch, { phase: "down", timestampMs });
      startsByTouchId.set(touch.identifier, { keyId, timestampMs });
    },

    endTouch(touch, timestampMs) {
      const startKeyId = startsByTouchId.get(touch.identifier)?.keyId;
      startsByTouchId.delete(touch.identifier);
      if (startKeyId) dispatchTouch(touch, { phase: "up", startKeyId, timestampMs });
    },

    cancelTouches: () => startsByTouchId.clear(),
  };
}
