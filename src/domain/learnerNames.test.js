import { createUniqueName, matchesLearnerName } from "./learnerNames";

test.each([
  ["Sam", ["Noor"], "Sam"],
  ["Sam", ["sam"], "Sam (2)"],
  ["Sam", ["Sam", "Sam (2)"], "Sam (3)"],
  ["Sam (2)", ["Sam", "Sam (2)"], "Sam (3)"],
  ["x".repeat(40), ["x".repeat(40)], `${"x".repeat(36)} (2)`],
  [`${"x".repeat(35)}👍🏽`, [`${"x".repeat(35)}👍🏽`], `${"x".repeat(35)} (2)`],
])("createUniqueName(%j, %j) returns %j", (name, takenNames, expectedName) => {
  expect(createUniqueName(name, takenNames)).toBe(expectedName);
});

test.each([
  [" zoe o’neil ", true],
  ["Zoë", false],
  ["", false],
])("matchesLearnerName(%j) returns %j for Zoë O'Neil", (typedText, isMatch) => {
  expect(matchesLearnerName(typedText, "Zoë O'Neil")).toBe(isMatch);
});
