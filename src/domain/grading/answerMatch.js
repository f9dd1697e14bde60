import { isAnswerCorrect } from "@/domain/answerCheck";
import { listAcceptedAnswers } from "@/domain/worksheets/choices";

import { isBlankAnswer } from "./scoring";

/**
 * Compares an answer's `text` with its `expected` answer.
 * @returns {"blank" | "saved" | "correct" | "incorrect"} "saved" when nothing is expected.
 */
export function getAnswerOutcome(answer) {
  if (isBlankAnswer(answer)) return "blank";
  if (!answer.expected) return "saved";
  return isAnswerCorrect(answer.text, listAcceptedAnswers(answer)) ? "correct" : "incorrect";
}

export const isMatchingAnswer = (answer) => getAnswerOutcome(answer) === "correct";
