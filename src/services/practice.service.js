import * as practiceRepository from "@/db/practice.repository";
import { findPromptSetProblems } from "@/domain/practice/promptSet";
import { pickRoundItems, ROUND_LENGTH } from "@/domain/practice/round";
import WORDS_BY_TIER from "@/domain/practice/words.json";

import { createProblemError } from "./lessons/problemError";

function toPromptSetFields({ name, items }) {
  const problem = Object.values(findPromptSetProblems({ name, items })).find(Boolean);
  if (problem) throw createProblemError(problem);
  return { name: name.trim(), items };
}

export function createPracticeService({ adapters, database }) {
  const { createId } = adapters.system;

  return {
    listPromptSets: (learnerId) => practiceRepository.listPromptSets(database, learnerId),

    findPromptSet: (learnerId, setId) =>
      practiceRepository.findPromptSet(database, learnerId, setId),

    /** Gives each of `learnerIds` their own copy of `promptSet`, and returns the new sets' ids. */
    async createPromptSets(learnerIds, promptSet) {
      const fields = toPromptSetFields(promptSet);
      const promptSets = learnerIds.map((learnerId) => ({ id: createId(), learnerId, ...fields }));
      await practiceRepository.insertPromptSets(database, promptSets);
      return promptSets.map(({ id }) => id);
    },

    async updatePromptSet(setId, promptSet) {
      await practiceRepository.updatePromptSet(database, setId, toPromptSetFields(promptSet));
    },

    /** Finished rounds of the set are kept. */
    deletePromptSet: (setId) => practiceRepository.deletePromptSet(database, setId),

    findUnfinishedRound: (learnerId) => practiceRepository.findUnfinishedRound(database, learnerId),

    /**
     * Starts a round in place of the learner's unfinished one, and returns it.
     * @param {{ id: string, tier: number }} learner
     * @param {?string} setId A prompt set, or null for words of the learner's tier.
     */
    startRound({ id: learnerId, tier }, setId) {
      return database.transaction(async (transaction) => {
        const words = setId
          ? (await practiceRepository.findPromptSet(transaction, learnerId, setId)).items
          : WORDS_BY_TIER[tier];
        await practiceRepository.deleteUnfinishedRound(transaction, learnerId);
        await practiceRepository.insertUnfinishedRound(transaction, {
          id: createId(),
          learnerId,
          setId,
          items: pickRoundItems(words),
          itemIndex: 0,
          text: "",
          wrongCount: 0,
          correct: 0,
          helped: 0,
        });
        return practiceRepository.findUnfinishedRound(transaction, learnerId);
      });
    },

    /** Stores the state of `round`. After its last item it becomes a finished round. */
    async saveRound({ id, learnerId, setId, itemIndex, text, wrongCount, correct, helped }) {
      if (itemIndex < ROUND_LENGTH) {
        const changes = { itemIndex, text, wrongCount, correct, helped };
        await practiceRepository.updateUnfinishedRound(database, id, changes);
        return;
      }
      const finishedAt = new Date().toISOString();
      await database.transaction(async (transaction) => {
        await practiceRepository.deleteUnfinishedRound(transaction, learnerId);
        const finishedRound = { id, learnerId, setId, correct, helped, finishedAt };
        await practiceRepository.insertFinishedRound(transaction, finishedRound);
      });
    },
  };
}
