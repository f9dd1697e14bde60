import { compilePronunciations } from "./pronunciations";

const PRONUNCIATIONS = [
  { word: "José", spokenAs: "ho zay" },
  { word: "Ana", spokenAs: "ah na" },
  { word: "Ana Li", spokenAs: "anna lee" },
  { word: "Don", spokenAs: "Ana" },
  { word: "O’Neil", spokenAs: "oh neel" },
  { word: "C++", spokenAs: "$& see" },
];

describe("compilePronunciations", () => {
  it.each([
    ["ignores case and accents", "JOSE and josé", "ho zay and ho zay"],
    ["matches whole words only", "BANANA ANAÏS", "BANANA ANAÏS"],
    ["matches a possessive", "ANA'S", "ah na'S"],
    ["leaves a contraction alone", "DON'T", "DON'T"],
    ["prefers the longest entry", "ANA LI", "anna lee"],
    ["does not replace a replacement", "DON", "Ana"],
    ["treats curly and straight apostrophes alike", "O'NEIL", "oh neel"],
    ["treats regular expression syntax as text", "C++", "$& see"],
  ])("%s", (_name, text, expected) => {
    expect(compilePronunciations(PRONUNCIATIONS)(text)).toBe(expected);
  });
});
