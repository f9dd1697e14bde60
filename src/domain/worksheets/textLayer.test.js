import { chooseBetterText, isLegibleText, needsRecognition } from "./textLayer";

test.each([
  ["has no text", "", 0, true],
  ["is a scan with a stamp", "Scanned in the school office", 1, true],
  ["has a font without a Unicode map", "\u0001\u0002\u0003 a", 0, true],
  ["has little text and no image", "1. Why?", 0, false],
  ["has a full text layer over an image", "Frogs lay eggs. ".repeat(20), 1, false],
])("decides on recognition for a page that %s", (_, layerText, imageCoverage, expected) => {
  expect(needsRecognition(layerText, imageCoverage)).toBe(expected);
});

test("keeps the text layer when recognition finds no more", () => {
  expect(chooseBetterText("1. Why?", "l. Whv?")).toBe("1. Why?");
});

test.each([
  ["Fae DE\nn nN\n72 ra", false],
  ["1. a\n2. c", true],
  ["cat\ndog", true],
  ["1. Is it a cat or an ox?\n2. Where does it sleep?", true],
  ["1) 23\n+ 14", true],
])("decides whether the recognized text %j is legible", (text, expected) => {
  expect(isLegibleText(text)).toBe(expected);
});
