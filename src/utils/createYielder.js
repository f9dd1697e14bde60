export const YIELD_INTERVAL_MS = 16;

/**
 * Returns a function for a long loop to await. Once in each frame's time it waits for a timer,
 * because a resolved promise alone does not let React Native render.
 */
export function createYielder() {
  let lastYieldTime = Date.now();
  return async function yieldIfDue() {
    if (Date.now() - lastYieldTime < YIELD_INTERVAL_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldTime = Date.now();
  };
}
