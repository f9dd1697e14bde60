import fc from "fast-check";

import { checkAnswer, findAnswerProblem, getCorrectLength, isAnswerCorrect } from "./answerCheck";

describe("isAnswerCorrect", () => {
  test.each([
    ["NEWYORK", "New York"],
    ["NEW  YORK.", "New York"],
    ["DONT", "don’t"],
    ["CAFE", "café"],
    ["1000", "1,000"],
    ["1,000", "1000"],
    ["3.5", "3.5"],
    ["12.", "12"],
    ["12", "12."],
    ["5", "$5"],
    ["-4", "−4"],
    ["1/2", "½"],
    ["3×4", "3 * 4"],
    ["COVID19", "COVID-19"],
    ["H2O", "H₂O"],
    ["5PM", "5 p.m."],
    [">", ">"],
  ])("accepts %j for %j", (typedText, answer) => {
    expect(isAnswerCorrect(typedText, [answer])).toBe(true);
  });

  test.each([
    ["12", "1/2"],
    ["1/2", "12"],
    ["35", "3.5"],
    ["35CM", "3.5 cm"],
    ["4", "-4"],
    ["5", ".5"],
    ["1230", "12:30"],
    ["<", ">"],
    ["CA", "cat"],
    ["CATS", "cat"],
    ["", "?"],
  ])("refuses %j for %j", (typedText, answer) => {
    expect(isAnswerCorrect(typedText, [answer])).toBe(false);
  });

  test("accepts any of the listed answers", () => {
    expect(isAnswerCorrect("EIGHT", ["8", "eight"])).toBe(true);
  });
});

describe("checkAnswer", () => {
  test("reports the next character of a longer answer that is still possible", () => {
    expect(checkAnswer("PACIFIC", ["Pacific", "Pacific Ocean"])).toEqual({
      isCorrect: true,
      isPrefix: true,
      nextCharacter: "O",
    });
  });

  test("refuses a decimal point that the answer does not have", () => {
    expect(checkAnswer("1.", ["12"]).isPrefix).toBe(false);
  });

  test("completes every typeable answer by following nextCharacter", () => {
    const answers = fc
      .string({ unit: fc.constantFrom(..."abé 19.,-/:'*+=$%"), maxLength: 10 })
      .filter((answer) => findAnswerProblem(answer) === null);
    const property = fc.property(answers, (answer) => {
      let typedText = "";
      for (let count = 0; count < answer.length; count += 1) {
        typedText += checkAnswer(typedText, [answer]).nextCharacter ?? "";
      }
      expect(isAnswerCorrect(typedText, [answer])).toBe(true);
    });
    fc.assert(property, { seed: 4, numRuns: 2000 });
  });
});

test("getCorrectLength stops at the first wrong character", () => {
  expect(getCorrectLength("NEW XORK", ["New York"])).toBe(4);
});

test.each([
  ["café", null],
  ["?!", { reason: "empty" }],
  ["猫", { reason: "untypeable", character: "猫" }],
])("findAnswerProblem(%j) is %j", (answer, expected) => {
  expect(findAnswerProblem(answer)).toEqual(expected);
});
