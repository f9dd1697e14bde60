import fc from "fast-check";

import { buildGrid, getLabelRows } from "../../../test/boards/grids";

import { fitGrid } from "./fitGrid";

function buildFullGrid(rows, cols) {
  const buildRow = (row) => Array.from({ length: cols }, (_, col) => `${row}:${col}`);
  return buildGrid(Array.from({ length: rows }, (_, row) => buildRow(row)));
}

test("leaves a 10×10 grid unchanged", () => {
  const grid = buildFullGrid(10, 10);
  expect(fitGrid(grid)).toEqual({ grid, notices: [] });
});

test("continues a row of more than 10 cells on the next row", () => {
  const { grid, notices } = fitGrid(buildGrid(["ABCDEFGHIJKLM", "NOPQRSTUVWXYZ"]));
  expect(getLabelRows(grid).map((labels) => labels.join(""))).toEqual([
    "ABCDEFGHIJ",
    "KLM",
    "NOPQRSTUVW",
    "XYZ",
  ]);
  expect(notices).toEqual([{ type: "wrapped", rows: 2, cols: 13 }]);
});

test("keeps the positions of the first 10 columns of a 7×12 grid", () => {
  const labelRows = getLabelRows(fitGrid(buildFullGrid(7, 12)).grid);
  expect(labelRows.slice(0, 7)).toEqual(getLabelRows(buildFullGrid(7, 10)));
  expect(labelRows[7].slice(0, 3)).toEqual(["0:10", "0:11", "1:10"]);
});

test("shortens a long label and reports it", () => {
  const { grid, notices } = fitGrid(buildGrid([["a".repeat(61)]]));
  expect(grid.cells[0].label).toHaveLength(60);
  expect(notices).toMatchObject([{ type: "shortened" }]);
});

test("every cell of any grid is either within 10×10 or reported as omitted", () => {
  const size = fc.integer({ min: 1, max: 16 });
  const property = fc.property(size, size, fc.integer({ min: 1, max: 4 }), (rows, cols, step) => {
    const fullGrid = buildFullGrid(rows, cols);
    const cells = fullGrid.cells.filter((_, index) => index % step === 0);
    const { grid, notices } = fitGrid({ ...fullGrid, cells });
    const keptLabels = getLabelRows(grid).flat().filter(Boolean);
    const omittedLabels = notices.find((notice) => notice.type === "omitted")?.labels ?? [];
    expect(Math.max(grid.rows, grid.cols)).toBeLessThanOrEqual(10);
    expect([...keptLabels, ...omittedLabels].sort()).toEqual(
      cells.map((cell) => cell.label).sort(),
    );
  });
  fc.assert(property, { seed: 6 });
});
