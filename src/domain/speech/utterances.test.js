import fc from "fast-check";

import { MAX_UTTERANCE_LENGTH, prepareUtterances } from "./utterances";

describe("prepareUtterances", () => {
  it.each([
    ["lowercases words", "IT IS US", ["it is us"]],
    ["names a lone letter", "A", ["eigh"]],
    ["names a run of letters", "C A T", ["see eigh tee"]],
    ["keeps the article", "AM I A CAT", ["am i a cat"]],
    ["names an A that ends a clause", "I GOT AN A!", ["i got an eigh!"]],
    ["speaks operators", "6×2÷3=4", ["6 times 2 divided by 3 equals 4"]],
    ["speaks comparisons", "5<7 AND 9>50%", ["5 less than 7 and 9 greater than 50 percent"]],
    ["speaks subtraction and negatives", "5-7=-2", ["5 minus 7 equals minus 2"]],
    ["keeps a hyphen", "MY 5-YEAR-OLD", ["my 5-year-old"]],
    ["speaks a fraction", "3/4", ["3 over 4"]],
    ["keeps prices, decimals and times", "$2.50 AT 3:30", ["$2.50 at 3:30"]],
    ["names punctuation that stands alone", "?!", ["question mark exclamation mark"]],
    ["splits sentences", "HI. HOW ARE YOU?\nFINE", ["hi.", "how are you?", "fine"]],
    ["splits sentences typed without a space", "HI.GO AWAY", ["hi.", "go away"]],
    ["does not split after a title", "ASK MRS. LEE", ["ask mrs. lee"]],
    ["returns nothing for blank text", "  \n ", []],
  ])("%s", (_name, text, expected) => {
    expect(prepareUtterances(text)).toEqual(expected);
  });

  it("splits long text without losing or breaking a word", () => {
    const text = "THE QUICK BROWN FOX ".repeat(500).trim();

    expect(prepareUtterances(text).join(" ")).toBe(text.toLowerCase());
  });

  it("returns only non-empty utterances within MAX_UTTERANCE_LENGTH", () => {
    fc.assert(
      fc.property(fc.string({ maxLength: 600, size: "max" }), (text) => {
        for (const utterance of prepareUtterances(text)) {
          expect(utterance.trim()).not.toBe("");
          expect(utterance.length).toBeLessThanOrEqual(MAX_UTTERANCE_LENGTH);
        }
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

test("reads a worksheet's blank line as one word", () => {
  expect(prepareUtterances("Leaves use ____ to grow.")).toEqual(["leaves use blank to grow."]);
});
