import { advanceScan, FIRST_SCAN_POSITION, groupIntoScanRows, selectInScan } from "./scanning";

const ROWS = [["A", "B"], ["C"]];

function buildItem(id, left, top, scanGroup) {
  return { id, scanGroup, rect: { left, top, width: 10, height: 10 } };
}

test("groups cells into rows by position, and a column of action keys into one row", () => {
  const rows = groupIntoScanRows([
    buildItem("space", 50, 20, "actions"),
    buildItem("C", 0, 20, "cells"),
    buildItem("B", 20, 0, "cells"),
    buildItem("speak", 50, 0, "actions"),
    buildItem("A", 0, 0, "cells"),
  ]);

  expect(rows.map((row) => row.map(({ id }) => id))).toEqual([
    ["A", "B"],
    ["C"],
    ["speak", "space"],
  ]);
});

test("passing a row's last item returns to that row", () => {
  const position = { ...FIRST_SCAN_POSITION, itemIndex: 1 };

  expect(advanceScan(position, ROWS, { isAutomatic: true })).toEqual(FIRST_SCAN_POSITION);
});

test("step scanning never pauses", () => {
  const position = { ...FIRST_SCAN_POSITION, rowIndex: 1, loopCount: 9 };

  expect(advanceScan(position, ROWS, { isAutomatic: false }).isPaused).toBe(false);
});

test("a row of one item is selected with one press", () => {
  expect(selectInScan({ ...FIRST_SCAN_POSITION, rowIndex: 1 }, ROWS).selectedItem).toBe("C");
});
