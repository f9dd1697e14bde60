import recognizedBoards from "../../../../test/boards/fixtures/recognizedBoards.json";
import { buildRecognition, getLabelRows } from "../../../../test/boards/grids";
import { PAPER_BOARDS, scoreGrid } from "../../../../test/boards/paperBoards";

import { proposeGrid } from "./proposeGrid";

const proposeLabelRows = (...parameters) =>
  getLabelRows(proposeGrid(buildRecognition(...parameters)).grid);

test.each(recognizedBoards)(
  "places at least 95% of the labels recognized in a $style $boardName photo tilted by $tiltDegrees°",
  ({ labels, recognition }) => {
    const { placedCount, recognizedCount } = scoreGrid(
      proposeGrid(recognition).grid,
      labels,
      recognition,
    );
    expect(placedCount / recognizedCount).toBeGreaterThanOrEqual(0.95);
  },
);

test.each([0, 5, -5, 10])("keeps gaps and two-word labels at a tilt of %i°", (tiltDegrees) => {
  const { rows } = PAPER_BOARDS.words;
  expect(proposeLabelRows(rows, { tiltDegrees })).toEqual(rows);
});

test("keeps an empty row and an empty column", () => {
  const rows = [
    ["yes", "no", "", "stop"],
    ["more", "less", "", "help"],
    ["", "", "", ""],
    ["eat", "drink", "", "play"],
  ];
  expect(proposeLabelRows(rows)).toEqual(rows);
});

test("joins a label that wraps onto a second line", () => {
  expect(
    proposeLabelRows([
      ["ice\ncream", "water"],
      ["juice", "all\ndone"],
    ]),
  ).toEqual([
    ["ice cream", "water"],
    ["juice", "all done"],
  ]);
});

test("splits rows that were read as words into letter cells", () => {
  expect(proposeLabelRows([["ABCDE"], ["FGHIJ"]])).toEqual([[..."ABCDE"], [..."FGHIJ"]]);
});

test("keeps the words on a letter board whole", () => {
  const rows = [[..."LMNO"], [..."PQRS"], ["YES", "NO", "STOP", "SPACE"]];
  expect(proposeLabelRows(rows)).toEqual(rows);
});

test("reads a lookalike as a letter only where the alphabet has that letter", () => {
  expect(proposeLabelRows(["GHlJ", "MN0P", "0123"])).toEqual([
    [..."GHIJ"],
    [..."MNOP"],
    [..."0123"],
  ]);
});

test("gives each key of staggered rows one column", () => {
  const rows = ["QWERTYUIOP", { offset: 0.5, labels: "ASDFGHJKL" }];
  const labelRows = proposeLabelRows(rows, { columnPitch: 100 });
  expect(labelRows.map((labels) => labels.join(""))).toEqual(["QWERTYUIOP", "ASDFGHJKL"]);
});

test("reports a result wider than 10 columns, and keeps every cell", () => {
  const { grid, notices } = proposeGrid(buildRecognition(["ABCDEFGHIJKLM", "NOPQRSTUVWXYZ"]));
  expect(grid.cells).toHaveLength(26);
  expect(notices).toEqual([{ type: "wrapped", rows: 2, cols: 13 }]);
});

test("adds text without a frame in a last row, and reports it", () => {
  const recognition = buildRecognition([["yes", "no"]]);
  recognition.lines.push({ text: "help", frame: null, words: [{ text: "help", frame: null }] });
  const { grid, notices } = proposeGrid(recognition);
  expect(getLabelRows(grid)).toEqual([
    ["yes", "no"],
    ["help", ""],
  ]);
  expect(notices).toEqual([{ type: "unplaced", labels: ["help"] }]);
});

test("proposes one cell for one word", () => {
  expect(proposeLabelRows([["help"]])).toEqual([["help"]]);
});

test.each([[[]], [[["|", "——"]]]])("returns null for no text, or only ruled lines: %j", (rows) => {
  expect(proposeGrid(buildRecognition(rows))).toBeNull();
});
