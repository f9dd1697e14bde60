import { checkAnswer, getCorrectLength, isAnswerCorrect } from "./answerCheck";
import { BUILT_IN_LAYOUTS, findPageIndex } from "./layouts";

export const SUPPORT_LEVELS = ["none", "low", "high"];

/** Returns the one of two support levels that gives more help. */
export function getHigherSupport(first, second) {
  return SUPPORT_LEVELS.indexOf(first) > SUPPORT_LEVELS.indexOf(second) ? first : second;
}

/** Tells whether the edit from `text` to `nextText` adds a letter that leads to no answer. */
export function addsWrongLetter(nextText, text, answers) {
  const addedText = nextText.slice(text.length);
  return addedText.trim() !== "" && !checkAnswer(nextText, answers).isPrefix;
}

/** Divides `text` into its correct beginning and the wrong remainder, for the message bar. */
export function splitCheckedText(text, answers) {
  const correctLength = getCorrectLength(text, answers);
  return [
    { tone: "correct", text: text.slice(0, correctLength) },
    { tone: "wrong", text: text.slice(correctLength) },
  ].filter((segment) => segment.text !== "");
}

function hasAnswerCell(layout, answers) {
  const cells = layout.pages.flatMap((page) => page.cells);
  return cells.some((cell) => isAnswerCorrect(cell.label, answers));
}

/**
 * Returns the layout that auto swap shows after `text`, or null for the learner's own.
 * @param {object} options
 * @param {string} options.text
 * @param {string[]} options.answers
 * @param {import("./layouts").Layout} options.ownLayout
 * @param {?import("./layouts").Layout} options.swappedLayout Kept while it has the next character.
 */
export function chooseSwappedLayout({ text, answers, ownLayout, swappedLayout }) {
  const { isCorrect, nextCharacter } = checkAnswer(text, answers);
  if (isCorrect || !nextCharacter) return swappedLayout;
  if (ownLayout.kind === "custom" && hasAnswerCell(ownLayout, answers)) return null;
  const { alphabet, numbers } = BUILT_IN_LAYOUTS;
  const layout = [swappedLayout, ownLayout, alphabet, numbers].find(
    (candidate) => candidate && findPageIndex(candidate, nextCharacter) >= 0,
  );
  return layout && layout !== ownLayout ? layout : null;
}
