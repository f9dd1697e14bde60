import { collapseWhitespace } from "./text";
import { applyAnswerKey, splitAnswerKey } from "./worksheets/answerKey";
import { moveBareAnswerLines, readBlockQuestions } from "./worksheets/blockQuestions";
import { removeBoilerplate } from "./worksheets/boilerplate";
import { splitInlineLists } from "./worksheets/inlineLists";
import { markLines } from "./worksheets/numbering";
import { moveMatchingChoices, splitDashedPairs } from "./worksheets/pairedLists";
import { groupQuestionBlocks } from "./worksheets/questionBlocks";
import { readQuestionTable } from "./worksheets/questionTable";
import { normalizeText, PAGE_BREAK, splitLines } from "./worksheets/textLines";
import { extractTitle } from "./worksheets/title";
import { attachProblemStatements, markUnnumberedQuestions } from "./worksheets/unnumberedQuestions";
import { joinWrappedLines } from "./worksheets/wrappedLines";

/**
 * @typedef {object} ParsedWorksheet
 * @property {string | null} title
 * @property {string | null} passage Reading text, instructions and whatever is not a question.
 * @property {{ prompt: string, expected: string | null }[]} questions
 */

function formatPassage(lines) {
  return lines
    .filter((line) => !/^questions:?$/i.test(line.body))
    .map((line) => {
      const text = collapseWhitespace(line.kind === "heading" ? line.body : line.text);
      return line.followsEmptyLine ? `\n${text}` : text;
    })
    .join("\n")
    .trim();
}

/** Questions in a grid are read column by column but may be numbered row by row. */
function sortByNumber(blocks) {
  const numbers = blocks.map((block) => block.number);
  const isOneList = !numbers.includes(undefined) && new Set(numbers).size === numbers.length;
  const hasSections = blocks.slice(1).some((block) => block.leadingLines.length > 0);
  if (!isOneList || hasSections || numbers[0] !== 1) return blocks;
  return [...blocks].sort((a, b) => a.number - b.number);
}

/** Groups the questions under the text that precedes them. */
function readSections(blocks, options) {
  const sections = [];
  for (const block of sortByNumber(moveBareAnswerLines(blocks))) {
    const text = formatPassage(block.leadingLines);
    if (text !== "" || sections.length === 0) sections.push({ text, questions: [] });
    for (const question of readBlockQuestions(block, options)) {
      sections.at(-1).questions.push(question);
    }
  }
  return sections;
}

/** Learners see one question a page, so a later section's text names the questions it is for. */
function formatSectionTexts(sections) {
  let lastNumber = 0;
  return sections.map(({ text, questions }, index) => {
    const firstNumber = lastNumber + 1;
    lastNumber += questions.length;
    if (index === 0) return text;
    const range = lastNumber > firstNumber ? `${firstNumber}–${lastNumber}` : firstNumber;
    return `(${range}) ${text}`;
  });
}

function readLines(text) {
  return removeBoilerplate(text.split(PAGE_BREAK).map(splitLines));
}

function parseTable({ leadingText, questions }) {
  // The table's first row stands in for the line that follows the title.
  const lines = [...markLines(readLines(leadingText)), { kind: "question", text: "" }];
  const { title, bodyLines } = extractTitle(lines, { hasMarkedQuestions: true });
  return { title, passage: formatPassage(bodyLines.slice(0, -1)) || null, questions };
}

function parseLines(text) {
  const { sheetLines, keyLines } = splitAnswerKey(readLines(text));
  const markedLines = markLines(splitInlineLists(sheetLines, { isAnswerKey: false }));
  const hasMarkedQuestions = markedLines.some((line) => line.kind === "question");
  const { title, bodyLines } = extractTitle(markedLines, { hasMarkedQuestions });
  const joinedLines = moveMatchingChoices(joinWrappedLines(bodyLines));
  const { blocks, trailingLines } = groupQuestionBlocks(
    hasMarkedQuestions ? joinedLines : markUnnumberedQuestions(joinedLines),
  );

  const questionBlocks = hasMarkedQuestions ? blocks : attachProblemStatements(blocks);
  const sections = readSections(questionBlocks, { hasAnswerKey: keyLines.length > 0 });
  const passageParts = [...formatSectionTexts(sections), formatPassage(trailingLines)];
  const questions = applyAnswerKey(
    sections.flatMap((section) => section.questions),
    keyLines,
  );
  return {
    title,
    passage: passageParts.filter(Boolean).join("\n\n") || null,
    questions: splitDashedPairs(questions).map(({ prompt, expected }) => ({ prompt, expected })),
  };
}

/**
 * Reads a worksheet from typed, pasted, extracted or recognized text, in linear time.
 * @param {string} text A form feed ends a page.
 * @returns {ParsedWorksheet}
 */
export function parseWorksheetText(text) {
  const normalizedText = normalizeText(text);
  const table = readQuestionTable(normalizedText);
  return table ? parseTable(table) : parseLines(normalizedText);
}
