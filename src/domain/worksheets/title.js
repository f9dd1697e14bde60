import { collapseWhitespace } from "../text";
import { getHeaderKey } from "./boilerplate";
import { MAX_TITLE_LENGTH } from "./draftRules";
import { splitInlineAnswer } from "./inlineAnswers";
import { asksForAnswer, countWords, startsLowercase, startsWithInstruction } from "./phrases";

const MAX_TITLE_INDEX = 5;
const MAX_SHORT_TITLE_WORD_COUNT = 6;
const TITLE_LABEL = /^(?:(?:title|worksheet|topic) ?:|#)\s{1,3}(?=\S)/i;

function isTitleCase(text) {
  const longWords = text.split(/\s+/).filter((word) => word.length > 3);
  return longWords.length > 0 && !longWords.some(startsLowercase);
}

function isTitle([line, nextLine, thirdLine], hasMarkedQuestions) {
  const { kind, text } = line;
  if (text.length > MAX_TITLE_LENGTH || kind === "question") return false;
  if (TITLE_LABEL.test(text) || text.startsWith("##")) return true;
  if (kind !== "text" || !nextLine || !/\p{L}{2}/u.test(text)) return false;
  if (["answer", "blank"].includes(nextLine.kind)) return false;
  if (asksForAnswer(splitInlineAnswer(text).prompt)) return hasMarkedQuestions && isTitleCase(text);
  if (/[.,]$/.test(text) || /^questions:?$/i.test(text)) return false;
  if (isTitleCase(text)) return true;
  if (nextLine.kind === "text" && startsLowercase(nextLine.text)) {
    const precedesWordList = [nextLine, thirdLine].every(
      (item) => countWords(item?.text ?? "") === 1,
    );
    return (precedesWordList || countWords(text) <= 3) && !startsLowercase(text);
  }
  if (startsWithInstruction(text)) return hasMarkedQuestions && !text.endsWith(":");
  const standsAlone = nextLine.followsEmptyLine || nextLine.kind !== "text";
  return standsAlone || countWords(text) <= MAX_SHORT_TITLE_WORD_COUNT;
}

function findTitleIndex(lines, hasMarkedQuestions) {
  const topLines = lines.slice(0, MAX_TITLE_INDEX + 1);
  const index = topLines.findIndex(
    ({ kind, text }) => kind === "question" || TITLE_LABEL.test(text),
  );
  if (index !== -1 && isTitle(lines.slice(index, index + 2), hasMarkedQuestions)) return index;
  return lines.length > 0 && isTitle(lines, hasMarkedQuestions) ? 0 : -1;
}

/**
 * Takes the title from a labeled line near the top or from the first, and drops its repeats.
 * @param {object[]} lines
 * @param {{ hasMarkedQuestions: boolean }} options If false, the first line may be a question.
 * @returns {{ title: string | null, bodyLines: object[] }}
 */
export function extractTitle(lines, { hasMarkedQuestions }) {
  const titleLine = lines[findTitleIndex(lines, hasMarkedQuestions)];
  if (!titleLine) return { title: null, bodyLines: lines };
  const title = collapseWhitespace(titleLine.body.replace(TITLE_LABEL, "").replace(/:$/, ""));
  const titleKey = getHeaderKey(title);
  // A one-word title can also be the answer on a line of its own.
  const isRepeat = (line) =>
    line.kind === "text" && line.text.includes(" ") && getHeaderKey(line.text) === titleKey;
  return { title, bodyLines: lines.filter((line) => line !== titleLine && !isRepeat(line)) };
}
