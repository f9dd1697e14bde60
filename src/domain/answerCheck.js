import { isTypeable } from "./layouts";
import { removeAccents } from "./text";

const IGNORED_CHARACTERS = /[\s\p{P}\p{Sc}\p{Cf}°´`]/gu;
const NUMBER_PUNCTUATION = "./:-";
// As in "5 p.m.".
const ABBREVIATION_PERIODS = /([A-Z])\.+/g;
const NUMBER_PATTERN = /^[^A-Z]*(\d|$)|\d[./:-]\d|[+×÷=<>]/;
const SENTENCE_END = /(.)\.+$/;

function foldCharacters(text) {
  return removeAccents(text.normalize("NFKC"))
    .toUpperCase()
    .replace(/[−–]/g, "-")
    .replace(/⁄/g, "/")
    .replace(/(\d\s*)\*(?=\s*\d)/g, "$1×");
}

function keepComparedCharacters(text, isNumeric) {
  const isCompared = (character) => isNumeric && NUMBER_PUNCTUATION.includes(character);
  return foldCharacters(text)
    .replace(IGNORED_CHARACTERS, (character) => (isCompared(character) ? character : ""))
    .replace(ABBREVIATION_PERIODS, "$1");
}

function parseAnswer(answer) {
  const isNumeric = NUMBER_PATTERN.test(foldCharacters(answer));
  const expected = keepComparedCharacters(answer, isNumeric).replace(SENTENCE_END, "$1");
  return { isNumeric, expected };
}

/**
 * Compares typed text with a question's answers. Case, accents, spaces and punctuation are ignored,
 * except that `. / : + - × ÷ = < >` count in a numeric answer.
 * @param {string} typedText
 * @param {string[]} acceptedAnswers The preferred answer first.
 * @returns {{ isCorrect: boolean, isPrefix: boolean, nextCharacter: ?string }} `isPrefix` is true
 *   for an answer or its beginning. `nextCharacter` continues the first answer that is still longer.
 */
export function checkAnswer(typedText, acceptedAnswers) {
  const comparisons = acceptedAnswers.map(parseAnswer).map(({ isNumeric, expected }) => {
    const typed = keepComparedCharacters(typedText, isNumeric);
    return {
      isCorrect: typed !== "" && typed.replace(SENTENCE_END, "$1") === expected,
      nextCharacter: expected.startsWith(typed) ? expected[typed.length] : undefined,
    };
  });
  const isCorrect = comparisons.some((comparison) => comparison.isCorrect);
  const nextCharacter = comparisons.map((comparison) => comparison.nextCharacter).find(Boolean);
  return {
    isCorrect,
    isPrefix: isCorrect || nextCharacter !== undefined,
    nextCharacter: nextCharacter ?? null,
  };
}

/** Tells whether `typedText` matches one of `acceptedAnswers`. See `checkAnswer` for the rules. */
export function isAnswerCorrect(typedText, acceptedAnswers) {
  return checkAnswer(typedText, acceptedAnswers).isCorrect;
}

/** Returns the length of the longest beginning of `typedText` that can still become an answer. */
export function getCorrectLength(typedText, acceptedAnswers) {
  if (checkAnswer(typedText, acceptedAnswers).isPrefix) return typedText.length;
  let length = 0;
  while (checkAnswer(typedText.slice(0, length + 1), acceptedAnswers).isPrefix) length += 1;
  return length;
}

function isCharacterTypeable(character) {
  return [...keepComparedCharacters(character, false)].every(isTypeable);
}

/**
 * Returns why the built-in boards cannot complete `answer`, or null if they can.
 * @returns {?{ reason: "empty" | "untypeable", character?: string }}
 */
export function findAnswerProblem(answer) {
  if (parseAnswer(answer).expected === "") return { reason: "empty" };
  const character = [...answer].find((candidate) => !isCharacterTypeable(candidate));
  return character ? { reason: "untypeable", character } : null;
}
