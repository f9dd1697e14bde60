import { classifyLine } from "./lineMarkers";

const NUMBER_MARKER = /(\s{1,3})\(?(\d{1,3})(?:\.?\)|\.(?!\d))(?=\s{0,3}\S)/g;
const KEY_NUMBER_MARKER = /(\s{1,3})\(?(\d{1,3})(?:\.?\)|[.:](?!\d)|-(?=\p{L}))(?=\s{0,3}\S)/gu;
const LETTER_MARKER = /(^|\s{1,3})\*?\(?([a-h])[.)](?=\s)/gi;
// A quick test that rules out most lines.
const INNER_MARKER = /\s\*?\(?(?:\d{1,3}|[a-h])[-.):]/i;

function isWideGap(whitespace) {
  return whitespace.length > 1 || whitespace === "\t";
}

function splitAtMatches(text, matches) {
  const indexes = [0, ...matches.map((match) => match.index), text.length];
  return indexes
    .slice(1)
    .map((endIndex, index) => text.slice(indexes[index], endIndex).trim())
    .filter(Boolean);
}

/** Returns the matches that follow a wide gap or continue the sequence from `firstValue`. */
function filterSequence(matches, firstValue, getValue) {
  let expectedValue = firstValue;
  return matches.filter((match) => {
    const isItem = getValue(match) === expectedValue || isWideGap(match[1]);
    if (isItem) expectedValue = getValue(match) + 1;
    return isItem;
  });
}

function splitNumberedItems(text, isAnswerKey) {
  const { number, body } = classifyLine(text);
  if (number === undefined) return [text];
  const bodyIndex = text.length - body.length;
  const candidates = [...text.matchAll(isAnswerKey ? KEY_NUMBER_MARKER : NUMBER_MARKER)];
  const matches = filterSequence(
    candidates.filter((match) => match.index > bodyIndex),
    number + 1,
    (match) => Number(match[2]),
  );
  // In "1. Start at 2. Count on", the 2 is no marker: one match needs more evidence.
  const isSeparated = (match) => isWideGap(match[1]) || /[?=_.]/.test(text[match.index - 1]);
  const isList = isAnswerKey || matches.length > 1 || matches.some(isSeparated);
  return isList ? splitAtMatches(text, matches) : [text];
}

function splitLetteredItems(text) {
  const candidates = [...text.matchAll(LETTER_MARKER)];
  const getLetterIndex = (match) => match[2].toLowerCase().charCodeAt(0) - "a".charCodeAt(0);
  const startsWithLetter = candidates[0]?.index === 0;
  const firstIndex = startsWithLetter ? getLetterIndex(candidates[0]) : 0;
  const matches = filterSequence(candidates, firstIndex, getLetterIndex);
  if (matches.length < 2) return [text];
  // "Start at point A. Walk to B. Then…" is prose: choices follow punctuation or a gap.
  const [{ 1: whitespace, index }] = matches;
  const isList = startsWithLetter || isWideGap(whitespace) || /[?:._)]/.test(text[index - 1]);
  return isList ? splitAtMatches(text, matches) : [text];
}

/**
 * Gives each numbered or lettered item its own line, where several share one.
 * @param {import("./textLines").Line[]} lines
 * @param {{ isAnswerKey: boolean }} options
 */
export function splitInlineLists(lines, { isAnswerKey }) {
  return lines.flatMap((line) => {
    if (!INNER_MARKER.test(line.text)) return [line];
    return splitNumberedItems(line.text, isAnswerKey)
      .flatMap(splitLetteredItems)
      .map((text, index) => ({ text, followsEmptyLine: index === 0 && line.followsEmptyLine }));
  });
}
