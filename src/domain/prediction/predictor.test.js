import fc from "fast-check";

import { readTable } from "../../../scripts/prediction/tableFile";
import { countPromptPairs, countWordPairs } from "./learnedModel";
import { createPredictor } from "./predictor";
import { getSearchKey, parseDraft } from "./words";

const table = readTable();

function suggestWords(text, { learnedText = "", slotCount = 5 } = {}) {
  return createPredictor(table, countWordPairs(learnedText)).suggestWords(text, slotCount);
}

describe("suggestWords", () => {
  it("suggests the first word of an empty message", () => {
    expect(suggestWords("")).toContain("i");
  });

  it("suggests the next word from the words before it", () => {
    expect(suggestWords("I NEED TO GO TO THE ")).toContain("bathroom");
  });

  it("completes the word being spelled", () => {
    expect(suggestWords("MY STOM")[0]).toBe("stomach");
  });

  it("starts a new context after the end of a sentence", () => {
    expect(suggestWords("I WANT TO GO. ")).toEqual(suggestWords(""));
  });

  it("returns as many words as there are slots", () => {
    expect(suggestWords("I ", { slotCount: 3 })).toHaveLength(3);
  });

  it("gives the same words after the number of slots changes", () => {
    const predictor = createPredictor(table);
    predictor.suggestWords("I WA", 3);

    expect(predictor.suggestWords("I WA", 5)).toEqual(suggestWords("I WA"));
  });

  it("suggests a contraction for its letters alone", () => {
    expect(suggestWords("I DONT")).toContain("don't");
  });

  it("suggests only contractions after a typed apostrophe", () => {
    expect(suggestWords("WE'").sort()).toEqual(["we'd", "we'll", "we're", "we've"]);
  });

  it("ranks a word lower after the learner spelled past it", () => {
    const wordsWithoutOffer = suggestWords("C", { slotCount: 1 });

    expect(wordsWithoutOffer).toEqual(["can"]);
    expect(suggestWords("")).toContain("can");
    expect(suggestWords("C")[0]).not.toBe("can");
  });

  it("still offers a likely word that the learner spelled past", () => {
    expect(suggestWords("THANK ")).toContain("you");
    expect(suggestWords("THANK Y")).toContain("you");
  });

  it.each(["ZZQ", "I AM 12", "A".repeat(10_000)])("suggests nothing for case %#", (text) => {
    expect(suggestWords(text)).toEqual([]);
  });

  it("returns distinct completions of the prefix, whatever was typed before", () => {
    const predictor = createPredictor(table, countWordPairs("ANA ATE AT THE ANNEX"));
    const draft = fc.string({ unit: fc.constantFrom(..."AEINST  '.?1é🙂"), maxLength: 12 });

    fc.assert(
      fc.property(draft, (text) => {
        const words = predictor.suggestWords(text, 5);
        const searchPrefix = getSearchKey(parseDraft(text).prefix);

        expect(new Set(words).size).toBe(words.length);
        expect(words.filter((word) => !getSearchKey(word).startsWith(searchPrefix))).toEqual([]);
        expect(words).toEqual(suggestWords(text, { learnedText: "ANA ATE AT THE ANNEX" }));
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe("suggestWords with learned pairs", () => {
  it("suggests a name that the table lacks after one use", () => {
    expect(suggestWords("WHERE IS ZA", { learnedText: "I LIKE ZAINAB" })).toContain("zainab");
  });

  it("suggests the learner's usual next word first", () => {
    const learnedText = "I WANT TRAINS. ".repeat(30);

    expect(suggestWords("I WANT ", { learnedText })[0]).toBe("trains");
  });

  it("does not offer a word mistyped once as the next word", () => {
    expect(suggestWords("I ", { learnedText: "I WNAT WATER" })).not.toContain("wnat");
  });

  it("keeps the common first words beside a short prompt set", () => {
    const predictor = createPredictor(table, countPromptPairs(["train", "grandma", "Uncle Kwame"]));

    expect(predictor.suggestWords("", 5)).toEqual(suggestWords(""));
  });

  it("suggests the second word of a prompt item after its first", () => {
    const predictor = createPredictor(table, countPromptPairs(["Uncle Kwame"]));

    expect(predictor.suggestWords("I SAW UNCLE ", 5)).toContain("kwame");
  });

  it("suggests a learned word that is also an Object property name", () => {
    expect(suggestWords("CONSTRUCTO", { learnedText: "CONSTRUCTOR" })).toContain("constructor");
  });
});
