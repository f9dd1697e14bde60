import { getAnswerOutcome, isMatchingAnswer } from "./answerMatch";

const buildAnswer = (text, expected, prompt = "Spell it") => ({ prompt, expected, text });

test.each([
  ["CAT ", "cat"],
  ["IT'S", "it’s"],
  ["CAFE", "café"],
  ["NEW  YORK.", "New York"],
])("%s is an exact match of %s", (text, expected) => {
  expect(isMatchingAnswer(buildAnswer(text, expected))).toBe(true);
});

test.each([
  ["ITS", "it's"],
  ["ALOT", "a lot"],
  ["DOGS'", "dog's"],
  ["5", "5%"],
  ["", null],
])("%s is not an exact match of %s", (text, expected) => {
  expect(isMatchingAnswer(buildAnswer(text, expected))).toBe(false);
});

test("the letter of the expected choice is an exact match", () => {
  expect(isMatchingAnswer(buildAnswer("B", "seal", "Which swims?\na) cat\nb) seal"))).toBe(true);
});

test("practice ignores punctuation, as a lesson does", () => {
  expect(getAnswerOutcome(buildAnswer("DONT", "don't"))).toBe("correct");
});

test.each([
  ["?", "correct"],
  ["!", "incorrect"],
])("in practice, %s for the expected answer ? is %s", (text, outcome) => {
  expect(getAnswerOutcome(buildAnswer(text, "?"))).toBe(outcome);
});
