import { isSuggestible, SENTENCE_START, splitSentences } from "./words";

// The table has weight 1. A learned distribution approaches `maxWeight`, and has half of it after
// `halfCount` uses.
const WORD_WEIGHTING = { maxWeight: 0.3, halfCount: 300 };
const PAIR_WEIGHTING = { maxWeight: 1.5, halfCount: 20 };

// An adult chose a prompt word, so it counts as several uses.
const PROMPT_USE_COUNT = 3;

/** The previous word of a prompt item, or of a word after a number, which is never stored. */
export const UNKNOWN_CONTEXT = "#";

/** @typedef {{ previousWord: string, word: string, useCount: number }} WordPair */

const getPairKey = ({ previousWord, word }) => `${previousWord} ${word}`;

/**
 * Counts the pairs of adjacent words in `text`. The first word of a sentence follows
 * SENTENCE_START.
 * @returns {WordPair[]}
 */
export function countWordPairs(text) {
  const pairsByKey = new Map();
  for (const words of splitSentences(text)) {
    words.forEach((word, index) => {
      if (!isSuggestible(word)) return;
      const previousToken = words[index - 1] ?? SENTENCE_START;
      const previousWord =
        index === 0 || isSuggestible(previousToken) ? previousToken : UNKNOWN_CONTEXT;
      const key = getPairKey({ previousWord, word });
      const useCount = (pairsByKey.get(key)?.useCount ?? 0) + 1;
      pairsByKey.set(key, { previousWord, word, useCount });
    });
  }
  return [...pairsByKey.values()];
}

/** Like `countWordPairs`, without the uses that `earlierText` already contained. */
export function countAddedWordPairs(text, earlierText) {
  const earlierCounts = new Map(
    countWordPairs(earlierText).map((pair) => [getPairKey(pair), pair.useCount]),
  );
  return countWordPairs(text)
    .map((pair) => ({
      ...pair,
      useCount: pair.useCount - (earlierCounts.get(getPairKey(pair)) ?? 0),
    }))
    .filter(({ useCount }) => useCount > 0);
}

/** Returns the pairs of prompt items. An item is vocabulary, and not the start of a message. */
export function countPromptPairs(items) {
  return countWordPairs(items.join("\n")).map(({ previousWord, word, useCount }) => ({
    previousWord: previousWord === SENTENCE_START ? UNKNOWN_CONTEXT : previousWord,
    word,
    useCount: useCount * PROMPT_USE_COUNT,
  }));
}

const createDistribution = () => ({ totalCount: 0, countsByWordId: new Map() });

function addCount(distribution, wordId, count) {
  distribution.totalCount += count;
  distribution.countsByWordId.set(wordId, (distribution.countsByWordId.get(wordId) ?? 0) + count);
}

function addDistribution(scores, { totalCount, countsByWordId }, { maxWeight, halfCount }) {
  const scorePerUse = maxWeight / (totalCount + halfCount);
  countsByWordId.forEach((count, wordId) => {
    scores[wordId] += count * scorePerUse;
  });
}

/**
 * Indexes one learner's word pairs. A word that `table` lacks gets an id after the table's ids.
 * @param {WordPair[]} pairs
 */
export function createLearnedModel(table, pairs) {
  const newWords = [];
  const idsByWord = new Map();
  const wordDistribution = createDistribution();
  const distributionsByPreviousWord = new Map();

  function assignWordId(word) {
    const tableId = table.findWordId(word);
    return tableId === -1 ? table.words.length + newWords.push(word) - 1 : tableId;
  }

  for (const { previousWord, word, useCount } of pairs) {
    if (!idsByWord.has(word)) idsByWord.set(word, assignWordId(word));
    const wordId = idsByWord.get(word);
    addCount(wordDistribution, wordId, useCount);

    // An unknown word in a pair seen once may be a mistyping, so it must not lead the next words.
    if (wordId >= table.words.length && useCount === 1) continue;
    if (!distributionsByPreviousWord.has(previousWord)) {
      distributionsByPreviousWord.set(previousWord, createDistribution());
    }
    addCount(distributionsByPreviousWord.get(previousWord), wordId, useCount);
  }

  /** Raises the `scores` of the words that the learner uses, most of all after `previousWord`. */
  function addScores(previousWord, scores) {
    addDistribution(scores, wordDistribution, WORD_WEIGHTING);
    const pairDistribution = distributionsByPreviousWord.get(previousWord);
    if (pairDistribution) addDistribution(scores, pairDistribution, PAIR_WEIGHTING);
  }

  return { newWords, addScores };
}
