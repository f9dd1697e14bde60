import { findAnswerProblem } from "../answerCheck";
import { parsePromptItems } from "./promptSet";
import WORDS_BY_TIER from "./words.json";

test.each([
  "Mom\nUncle Leo",
  "Mom,Uncle Leo",
  "\ufeff Mom ,\r\n\r\nUncle\u00a0 Leo,",
  "Mom;\tUncle Leo",
  "1. Mom\n2)Uncle Leo",
  "1.\tMom\n2.\tUncle Leo",
  "• Mom\n- Uncle Leo",
  "Week 3 words:\nMom\nUncle Leo",
  '"Mom","Uncle Leo"',
  "Mom\nmom\nUncle Leo",
])("%j has two items", (text) => {
  expect(parsePromptItems(text)).toEqual(["Mom", "Uncle Leo"]);
});

test("numbers keep their signs, decimal points and thousands commas", () => {
  expect(parsePromptItems("1,000, 3.5,-4,7")).toEqual(["1,000", "3.5", "-4", "7"]);
});

test.each([1, 2, 3])("tier %i has at least 300 different typeable words", (tier) => {
  const typeableWords = WORDS_BY_TIER[tier].filter((word) => !findAnswerProblem(word));

  expect(typeableWords).toEqual(WORDS_BY_TIER[tier]);
  expect(new Set(typeableWords).size).toBeGreaterThanOrEqual(300);
});
