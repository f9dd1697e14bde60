import { subDays } from "date-fns/subDays";

import { formatLocalDate } from "../localDate";
import { joinSegments, splitMarkedText } from "./markedText";

const RETENTION_DAYS = 30;

/** Returns the earliest date, as YYYY-MM-DD, whose unstarted feed lessons are kept. */
export function getRetentionCutoff(now) {
  return formatLocalDate(subDays(now, RETENTION_DAYS));
}

/** Returns the answers of `step`, the preferred one first. An open question has none. */
export function listStepAnswers(step) {
  return step.answer ? [step.answer, ...step.acceptedAnswers] : [];
}

/** Returns the text of a read step as segments. Only a custom lesson marks spelling words. */
export function getReadSegments(lesson, step) {
  if (lesson.source === "custom") return splitMarkedText(step.text);
  return [{ text: step.text, isMarked: false }];
}

/** Returns the text of the last read step before `stepIndex`, or undefined. */
export function findPassage(lesson, stepIndex) {
  const step = lesson.steps.slice(0, stepIndex).findLast(({ kind }) => kind === "read");
  return step && joinSegments(getReadSegments(lesson, step));
}

/**
 * @param {{ completed: ?boolean, stepIndex: ?number, support: ?string }} progress
 * @returns {"new" | "started" | "finished" | "finishedWithHelp"}
 */
export function getLessonStatus({ completed, stepIndex, support }) {
  if (stepIndex === null) return "new";
  if (!completed) return "started";
  // Random taps can finish a lesson at high support.
  return support === "high" ? "finishedWithHelp" : "finished";
}

/** Counts the spell steps of `lesson`, and those that `answersByStep` has as done. */
export function countAnswers(lesson, answersByStep) {
  return {
    questionCount: lesson.steps.filter((step) => step.kind === "spell").length,
    answeredCount: Object.values(answersByStep).filter((answer) => answer.isDone).length,
  };
}
