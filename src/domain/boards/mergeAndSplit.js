import { splitGraphemes } from "unicode-segmenter/grapheme";

import {
  MAX_GRID_SIZE,
  MAX_LABEL_LENGTH,
  MAX_SPEAK_TEXT_LENGTH,
  normalizeLabel,
  createCell,
  findCell,
  isSamePosition,
  removeCell,
  sortCells,
  updateCell,
} from "./grid";

function joinTexts(cells, field) {
  return normalizeLabel(cells.map((cell) => cell[field] ?? "").join(" "));
}

/**
 * Joins the texts of two cells, in reading order, at `target`. `source` becomes a gap.
 * @returns {import("./grid").Grid | null} Null if a joined text would exceed its length limit.
 */
export function mergeCells(grid, target, source) {
  const [targetCell, sourceCell] = [findCell(grid, target), findCell(grid, source)];
  const orderedCells = sortCells([targetCell, sourceCell]);
  const label = joinTexts(orderedCells, "label");
  const speakText = joinTexts(orderedCells, "speakText");
  if (label.length > MAX_LABEL_LENGTH || speakText.length > MAX_SPEAK_TEXT_LENGTH) return null;

  const { iconKey, photoUri } = targetCell.iconKey || targetCell.photoUri ? targetCell : sourceCell;
  const changes = { label, speakText: speakText || null, iconKey, photoUri };
  return updateCell(removeCell(grid, source), target, changes);
}

/** Returns the words of `label` or, if it is one word, its characters. */
export function splitLabel(label) {
  const words = normalizeLabel(label).split(" ");
  return words.length > 1 ? words : [...splitGraphemes(words[0])];
}

/**
 * Splits the cell at `position` into one cell per part of its label. The parts extend to the
 * right: they fill gaps, then shift the row's other cells, and then add columns.
 * @returns {import("./grid").Grid | null} Null if the row would exceed MAX_GRID_SIZE columns.
 */
export function splitCell(grid, position) {
  const original = findCell(grid, position);
  const partCells = splitLabel(original.label).map((label, index) =>
    index === 0 ? { ...original, label } : createCell(position, { label }),
  );
  const isAfterOriginal = (cell) => cell.row === position.row && cell.col > position.col;
  const cells = grid.cells.filter(
    (cell) => !isAfterOriginal(cell) && !isSamePosition(cell, position),
  );

  let nextCol = position.col;
  for (const cell of [...partCells, ...sortCells(grid.cells.filter(isAfterOriginal))]) {
    const col = Math.max(cell.col, nextCol);
    cells.push({ ...cell, col });
    nextCol = col + 1;
  }
  if (nextCol > MAX_GRID_SIZE) return null;
  return { ...grid, cols: Math.max(grid.cols, nextCol), cells: sortCells(cells) };
}
