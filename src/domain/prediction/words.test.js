import { applySuggestion, parseDraft, SENTENCE_START, splitSentences } from "./words";

describe("parseDraft", () => {
  it.each([
    ["", [], ""],
    ["I WANT T", ["i", "want"], "t"],
    ["I WANT ", ["i", "want"], ""],
    ["HELLO. HOW A", ["how"], "a"],
    ["HELLO!", [], ""],
    ["YES,", ["yes"], ""],
    ["I DON’", ["i"], "don'"],
    ["MY FRIEND JOSÉ", ["my", "friend"], "josé"],
  ])("splits %j into its context and prefix", (text, contextWords, prefix) => {
    expect(parseDraft(text)).toEqual({ context: [SENTENCE_START, ...contextWords], prefix });
  });

  it("reads the end of a 10,000-character message", () => {
    const { context, prefix } = parseDraft(`${"AND ".repeat(2498)}THEN W`);

    expect([context.at(-1), prefix]).toEqual(["then", "w"]);
  });
});

describe("applySuggestion", () => {
  it.each([
    ["", "WATER "],
    ["I WANT WA", "I WANT WATER "],
    ["I WANT ", "I WANT WATER "],
    ["HELLO.", "HELLO. WATER "],
    ["HELLO.W", "HELLO. WATER "],
    ["I WNAT  WA", "I WNAT  WATER "],
  ])("changes only the word being spelled in %j", (text, expectedText) => {
    expect(applySuggestion(text, "WATER")).toBe(expectedText);
  });
});

describe("splitSentences", () => {
  it("returns the lowercase words of each sentence", () => {
    expect(splitSentences("Hi! I'M OK, thanks...")).toEqual([["hi"], ["i'm", "ok", "thanks"]]);
  });
});
