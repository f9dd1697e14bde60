import { decodeCost, decodeSections, getContextKey } from "./tableFormat";
import { getSearchKey } from "./words";

const PROBABILITY_BY_COST = Float32Array.from({ length: 256 }, (_, cost) => decodeCost(cost));

function findLowerBound(sortedValues, target) {
  let lowIndex = 0;
  let highIndex = sortedValues.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (sortedValues[middleIndex] < target) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/**
 * Opens the built-in n-gram table. A word's id is its index in `words`, which is sorted by search
 * key and begins with SENTENCE_START.
 * @param {Uint8Array} bytes The output of `npm run prediction:build`.
 */
export function openTable(bytes) {
  const sections = decodeSections(bytes);
  const { contextKeys, successorOffsets, successorWordIds, successorCosts, backoffCosts } =
    sections;
  const vocabularyText = new TextDecoder().decode(sections.vocabularyBytes);
  const words = vocabularyText.split("\n");
  const searchKeys = getSearchKey(vocabularyText).split("\n");

  /** Returns the id of `word`, or -1. */
  function findWordId(word) {
    const searchKey = getSearchKey(word);
    for (let id = findLowerBound(searchKeys, searchKey); searchKeys[id] === searchKey; id += 1) {
      if (words[id] === word) return id;
    }
    return -1;
  }

  /** Returns the half-open range of the ids whose search key starts with `searchPrefix`. */
  function findIdRange(searchPrefix) {
    return {
      startId: findLowerBound(searchKeys, searchPrefix),
      endId: findLowerBound(searchKeys, `${searchPrefix}\uffff`),
    };
  }

  function findContextIndexes(context) {
    const indexes = [0];
    for (const word of [...context].reverse()) {
      const wordId = findWordId(word);
      const key = getContextKey(indexes.at(-1), wordId);
      const index = findLowerBound(contextKeys, key);
      if (wordId === -1 || contextKeys[index] !== key) break;
      indexes.push(index);
    }
    return indexes;
  }

  /** Writes the probability of each word after `context` to `scores`, at the word's id. */
  function writeProbabilities(context, scores) {
    const indexes = findContextIndexes(context);
    // Each context overwrites the estimates of the shorter ones before it.
    indexes.forEach((contextIndex, depth) => {
      const longerIndexes = indexes.slice(depth + 1);
      const weight = decodeCost(longerIndexes.reduce((sum, index) => sum + backoffCosts[index], 0));
      const endOffset = successorOffsets[contextIndex + 1];
      for (let offset = successorOffsets[contextIndex]; offset < endOffset; offset += 1) {
        scores[successorWordIds[offset]] = weight * PROBABILITY_BY_COST[successorCosts[offset]];
      }
    });
  }

  return { words, findWordId, findIdRange, writeProbabilities };
}
