import fc from "fast-check";

import { paginateText } from "./textPages";

const BOX = { width: 300, height: 120 };

test("short text takes the largest font size", () => {
  expect(paginateText("A cat sat.", BOX, [40, 20]).fontSize).toBe(40);
});

test("line breaks use up a page", () => {
  expect(paginateText("a\nb\nc\nd\ne", BOX, [20]).pages).toHaveLength(2);
});

test("a page ends with a sentence", () => {
  const text = "The cat sat on the mat and slept. ".repeat(6);

  const [firstPage] = paginateText(text, BOX, [20]).pages;

  expect(text.slice(0, firstPage.endIndex)).toMatch(/slept\. $/);
});

test("the pages hold every character once", () => {
  const texts = fc.string({ unit: fc.constantFrom(..."aW \n😀"), minLength: 1, size: "large" });
  const property = fc.property(texts, (text) => {
    const { pages } = paginateText(text, BOX, [20]);
    expect(pages.map((page) => text.slice(page.startIndex, page.endIndex)).join("")).toBe(text);
  });
  fc.assert(property, { seed: 4 });
});
