import { collapseWhitespace } from "../text";
import {
  cleanAnswer,
  isShortAnswer,
  readLabeledAnswer,
  splitInlineAnswer,
  splitLabeledAnswer,
} from "./inlineAnswers";
import { asksForAnswer, isTabular, startsLowercase } from "./phrases";

const MAX_REPEATED_STEM_LENGTH = 500;
const CORRECT_CHOICE_MARK = /^[*✓✔] ?| ?(?:[*✓✔]|\(correct(?: answer)?\))$/gi;

/** Joins sentences with a space, and keeps each row of a table or figure on its own line. */
function joinPromptLines(texts) {
  const nonEmptyTexts = texts.filter(Boolean);
  return nonEmptyTexts
    .map((text, index) => {
      if (index === 0) return text;
      const followsRow = isTabular(nonEmptyTexts[index - 1]) && !startsLowercase(text);
      return (isTabular(text) || followsRow ? "\n" : " ") + text;
    })
    .join("");
}

function normalizePrompt(prompt) {
  const withoutAnswerBlank = prompt.replace(/(?<=[?=]|\p{L}\.)(?:\s{0,3}_{2,4}){1,5}$/u, "");
  return withoutAnswerBlank.split("\n").map(collapseWhitespace).filter(Boolean).join("\n");
}

function readPromptAndAnswer(text, answerText, { hasAnswerKey }) {
  if (answerText !== undefined) return { prompt: text, expected: readLabeledAnswer(answerText) };
  // Beside an answer key, "(walk)" after a prompt is a cue for the learner.
  if (hasAnswerKey) return splitLabeledAnswer(text) ?? { prompt: text, expected: null };
  return splitInlineAnswer(text);
}

function readChoiceQuestion(stem, block) {
  const removeMark = (text) => text.replace(CORRECT_CHOICE_MARK, "");
  const choices = [...block.options].sort((a, b) => (a.letter ?? "").localeCompare(b.letter ?? ""));
  const markedChoice = choices.find(
    ({ kind, text }) => kind === "letter" && removeMark(text) !== text,
  );
  const choiceTexts = choices.map(({ kind, text }) =>
    kind === "letter" ? removeMark(text) : text,
  );
  const text = [stem, ...choiceTexts].join("\n");
  const question = readPromptAndAnswer(text, block.answerText, { hasAnswerKey: true });
  const markedAnswer = markedChoice ? cleanAnswer(removeMark(markedChoice.body)) : null;
  return { prompt: question.prompt, expected: question.expected ?? markedAnswer };
}

function hasParts({ options }) {
  const isPart = ({ body }) => asksForAnswer(splitInlineAnswer(body).prompt);
  return options.length > 0 && options.every(isPart);
}

function readBlock(block, options) {
  const { number, letter } = block;
  const stem = joinPromptLines(block.promptLines.map((line) => line.body));
  if (hasParts(block)) {
    // A stem that is repeated in every part must be short, or the output grows quadratically.
    const isShortStem = stem.length <= MAX_REPEATED_STEM_LENGTH;
    const parts = block.options.map((part, index) => {
      const { prompt, expected } = readPromptAndAnswer(part.body, part.answerText, options);
      const prefix = (isShortStem || index === 0) && !letter ? stem : "";
      return { number, letter: part.letter, prompt: `${prefix}\n${prompt}`, expected };
    });
    if (!letter) return parts;
    return [{ number, letter, ...readPromptAndAnswer(stem, block.answerText, options) }, ...parts];
  }
  if (block.options.length > 0) return [{ number, letter, ...readChoiceQuestion(stem, block) }];
  return [{ number, letter, ...readPromptAndAnswer(stem, block.answerText, options) }];
}

function hasBareAnswerLine({ promptLines, options, answerText }) {
  if (promptLines.length < 2 || options.length > 0 || answerText !== undefined) return false;
  return asksForAnswer(promptLines.at(-2).body) && isShortAnswer(promptLines.at(-1).body);
}

/** A short line under a question is its answer only when most questions have one. */
export function moveBareAnswerLines(blocks) {
  if (blocks.filter(hasBareAnswerLine).length <= blocks.length / 2) return blocks;
  return blocks.map((block) => {
    if (!hasBareAnswerLine(block)) return block;
    const { promptLines } = block;
    return { ...block, promptLines: promptLines.slice(0, -1), answerText: promptLines.at(-1).body };
  });
}

/**
 * Returns the questions of one block: one, or one for each lettered part.
 * @param {import("./questionBlocks").Block} block
 * @param {{ hasAnswerKey: boolean }} options
 * @returns {{ number?: number, letter?: string, prompt: string, expected: string | null }[]}
 */
export function readBlockQuestions(block, options) {
  return readBlock(block, options)
    .map((question) => ({ ...question, prompt: normalizePrompt(question.prompt) }))
    .filter(({ prompt, expected }) => prompt !== "" || expected !== null);
}
