import { createLearnedModel } from "./learnedModel";
import { getSearchKey, isSuggestible, parseDraft } from "./words";

// The chance that a learner spells on past the word that they want, while looking at the keys.
const OVERLOOK_PROBABILITY = 0.05;

/** A typed apostrophe must match; an omitted one need not. The word as typed saves nothing. */
function isCompletion(word, prefix) {
  if (prefix === "") return true;
  if (word[0] !== prefix[0] || word === prefix) return false;
  return (prefix.includes("'") ? word : getSearchKey(word)).startsWith(prefix);
}

/**
 * Creates the word predictor of one learner.
 * @param {ReturnType<import("./table").openTable>} table
 * @param {import("./learnedModel").WordPair[]} [learnedPairs]
 */
export function createPredictor(table, learnedPairs = []) {
  const learnedModel = createLearnedModel(table, learnedPairs);
  const words = table.words.concat(learnedModel.newWords);
  const learnedIdRange = { startId: table.words.length, endId: words.length };
  const scores = new Float32Array(words.length);
  let scoredContextText = null;
  // The selections for the scored context, so that each key ranks only its own prefix.
  const selectionCache = new Map();

  function updateScores(context) {
    const contextText = context.join(" ");
    if (contextText === scoredContextText) return;
    scoredContextText = contextText;
    selectionCache.clear();
    scores.fill(0);
    table.writeProbabilities(context, scores);
    learnedModel.addScores(context.at(-1), scores);
  }

  function selectBestIds(prefix, slotCount, offeredIds) {
    const best = [];
    let minScore = 0;
    for (const { startId, endId } of [table.findIdRange(getSearchKey(prefix)), learnedIdRange]) {
      for (let id = startId; id < endId; id += 1) {
        if (scores[id] <= minScore || !isCompletion(words[id], prefix)) continue;
        best.push({ id, score: scores[id] * (offeredIds.has(id) ? OVERLOOK_PROBABILITY : 1) });
        best.sort((left, right) => right.score - left.score);
        best.splice(slotCount);
        if (best.length === slotCount) minScore = best.at(-1).score;
      }
    }
    return best.map(({ id }) => id);
  }

  function getSelection(prefix, slotCount, offeredIds) {
    const cacheKey = `${slotCount} ${prefix}`;
    if (!selectionCache.has(cacheKey)) {
      selectionCache.set(cacheKey, selectBestIds(prefix, slotCount, offeredIds));
    }
    return selectionCache.get(cacheKey);
  }

  /**
   * Suggests the word being spelled at the end of `text`, or the next word. A word that was
   * offered for a shorter prefix and not picked ranks lower.
   * @returns {string[]} At most `slotCount` lowercase words, the most likely first.
   */
  function suggestWords(text, slotCount) {
    const { context, prefix } = parseDraft(text);
    if (prefix !== "" && !isSuggestible(prefix)) return [];
    updateScores(context);

    const offeredIds = new Set();
    for (let length = 0; length < prefix.length; length += 1) {
      const earlierIds = getSelection(prefix.slice(0, length), slotCount, offeredIds);
      earlierIds.forEach((id) => offeredIds.add(id));
    }
    return getSelection(prefix, slotCount, offeredIds).map((id) => words[id]);
  }

  return { suggestWords };
}
