import { createStore } from "zustand/vanilla";

/** The open learner's pronunciation list. `entries` is undefined while it loads or after `error`. */
export function createPronunciationStore({ pronunciations }, sessionStore) {
  const getLearnerId = () => sessionStore.getState().learner?.id;

  const store = createStore((set, get) => ({
    entries: undefined,
    error: null,

    async loadEntries() {
      const learnerId = getLearnerId();
      if (!learnerId) return;
      const [outcome] = await Promise.allSettled([pronunciations.listPronunciations(learnerId)]);
      if (learnerId === getLearnerId())
        set({ entries: outcome.value, error: outcome.reason ?? null });
    },

    /** A stored `entry` stays with its learner. Rejects if it is invalid or cannot be stored. */
    async saveEntry(entry) {
      await pronunciations.savePronunciation(entry.learnerId ?? getLearnerId(), entry);
      await get().loadEntries();
    },

    async deleteEntry(entryId) {
      await pronunciations.deletePronunciation(getLearnerId(), entryId);
      await get().loadEntries();
    },
  }));

  sessionStore.subscribe(({ learner }, previous) => {
    if (learner?.id === previous.learner?.id) return;
    store.setState({ entries: undefined, error: null });
    store.getState().loadEntries();
  });
  return store;
}
