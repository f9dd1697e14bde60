import { IRREGULAR_WHITESPACE } from "../text";

/** A fill-in blank, whatever its length in the source. */
export const BLANK = "____";
/** A horizontal gap wider than a word space. */
export const WIDE_GAP = "   ";
export const PAGE_BREAK = "\f";
// Markdown writes choices as list items: "- A) rain".
const BULLET_BEFORE_CHOICE = /^\s{0,12}[-•◦]\s{1,3}(?=\(?[a-h]\)\s)/i;

/**
 * @typedef {object} Line
 * @property {string} text Trimmed and not empty. Whitespace is one space, `WIDE_GAP` or one tab.
 * @property {boolean} followsEmptyLine
 */

/** Returns `text` with composed accents, "\n" line ends, plain spaces and no invisible characters. */
export function normalizeText(text) {
  return text
    .normalize("NFC")
    .replace(/\r\n?|[\v\u0085\u2028\u2029]/g, "\n")
    .replace(/^```\w{0,20}$/gm, "")
    .replace(/[\0-\b\x0e-\x1f\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, "")
    .replace(/[\u00a0\u2000-\u200a\u202f\u205f\u3000]/g, " ")
    .replace(/[\ufb00-\ufb06\uff01-\uff5e]/g, (character) => character.normalize("NFKC"))
    .replace(/[①-⑳]/g, (character) => `${character.normalize("NFKC")}. `)
    .replace(/[\uf0a7\uf0b7]/g, "•") // Word's bullets are private-use characters.
    .replace(/\p{Co}/gu, "");
}

function normalizeWhitespace(whitespace) {
  if (whitespace.includes("\t")) return "\t";
  return whitespace.length >= WIDE_GAP.length ? WIDE_GAP : " ";
}

// Bounding every run of one character also keeps the parser's regular expressions linear.
function normalizeLine(text) {
  return text
    .replace(/\*\*([^*]{1,300})\*\*/g, "$1")
    .replace(BULLET_BEFORE_CHOICE, "")
    .replace(/[.…]{5,}|…{2,}/g, BLANK)
    .replace(/_{3,}/g, BLANK)
    .replace(IRREGULAR_WHITESPACE, normalizeWhitespace)
    .trim();
}

/**
 * Splits one page of normalized text into its non-empty lines.
 * @returns {Line[]}
 */
export function splitLines(pageText) {
  const texts = pageText.split("\n").map(normalizeLine);
  return texts
    .map((text, index) => ({ text, followsEmptyLine: texts[index - 1] === "" }))
    .filter((line) => line.text !== "");
}
