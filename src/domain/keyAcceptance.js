/**
 * @typedef {{ x: number, y: number }} Point
 * @typedef {{ left: number, top: number, width: number, height: number }} Rect
 */

/** @param {Rect} rect @param {Point} point */
export function containsPoint({ left, top, width, height }, { x, y }) {
  return x >= left && x < left + width && y >= top && y < top + height;
}

function isSelectingPhase({ phase, key, startKeyId, heldMs = 0 }, settings) {
  if (phase === "activate") return true;
  if (heldMs < settings.holdMs) return false;
  if (settings.onTouch) return phase === "down" || phase === "held";
  return phase === "up" && key.id === startKeyId;
}

// A layout or screen change can put another key under a finger that is still repeating.
function isSameKey(key, lastAccepted) {
  if (key.id === lastAccepted.keyId) return true;
  return Boolean(key.rect && lastAccepted.point && containsPoint(key.rect, lastAccepted.point));
}

/**
 * Decides whether an input event selects a key. Every input method goes through this function.
 * @param {object} event
 * @param {"down" | "held" | "up" | "activate"} event.phase "held" is the end of the hold time, and
 *   "activate" a selection by switch, keyboard or screen reader.
 * @param {number} [event.heldMs] How long the finger has been on the key.
 * @param {{ id: string, rect?: Rect }} event.key The key under the touch.
 * @param {string} [event.startKeyId] For phase "up", the key on which the touch began.
 * @param {number} event.timestampMs
 * @param {{ keyId: ?string, timestampMs: number, point?: Point } | null} lastAccepted
 * @param {{ onTouch: boolean, tapGuardMs: number, holdMs: number }} settings
 * @returns {"accepted" | "repeat" | "ignored"} "repeat" is a selection that Tap Guard drops.
 */
export function decideKeyAcceptance(event, lastAccepted, settings) {
  if (!isSelectingPhase(event, settings)) return "ignored";
  if (!lastAccepted || !isSameKey(event.key, lastAccepted)) return "accepted";
  const elapsedMs = event.timestampMs - lastAccepted.timestampMs;
  return elapsedMs >= 0 && elapsedMs < settings.tapGuardMs ? "repeat" : "accepted";
}
