import { findAnswerProblem } from "../answerCheck";
import { MAX_MESSAGE_LENGTH } from "../message";
import { listMarkedPhrases } from "./markedText";

export const MAX_TITLE_LENGTH = 80;
export const MAX_STEP_COUNT = 200;
export const MAX_ANSWER_LENGTH = 100;

/**
 * A lesson as an adult writes it.
 * @typedef {{ title: string, tier: number, steps: DraftStep[] }} LessonDraft
 * @typedef {object} DraftStep
 * @property {"read" | "spell"} kind
 * @property {string} text
 * @property {string} [answer] Blank for an open question.
 * @property {string} [otherAnswers] One accepted answer on each line.
 *
 * The reason is the last segment of a translation key; the other fields are its values.
 * @typedef {{ reason: string }} Problem
 */

function splitLines(text = "") {
  return text
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Returns why the first unusable one of `answers` cannot be spelled, or undefined. */
export function findSpellingProblem(answers) {
  for (const answer of answers) {
    if (answer.length > MAX_ANSWER_LENGTH) return { reason: "tooLong", max: MAX_ANSWER_LENGTH };
    const problem = findAnswerProblem(answer);
    if (problem) return { ...problem, answer };
  }
  return undefined;
}

/** @returns {Problem | undefined} */
export function findTitleProblem(title) {
  if (title.trim() === "") return { reason: "titleMissing" };
  if (title.trim().length > MAX_TITLE_LENGTH) return { reason: "tooLong", max: MAX_TITLE_LENGTH };
  return undefined;
}

function findTextProblem({ kind, text }) {
  if (text.trim() === "") return { reason: "textMissing" };
  if (text.length > MAX_MESSAGE_LENGTH) return { reason: "tooLong", max: MAX_MESSAGE_LENGTH };
  const phrases = listMarkedPhrases(text);
  if (kind === "spell" && phrases.length > 0) return { reason: "markInQuestion" };
  return findSpellingProblem(phrases);
}

/** @returns {{ text?: Problem, answer?: Problem, otherAnswers?: Problem }} */
export function findStepProblems(step) {
  const answers = splitLines(step.answer);
  const otherAnswers = splitLines(step.otherAnswers);
  const isAnswerMissing = answers.length === 0 && otherAnswers.length > 0;
  return {
    text: findTextProblem(step),
    answer: isAnswerMissing ? { reason: "answerMissing" } : findSpellingProblem(answers),
    otherAnswers: findSpellingProblem(otherAnswers),
  };
}

/**
 * Returns the steps that a learner plays: each marked phrase follows its text as a spell step.
 * @param {DraftStep[]} draftSteps
 * @param {(phrase: string) => string} formatPrompt
 */
export function expandSteps(draftSteps, formatPrompt) {
  return draftSteps.flatMap(({ kind, text, answer, otherAnswers }) => [
    {
      kind,
      text: text.trim(),
      answer: answer?.trim() || null,
      acceptedAnswers: splitLines(otherAnswers),
      isMarkedWord: false,
    },
    ...listMarkedPhrases(text).map((phrase) => ({
      kind: "spell",
      text: formatPrompt(phrase),
      answer: phrase,
      acceptedAnswers: [],
      isMarkedWord: true,
    })),
  ]);
}

/** Reverses `expandSteps`. @returns {DraftStep[]} */
export function toDraftSteps(steps) {
  return steps
    .filter((step) => !step.isMarkedWord)
    .map(({ kind, text, answer, acceptedAnswers }) => ({
      kind,
      text,
      answer: answer ?? "",
      otherAnswers: acceptedAnswers.join("\n"),
    }));
}

/** Tells whether two lists of draft steps would be stored as the same lesson steps. */
export function areStepsEqual(first, second) {
  const serializeSteps = (steps) => JSON.stringify(expandSteps(steps, String));
  return serializeSteps(first) === serializeSteps(second);
}

/** Returns the first reason why `draft` cannot be saved, or undefined. */
export function findDraftProblem({ title, steps }) {
  const titleProblem = findTitleProblem(title);
  if (titleProblem) return titleProblem;
  if (steps.length === 0) return { reason: "stepsMissing" };
  const stepIndex = steps.findIndex((step) => Object.values(findStepProblems(step)).some(Boolean));
  if (stepIndex >= 0) return { reason: "stepInvalid", number: stepIndex + 1 };
  const stepCount = expandSteps(steps, String).length;
  if (stepCount > MAX_STEP_COUNT) return { reason: "tooManySteps", max: MAX_STEP_COUNT, stepCount };
  return undefined;
}
