import { cleanAnswer, isShortAnswer } from "./inlineAnswers";

const MATCHING_CHOICE = /(?:\t| {3})(\(?[a-z][.)]\s{1,3}[^\t]{1,120})$/i;
const DASHED_PAIR = /^(.{0,200}\p{L}) [-–—=] (.{1,80})$/u;

/**
 * A matching exercise prints one lettered choice beside each question, but the choices belong to
 * all of them. Moves the choices above the first question, where they become part of the passage.
 */
export function moveMatchingChoices(lines) {
  const getChoice = (line) => line.kind === "question" && MATCHING_CHOICE.exec(line.body)?.[1];
  const choices = lines.map(getChoice).filter(Boolean);
  if (new Set(choices.map((choice) => choice.slice(0, 2))).size < 2) return lines;
  const choiceLines = choices.map((text) => ({ kind: "heading", text, body: text }));
  const firstIndex = lines.findIndex(getChoice);
  return lines.flatMap((line, index) => {
    if (!getChoice(line)) return [line];
    const questionLine = { ...line, body: line.body.replace(MATCHING_CHOICE, "") };
    return index === firstIndex ? [...choiceLines, questionLine] : [questionLine];
  });
}

/** Reads "hot - cold" as a prompt and its answer, when every question has that form. */
export function splitDashedPairs(questions) {
  const matches = questions.map(({ prompt, expected }) => !expected && DASHED_PAIR.exec(prompt));
  const isPairList =
    matches.length > 1 && matches.every((match) => match && isShortAnswer(match[2]));
  if (!isPairList) return questions;
  return matches.map(([, prompt, answer]) => ({ prompt, expected: cleanAnswer(answer) }));
}
