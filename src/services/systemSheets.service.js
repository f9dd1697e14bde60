/**
 * Tracks pickers, permission prompts, and print and share sheets. They send the app to the
 * background, which must not lock the parent gate.
 */
export function createSystemSheetService() {
  // Android's print call resolves just before its sheet covers the app.
  const CLOSE_DELAY_MS = 2000;
  let openCount = 0;
  let lastSettledAtMs = -Infinity;

  return {
    /** Runs `openSheet` and returns its result. */
    async present(openSheet) {
      openCount += 1;
      try {
        return await openSheet();
      } finally {
        openCount -= 1;
        lastSettledAtMs = Date.now();
      }
    },

    isPresenting: () => openCount > 0 || Date.now() - lastSettledAtMs < CLOSE_DELAY_MS,
  };
}
