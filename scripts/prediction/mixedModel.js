export const MAX_CONTEXT_LENGTH = 2;

// Pitman-Yor smoothing of the message counts, by context length; tuned on held-out messages.
const DISCOUNTS = [0.7, 0.8, 0.85];
const CONCENTRATIONS = [800, 150, 8];
// 0 keeps the word frequencies of the general model; 1 replaces them with those of the messages.
const ADAPTATION_EXPONENT = 0.7;
const MIN_GENERAL_WEIGHT = 0.2;
// Low enough that a sensitive word needs most of its letters before it takes a slot.
const SENSITIVE_WORD_PROBABILITY = 1e-6;

function countSuccessors(sentences) {
  const countsByContext = new Map();
  for (const wordIds of sentences) {
    for (let index = 1; index < wordIds.length; index += 1) {
      for (let length = Math.min(index, MAX_CONTEXT_LENGTH); length >= 0; length -= 1) {
        const key = wordIds.slice(index - length, index).join();
        if (!countsByContext.has(key)) countsByContext.set(key, new Map());
        const counts = countsByContext.get(key);
        const count = (counts.get(wordIds[index]) ?? 0) + 1;
        counts.set(wordIds[index], count);
        // As in Kneser-Ney smoothing, a shorter context counts only distinct longer n-grams.
        if (count > 1) break;
      }
    }
  }
  return countsByContext;
}

function scaleToSum(distribution, targetSum) {
  let sum = 0;
  for (let wordId = 0; wordId < distribution.length; wordId += 1) sum += distribution[wordId];
  const factor = targetSum / sum;
  for (let wordId = 0; wordId < distribution.length; wordId += 1) distribution[wordId] *= factor;
}

/**
 * Combines message counts with a general model, which receives the mass that smoothing reserves.
 * @param {number[][]} sentences Word ids, each sentence beginning with the id of SENTENCE_START.
 * @param {number[]} sensitiveWordIds Words whose probability no context changes.
 */
export function createMixedModel(generalModel, sentences, sensitiveWordIds) {
  const countsByContext = countSuccessors(sentences);

  /** Mixes the message counts of `contexts`, longest first, into `baseDistribution` in place. */
  function mixDistribution(contexts, baseDistribution, messageWeight) {
    const shares = [];
    let remainingWeight = messageWeight;
    for (const context of contexts) {
      const counts = countsByContext.get(context.join()) ?? new Map();
      const totalCount = [...counts.values()].reduce((sum, count) => sum + count, 0);
      const weightPerCount = remainingWeight / (totalCount + CONCENTRATIONS[context.length]);
      for (const [wordId, count] of counts) {
        const share = weightPerCount * (count - DISCOUNTS[context.length]);
        shares.push({ wordId, share });
        remainingWeight -= share;
      }
    }
    scaleToSum(baseDistribution, 1 - messageWeight + remainingWeight);
    for (const { wordId, share } of shares) baseDistribution[wordId] += share;
  }

  const generalUnigrams = generalModel.getDistribution([]);
  const mixedUnigrams = generalUnigrams.slice();
  mixDistribution([[]], mixedUnigrams, 1);
  const adaptationFactors = generalUnigrams.map((probability, wordId) =>
    probability > 0 ? (mixedUnigrams[wordId] / probability) ** ADAPTATION_EXPONENT : 0,
  );

  /** Returns the probability of every word after `context`, indexed by word id. */
  function getDistribution(context) {
    const distribution = generalModel.getDistribution(context);
    for (let wordId = 0; wordId < distribution.length; wordId += 1) {
      distribution[wordId] *= adaptationFactors[wordId];
    }
    const suffixes = context.map((_, index) => context.slice(index));
    mixDistribution(suffixes, distribution, 1 - MIN_GENERAL_WEIGHT);
    for (const wordId of sensitiveWordIds) distribution[wordId] = SENSITIVE_WORD_PROBABILITY;
    return distribution;
  }

  const hasContext = (context) =>
    countsByContext.has(context.join()) || generalModel.findNode(context)?.wordIds.length > 0;

  return { getDistribution, hasContext };
}
