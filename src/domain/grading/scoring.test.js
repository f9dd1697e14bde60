import fc from "fast-check";

import { calculateScorePercent } from "./scoring";

function buildAnswers(correctCount, partialCount, incorrectCount) {
  return [
    ...Array(correctCount).fill({ mark: "correct" }),
    ...Array(partialCount).fill({ mark: "partial" }),
    ...Array(incorrectCount).fill({ mark: "incorrect" }),
  ];
}

test.each([
  [2, 1, 1, 63],
  [14, 1, 85, 15],
  [1, 0, 2, 33],
  [0, 0, 3, 0],
  [3, 0, 0, 100],
])("%i correct, %i partial and %i incorrect score %i", (correct, partial, incorrect, expected) => {
  expect(calculateScorePercent(buildAnswers(correct, partial, incorrect))).toBe(expected);
});

test("there is no score while one answer is unmarked", () => {
  expect(calculateScorePercent([{ mark: "correct" }, { mark: null }])).toBeNull();
});

test("the score equals integer arithmetic with halves rounded up", () => {
  const property = fc.property(fc.nat(66), fc.nat(66), fc.nat(66), (correct, partial, extra) => {
    const answers = buildAnswers(correct, partial, extra + 1);
    const count = BigInt(answers.length);
    const expected = (BigInt(200 * correct + 100 * partial) + count) / (2n * count);
    expect(calculateScorePercent(answers)).toBe(Number(expected));
  });
  fc.assert(property, { seed: 63, numRuns: 500 });
});
