import { getCharacterName } from "./characterNames";

/** Keeps synthesis quick to start, and is far below Android's input limit of 4,000 characters. */
export const MAX_UTTERANCE_LENGTH = 120;
// A sentence that has to be split starts with a shorter part, which is ready sooner.
const FIRST_PART_LENGTH = 50;

const SENTENCE_BOUNDARY = /(?<=[.?!]["”]?)(?<!\b(?:mr|mrs|ms|dr|st)\.)\s+|\n/;
const ONLY_PUNCTUATION = /^[\s.,?!':\-/]+$/;
const ONLY_LETTERS = /^(?:[a-z][\s.,?!]+)*[a-z][\s.,?!]*$/;

function spellOutSymbols(text) {
  return text
    .replace(/_{2,}/g, " blank ")
    .replace(/(?<=\d\s*)-(?=\s*[\d$])|(?<![a-z\d-])-(?=\d)/g, " minus ")
    .replace(/(?<![\d/])(\d+)\/(\d+)(?![\d/])/g, "$1 over $2")
    .replace(/[+×÷=%<>&@/]|\$(?!\d)/g, (symbol) => ` ${getCharacterName(symbol)} `);
}

function spellOutLetters(sentence) {
  if (ONLY_LETTERS.test(sentence)) return sentence.replace(/[a-z]/g, getCharacterName);
  // "a" is the article unless it ends a clause, as in "I got an A".
  return sentence.replace(/(?<=^|\s)a(?=[.,?!]|$)/g, getCharacterName);
}

function findSplitIndex(sentence, maxLength) {
  const head = sentence.slice(0, maxLength + 1);
  const clauseIndex = head.lastIndexOf(", ") + 1;
  if (clauseIndex > maxLength / 3) return clauseIndex;
  const spaceIndex = head.lastIndexOf(" ");
  return spaceIndex > 0 ? spaceIndex : maxLength;
}

function splitLongSentence(sentence) {
  const parts = [];
  let remainder = sentence;
  while (remainder.length > MAX_UTTERANCE_LENGTH) {
    const maxLength = parts.length === 0 ? FIRST_PART_LENGTH : MAX_UTTERANCE_LENGTH;
    const splitIndex = findSplitIndex(remainder, maxLength);
    parts.push(remainder.slice(0, splitIndex));
    remainder = remainder.slice(splitIndex).trimStart();
  }
  return [...parts, remainder];
}

function splitIntoSentences(text) {
  if (ONLY_PUNCTUATION.test(text)) {
    return [[...text.replace(/\s/g, "")].map(getCharacterName).join(" ")];
  }
  return spellOutSymbols(text)
    .replace(/(?<=[a-z]{2}[.?!,])(?=[a-z])/g, " ")
    .split(SENTENCE_BOUNDARY)
    .map((sentence) => sentence.replace(/\s+/g, " ").trim())
    .filter((sentence) => !ONLY_PUNCTUATION.test(sentence))
    .map(spellOutLetters);
}

/**
 * Converts typed text to the utterances that a speech engine receives, one for each sentence.
 * They are lowercase, because engines read capitals as abbreviations ("US").
 * @param {string} text
 * @returns {string[]} Non-empty strings of at most MAX_UTTERANCE_LENGTH characters.
 */
export function prepareUtterances(text) {
  const lowercaseText = text
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, (spaces) => (spaces.includes("\n") ? "\n" : " "));
  return splitIntoSentences(lowercaseText).flatMap(splitLongSentence).filter(Boolean);
}
