import { BUILT_IN_LAYOUTS, findPageIndex } from "./layouts";

const listMissing = (layout, characters) =>
  [...characters].filter((character) => findPageIndex(layout, character) === -1);

test.each(["alphabet", "stencil", "qwerty"])("%s has all 26 letters", (kind) => {
  expect(listMissing(BUILT_IN_LAYOUTS[kind], "abcdefghijklmnopqrstuvwxyz")).toEqual([]);
});

test("numbers has every digit and symbol", () => {
  expect(listMissing(BUILT_IN_LAYOUTS.numbers, "0123456789.,+-×÷=/%$<>:")).toEqual([]);
});
