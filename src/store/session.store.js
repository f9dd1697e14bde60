import { createStore } from "zustand/vanilla";

import { DEFAULT_BOARD_SETTINGS } from "@/domain/boardSettings";
import { BUILT_IN_LAYOUTS } from "@/domain/layouts";
import { createLatestValueWriter } from "@/utils/createLatestValueWriter";

import { createComposerStore } from "./composer.store";

// Without a learner the board still works, in memory, for the recovery screen.
function createEmptySession() {
  return {
    learner: null,
    settings: DEFAULT_BOARD_SETTINGS,
    layout: BUILT_IN_LAYOUTS.alphabet,
    customBoards: [],
    composer: createComposerStore(),
  };
}

/** The open learner, with their settings, layout and board message. */
export function createSessionStore({ learners }, toastStore) {
  const { showError, showSaveError } = toastStore.getState();

  // A learner's message outlives their session, so a draft that failed to save is not lost.
  const composersByLearnerId = new Map();

  function getComposer(learnerId, { text, clearedText }) {
    if (!composersByLearnerId.has(learnerId)) {
      const saveDraft = (draft) => learners.saveDraft(learnerId, draft);
      const onChange = createLatestValueWriter(saveDraft, showSaveError);
      composersByLearnerId.set(learnerId, createComposerStore({ text, clearedText, onChange }));
    }
    return composersByLearnerId.get(learnerId);
  }

  return createStore((set, get) => ({
    ...createEmptySession(),

    /** Does nothing for an unknown `learnerId`. Rejects if the database cannot be read. */
    async openLearner(learnerId) {
      const loaded = await learners.loadSession(learnerId);
      if (!loaded) return;
      const { draft, ...session } = loaded;
      set({ ...session, composer: getComposer(learnerId, draft) });
      learners.saveActiveLearnerId(learnerId).catch(showSaveError);
    },

    /** Forgets the open learner, after their deletion. */
    closeLearner() {
      composersByLearnerId.delete(get().learner?.id);
      set(createEmptySession());
      learners.clearActiveLearnerId().catch(showSaveError);
    },

    /** Rejects, and changes nothing, if `changes` is invalid or cannot be stored. */
    async updateLearner(changes) {
      set({ learner: await learners.updateLearner(get().learner.id, changes) });
    },

    /** Applies `changes` at once, and stores them in the background. */
    updateSettings(changes) {
      const { learner, settings } = get();
      set({ settings: { ...settings, ...changes } });
      learners.saveSettings(learner.id, changes).catch(showSaveError);
    },

    async selectLayout(layoutId) {
      const { learner } = get();
      try {
        set({ layout: await learners.loadLayout(learner?.id, layoutId) });
        if (learner) await learners.saveDraft(learner.id, { layoutId });
      } catch (error) {
        showSaveError(error);
      }
    },

    /** Reads the learner's boards again, after an adult may have changed them. */
    async reloadLayouts() {
      const { learner, layout } = get();
      if (!learner) return;
      try {
        const customBoards = await learners.listBoardNames(learner.id);
        const reloadedLayout = await learners.loadLayout(learner.id, layout.id);
        if (get().learner?.id === learner.id) set({ customBoards, layout: reloadedLayout });
      } catch (error) {
        showError(error);
      }
    },
  }));
}
