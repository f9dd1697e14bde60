import { isShortAnswer } from "./inlineAnswers";
import { asksForAnswer, endsSentence, isTabular, startsWithInstruction } from "./phrases";

/**
 * @typedef {object} Block The lines of one question.
 * @property {object[]} leadingLines Headings, instructions or a passage before the question.
 * @property {object[]} promptLines
 * @property {object[]} options Choices or parts: marked lines, each with an optional `answerText`.
 * @property {string} [answerText] The text of the answer line; empty for a blank one.
 * @property {number} [number]
 * @property {string} [letter]
 */

const OPTION_KINDS = ["letter", "bullet", "roman"];

/** "B. Write the plural" or "II. Vocabulary" directly before a numbered question is a heading. */
function isSectionLabel(line, block, nextLine) {
  if (block.options.at(-1)?.kind === line.kind) return false;
  return /^[A-Z]/.test(line.text) && line.letter !== "a" && nextLine?.kind !== line.kind;
}

function addAnswerLine(block, text) {
  const lastOption = block.options.at(-1);
  const answersPart = lastOption && asksForAnswer(lastOption.body);
  const target = answersPart ? lastOption : block;
  target.answerText ||= text;
}

/** Returns, for each line, whether the next question after it starts again from 1. */
function findRestarts(lines) {
  const restarts = [];
  let nextNumber;
  for (let index = lines.length - 1; index >= 0; index--) {
    restarts[index] = nextNumber === 1;
    if (lines[index].kind === "question") nextNumber = lines[index].number;
  }
  return restarts;
}

/** "Circle T or F", set apart and directly before a question, introduces the questions below it. */
function isSectionInstruction(line, nextLine) {
  const isSetApart = line.followsEmptyLine && nextLine?.kind === "question";
  return isSetApart && !nextLine.followsEmptyLine && startsWithInstruction(line.text);
}

function continuesPrompt(block, line, precedesRestart) {
  if (block.answerText !== undefined || block.options.length > 0) return false;
  const lastText = block.promptLines.at(-1).body;
  const isOwnLine = isTabular(line.text) || asksForAnswer(line.text) || lastText === "";
  return !precedesRestart || isOwnLine || (!endsSentence(lastText) && /^\p{Ll}/u.test(line.text));
}

/** Adds `line` to `block` and returns true, or returns false if it is no part of that question. */
function addLine(block, line, { previousLine, nextLine, precedesRestart }) {
  if (line.kind === "heading") return false;
  const hasPrompt = block.promptLines.at(-1).body !== "";
  if (line.kind === "text" && hasPrompt && isSectionInstruction(line, nextLine)) return false;
  if (line.kind === "answer" || line.kind === "blank") {
    addAnswerLine(block, line.body);
  } else if (OPTION_KINDS.includes(line.kind)) {
    if (isSectionLabel(line, block, nextLine)) return false;
    block.options.push({ ...line });
  } else if (
    previousLine.kind === "answer" &&
    previousLine.body === "" &&
    isShortAnswer(line.text)
  ) {
    addAnswerLine(block, line.text);
  } else if (continuesPrompt(block, line, precedesRestart)) {
    block.promptLines.push(line);
  } else {
    return false;
  }
  return true;
}

/**
 * Groups marked lines by question.
 * @returns {{ blocks: Block[], trailingLines: object[] }} `trailingLines` follow the last question.
 */
export function groupQuestionBlocks(lines) {
  const restarts = findRestarts(lines);
  const blocks = [];
  let leadingLines = [];

  function startBlock(line) {
    const { number, letter } = line;
    blocks.push({ leadingLines, promptLines: [line], options: [], number, letter });
    leadingLines = [];
  }

  lines.forEach((line, index) => {
    if (line.kind === "question") return startBlock(line);
    const openBlock = leadingLines.length === 0 ? blocks.at(-1) : undefined;
    const context = {
      previousLine: lines[index - 1],
      nextLine: lines[index + 1],
      precedesRestart: restarts[index],
    };
    if (openBlock && addLine(openBlock, line, context)) return;
    const isFollowUp = openBlock && line.kind === "text" && line.text.endsWith("?");
    if (isFollowUp) startBlock(line);
    else if (line.kind !== "blank" && line.body !== "") leadingLines.push(line);
  });
  return { blocks, trailingLines: leadingLines };
}
