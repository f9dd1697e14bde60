/** The token before the first word of a sentence. */
export const SENTENCE_START = "";
export const MAX_WORD_LENGTH = 30;

const DRAFT_TAIL_LENGTH = 200;
const TOKEN = /[\p{L}\p{M}\p{N}][\p{L}\p{M}\p{N}'’]*/gu;
const SENTENCE_END = /[.?!\n]/;
const SPELLED_WORD = /^[\p{L}\p{M}']+$/u;

const normalizeWord = (token) => token.normalize().toLowerCase().replace(/’/g, "'");
const splitWords = (sentence) => (sentence.match(TOKEN) ?? []).map(normalizeWord);

/** Returns the end of `text`, which is all that prediction reads however long the message is. */
export function getDraftTail(text) {
  return text.slice(-DRAFT_TAIL_LENGTH);
}

function getLastToken(text) {
  const lastToken = getDraftTail(text).match(TOKEN)?.at(-1) ?? "";
  return text.endsWith(lastToken) ? lastToken : "";
}

/** Returns whether a normalized token may be suggested: letters and apostrophes only. */
export function isSuggestible(word) {
  return word.length <= MAX_WORD_LENGTH && SPELLED_WORD.test(word);
}

/** Returns `word` without apostrophes, so that the prefix "dont" matches "don't". */
export function getSearchKey(word) {
  return word.replace(/'/g, "");
}

/**
 * Splits text into sentences of lowercase tokens.
 * @returns {string[][]} No sentence is empty.
 */
export function splitSentences(text) {
  return text
    .split(SENTENCE_END)
    .map(splitWords)
    .filter((words) => words.length > 0);
}

/**
 * Splits the end of a draft into the word being spelled and the words before it in its sentence.
 * @returns {{ context: string[], prefix: string }} `context` begins with SENTENCE_START.
 */
export function parseDraft(text) {
  const sentence = getDraftTail(text).split(SENTENCE_END).at(-1);
  const words = splitWords(sentence);
  const prefix = getLastToken(sentence) ? words.pop() : "";
  return { context: [SENTENCE_START, ...words], prefix };
}

/** Replaces the word being spelled, if any, with `word` and a space. */
export function applySuggestion(text, word) {
  const head = text.slice(0, text.length - getLastToken(text).length);
  const needsSpace = /[.,?!:]$/.test(head);
  return `${head}${needsSpace ? " " : ""}${word} `;
}
