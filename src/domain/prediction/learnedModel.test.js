import { UNKNOWN_CONTEXT, countAddedWordPairs, countWordPairs } from "./learnedModel";
import { MAX_WORD_LENGTH, SENTENCE_START } from "./words";

describe("countWordPairs", () => {
  it("counts each pair of adjacent words within a sentence", () => {
    expect(countWordPairs("GO HOME. GO HOME")).toEqual([
      { previousWord: SENTENCE_START, word: "go", useCount: 2 },
      { previousWord: "go", word: "home", useCount: 2 },
    ]);
  });

  it("does not store a number", () => {
    expect(countWordPairs("4812 ELM")).toEqual([
      { previousWord: UNKNOWN_CONTEXT, word: "elm", useCount: 1 },
    ]);
  });

  it("ignores a run of letters longer than MAX_WORD_LENGTH", () => {
    expect(countWordPairs("A".repeat(MAX_WORD_LENGTH + 1))).toEqual([]);
  });
});

describe("countAddedWordPairs", () => {
  it("counts only the uses that were added to the earlier text", () => {
    expect(countAddedWordPairs("NO NO NO", "NO NO")).toEqual([
      { previousWord: "no", word: "no", useCount: 1 },
    ]);
  });
});
