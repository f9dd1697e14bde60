import { buildGrid, getLabelRows } from "../../../test/boards/grids";

import {
  findCell,
  findUnlabeledCell,
  listCellsOutside,
  normalizeGrid,
  resizeGrid,
  swapCells,
  updateCell,
} from "./grid";

const FIRST = { row: 0, col: 0 };
const SECOND = { row: 0, col: 1 };

test("updateCell keeps the fields that are not changed", () => {
  const grid = updateCell(buildGrid([["Water"]]), FIRST, { iconKey: "water" });
  expect(findCell(grid, FIRST)).toMatchObject({ label: "Water", iconKey: "water" });
});

test("updateCell turns a cell with no content into a gap", () => {
  expect(updateCell(buildGrid([["Water"]]), FIRST, { label: "" }).cells).toEqual([]);
});

test("swapCells exchanges two cells", () => {
  expect(getLabelRows(swapCells(buildGrid([["a", "b"]]), FIRST, SECOND))).toEqual([["b", "a"]]);
});

test("swapCells moves a cell into a gap", () => {
  expect(getLabelRows(swapCells(buildGrid([["a", ""]]), FIRST, SECOND))).toEqual([["", "a"]]);
});

test("resizeGrid removes exactly the cells that listCellsOutside reports", () => {
  const grid = buildGrid(["ab", "cd"]);
  const size = { rows: 2, cols: 1 };
  expect(listCellsOutside(grid, size).map((cell) => cell.label)).toEqual(["b", "d"]);
  expect(getLabelRows(resizeGrid(grid, size))).toEqual([["a"], ["c"]]);
});

test.each([0, 11])("resizeGrid rejects %i rows", (rows) => {
  expect(() => resizeGrid(buildGrid(["a"]), { rows, cols: 1 })).toThrow(RangeError);
});

test("normalizeGrid collapses whitespace and removes blank cells", () => {
  const grid = normalizeGrid(buildGrid([[{ label: "\0 ice  cream ", speakText: " " }, "  "]]));
  expect(grid.cells).toEqual(buildGrid([["ice cream"]]).cells);
});

test("findUnlabeledCell finds a picture without a label", () => {
  const grid = buildGrid([["a", { label: " ", iconKey: "water" }]]);
  expect(findUnlabeledCell(grid)).toMatchObject(SECOND);
});
