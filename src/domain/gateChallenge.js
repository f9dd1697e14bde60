export const GATE_HOLD_MS = 2000;
export const GATE_IDLE_TIMEOUT_MS = 5 * 60 * 1000;
export const GATE_SUM_TIMEOUT_MS = 15 * 1000;

/**
 * Creates the parent gate's sum: a two-digit and a one-digit number, with a total below 100.
 * @param {{ total: number }} [previousChallenge] The new total always differs from this one.
 */
export function createGateChallenge(previousChallenge, getRandom = Math.random) {
  const left = 12 + Math.floor(getRandom() * 37);
  const right = 4 + Math.floor(getRandom() * 6);
  if (left + right === previousChallenge?.total) {
    return { left: left + 1, right, total: left + right + 1 };
  }
  return { left, right, total: left + right };
}
