/**
 * A back-off n-gram model under construction. A context is an array of word ids in reading order.
 */
export function createBackoffModel(wordCount) {
  const nodesByKey = new Map();

  const findNode = (context) => nodesByKey.get(context.join());

  function ensureNode(context) {
    if (!findNode(context)) {
      nodesByKey.set(context.join(), { context, wordIds: [], probabilities: [], backoffWeight: 1 });
    }
    return findNode(context);
  }

  /** Returns the probability of every word after `context`, indexed by word id. */
  function getDistribution(context) {
    const distribution = new Float32Array(wordCount);
    const suffixes = [...context.map((_, index) => context.slice(index)), []];
    const nodes = suffixes.map(findNode).filter(Boolean);
    let weight = 1;
    for (const { wordIds, probabilities, backoffWeight } of nodes) {
      for (let index = 0; index < wordIds.length; index += 1) {
        distribution[wordIds[index]] ||= weight * probabilities[index];
      }
      weight *= backoffWeight;
    }
    return distribution;
  }

  return { findNode, ensureNode, getDistribution, listNodes: () => [...nodesByKey.values()] };
}
