export const LINE_HEIGHT_RATIO = 1.4;

// A line break, or a word with the spaces after it. Longer runs of characters are divided.
const TOKEN_PATTERN = /\n|\S{1,20}[^\S\n]*|[^\S\n]+/gu;
const WHOLE_SENTENCES = /^[\s\S]*[.?!][”"]?\s+/;

// Upper estimates of a glyph's width, as a fraction of the font size.
function estimateGlyphWidth(character) {
  if (/[\sfijlrt.,:;!'’]/.test(character)) return 0.36;
  if (/[mwMW%@]/.test(character)) return 0.92;
  if (/[a-z]/.test(character)) return 0.58;
  return character < "\u2e80" ? 0.72 : 1.3;
}

/** Returns how many characters of `text` fit on `maxLineCount` lines that are `lineWidth` em wide. */
function measureFittingLength(text, lineWidth, maxLineCount) {
  let lineCount = 1;
  let usedWidth = 0;
  for (const { 0: token, index } of text.matchAll(TOKEN_PATTERN)) {
    const width = [...token].reduce((sum, character) => sum + estimateGlyphWidth(character), 0);
    if (token === "\n") {
      if (lineCount === maxLineCount) return index + 1;
      lineCount += 1;
      usedWidth = 0;
    } else if (usedWidth > 0 && usedWidth + width > lineWidth) {
      if (lineCount === maxLineCount) return index;
      lineCount += 1;
      usedWidth = width;
    } else {
      usedWidth += width;
    }
  }
  return text.length;
}

/** A page ends with a sentence when one ends in its second half, so that it reads aloud well. */
function measurePageLength(text, { width, height }, fontSize) {
  const maxLineCount = Math.max(1, Math.floor(height / (fontSize * LINE_HEIGHT_RATIO)));
  const fittingLength = measureFittingLength(text, width / fontSize, maxLineCount);
  if (fittingLength === text.length) return fittingLength;
  const sentences = text.slice(0, fittingLength).match(WHOLE_SENTENCES)?.[0] ?? "";
  return sentences.length > fittingLength / 2 ? sentences.length : fittingLength;
}

/**
 * Picks the largest of `fontSizes` at which `text` fits `box`, or divides it into pages at the last.
 * @returns {{ fontSize: number, pages: { startIndex: number, endIndex: number }[] }}
 */
export function paginateText(text, box, fontSizes) {
  const fitsOnePage = (size) => measurePageLength(text, box, size) === text.length;
  const fontSize = fontSizes.find(fitsOnePage) ?? fontSizes.at(-1);
  const pages = [];
  let startIndex = 0;
  do {
    const endIndex = startIndex + measurePageLength(text.slice(startIndex), box, fontSize);
    pages.push({ startIndex, endIndex });
    startIndex = endIndex;
  } while (startIndex < text.length);
  return { fontSize, pages };
}
