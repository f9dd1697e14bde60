import fc from "fast-check";

import { parseWorksheetText } from "./worksheetParser";

const SEED = 20270110;
const SYNTAX_TOKENS = [
  ...["1. ", "2) ", "a) ", "b. ", "II. ", "Q: ", "A: ", "Answer: ", "Answer Key\n", "Name: ", "• "],
  ...[...'?_ \t\n\f()[]-.=|,"*7é', "   ", "word ", "Word"],
];

function createSyntaxText(constraints) {
  return fc.string({ unit: fc.constantFrom(...SYNTAX_TOKENS), ...constraints });
}

// CPU time, so that other processes on the machine do not count.
function measureCpuMs(text) {
  const usageBefore = process.cpuUsage();
  parseWorksheetText(text);
  return process.cpuUsage(usageBefore).user / 1000;
}

test("returns a well-formed worksheet for any text", () => {
  const anyText = fc.oneof(createSyntaxText({ size: "medium" }), fc.string({ unit: "binary" }));
  const isTextOrNull = (value) => value === null || (typeof value === "string" && value !== "");
  const property = fc.property(anyText, (text) => {
    const { title, passage, questions } = parseWorksheetText(text);
    const optionalTexts = [title, passage, ...questions.map(({ expected }) => expected)];
    expect(optionalTexts.every(isTextOrNull)).toBe(true);
    expect(questions.every(({ prompt }) => typeof prompt === "string")).toBe(true);
  });
  fc.assert(property, { seed: SEED, numRuns: 1000 });
});

test("takes linear time on any repeated pattern", () => {
  const sizeRatio = 32;
  const shortText = createSyntaxText({ maxLength: 3 });
  const unitText = createSyntaxText({ minLength: 1, maxLength: 3 });
  const property = fc.property(shortText, unitText, shortText, (prefix, unit, suffix) => {
    const createText = (length) => prefix + unit.repeat(length / unit.length) + suffix;
    const smallInputMs = Math.max(measureCpuMs(createText(1000)), 4);
    // Quadratic growth would give a ratio of sizeRatio².
    expect(measureCpuMs(createText(1000 * sizeRatio)) / smallInputMs).toBeLessThan(sizeRatio * 8);
  });
  fc.assert(property, { seed: SEED, numRuns: 40, endOnFailure: true });
});

test("recovers any numbered questions and their labeled answers", () => {
  const words = fc
    .array(fc.constantFrom("river", "café", "12", "3.5", "the", "it's", "Mars"), { minLength: 1 })
    .map((items) => items.join(" "));
  const question = fc.record({ prompt: words.map((text) => `What is ${text}?`), expected: words });
  const lineEnd = fc.constantFrom("\n", "\r\n", "\r", "\n\n");
  const property = fc.property(fc.array(question, { minLength: 1 }), lineEnd, (questions, end) => {
    const text = questions
      .map(({ prompt, expected }, index) => `${index + 1}. ${prompt}${end}Answer: ${expected}`)
      .join(end);
    expect(parseWorksheetText(text).questions).toEqual(questions);
  });
  fc.assert(property, { seed: SEED, numRuns: 200 });
});
