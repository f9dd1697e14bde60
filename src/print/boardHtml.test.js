import { BUILT_IN_LAYOUTS, createCustomLayout } from "@/domain/layouts";

import { buildGrid } from "../../test/boards/grids";

import { createBoardHtml } from "./boardHtml";
import { describeBoardPages } from "./boardPage";

function describeGrid(rows, title = "Lunch") {
  const grid = buildGrid(rows);
  return describeBoardPages(createCustomLayout(grid, grid.cells), { title, showQuickWords: true });
}

function createHtml(pages, base64ByPhotoPath = new Map()) {
  return createBoardHtml(pages, { base64ByPhotoPath, fontBase64: "" });
}

test("the stencil has three titled pages", () => {
  const pages = describeBoardPages(BUILT_IN_LAYOUTS.stencil, { title: "Sam" });
  expect(pages.map((page) => page.title)).toEqual(["Sam · A–I", "Sam · J–R", "Sam · S–Z"]);
});

test("a cell after a gap has the rectangle that it has in a full row", () => {
  const getLastRect = (labels) => describeGrid([labels])[0].cells.at(-1).rect;
  expect(getLastRect(["a", "", "c"])).toEqual(getLastRect(["a", "b", "c"]));
});

test.each([true, false])(
  "showQuickWords %s decides whether quick words print",
  (showQuickWords) => {
    const pages = describeBoardPages(BUILT_IN_LAYOUTS.alphabet, { title: "Sam", showQuickWords });
    expect(createHtml(pages).includes(">Help</text>")).toBe(showQuickWords);
  },
);

test("labels and the title are escaped", () => {
  const source = createHtml(describeGrid([["<script>"]], "</title><b>"));
  expect(source).toContain("&lt;script&gt;");
  expect(source).not.toMatch(/<script>|<b>/);
});

test("a photo is embedded", () => {
  const pages = describeGrid([[{ label: "Mom", photoUri: "photos/a.jpg" }]]);
  const source = createHtml(pages, new Map([["photos/a.jpg", "QUJD"]]));
  expect(source).toContain('href="data:image/jpeg;base64,QUJD"');
});

test("a cell whose photo is missing prints its label", () => {
  const source = createHtml(describeGrid([[{ label: "Mom", photoUri: "photos/a.jpg" }]]));
  expect(source).toContain(">Mom</text>");
  expect(source).not.toContain("<image");
});
