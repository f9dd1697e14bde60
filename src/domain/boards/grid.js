/**
 * @typedef {import("../layouts").Cell} Cell
 * @typedef {{ row: number, col: number }} Position
 * @typedef {{ rows: number, cols: number, cells: Cell[] }} Grid A gap has no entry in `cells`.
 */

export const MIN_GRID_SIZE = 1;
export const MAX_GRID_SIZE = 10;
export const MAX_BOARD_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 60;
export const MAX_SPEAK_TEXT_LENGTH = 500;

/** Returns a cell at `position` with `fields`, and every other field empty. */
export function createCell({ row, col }, fields) {
  return { label: "", speakText: null, iconKey: null, photoUri: null, ...fields, row, col };
}

/** Tells whether two positions, or cells, have the same row and column. */
export function isSamePosition(first, second) {
  return first.row === second.row && first.col === second.col;
}

/** Returns the cell at `position`, or undefined for a gap. */
export function findCell(grid, position) {
  return grid.cells.find((cell) => isSamePosition(cell, position));
}

/** Returns a copy of `cells` in reading order. */
export function sortCells(cells) {
  return [...cells].sort((first, second) => first.row - second.row || first.col - second.col);
}

/** Returns every position of the grid in reading order. */
export function listPositions({ rows, cols }) {
  return Array.from({ length: rows * cols }, (_, index) => ({
    row: Math.floor(index / cols),
    col: index % cols,
  }));
}

/** Returns the grid without the cell at `position`. */
export function removeCell(grid, position) {
  return { ...grid, cells: grid.cells.filter((cell) => !isSamePosition(cell, position)) };
}

/** Applies `changes` to the cell at `position`. A cell left with no content becomes a gap. */
export function updateCell(grid, position, changes) {
  const cell = createCell(position, { ...findCell(grid, position), ...changes });
  const { cells } = removeCell(grid, position);
  const hasContent = cell.label || cell.speakText || cell.iconKey || cell.photoUri;
  return { ...grid, cells: hasContent ? sortCells([...cells, cell]) : cells };
}

/** Exchanges the contents of two positions. With a gap as one of them, this moves the cell. */
export function swapCells(grid, first, second) {
  const cells = grid.cells.map((cell) => {
    if (isSamePosition(cell, first)) return createCell(second, cell);
    if (isSamePosition(cell, second)) return createCell(first, cell);
    return cell;
  });
  return { ...grid, cells: sortCells(cells) };
}

/** Returns the cells that a grid of `rows` × `cols` has no position for. */
export function listCellsOutside(grid, { rows, cols }) {
  return grid.cells.filter((cell) => cell.row >= rows || cell.col >= cols);
}

/** Resizes the grid at its bottom and right edges, and removes the cells outside the new size. */
export function resizeGrid(grid, { rows, cols }) {
  if (Math.min(rows, cols) < MIN_GRID_SIZE || Math.max(rows, cols) > MAX_GRID_SIZE) {
    throw new RangeError(`rows and cols must be 1-10, received ${rows} and ${cols}`);
  }
  const cells = grid.cells.filter((cell) => cell.row < rows && cell.col < cols);
  return { ...grid, rows, cols, cells };
}

/** Replaces each run of whitespace or control characters in `text` with one space, and trims it. */
export function normalizeLabel(text) {
  return text.replace(/[\s\p{Cc}]+/gu, " ").trim();
}

/** Returns the grid as it is stored: whitespace collapsed, and blank cells removed. */
export function normalizeGrid(grid) {
  return grid.cells.reduce(
    (result, cell) =>
      updateCell(result, cell, {
        label: normalizeLabel(cell.label),
        speakText: normalizeLabel(cell.speakText ?? "") || null,
      }),
    grid,
  );
}

/** Returns the first cell that would type nothing, or undefined if every cell has a label. */
export function findUnlabeledCell(grid) {
  return normalizeGrid(grid).cells.find((cell) => cell.label === "");
}

/** Returns the distinct photo paths of the grid's cells. */
export function listPhotoPaths(grid) {
  return [...new Set(grid.cells.map((cell) => cell.photoUri).filter(Boolean))];
}
