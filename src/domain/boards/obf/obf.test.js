import { buildGrid, getLabelRows } from "../../../../test/boards/grids";
import { buildObf } from "../../../../test/boards/obfFiles";

import { readObf } from "./readObf";
import { writeObf } from "./writeObf";

describe("readObf", () => {
  test("keeps positions and gaps, with ids as numbers or strings", () => {
    const grid = {
      rows: 2,
      columns: 2,
      order: [
        ["1", null],
        [null, 0],
      ],
    };
    const board = readObf(buildObf([{ label: "cat" }, { label: "dog" }], { grid }));
    expect(getLabelRows(board.grid)).toEqual([
      ["dog", ""],
      ["", "cat"],
    ]);
  });

  test("reads vocalization as the spoken text", () => {
    const { grid } = readObf(buildObf([{ label: "cat", vocalization: "a cat" }]));
    expect(grid.cells[0].speakText).toBe("a cat");
  });

  test("does not speak a spelling action stored as vocalization", () => {
    const { grid } = readObf(buildObf([{ label: "a", vocalization: "+a" }]));
    expect(grid.cells[0]).toMatchObject({ label: "a", speakText: null });
  });

  test("resolves labels through the string list of the board's locale", () => {
    const fields = { locale: "es-MX", strings: { es: { ":time": "hora" } } };
    expect(readObf(buildObf([{ label: ":time" }], fields)).grid.cells[0].label).toBe("hora");
  });

  test.each([
    ["links", { load_board: { path: "food.obf" } }, "x"],
    ["sounds", { sound_id: "1" }, "x"],
    ["commands", { action: ":clear" }, ""],
    ["hidden", { hidden: true }, ""],
  ])("reports %s", (type, fields, expectedLabel) => {
    const { grid, notices } = readObf(buildObf([{ label: "x", ...fields }]));
    expect(getLabelRows(grid)).toEqual([[expectedLabel]]);
    expect(notices).toEqual([{ type, labels: ["x"] }]);
  });

  test("reports a grid over 10×10", () => {
    const buttons = Array.from({ length: 12 }, (_, index) => ({ label: `w${index}` }));
    expect(readObf(buildObf(buttons)).notices).toEqual([{ type: "wrapped", rows: 1, cols: 12 }]);
  });

  test.each([null, [], { format: "other" }, { format: "open-board-0.1", buttons: [] }])(
    "rejects %j",
    (json) => {
      expect(() => readObf(json)).toThrow();
    },
  );
});

describe("writeObf", () => {
  const grid = buildGrid([
    [{ label: "Water", speakText: "Water, please", iconKey: "water" }, ""],
    ["", "A"],
  ]);
  const obf = writeObf({ id: "1", name: "Lunch", ...grid }, () => null);

  test("writes a board that reads back unchanged", () => {
    expect(readObf(obf)).toMatchObject({ name: "Lunch", grid, notices: [] });
  });

  test("marks a one-character cell as a spelling button", () => {
    expect(obf.buttons.map((button) => button.action)).toEqual([undefined, "+a"]);
  });
});
