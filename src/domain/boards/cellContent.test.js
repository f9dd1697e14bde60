import { LABEL_LINE_HEIGHT, calculateCellContent } from "./cellContent";

const SIZE = { width: 100, height: 70 };

test("wraps a label between words only", () => {
  const { lines } = calculateCellContent({ label: "I would like some water" }, SIZE);
  expect(lines.length).toBeGreaterThan(1);
  expect(lines.join(" ")).toBe("I would like some water");
});

test("gives a long word a smaller font than a short one", () => {
  const getFontSize = (label) => calculateCellContent({ label }, SIZE).fontSize;
  expect(getFontSize("hippopotamus")).toBeLessThan(getFontSize("cat"));
});

test("fits a photo and the longest label within the cell's height", () => {
  const cell = { label: "word ".repeat(12), photoUri: "photos/a.jpg" };
  const { pictureSize, spacing, fontSize, lines } = calculateCellContent(cell, SIZE);
  expect(pictureSize).toBeGreaterThan(SIZE.height * 0.4);
  expect(pictureSize + spacing + lines.length * fontSize * LABEL_LINE_HEIGHT).toBeLessThan(70);
});
