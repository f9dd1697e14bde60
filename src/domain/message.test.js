import {
  appendLabel,
  deleteLastCharacter,
  formatMessage,
  getCompletedSentence,
  getRenderedStartIndex,
} from "./message";

test.each([
  ["CA", "t", "CAT"],
  ["", "Water", "Water "],
  ["MORE", "Water", "MORE Water "],
  ["MORE ", "ice cream", "MORE ice cream "],
])("appendLabel(%j, %j) is %j", (text, label, expected) => {
  expect(appendLabel(text, label)).toBe(expected);
});

test("deleteLastCharacter removes a whole emoji sequence", () => {
  expect(deleteLastCharacter("HI👩‍👩‍👧")).toBe("HI");
});

test.each([
  ["HI. I AM SAM!", "I AM SAM!"],
  ["IS IT 3.5?", "IS IT 3.5?"],
  ["IT IS 3.", null],
  ["WAIT..", null],
  ["NOT YET", null],
])("getCompletedSentence(%j) is %j", (text, expected) => {
  expect(getCompletedSentence(text)).toBe(expected);
});

test("sentence case capitalizes sentence starts and the pronoun I only", () => {
  expect(formatMessage("IT IS 3.5. I'M IN, I THINK", { sentenceCase: true })).toBe(
    "It is 3.5. I'm in, I think",
  );
});

test.each([0, 399, 400, 10000])("renders at most 400 of %i characters", (length) => {
  const renderedLength = length - getRenderedStartIndex("A".repeat(length));

  expect(renderedLength).toBeLessThanOrEqual(400);
  expect(renderedLength).toBeGreaterThanOrEqual(Math.min(length, 300));
});
