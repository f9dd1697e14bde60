/**
 * Returns a function that starts `write(value)` at once. Values that arrive while a write is in
 * progress replace each other, so fast typing builds no backlog and the last value is always written.
 * @param {(value: *) => Promise<void>} write
 * @param {(error: Error) => void} onError
 * @returns {(value: *) => Promise<void>} Resolves when no write is pending.
 */
export function createLatestValueWriter(write, onError) {
  let pending = null;
  let activeDrain = null;

  async function drainPendingValues() {
    while (pending) {
      const { value } = pending;
      pending = null;
      await write(value).catch(onError);
    }
    activeDrain = null;
  }

  return function writeLatestValue(value) {
    pending = { value };
    activeDrain ??= drainPendingValues();
    return activeDrain;
  };
}
