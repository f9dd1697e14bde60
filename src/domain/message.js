import { countGraphemes, graphemeSegments } from "unicode-segmenter/grapheme";

export const MAX_MESSAGE_LENGTH = 10000;

// Operations on the end of a message read only this many UTF-16 units, whatever its length.
const TAIL_LENGTH = 400;

const MIN_RENDERED_LENGTH = 300;
const RENDERED_START_STEP = 100;

/** Tells whether `label` is one user-perceived character. */
export function isSingleCharacter(label) {
  return countGraphemes(label) === 1;
}

/** Appends a cell's label. One character is appended as a capital; a word adds its own spaces. */
export function appendLabel(text, label) {
  if (isSingleCharacter(label)) return text + label.toUpperCase();
  const separator = text === "" || text.endsWith(" ") ? "" : " ";
  return `${text}${separator}${label} `;
}

/** Removes the last user-perceived character, so an emoji is never split. */
export function deleteLastCharacter(text) {
  const lastSegment = [...graphemeSegments(text.slice(-32))].at(-1);
  return lastSegment ? text.slice(0, -lastSegment.segment.length) : text;
}

/** Returns the characters after the last space. */
export function getLastWord(text) {
  return text.slice(text.lastIndexOf(" ") + 1);
}

/**
 * Returns the sentence that the last character of `text` ends, or null if it ends none.
 * A period after a digit may be a decimal point, so it ends no sentence.
 */
export function getCompletedSentence(text) {
  const tail = text.slice(-TAIL_LENGTH);
  if (!/[^.?!][.?!]$/.test(tail) || /\d\.$/.test(tail)) return null;
  const body = tail
    .slice(0, -1)
    .split(/[?!]|\.(?!\d)/)
    .at(-1)
    .trim();
  return body === "" ? null : body + tail.at(-1);
}

/** Returns `text` as it is shown: in capitals, or in sentence case with a capital "I". */
export function formatMessage(text, { sentenceCase }) {
  if (!sentenceCase) return text.toUpperCase();
  return text
    .toLowerCase()
    .replace(/(^ *|[.?!] +)\S|(^| )i(?=$|[ '.,?!])/g, (match) => match.toUpperCase());
}

/**
 * Returns the index from which a message bar renders `text`. Rendering a bounded tail keeps typing
 * equally fast at any length. The index advances in large steps so that lines seldom wrap anew.
 */
export function getRenderedStartIndex(text) {
  const hiddenLength = Math.max(0, text.length - MIN_RENDERED_LENGTH);
  const startIndex = hiddenLength - (hiddenLength % RENDERED_START_STEP);
  const isInsideSurrogatePair = /[\udc00-\udfff]/.test(text.charAt(startIndex));
  return isInsideSurrogatePair ? startIndex - 1 : startIndex;
}
