import { collapseWhitespace } from "../text";
import { cleanAnswer, readLabeledAnswer, splitLabeledAnswer } from "./inlineAnswers";
import { splitInlineLists } from "./inlineLists";
import { classifyLine } from "./lineMarkers";
import { markLines } from "./numbering";
import { groupQuestionBlocks } from "./questionBlocks";
import { joinWrappedLines } from "./wrappedLines";

const KEY_HEADING =
  /^[^\p{L}\d]{0,8}(?:(?:teacher(?:['’]s)? )?(?:answer ?(?:key|sheet)|answers|key|solutions)|[^?.]{1,80}(?:[-–—:(]\s{0,3}answers|\banswer key))(?: \([^()]{1,40}\)| for teachers?)?[^\p{L}\d]{0,8}$/iu;
const KEY_ON_ONE_LINE = /^(?:answer key|answers|key|solutions) ?[:–-]\s{0,3}(?=\S)/i;

function isKeyStart(lines, index) {
  const { text } = lines[index];
  const match = KEY_ON_ONE_LINE.exec(text);
  if (!match) return KEY_HEADING.test(text) && classifyLine(text).kind !== "question";
  // "Answers: red, blue" can also answer the one question above it.
  const isNumbered = classifyLine(text.slice(match[0].length)).number !== undefined;
  return isNumbered || /^answer key/i.test(text) || index === lines.length - 1;
}

/**
 * Separates the lines under an "Answer Key" heading from the worksheet above it.
 * @returns {{ sheetLines: object[], keyLines: object[] }}
 */
export function splitAnswerKey(lines) {
  const keyIndex = lines.findIndex((_, index) => index > 0 && isKeyStart(lines, index));
  if (keyIndex === -1) return { sheetLines: lines, keyLines: [] };
  const heading = lines[keyIndex];
  const keyLines = lines.slice(keyIndex + 1);
  if (KEY_ON_ONE_LINE.test(heading.text)) {
    keyLines.unshift({ ...heading, text: heading.text.replace(KEY_ON_ONE_LINE, "") });
  }
  return { sheetLines: lines.slice(0, keyIndex), keyLines };
}

function readBlockEntries({ number, letter, promptLines, options, answerText }) {
  const text = promptLines.map((line) => line.body).join(" ");
  const parts = options.map((part) => ({ number, letter: part.letter, text: part.body }));
  if (answerText) return [{ number, letter, text: readLabeledAnswer(answerText) ?? "" }];
  if (text === "") return parts;
  return letter ? [{ number, letter, text }, ...parts] : [{ number, text }];
}

/** Returns the key's entries in order. Those of an unnumbered key have no `number`. */
function readEntries(keyLines, questionCount) {
  const lines = markLines(splitInlineLists(keyLines, { isAnswerKey: true }));
  if (lines.some((line) => line.kind === "question")) {
    return groupQuestionBlocks(joinWrappedLines(lines)).blocks.flatMap(readBlockEntries);
  }
  const texts = lines.map((line) => line.body);
  const listItems = texts.length === 1 ? texts[0].split(/[,;]\s/) : texts;
  return (listItems.length === questionCount ? listItems : texts).map((text) => ({ text }));
}

/** A key may repeat the question, with the answer after it or written into its blank. */
function removeRepeatedPrompt(entryText, prompt) {
  const text = collapseWhitespace(entryText);
  const [before, after = ""] = prompt.split("\n")[0].split(/_{2,}/);
  const repeatsPrompt = before + after !== "" && text.startsWith(before) && text.endsWith(after);
  const hasWordBoundary = !/^[\p{L}\d]{2}/u.test(text.slice(Math.max(before.length - 1, 0)));
  if (!repeatsPrompt || (before !== "" && !hasWordBoundary)) return text;
  return text.slice(before.length, text.length - after.length).replace(/^ ?[-–—:=] /, "") || text;
}

function readExpected(entry, question) {
  const labeledSplit = splitLabeledAnswer(entry.text);
  if (labeledSplit) return labeledSplit.expected;
  const answer = removeRepeatedPrompt(entry.text, question.prompt);
  const repeatsOpenQuestion = answer.endsWith("?");
  return repeatsOpenQuestion ? null : cleanAnswer(answer);
}

/** Returns a function that finds a question's entry. Sections may repeat the same numbers. */
function createEntryFinder(entries, questions) {
  const isNumbered = (items) => items.some((item) => item.number !== undefined);
  if (!isNumbered(entries)) {
    // Answers without numbers belong to the last questions, so one answer follows its question.
    const offset = entries.length === 1 ? questions.length - 1 : 0;
    const isComplete = entries.length === 1 || entries.length === questions.length;
    return (_, index) => (isComplete ? entries[index - offset] : undefined);
  }
  const entriesByLabel = new Map();
  for (const entry of [...entries].reverse()) {
    const label = `${entry.number}${entry.letter ?? ""}`;
    if (!entriesByLabel.has(label)) entriesByLabel.set(label, []);
    entriesByLabel.get(label).push(entry);
  }
  const hasNumbers = isNumbered(questions);
  return ({ number, letter = "" }, index) =>
    entriesByLabel.get(`${hasNumbers ? number : index + 1}${letter}`)?.pop();
}

/**
 * Fills in each question's `expected` from the key. An entry that matches no question is appended
 * as a question without a prompt, so that the review shows it and no learner does.
 */
export function applyAnswerKey(questions, keyLines) {
  const entries = readEntries(keyLines, questions.length);
  const findEntry = createEntryFinder(entries, questions);
  const unusedEntries = new Set(entries);
  const answeredQuestions = questions.map((question, index) => {
    const entry = findEntry(question, index);
    if (!entry) return question;
    unusedEntries.delete(entry);
    return { ...question, expected: readExpected(entry, question) ?? question.expected };
  });
  const unmatchedAnswers = [...unusedEntries]
    .map((entry) => ({ prompt: "", expected: cleanAnswer(entry.text) }))
    .filter(({ expected }) => expected !== null);
  return [...answeredQuestions, ...unmatchedAnswers];
}
