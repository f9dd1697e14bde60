import { containsPoint } from "@/domain/keyAcceptance";

// Shorter than the reaction time to a control that has just appeared.
const MAX_BOUNCE_INTERVAL_MS = 300;
const MAX_BOUNCE_DISTANCE_PX = 24;

const isWithinInterval = (elapsedMs, intervalMs) => elapsedMs >= 0 && elapsedMs < intervalMs;

/**
 * Extends Tap Guard to a learner's buttons. A bounce is a touch that lands just after a lift, at
 * nearly the same point, on the same control or on one that has replaced it. Between two keys only
 * `decideKeyAcceptance` applies.
 */
export function createBounceFilter({ session, gate, keyInput }) {
  const getTapGuardMs = () => session.getState().settings.tapGuardMs;
  let touchStartMs = -Infinity;
  let lastRelease = null;
  let lastAcceptedPress = null;

  function isBounce(point, rect, startMs) {
    if (!lastRelease) return false;
    const intervalMs = Math.min(getTapGuardMs(), MAX_BOUNCE_INTERVAL_MS);
    return (
      isWithinInterval(startMs - lastRelease.timestampMs, intervalMs) &&
      Math.hypot(point.x - lastRelease.point.x, point.y - lastRelease.point.y) <=
        MAX_BOUNCE_DISTANCE_PX &&
      (!rect || containsPoint(rect, lastRelease.point))
    );
  }

  function isRepeatedPress(buttonId) {
    if (lastAcceptedPress?.buttonId !== buttonId) return false;
    return isWithinInterval(touchStartMs - lastAcceptedPress.timestampMs, getTapGuardMs());
  }

  function isAdultInput() {
    return gate.getState().isUnlocked || keyInput.getState().getActiveScope()?.kind === "adult";
  }

  return {
    recordTouchStart(timestampMs) {
      touchStartMs = timestampMs;
    },

    /** Records the lift of a touch on a key. `isButtonBounce` is its `isButtonBounce()` result. */
    recordKeyRelease(point, timestampMs, isButtonBounce) {
      lastRelease = { point, timestampMs, isButton: isButtonBounce };
    },

    /** Tells whether a touch on the key at `rect` is the bounce of a button press. */
    isButtonBounce: (point, rect, timestampMs) =>
      Boolean(lastRelease?.isButton) && isBounce(point, rect, timestampMs),

    /**
     * Records a lift on a button, and returns false if the press must be dropped.
     * @param {{ buttonId: string, point: object, rect?: object, timestampMs: number }} press
     *   Without `rect`, the button covers the window.
     */
    acceptButtonPress({ buttonId, point, rect, timestampMs }) {
      const isAccepted =
        isAdultInput() || !(isBounce(point, rect, touchStartMs) || isRepeatedPress(buttonId));
      lastRelease = { point, timestampMs, isButton: true };
      if (isAccepted) lastAcceptedPress = { buttonId, timestampMs };
      return isAccepted;
    },
  };
}
