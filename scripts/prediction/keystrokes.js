import { applySuggestion } from "@/domain/prediction/words";
import { removeAccents } from "@/domain/text";

const SLOT_COUNT = 5;

/** Returns the messages of `text`, one a line, as lowercase letters, apostrophes and spaces. */
export function parseMessages(text) {
  return removeAccents(text)
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .split(/[\r\n]+/)
    .map((line) => (line.match(/[a-z']+/g) ?? []).join(" "))
    .filter(Boolean);
}

/**
 * Counts the keystrokes of a user who picks each word of `message` as soon as it is suggested.
 * A pick is one keystroke and includes the space. No space is typed after the last word.
 */
export function countKeystrokes(predictor, message) {
  let draft = "";
  let keystrokeCount = 0;
  while (draft.length < message.length) {
    const pickedDraft = predictor
      .suggestWords(draft, SLOT_COUNT)
      .map((word) => applySuggestion(draft, word))
      .find((candidate) => `${message} `.startsWith(candidate));
    draft = pickedDraft ?? message.slice(0, draft.length + 1);
    keystrokeCount += 1;
  }
  return keystrokeCount;
}

/** Compares typing `messages` with `predictor` to typing every letter and space. */
export function measureSavings(predictor, messages) {
  let characterCount = 0;
  let keystrokeCount = 0;
  for (const message of messages) {
    characterCount += message.length;
    keystrokeCount += countKeystrokes(predictor, message);
  }
  const savingsPercent = 100 * (1 - keystrokeCount / characterCount);
  return { characterCount, keystrokeCount, savingsPercent };
}
