import { countWords, endsSentence, isTabular, startsLikePrompt, startsLowercase } from "./phrases";

const MIN_WRAPPED_WORD_COUNT = 4;
const MIN_FULL_LINE_LENGTH = 45;
const UNFINISHED_ENDING =
  /(?:,|\p{L}-|\s(?:an?|and|are|at|by|for|from|in|is|of|on|or|than|that|the|to|was|with))$/u;
const COMPOUND_PREFIX =
  /\b(?:well|self|half|non|one|two|three|four|five|(?:twen|thir|for|fif|six|seven|eigh|nine)ty)-$/i;

/** Whether `line` continues the sentence that `previousLine` left unfinished. */
function isWrappedLine(previousLine, line) {
  const { body: previousText } = previousLine;
  if (line.kind !== "text" || endsSentence(previousText)) return false;
  if (isTabular(previousText) || /\t| {3}/.test(line.text)) return false;
  if (countWords(previousText) < MIN_WRAPPED_WORD_COUNT) return /\p{L}-$/u.test(previousText);
  if (startsLikePrompt(line.text)) {
    return startsLowercase(line.text) && !startsLikePrompt(previousText);
  }
  if (startsLowercase(line.text)) return true;
  const isFullLine = previousText.length >= MIN_FULL_LINE_LENGTH && !line.followsEmptyLine;
  return isFullLine || UNFINISHED_ENDING.test(previousText);
}

function joinParts(parts) {
  return parts
    .map((part, index) => {
      const nextPart = parts[index + 1];
      if (nextPart === undefined) return part;
      if (!/\p{L}-$/u.test(part)) return `${part} `;
      const isHyphenatedWord = startsLowercase(nextPart) && !COMPOUND_PREFIX.test(part);
      return isHyphenatedWord ? part.slice(0, -1) : part;
    })
    .join("");
}

/** Merges each wrapped line into the line that it continues, which keeps its marker. */
export function joinWrappedLines(lines) {
  const groups = [];
  lines.forEach((line, index) => {
    if (index > 0 && isWrappedLine(lines[index - 1], line)) groups.at(-1).push(line);
    else groups.push([line]);
  });
  return groups.map((group) => {
    if (group.length === 1) return group[0];
    return {
      ...group[0],
      text: joinParts(group.map((line) => line.text)),
      body: joinParts(group.map((line) => line.body)),
    };
  });
}
