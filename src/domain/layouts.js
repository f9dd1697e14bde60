/**
 * @typedef {object} Cell
 * @property {number} row
 * @property {number} col
 * @property {string} label
 * @property {?string} [speakText]
 * @property {?string} [iconKey]
 * @property {?string} [photoUri] Path relative to the documents directory.
 *
 * @typedef {object} Layout
 * @property {string} id
 * @property {"alphabet" | "stencil" | "qwerty" | "numbers" | "custom"} kind
 * @property {string} [name] Custom boards only.
 * @property {number} rows
 * @property {number} cols
 * @property {{ label?: string, cells: Cell[] }[]} pages
 */

/** Each character of `rowTexts` is one cell. */
function createCells(rowTexts) {
  return rowTexts.flatMap((rowText, row) =>
    [...rowText].map((label, col) => ({ row, col, label })),
  );
}

function createSinglePageLayout(kind, rowTexts) {
  const cols = Math.max(...rowTexts.map((rowText) => rowText.length));
  const pages = [{ cells: createCells(rowTexts) }];
  return { id: kind, kind, rows: rowTexts.length, cols, pages };
}

export const BUILT_IN_LAYOUTS = {
  alphabet: createSinglePageLayout("alphabet", ["ABCDE.", "FGHIJ?", "KLMNO!", "PQRST'", "UVWXYZ"]),
  stencil: {
    id: "stencil",
    kind: "stencil",
    rows: 3,
    cols: 3,
    pages: [
      { label: "A–I", cells: createCells(["ABC", "DEF", "GHI"]) },
      { label: "J–R", cells: createCells(["JKL", "MNO", "PQR"]) },
      { label: "S–Z", cells: createCells(["STU", "VWX", "YZ."]) },
    ],
  },
  qwerty: createSinglePageLayout("qwerty", [
    "1234567890",
    "QWERTYUIOP",
    "ASDFGHJKL'",
    "ZXCVBNM,.?",
  ]),
  numbers: createSinglePageLayout("numbers", ["123+-=", "456×÷/", "789<>%", ".0,:$"]),
};

/** The three keys with which an adult tries the key response settings. */
export const TRIAL_LAYOUT = createSinglePageLayout("alphabet", ["ABC"]);

/** Returns the layout of a stored board and its cells. */
export function createCustomLayout({ id, name, rows, cols }, cells) {
  return { id, kind: "custom", name, rows, cols, pages: [{ cells }] };
}

/** Returns the index of the page of `layout` that has a key for `character`, or -1. */
export function findPageIndex(layout, character) {
  const label = character.toUpperCase();
  return layout.pages.findIndex((page) => page.cells.some((cell) => cell.label === label));
}

/** Tells whether a built-in layout, or the Space key, types `character`. */
export function isTypeable(character) {
  const layouts = Object.values(BUILT_IN_LAYOUTS);
  return character === " " || layouts.some((layout) => findPageIndex(layout, character) >= 0);
}
