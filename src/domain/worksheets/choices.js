import { classifyLine } from "./lineMarkers";

/**
 * Lists what a learner may spell for a question. For a multiple-choice question that is both the
 * letter and the text of the correct choice, whichever of them `expected` holds.
 * @param {{ prompt: string, expected: string | null }} question
 * @returns {string[]} Starts with `expected`; empty for an open question.
 */
export function listAcceptedAnswers({ prompt, expected }) {
  if (!expected) return [];
  const choices = prompt
    .split("\n")
    .map(classifyLine)
    .filter(({ kind }) => kind === "letter");
  const { letter = expected.toLowerCase() } = classifyLine(expected);
  const correctChoice =
    choices.find((choice) => choice.letter === letter) ??
    choices.find((choice) => choice.body.toLowerCase() === expected.toLowerCase());
  if (!correctChoice) return [expected];
  return [...new Set([expected, correctChoice.letter, correctChoice.body])];
}
