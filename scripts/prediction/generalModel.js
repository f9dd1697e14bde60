import { SENTENCE_START } from "@/domain/prediction/words";

import { createBackoffModel } from "./backoffModel";
import { visitSphinxNgrams } from "./sphinxTrie";

const UNSEEN_WORD_PROBABILITY = 2e-6;

/** Returns the unigram probability of each word of a Sphinx model. */
export function readWordProbabilities(modelBytes) {
  const probabilitiesByWord = new Map();
  visitSphinxNgrams(modelBytes, (context, word, probability) => {
    if (context.length === 0) probabilitiesByWord.set(word, probability);
  });
  return probabilitiesByWord;
}

/** Reads the n-grams of a Sphinx model whose words are all in `idsByWord`. */
export function readGeneralModel(modelBytes, idsByWord) {
  const model = createBackoffModel(idsByWord.size);
  const getWordId = (word) => idsByWord.get(word === "<s>" ? SENTENCE_START : word);

  visitSphinxNgrams(modelBytes, (contextWords, word, probability, backoffWeight = 1) => {
    const context = contextWords.map(getWordId);
    const wordId = getWordId(word);
    if (wordId === undefined || context.includes(undefined)) return;
    if (backoffWeight !== 1) model.ensureNode([...context, wordId]).backoffWeight = backoffWeight;
    if (word === "<s>") return;
    const node = model.ensureNode(context);
    node.wordIds.push(wordId);
    node.probabilities.push(probability);
  });

  const root = model.findNode([]);
  const seenWordIds = new Set([idsByWord.get(SENTENCE_START), ...root.wordIds]);
  for (const wordId of idsByWord.values()) {
    if (seenWordIds.has(wordId)) continue;
    root.wordIds.push(wordId);
    root.probabilities.push(UNSEEN_WORD_PROBABILITY);
  }
  return model;
}
