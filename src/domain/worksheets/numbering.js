import { classifyLine } from "./lineMarkers";
import { countWords, endsSentence } from "./phrases";

const MISREAD_NUMBERS = { l: 1, I: 1, "|": 1, Z: 2, S: 5, G: 6, B: 8, lO: 10, "1O": 10, ll: 11 };
const MISREAD_MARKER = /^(lO|1O|ll|[lI|ZSGB])[.),]\s/;

function toTextLine({ text, followsEmptyLine }) {
  return { kind: "text", text, body: text, followsEmptyLine };
}

function isUnfinished(line) {
  return line !== undefined && countWords(line.body) > 3 && !endsSentence(line.body);
}

/** Recognition reads "1." as "l." and "5." as "S."; the neighboring numbers tell which is meant. */
function repairMisreadNumbers(lines) {
  const numbers = new Set(lines.map((line) => line.number));
  let previousNumber = 0;
  return lines.map((line) => {
    const match = MISREAD_MARKER.exec(line.text);
    const number = MISREAD_NUMBERS[match?.[1]];
    const fillsGap = number === previousNumber + 1 && !numbers.has(number);
    const isMisread = fillsGap && (numbers.has(number + 1) || line.kind === "text");
    previousNumber = isMisread ? number : (line.number ?? previousNumber);
    if (!isMisread) return line;
    return {
      ...toTextLine(line),
      kind: "question",
      number,
      body: line.text.slice(match[0].length),
    };
  });
}

/** A number at the start of a line can also be the end of a wrapped sentence, or a quantity. */
function rejectFalseNumbers(lines) {
  const numbers = new Set(lines.map((line) => line.number));
  const certainCounts = new Map();
  for (const { number } of lines.filter((line) => !line.needsSequence)) {
    certainCounts.set(number, (certainCounts.get(number) ?? 0) + 1);
  }
  let previousNumber = 0;

  function isQuestionNumber({ number, letter, needsSequence }, previousLine) {
    const isNext = number === previousNumber + 1;
    if (needsSequence)
      return isNext && !certainCounts.has(number) && numbers.has(Math.max(number, 2));
    if (isNext || letter || number === 1 || !isUnfinished(previousLine)) return true;
    const hasNeighbor = numbers.has(number - 1) || numbers.has(number + 1);
    return hasNeighbor && certainCounts.get(number) === 1;
  }

  return lines.map((line, index) => {
    if (line.number === undefined) return line;
    if (!isQuestionNumber(line, lines[index - 1])) return toTextLine(line);
    previousNumber = line.number;
    return line;
  });
}

/** "E. B. White" starts with an initial: a list has no E without a D. */
function rejectInitials(lines) {
  const letterCodes = new Set(lines.map((line) => line.letter?.charCodeAt(0)));
  return lines.map((line) => {
    const needsPredecessor = line.kind === "letter" && line.letter > "b";
    const isInitial = needsPredecessor && !letterCodes.has(line.letter.charCodeAt(0) - 1);
    return isInitial ? toTextLine(line) : line;
  });
}

/** "A." is an answer when no "B." follows it, and "A:" is a choice when "B:" does. */
function resolveLetterA(lines) {
  const hasLetterB = lines.some((line) => line.letter === "b");
  return lines.map((line, index) => {
    const nextLine = lines[index + 1];
    if (/^a:/i.test(line.text) && /^b:/i.test(nextLine?.text)) {
      return { ...line, kind: "letter", letter: "a" };
    }
    const previousLine = lines[index - 1];
    const followsQuestion =
      previousLine?.kind === "question" || endsSentence(previousLine?.text ?? "");
    const isAnswer =
      line.kind === "letter" && line.letter === "a" && !hasLetterB && followsQuestion;
    return isAnswer ? { ...line, kind: "answer", letter: undefined } : line;
  });
}

/**
 * Adds its marker to each line, and corrects those that the neighboring lines contradict.
 * @param {import("./textLines").Line[]} lines
 * @returns {(import("./textLines").Line & import("./lineMarkers").Marker)[]}
 */
export function markLines(lines) {
  const markedLines = lines.map(({ text: rawText, followsEmptyLine }) => {
    // The capital and the small letter C differ only in size, so recognition may return both.
    const text = rawText.replace(/^Cc(?=[.)] )/, "c");
    return { text, followsEmptyLine, ...classifyLine(text) };
  });
  return resolveLetterA(rejectInitials(rejectFalseNumbers(repairMisreadNumbers(markedLines))));
}
