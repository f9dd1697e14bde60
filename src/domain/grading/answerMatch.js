import { isAnswerCorrect } from "@/domain/answerCheck";
import { normalizeForSearch } from "@/domain/text";
import { listAcceptedAnswers } from "@/domain/worksheets/choices";

import { isBlankAnswer } from "./scoring";

const FINAL_PERIOD = /(.)\.$/;

const normalizeAnswer = (text) => normalizeForSearch(text).replace(FINAL_PERIOD, "$1");

/**
 * Tells whether an answer's `text` is an exact match, for which a mark may be suggested. Only case,
 * accents, repeated spaces and a final period are ignored, so "its" does not match "it's".
 */
export function isMatchingAnswer(answer) {
  return listAcceptedAnswers(answer).map(normalizeAnswer).includes(normalizeAnswer(answer.text));
}

/**
 * Compares a practice answer's `text` with its `expected` answer, as a lesson does.
 * @returns {"blank" | "saved" | "correct" | "incorrect"} "saved" when nothing is expected.
 */
export function getAnswerOutcome(answer) {
  if (isBlankAnswer(answer)) return "blank";
  if (!answer.expected) return "saved";
  // `isAnswerCorrect` ignores punctuation, so it never accepts an answer such as "?".
  if (isMatchingAnswer(answer)) return "correct";
  return isAnswerCorrect(answer.text, listAcceptedAnswers(answer)) ? "correct" : "incorrect";
}
