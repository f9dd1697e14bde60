import {
  encodeCost,
  encodeSections,
  getContextKey,
  MAX_WORD_COUNT,
} from "@/domain/prediction/tableFormat";

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

function sortContexts(model) {
  const root = model.findNode([]);
  const entries = [{ key: 0, node: root }];
  const indexesByNode = new Map([[root, 0]]);
  const nodes = model.listNodes();
  for (let length = 1; entries.length < nodes.length; length += 1) {
    const levelEntries = nodes
      .filter(({ context }) => context.length === length)
      .map((node) => {
        const parentIndex = indexesByNode.get(model.findNode(node.context.slice(1)));
        return { key: getContextKey(parentIndex, node.context[0]), node };
      })
      .sort((left, right) => left.key - right.key);
    for (const entry of levelEntries) indexesByNode.set(entry.node, entries.push(entry) - 1);
  }
  return entries;
}

/** Serializes a back-off model in which every context has its parent, for `openTable`. */
export function encodeTable(model, words) {
  if (words.length > MAX_WORD_COUNT) {
    throw new RangeError(`words.length must be at most ${MAX_WORD_COUNT}, is ${words.length}`);
  }
  const entries = sortContexts(model);
  const nodes = entries.map(({ node }) => node);
  const successorOffsets = [0];
  for (const { wordIds } of nodes) successorOffsets.push(successorOffsets.at(-1) + wordIds.length);

  return encodeSections({
    contextKeys: entries.map(({ key }) => key),
    successorOffsets,
    successorWordIds: nodes.flatMap(({ wordIds }) => wordIds),
    successorCosts: nodes
      .flatMap(({ probabilities }) => probabilities)
      .map((probability) => clamp(encodeCost(probability), 0, 255)),
    backoffCosts: nodes.map(({ backoffWeight }) => clamp(encodeCost(backoffWeight), -128, 127)),
    vocabularyBytes: new TextEncoder().encode(words.join("\n")),
  });
}
