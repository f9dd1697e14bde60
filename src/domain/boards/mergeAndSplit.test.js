import { buildGrid, getLabelRows } from "../../../test/boards/grids";

import { mergeCells, splitCell } from "./mergeAndSplit";

const FIRST = { row: 0, col: 0 };
const SECOND = { row: 0, col: 1 };

describe("mergeCells", () => {
  test("joins the labels in reading order at the target", () => {
    const grid = mergeCells(buildGrid([["ice", "cream"]]), SECOND, FIRST);
    expect(getLabelRows(grid)).toEqual([["", "ice cream"]]);
  });

  test("keeps the source's picture when the target has none", () => {
    const grid = buildGrid([["ice", { label: "cream", iconKey: "iceCream" }]]);
    expect(mergeCells(grid, FIRST, SECOND).cells[0].iconKey).toBe("iceCream");
  });

  test("returns null when the joined label is too long", () => {
    expect(mergeCells(buildGrid([["a".repeat(30), "b".repeat(30)]]), FIRST, SECOND)).toBeNull();
  });
});

describe("splitCell", () => {
  test("fills a gap without moving the next cell", () => {
    const grid = splitCell(buildGrid([["yes no", "", "stop"]]), FIRST);
    expect(getLabelRows(grid)).toEqual([["yes", "no", "stop"]]);
  });

  test("splits one word into letters, and shifts only its own row", () => {
    const grid = splitCell(buildGrid([["ABC", "D"], "EF"]), FIRST);
    expect(getLabelRows(grid)).toEqual([[..."ABCD"], ["E", "F", "", ""]]);
  });

  test("returns null when the row would exceed 10 columns", () => {
    expect(splitCell(buildGrid([["ABCDEFGHIJ", "K"]]), FIRST)).toBeNull();
  });
});
