import { collapseWhitespace } from "../text";
import { ANSWER_LABEL } from "./lineMarkers";
import { countWords, startsLikePrompt } from "./phrases";

const MAX_SHORT_ANSWER_WORD_COUNT = 5;
const LABELED_ANSWER = new RegExp(
  `(?:\\s[([]?${ANSWER_LABEL} ?:|(?:[([]|(?<=[?._=]\\s{1,3}))(?:${ANSWER_LABEL} ?[:=.–-]|A:))`,
  "i",
);
const OPEN_ANSWER = /^(?:(?:answers? |responses? )?(?:will|may) vary|varies|open[- ]ended)\b/i;
// A mark allocation, a hint or a set of alternatives belongs to the prompt.
const PROMPT_NOTE =
  /^\d{1,3} ?(?:points?|pts?|marks?)\b|^(?:hint|e\.g|example|see|why|be |in \p{L}+s$|\d letters|starts with|rhymes with)|\sor\s|\p{L} ?\/ ?\p{L}|^(?:yes\s+no|true\s+false|t\s+f)$|[?_]/iu;

// Each pattern matches from the end of the prompt to the end of the text, and captures the answer.
const UNLABELED_ANSWER_PATTERNS = [
  /(?<=[?=._])\s{0,3}[([]([^()[\]]{1,80})[)\]]$/,
  /\s{0,3}(?:\t|\||→|[-=]>|::)\s{0,3}([^\t|]{1,80})$/,
  /(?<=[?._])\s{1,3}[-–—=]{1,2}\s{1,3}(.{1,80})$/,
  /(?<=^[\d(][\d\s+\-−–×x*÷/().,]{1,40}[\d)] ?=) ?(-?[\d.,/]{1,20})$/,
  /(?<=\?)\s{1,3}([^?]{1,80})$/,
];

/** Returns the answer without blanks, outer brackets and a final period; null if none is left. */
export function cleanAnswer(text) {
  const answer = collapseWhitespace(text.replace(/_/g, " "))
    .replace(/^[([]([^()[\]]*)[)\]]$/, "$1")
    .replace(/^([^([]*)[)\]]$/, "$1")
    .replace(/^([^.]*)[.,;]$/, "$1");
  return answer === "" || OPEN_ANSWER.test(answer) ? null : answer;
}

/** Reads the text after an answer label. "____ cm" is a blank with its unit, not an answer. */
export function readLabeledAnswer(text) {
  return /^\s*\$?\s*_{2,}(?:\s|$)/.test(text) ? null : cleanAnswer(text);
}

/** Whether `text`, which has no label, is short enough and plain enough to be an answer. */
export function isShortAnswer(text) {
  const content = text.replace(/^[([]|[)\]]$/g, "");
  const wordCount = countWords(content);
  if (wordCount > MAX_SHORT_ANSWER_WORD_COUNT || /\t| {3}|[:!]$/.test(content)) return false;
  const isInstruction = startsLikePrompt(content) && (wordCount > 1 || content.endsWith("."));
  return !isInstruction && !PROMPT_NOTE.test(content);
}

/**
 * Splits "prompt Answer: text" at its label.
 * @returns {{ prompt: string, expected: string | null } | null} Null if `text` has no label.
 */
export function splitLabeledAnswer(text) {
  const match = LABELED_ANSWER.exec(text);
  if (!match) return null;
  const prompt = text.slice(0, match.index).trim();
  // "Circle the correct answer: …" is an instruction.
  if (prompt === "" || /\b(?:the|your|an|best|right|and|then)$/i.test(prompt.slice(-6)))
    return null;
  return { prompt, expected: readLabeledAnswer(text.slice(match.index + match[0].length)) };
}

/**
 * Splits a prompt from an answer at its end, whether labeled, bracketed or after a separator.
 * @returns {{ prompt: string, expected: string | null }}
 */
export function splitInlineAnswer(text) {
  const labeledSplit = splitLabeledAnswer(text);
  if (labeledSplit) return labeledSplit;
  for (const pattern of UNLABELED_ANSWER_PATTERNS) {
    const match = pattern.exec(text);
    if (match?.index > 0 && isShortAnswer(match[1])) {
      return { prompt: text.slice(0, match.index), expected: cleanAnswer(match[1]) };
    }
  }
  return { prompt: text, expected: null };
}
