export const MARKS = ["correct", "partial", "incorrect"];

export const ADULT_HELP_LEVELS = ["none", "verbal", "held_tablet", "physical"];

export const isBlankAnswer = ({ text }) => text.trim() === "";

/** Returns `{ correct, partial, incorrect, unmarked }`, the number of `answers` with each mark. */
export function countMarks(answers) {
  const counts = { correct: 0, partial: 0, incorrect: 0, unmarked: 0 };
  for (const { mark } of answers) counts[mark ?? "unmarked"] += 1;
  return counts;
}

/** Returns the points of the marks so far: 1 for correct and 0.5 for partial. */
export function calculatePoints(answers) {
  const { correct, partial } = countMarks(answers);
  return correct + partial / 2;
}

/** Returns the integer score, with halves rounded up, or null until every answer has a mark. */
export function calculateScorePercent(answers) {
  if (answers.length === 0 || countMarks(answers).unmarked > 0) return null;
  // Multiplying first keeps an exact half exact: 14.5 / 100 * 100 is below 14.5.
  return Math.round((calculatePoints(answers) * 100) / answers.length);
}

/** @returns {"voided" | "in_progress" | "practice" | "submitted" | "marked"} */
export function getAttemptStatus({ voidedAt, state, mode }) {
  if (voidedAt) return "voided";
  return mode === "practice" && state === "submitted" ? "practice" : state;
}
