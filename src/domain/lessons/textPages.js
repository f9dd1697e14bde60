export const LINE_HEIGHT_RATIO = 1.4;

// A line break, or a word with the spaces after it. Longer runs of characters are divided.
const TOKEN_PATTERN = /\n|\S{1,20}[^\S\n]*|[^\S\n]+/gu;

// Upper estimates of a glyph's width, as a fraction of the font size.
function estimateGlyphWidth(character) {
  if (/[\sfijlrt.,:;!'’]/.test(character)) return 0.36;
  if (/[mwMW%@]/.test(character)) return 0.92;
  if (/[a-z]/.test(character)) return 0.58;
  return character < "\u2e80" ? 0.72 : 1.3;
}

function listLineStarts(text, lineWidth) {
  const startIndexes = [0];
  let usedWidth = 0;
  for (const { 0: token, index } of text.matchAll(TOKEN_PATTERN)) {
    const width = [...token].reduce((sum, character) => sum + estimateGlyphWidth(character), 0);
    if (token === "\n") {
      startIndexes.push(index + 1);
      usedWidth = 0;
    } else if (usedWidth > 0 && usedWidth + width > lineWidth) {
      startIndexes.push(index);
      usedWidth = width;
    } else {
      usedWidth += width;
    }
  }
  return startIndexes.filter((startIndex) => startIndex === 0 || startIndex < text.length);
}

function splitIntoPages(text, { width, height }, fontSize) {
  const linesPerPage = Math.max(1, Math.floor(height / (fontSize * LINE_HEIGHT_RATIO)));
  const startIndexes = listLineStarts(text, width / fontSize).filter(
    (_, lineIndex) => lineIndex % linesPerPage === 0,
  );
  return startIndexes.map((startIndex, pageIndex) => ({
    startIndex,
    endIndex: startIndexes[pageIndex + 1] ?? text.length,
  }));
}

/**
 * Picks the largest of `fontSizes` at which `text` fits `box`, or divides it into pages at the last.
 * @returns {{ fontSize: number, pages: { startIndex: number, endIndex: number }[] }}
 */
export function paginateText(text, box, fontSizes) {
  const candidates = fontSizes.map((fontSize) => ({
    fontSize,
    pages: splitIntoPages(text, box, fontSize),
  }));
  return candidates.find(({ pages }) => pages.length === 1) ?? candidates.at(-1);
}
