import { arrangeFragments } from "./readingOrder";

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
  expect(arrangeFragments(fragments, { rules })).toBe("The ____ shines.");
});

test("reads a passage before the questions beside it", () => {
  const passage = [1, 2, 3, 4].map((number) => `passage line number ${number}`);
  const questions = ["1. Who?", "2. Why?"];
  const fragments = [...buildColumn(0, passage), ...buildColumn(200, questions)];
  expect(arrangeFragments(fragments).split("\n")).toEqual([...passage, ...questions]);
});

test("marks the largest line of the first page as its title", () => {
  const fragments = buildColumn(0, ["Room 12", "Frogs", "1. Why?"]);
  fragments[1].height = 16;
  expect(arrangeFragments(fragments, { isFirstPage: true })).toBe("Room 12\n# Frogs\n1. Why?");
});
