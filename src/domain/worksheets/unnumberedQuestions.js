import { splitInlineAnswer } from "./inlineAnswers";
import { asksForAnswer, countWords, startsLikePrompt, startsWithInstruction } from "./phrases";

const LIST_KINDS = ["roman", "letter", "bullet"];
const MAX_QUESTION_LENGTH = 300;
const MAX_LIST_ITEM_WORD_COUNT = 4;
const GENERAL_INSTRUCTION = /\b(?:each|below|following|these|questions|story|passage|blanks?)\b/i;

function isPrompt(text) {
  if (text.length > MAX_QUESTION_LENGTH) return false;
  if (asksForAnswer(text) || /\?["”]?$/.test(text)) return true;
  const { prompt, expected } = splitInlineAnswer(text);
  if (expected !== null) return asksForAnswer(prompt) || startsLikePrompt(prompt);
  return startsWithInstruction(text) && !text.endsWith(":") && !GENERAL_INSTRUCTION.test(text);
}

function toQuestion(line) {
  return { ...line, kind: "question", letter: undefined };
}

/** Returns the kind of list whose items are the questions, if one is. */
function findQuestionListKind(lines) {
  const hasPlainQuestion = lines.some((line) => line.kind === "text" && asksForAnswer(line.body));
  return LIST_KINDS.find((kind) => {
    const items = lines.filter((line) => line.kind === kind);
    const promptCount = items.filter((item) => isPrompt(item.body)).length;
    const isWholeSheet = !hasPlainQuestion && items.length >= lines.length / 2;
    return items.length > 1 && (promptCount > items.length / 2 || isWholeSheet);
  });
}

function isWordList(lines) {
  const isItem = ({ body }) => countWords(body) <= MAX_LIST_ITEM_WORD_COUNT && !body.endsWith(".");
  return lines.length > 1 && lines.every((line) => line.kind === "text" && isItem(line));
}

/** Marks the questions of a worksheet that has no question numbers and no "Q:" labels. */
export function markUnnumberedQuestions(lines) {
  const listKind = findQuestionListKind(lines);
  if (listKind) return lines.map((line) => (line.kind === listKind ? toQuestion(line) : line));

  const markedLines = lines.map((line, index) => {
    const nextLine = lines[index + 1];
    const isAnswered = ["answer", "blank"].includes(nextLine?.kind) || nextLine?.letter === "a";
    return line.kind === "text" && (isAnswered || isPrompt(line.body)) ? toQuestion(line) : line;
  });
  const hasQuestion = markedLines.some((line) => line.kind === "question");
  return !hasQuestion && isWordList(lines) ? lines.map(toQuestion) : markedLines;
}

/** When every question follows a statement, these are word problems and not passages. */
export function attachProblemStatements(blocks) {
  const hasStatement = ({ leadingLines }) => leadingLines.at(-1)?.kind === "text";
  if (blocks.length < 2 || !blocks.every(hasStatement)) return blocks;
  return blocks.map((block, index) => {
    const statementIndex = index === 0 ? block.leadingLines.length - 1 : 0;
    return {
      ...block,
      leadingLines: block.leadingLines.slice(0, statementIndex),
      promptLines: [...block.leadingLines.slice(statementIndex), ...block.promptLines],
    };
  });
}
