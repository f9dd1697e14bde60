import { createStore } from "zustand/vanilla";

/** Opens the database and the last learner. `status` is "loading", "ready" or "failed". */
export function createStartupStore(services, { session, toast }) {
  const { adapters, database, learners, speech } = services;
  let hasFinishedStartup = false;

  return createStore((set) => ({
    status: "loading",
    error: null,

    /** Safe to call again after a failure. */
    async startApp() {
      speech.start();
      services.voices.removeLeftoverFiles().catch(toast.getState().showError);
      try {
        await database.waitUntilReady();
        const learnerId = await learners.getActiveLearnerId();
        if (learnerId) await session.getState().openLearner(learnerId);
        set({ status: "ready", error: null });
      } catch (error) {
        set({ status: "failed", error });
      }
      try {
        await adapters.system.excludeDataFromBackup();
      } catch (error) {
        toast.getState().showError(error, "common.errors.backupExclusionFailed");
      }
    },

    /** File deletion blocks the thread, so call this once the first screen is visible. */
    async finishStartup() {
      if (hasFinishedStartup) return;
      hasFinishedStartup = true;
      const { showError } = toast.getState();
      await services.interruptedEdits.storePendingPhoto().catch(showError);
      await services.temporaryFiles
        .deleteTemporaryFiles()
        .catch((error) => showError(error, "transfer.errors.cleanupFailed"));
      // Last, because a reload discards the picker's pending photo.
      await adapters.system.reloadIfActivityWasRecreated().catch(showError);
    },
  }));
}
