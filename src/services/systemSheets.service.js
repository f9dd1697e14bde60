/**
 * Tracks pickers, permission prompts, and print and share sheets. They send the app to the
 * background, which must not lock the parent gate.
 */
export function createSystemSheetService() {
  // Android's print call resolves just before its sheet covers the app.
  const CLOSE_DELAY_MS = 2000;
  let openCount = 0;
  let lastSettledAtMs = -Infinity;
  const listeners = new Set();

  function changeOpenCount(difference) {
    openCount += difference;
    listeners.forEach((listener) => listener());
  }

  return {
    /** Runs `openSheet` and returns its result. */
    async present(openSheet) {
      changeOpenCount(1);
      try {
        return await openSheet();
      } finally {
        lastSettledAtMs = Date.now();
        changeOpenCount(-1);
      }
    },

    isOpen: () => openCount > 0,

    /** Calls `listener` whenever `isOpen` may have changed. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    isPresenting: () => openCount > 0 || Date.now() - lastSettledAtMs < CLOSE_DELAY_MS,
  };
}
