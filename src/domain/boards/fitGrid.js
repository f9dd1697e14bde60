import {
  MAX_GRID_SIZE,
  MAX_LABEL_LENGTH,
  MAX_SPEAK_TEXT_LENGTH,
  createCell,
  findCell,
  listCellsOutside,
  listPositions,
  resizeGrid,
  sortCells,
} from "./grid";

/**
 * What an import changed or left out, for the adult's review. `type` selects the text.
 * @typedef {{ type: string, labels?: string[], rows?: number, cols?: number }} Notice
 */

const MAX_SIZE = { rows: MAX_GRID_SIZE, cols: MAX_GRID_SIZE };

/** Returns a list with one notice that names `cells`, or an empty list if there are none. */
export function createCellNotices(type, cells) {
  return cells.length === 0 ? [] : [{ type, labels: cells.map((cell) => cell.label) }];
}

/** Shortens `text`, which may be null, without splitting a surrogate pair. */
export function truncateText(text, maxLength) {
  return text && text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, "");
}

function truncateTexts(grid) {
  const isTooLong = (cell) =>
    cell.label.length > MAX_LABEL_LENGTH || cell.speakText?.length > MAX_SPEAK_TEXT_LENGTH;
  const truncateCell = (cell) => ({
    ...cell,
    label: truncateText(cell.label, MAX_LABEL_LENGTH),
    speakText: truncateText(cell.speakText, MAX_SPEAK_TEXT_LENGTH),
  });
  return {
    grid: { ...grid, cells: grid.cells.map(truncateCell) },
    notices: createCellNotices("shortened", grid.cells.filter(isTooLong).map(truncateCell)),
  };
}

function wrapRows(grid) {
  const rowsPerSourceRow = Math.ceil(grid.cols / MAX_GRID_SIZE);
  const cells = grid.cells.map((cell) => ({
    ...cell,
    row: cell.row * rowsPerSourceRow + Math.floor(cell.col / MAX_GRID_SIZE),
    col: cell.col % MAX_GRID_SIZE,
  }));
  return { ...grid, rows: grid.rows * rowsPerSourceRow, cols: MAX_GRID_SIZE, cells };
}

/** Cells outside 10×10 move to added rows and columns first, then to gaps. */
function relocateOutsideCells(grid) {
  const insideGrid = resizeGrid(grid, MAX_SIZE);
  const outsideCells = sortCells(listCellsOutside(grid, MAX_SIZE));
  const gaps = listPositions(MAX_SIZE).filter((position) => !findCell(insideGrid, position));
  const isAdded = ({ row, col }) => row >= grid.rows || col >= grid.cols;
  const targets = [...gaps.filter(isAdded), ...gaps.filter((position) => !isAdded(position))];
  const movedCells = outsideCells
    .slice(0, targets.length)
    .map((cell, index) => createCell(targets[index], cell));

  const cells = sortCells([...insideGrid.cells, ...movedCells]);
  const getSize = (field, sourceSize) =>
    Math.max(Math.min(sourceSize, MAX_GRID_SIZE), ...cells.map((cell) => cell[field] + 1));
  return {
    grid: { ...grid, rows: getSize("row", grid.rows), cols: getSize("col", grid.cols), cells },
    notices: [
      ...createCellNotices("moved", movedCells),
      ...createCellNotices("omitted", outsideCells.slice(targets.length)),
    ],
  };
}

function fitSize(grid) {
  const { rows, cols } = grid;
  if (rows <= MAX_GRID_SIZE && cols <= MAX_GRID_SIZE) return { grid, notices: [] };

  const wrappedGrid = wrapRows(grid);
  if (wrappedGrid.rows <= MAX_GRID_SIZE) {
    return { grid: wrappedGrid, notices: [{ type: "wrapped", rows, cols }] };
  }
  const relocated = relocateOutsideCells(grid);
  return { ...relocated, notices: [{ type: "tooLarge", rows, cols }, ...relocated.notices] };
}

/**
 * Brings an imported grid of any size within the limits of a board, and reports every change.
 * @param {import("./grid").Grid} grid
 * @returns {{ grid: import("./grid").Grid, notices: Notice[] }}
 */
export function fitGrid(grid) {
  const truncated = truncateTexts(grid);
  const resized = fitSize(truncated.grid);
  return { grid: resized.grid, notices: [...resized.notices, ...truncated.notices] };
}
