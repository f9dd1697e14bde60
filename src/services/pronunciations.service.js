import * as pronunciationRepository from "@/db/pronunciations.repository";
import { findPronunciationProblem, PRONUNCIATION_LIMITS } from "@/domain/speech/pronunciations";
import { collapseWhitespace } from "@/domain/text";
import { createAppError } from "@/utils/appError";

export function createPronunciationService({ adapters, database }) {
  return {
    /** Returns the learner's entries in alphabetical order. */
    listPronunciations: (learnerId) =>
      pronunciationRepository.listPronunciations(database, learnerId),

    /**
     * Adds an entry, or replaces the one with `id`. A validation error has `values.field`.
     * @param {string} learnerId
     * @param {{ id?: string, word: string, spokenAs: string }} fields
     */
    savePronunciation(learnerId, { id = adapters.system.createId(), word, spokenAs }) {
      const entry = {
        id,
        learnerId,
        word: collapseWhitespace(word),
        spokenAs: collapseWhitespace(spokenAs),
      };
      return database.transaction(async (transaction) => {
        await pronunciationRepository.deletePronunciation(transaction, learnerId, id);
        const others = await pronunciationRepository.listPronunciations(transaction, learnerId);
        const problem = findPronunciationProblem(entry, others);
        if (problem) {
          throw createAppError(
            `voices.pronunciations.errors.${problem.code}`,
            `pronunciation ${problem.field} is invalid: ${problem.code}`,
            { values: { ...PRONUNCIATION_LIMITS, field: problem.field, word: entry.word } },
          );
        }
        await pronunciationRepository.insertPronunciation(transaction, entry);
      });
    },

    deletePronunciation: (learnerId, pronunciationId) =>
      pronunciationRepository.deletePronunciation(database, learnerId, pronunciationId),
  };
}
