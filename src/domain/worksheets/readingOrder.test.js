import { arrangeFragments, arrangeRecognizedLines } from "./readingOrder";

const CHARACTER_WIDTH = 5;

function buildFragment(text, left, rowIndex) {
  const right = left + text.length * CHARACTER_WIDTH;
  return { text, left, right, middle: 100 + rowIndex * 12, height: 10 };
}

function buildColumn(left, texts) {
  return texts.map((text, rowIndex) => buildFragment(text, left, rowIndex));
}

test("reads from top to bottom and left to right, whatever the drawing order", () => {
  const fragments = [buildFragment("c", 0, 1), buildFragment("b", 9, 0), buildFragment("a", 0, 0)];
  expect(arrangeFragments(fragments)).toBe("a b\nc");
});

test("joins the fragments of one word", () => {
  expect(arrangeFragments([buildFragment("sun", 0, 0), buildFragment("ny", 15, 0)])).toBe("sunny");
});

test("reads a heading, then each column of prose", () => {
  const createLines = (side) => [1, 2, 3, 4].map((number) => `${side} line number ${number}`);
  const heading = "A heading that is wide enough to span both columns";
  const fragments = [
    ...buildColumn(200, createLines("right")),
    ...buildColumn(0, createLines("left")),
    buildFragment(heading, 20, -1),
  ];
  expect(arrangeFragments(fragments).split("\n")).toEqual([
    heading,
    ...createLines("left"),
    ...createLines("right"),
  ]);
});

test("keeps wrapped lines with their question in two columns of questions", () => {
  const fragments = [
    ...buildColumn(0, ["1. What is", "rain?"]),
    ...buildColumn(200, ["2. What is", "snow?"]),
  ];
  expect(arrangeFragments(fragments)).toBe("1. What is\nrain?\n2. What is\nsnow?");
});

test("reads a table across", () => {
  const fragments = [
    ...buildColumn(0, ["Peru", "Chile"]),
    ...buildColumn(200, ["Lima", "Santiago"]),
  ];
  expect(arrangeFragments(fragments)).toBe("Peru   Lima\nChile   Santiago");
});

test("reads a rule between words as a blank, and ignores an underline", () => {
  const fragments = [buildFragment("The", 0, 0), buildFragment("shines.", 60, 0)];
  const rules = [
    { left: 18, right: 57, y: 104 },
    { left: 60, right: 95, y: 104 },
  ];
  expect(arrangeFragments(fragments, rules)).toBe("The ____ shines.");
});

test("keeps the words of a sloping recognized line together", () => {
  const words = ["Name", "a", "fruit."].map((text, index) => ({
    text,
    frame: { left: index * 50, top: index * 12, width: 45, height: 20 },
  }));
  const frame = { left: 0, top: 0, width: 145, height: 44 };
  expect(arrangeRecognizedLines([{ text: "Name a fruit.", frame, words }])).toBe("Name a fruit.");
});

test("keeps the recognizer's order when it gives no frames", () => {
  const lines = ["first", "second"].map((text) => ({ text, frame: null, words: [] }));
  expect(arrangeRecognizedLines(lines)).toBe("first\nsecond");
});
