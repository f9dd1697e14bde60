import { createBackoffModel } from "./backoffModel";
import { MAX_CONTEXT_LENGTH } from "./mixedModel";

// An n-gram is kept if omitting it adds this much relative entropy. It sets the table's size.
const MIN_GAIN_NATS = 3.2e-7;
const MIN_CONTEXT_PROBABILITY = MIN_GAIN_NATS * 12;
const SENTENCE_START_ID = 0;
const SENTENCE_START_PROBABILITY = 0.15;

function selectSuccessors(distribution, parentDistribution, backoffWeight, minGain) {
  const wordIds = [];
  let omittedSum = 0;
  let omittedParentSum = 0;
  for (let wordId = 0; wordId < distribution.length; wordId += 1) {
    const exact = distribution[wordId];
    const estimate = backoffWeight * parentDistribution[wordId];
    // The first test is an upper bound of the second, and avoids most logarithms.
    const isKept =
      (exact - estimate) ** 2 > minGain * estimate &&
      exact * Math.log(exact / estimate) - exact + estimate > minGain;
    if (isKept) {
      wordIds.push(wordId);
    } else {
      omittedSum += exact;
      omittedParentSum += parentDistribution[wordId];
    }
  }
  return { wordIds, backoffWeight: omittedSum / omittedParentSum };
}

/** Approximates `sourceModel` with the n-grams that matter most, as a back-off model. */
export function pruneModel(sourceModel) {
  const unigrams = sourceModel.getDistribution([]);
  const prunedModel = createBackoffModel(unigrams.length);
  const allWordIds = [...unigrams.keys()];

  function addNode(context, distribution, { wordIds, backoffWeight }) {
    const probabilities = wordIds.map((wordId) => distribution[wordId]);
    Object.assign(prunedModel.ensureNode(context), { wordIds, probabilities, backoffWeight });
  }

  addNode([], unigrams, { wordIds: allWordIds.slice(1), backoffWeight: 1 });
  const queue = allWordIds.map((wordId) => ({
    context: [wordId],
    probability: wordId === SENTENCE_START_ID ? SENTENCE_START_PROBABILITY : unigrams[wordId],
  }));

  // Breadth first, so that each context is compared with its finished parent.
  for (const { context, probability } of queue) {
    const parentContext = context.slice(1);
    if (!prunedModel.findNode(parentContext)) continue;
    const distribution = sourceModel.getDistribution(context);
    const parentDistribution = prunedModel.getDistribution(parentContext);
    const minGain = MIN_GAIN_NATS / probability;
    const { backoffWeight } = selectSuccessors(distribution, parentDistribution, 1, minGain);
    const selection = selectSuccessors(distribution, parentDistribution, backoffWeight, minGain);
    if (selection.wordIds.length > 0) addNode(context, distribution, selection);

    if (context.length === MAX_CONTEXT_LENGTH) continue;
    for (const wordId of allWordIds) {
      const childProbability = probability * distribution[wordId];
      if (childProbability < MIN_CONTEXT_PROBABILITY) continue;
      const childContext = [...context, wordId];
      if (!sourceModel.hasContext(childContext)) continue;
      queue.push({ context: childContext, probability: childProbability });
    }
  }
  return prunedModel;
}
