const MIN_SINGLE_LINE_FONT_SIZE = 13;
const MAX_SINGLE_LINE_FONT_SIZE = 24;
const MAX_TWO_LINE_FONT_SIZE = 17;
const SLOT_PADDING = 10;
// Generous estimates for the key font, in ems.
const CAPITAL_WIDTH = 0.72;
const LOWERCASE_WIDTH = 0.6;

function calculateFittingSize(line, slotWidth) {
  const characterWidth = line === line.toUpperCase() ? CAPITAL_WIDTH : LOWERCASE_WIDTH;
  return (slotWidth - SLOT_PADDING) / (line.length * characterWidth);
}

/**
 * Sizes `word` for a slot `slotWidth` px wide. A word too long to read on one line is hyphenated.
 * @returns {{ lines: string[], fontSize: number }}
 */
export function fitWordToSlot(word, slotWidth) {
  const fontSize = calculateFittingSize(word, slotWidth);
  if (fontSize >= MIN_SINGLE_LINE_FONT_SIZE) {
    return {
      lines: [word],
      fontSize: Math.min(fontSize, slotWidth / 5, MAX_SINGLE_LINE_FONT_SIZE),
    };
  }
  const splitIndex = Math.floor(word.length / 2);
  const lines = [`${word.slice(0, splitIndex)}-`, word.slice(splitIndex)];
  return {
    lines,
    fontSize: Math.min(calculateFittingSize(lines[0], slotWidth), MAX_TWO_LINE_FONT_SIZE),
  };
}
