import * as layoutRepository from "@/db/layouts.repository";
import * as learnerRepository from "@/db/learners.repository";
import { BUILT_IN_LAYOUTS } from "@/domain/layouts";
import { findNameProblem, MAX_NAME_LENGTH } from "@/domain/learner";
import { collapseWhitespace } from "@/domain/text";
import { createAppError } from "@/utils/appError";

const ACTIVE_LEARNER_FLAG = "activeLearnerId";

async function assertValidName(executor, name, learnerId) {
  const learners = await learnerRepository.listLearners(executor);
  const otherNames = learners.filter(({ id }) => id !== learnerId).map((learner) => learner.name);
  const problem = findNameProblem(name, otherNames);
  if (!problem) return;
  throw createAppError(`learners.errors.${problem}`, `learner name is invalid: ${problem}`, {
    values: { name, maxLength: MAX_NAME_LENGTH },
  });
}

export function createLearnerService({ adapters, database }) {
  const { flags, system } = adapters;

  /** Returns the layout for `layoutId`, or the alphabet if that board no longer exists. */
  async function loadLayout(learnerId, layoutId) {
    if (Object.hasOwn(BUILT_IN_LAYOUTS, layoutId)) return BUILT_IN_LAYOUTS[layoutId];
    const layout = await layoutRepository.findCustomLayout(database, learnerId, layoutId);
    return layout ?? BUILT_IN_LAYOUTS.alphabet;
  }

  return {
    loadLayout,
    listLearners: () => learnerRepository.listLearners(database),
    findLearner: (learnerId) => learnerRepository.findLearner(database, learnerId),
    listBoardNames: (learnerId) => layoutRepository.listBoardNames(database, learnerId),

    /**
     * Returns the learners other than `ownerId`. `hasItem` is true for one who has an item called
     * `name`.
     * @param {{ kind: "boards" | "lessons" | "practice" | "worksheets", name: string }} item
     */
    listCopyTargets: (ownerId, item) => learnerRepository.listCopyTargets(database, ownerId, item),

    /** Creates a learner with default settings and returns the stored record. */
    createLearner({ name, tier, avatarColor, avatarUri = null }) {
      const learner = {
        id: system.createId(),
        name: collapseWhitespace(name),
        avatarUri,
        avatarColor,
        tier,
        voiceId: "",
        createdAt: new Date().toISOString(),
        lastExportedAt: null,
      };
      return database.transaction(async (transaction) => {
        await assertValidName(transaction, learner.name, learner.id);
        await learnerRepository.insertLearner(transaction, learner);
        return learner;
      });
    },

    /** Stores `changes` to a learner's fields and returns the stored record. */
    updateLearner(learnerId, changes) {
      return database.transaction(async (transaction) => {
        const normalizedChanges = { ...changes };
        if ("name" in changes) {
          normalizedChanges.name = collapseWhitespace(changes.name);
          await assertValidName(transaction, normalizedChanges.name, learnerId);
        }
        await learnerRepository.updateLearner(transaction, learnerId, normalizedChanges);
        return learnerRepository.findLearner(transaction, learnerId);
      });
    },

    /** Loads all that a learner's board needs, or returns null for an unknown `learnerId`. */
    async loadSession(learnerId) {
      const learner = await learnerRepository.findLearner(database, learnerId);
      if (!learner) return null;
      const settings = await learnerRepository.getSettings(database, learnerId);
      const draft = await learnerRepository.getDraft(database, learnerId);
      const layout = await loadLayout(learnerId, draft.layoutId);
      const customBoards = await layoutRepository.listBoardNames(database, learnerId);
      return { learner, settings, draft, layout, customBoards };
    },

    saveSettings: (learnerId, changes) =>
      learnerRepository.updateSettings(database, learnerId, changes),

    /** @param {{ text?: string, clearedText?: string, layoutId?: string }} changes */
    saveDraft: (learnerId, changes) => learnerRepository.updateDraft(database, learnerId, changes),

    getActiveLearnerId: () => flags.getItem(ACTIVE_LEARNER_FLAG),
    saveActiveLearnerId: (learnerId) => flags.setItem(ACTIVE_LEARNER_FLAG, learnerId),
    clearActiveLearnerId: () => flags.removeItem(ACTIVE_LEARNER_FLAG),
  };
}
