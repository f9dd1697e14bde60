import { listPromptSets } from "@/db/practice.repository";
import * as predictionRepository from "@/db/prediction.repository";
import { countAddedWordPairs, countPromptPairs } from "@/domain/prediction/learnedModel";
import { createPredictor } from "@/domain/prediction/predictor";
import { openTable } from "@/domain/prediction/table";

export const MAX_STORED_PAIR_COUNT = 5000;

export function createPredictionService({ adapters, database }) {
  let table = null;
  const learnedTextsByLearnerId = new Map();

  async function loadTable() {
    if (table) return table;
    const uri = await adapters.files.getAssetUri(require("../../assets/prediction/en-us.bin"));
    table = openTable(await adapters.files.readBytes(uri));
    return table;
  }

  return {
    /**
     * Returns a predictor that knows the learner's spoken words and current prompt sets.
     * The first call reads the built-in table.
     */
    async loadPredictor(learnerId) {
      const [builtInTable, spokenPairs, promptSets] = await Promise.all([
        loadTable(),
        predictionRepository.listWordPairs(database, learnerId),
        listPromptSets(database, learnerId),
      ]);
      const promptPairs = countPromptPairs(promptSets.flatMap(({ items }) => items));
      return createPredictor(builtInTable, [...spokenPairs, ...promptPairs]);
    },

    /** Stores the word pairs of a spoken message that its earlier states did not contain. */
    learnMessage(learnerId, text) {
      const pairs = countAddedWordPairs(text, learnedTextsByLearnerId.get(learnerId) ?? "");
      learnedTextsByLearnerId.set(learnerId, text);
      return database.transaction(async (transaction) => {
        await predictionRepository.addWordPairs(transaction, learnerId, pairs);
        await predictionRepository.trimWordPairs(transaction, learnerId, MAX_STORED_PAIR_COUNT);
      });
    },

    /** Makes the next `learnMessage` count every word, as that of a new message. */
    startNewMessage(learnerId) {
      learnedTextsByLearnerId.delete(learnerId);
    },

    /** Returns how many distinct words were learned from spoken messages. */
    countLearnedWords: (learnerId) => predictionRepository.countLearnedWords(database, learnerId),

    /** Deletes everything that was learned from spoken messages. */
    clearLearnedWords: (learnerId) => predictionRepository.deleteWordPairs(database, learnerId),
  };
}
