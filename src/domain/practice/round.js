export const ROUND_LENGTH = 5;

const LETTER_HINT_WRONG_COUNT = 2;
const WORD_HINT_WRONG_COUNT = 4;

function shuffleItems(items, getRandom) {
  return items
    .map((item) => ({ item, rank: getRandom() }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}

/** Picks the items of one round from `words` at random. A shorter list repeats. */
export function pickRoundItems(words, getRandom = Math.random) {
  const shuffled = shuffleItems(words, getRandom);
  return Array.from({ length: ROUND_LENGTH }, (_, index) => shuffled[index % shuffled.length]);
}

/** @returns {"none" | "letter" | "word"} The hint after `wrongCount` wrong letters on one item. */
export function getHintLevel(wrongCount) {
  if (wrongCount >= WORD_HINT_WRONG_COUNT) return "word";
  return wrongCount >= LETTER_HINT_WRONG_COUNT ? "letter" : "none";
}

/** Returns `round` at its next item, with the current one counted. */
export function advanceRound(round, { isCorrect }) {
  const wasHelped = getHintLevel(round.wrongCount) !== "none";
  return {
    ...round,
    itemIndex: round.itemIndex + 1,
    text: "",
    wrongCount: 0,
    correct: round.correct + Number(isCorrect),
    helped: round.helped + Number(wasHelped),
  };
}
