import { isSingleCharacter } from "../message";

// Text cannot be measured before it is drawn, so widths are estimates, in em, for a bold face.
const NARROW_CHARACTERS = " .,!'’:;ijlftr";
const WIDE_CHARACTERS = "mwMW%";
const MIN_FONT_SIZE = 4;
const FONT_SIZE_STEP = 0.93;

export const LABEL_LINE_HEIGHT = 1.25;

function estimateCharacterWidth(character) {
  if (NARROW_CHARACTERS.includes(character)) return 0.38;
  if (WIDE_CHARACTERS.includes(character)) return 0.92;
  if (character.codePointAt(0) > 0x2e7f) return 1.2;
  return character === character.toUpperCase() ? 0.72 : 0.6;
}

function estimateTextWidth(text) {
  return [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0);
}

function wrapWords(words, maxWidthEm) {
  const lines = [];
  for (const word of words) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    const fitsLine = lines.length > 0 && estimateTextWidth(extendedLine) <= maxWidthEm;
    if (fitsLine) lines[lines.length - 1] = extendedLine;
    else lines.push(word);
  }
  return lines;
}

/** Finds the largest font size, up to `maxFontSize`, at which no word of `label` is broken. */
function fitLabel(label, { width, height }, maxFontSize) {
  const words = label.split(" ").filter(Boolean);
  const longestWordEm = Math.max(...words.map(estimateTextWidth), 0);
  let fontSize = Math.min(maxFontSize, width / longestWordEm);
  let lines = wrapWords(words, width / fontSize);
  while (lines.length * fontSize * LABEL_LINE_HEIGHT > height && fontSize > MIN_FONT_SIZE) {
    fontSize *= FONT_SIZE_STEP;
    lines = wrapWords(words, width / fontSize);
  }
  return { fontSize, lines };
}

/** A letter is a capital, as it is typed. A straight apostrophe alone looks like a mark. */
function formatLabel(label) {
  if (label === "'") return "’";
  return isSingleCharacter(label) ? label.toUpperCase() : label;
}

/**
 * Sizes the picture and the label of a cell. The screen and the printed page share it.
 * @param {import("../layouts").Cell} cell
 * @param {{ width: number, height: number }} size Of the cell, in any unit.
 * @returns {{ pictureSize: number, spacing: number, fontSize: number, lines: string[] }} The picture
 *   is a square, `spacing` above the lines; both are 0 for a cell without one.
 */
export function calculateCellContent(cell, size) {
  const { iconKey, photoUri } = cell;
  const label = formatLabel(cell.label);
  const padding = Math.min(size.width, size.height) * 0.06;
  const [width, height] = [size.width - 2 * padding, size.height - 2 * padding];
  if (!iconKey && !photoUri) {
    const maxFontSize = isSingleCharacter(label)
      ? Math.min(size.height * 0.6, size.width * 0.66)
      : Math.min(size.height * 0.32, size.width * 0.2);
    return { pictureSize: 0, spacing: 0, ...fitLabel(label, { width, height }, maxFontSize) };
  }

  const maxFontSize = Math.min(size.height * 0.1 + 5, size.width * 0.1 + 6);
  const text = fitLabel(label, { width, height: height * 0.45 }, maxFontSize);
  const spacing = text.lines.length > 0 ? padding / 2 : 0;
  const freeHeight = height - spacing - text.lines.length * text.fontSize * LABEL_LINE_HEIGHT;
  const maxSize = photoUri ? width : Math.min(width * 0.7, height * 0.55);
  return { pictureSize: Math.min(maxSize, freeHeight), spacing, ...text };
}
