import fs from "node:fs";

import { createPredictor } from "@/domain/prediction/predictor";
import { openTable } from "@/domain/prediction/table";
import { SENTENCE_START } from "@/domain/prediction/words";

import { createBackoffModel } from "./backoffModel";
import { encodeTable } from "./encodeTable";
import { countKeystrokes } from "./keystrokes";
import { MAX_TABLE_BYTES, readTable, TABLE_PATH } from "./tableFile";
import { readWordList } from "./wordLists";

describe("encodeTable", () => {
  const words = [SENTENCE_START, "cat", "dog", "ran"];
  const model = createBackoffModel(words.length);
  const addNode = (context, values) => Object.assign(model.ensureNode(context), values);
  addNode([], { wordIds: [1, 2, 3], probabilities: [0.5, 0.3, 0.2] });
  addNode([1], { wordIds: [3], probabilities: [0.6], backoffWeight: 0.5 });
  addNode([2, 1], { wordIds: [2], probabilities: [0.9], backoffWeight: 0.12 });
  const bytes = encodeTable(model, words);

  it.each([[[]], [[1]], [[2, 1]], [[3, 1]], [[1, 2]]])(
    "preserves the distribution after the context %j",
    (context) => {
      const scores = new Float32Array(words.length);

      openTable(bytes).writeProbabilities(
        context.map((wordId) => words[wordId]),
        scores,
      );

      const expected = [...model.getDistribution(context)].map((value) => expect.closeTo(value, 1));
      expect([...scores]).toEqual(expected);
    },
  );

  it("writes a header that makes openTable reject a truncated table", () => {
    expect(() => openTable(bytes.subarray(0, -1))).toThrow(/length/);
  });
});

describe("the committed table", () => {
  const table = readTable();
  const predictor = createPredictor(table);
  const isInTable = (word) => table.findWordId(word) !== -1;

  it("is at most 1.5 MB", () => {
    expect(fs.statSync(TABLE_PATH).size).toBeLessThanOrEqual(MAX_TABLE_BYTES);
  });

  it("has no profanity, slur or sexual slang", () => {
    const offensive = /fuck|shit|bitch|whore|slut|nigg|retard|porn|^(dick|cock|ass|damn|piss)s?$/;

    expect(table.words.filter((word) => offensive.test(word))).toEqual([]);
  });

  it("has no word of the excluded list", () => {
    expect(readWordList("excluded").filter(isInTable)).toEqual([]);
  });

  it("has every word of the additional and sensitive lists", () => {
    const listedWords = ["additional", "sensitive"].flatMap(readWordList);

    expect(listedWords.filter((word) => !isInTable(word))).toEqual([]);
  });

  it.each(["hurts", "bleeding", "seizure", "touched", "abused", "vagina", "penis", "suicide"])(
    "saves keystrokes on %j, which reports pain or harm",
    (word) => {
      expect(countKeystrokes(predictor, `${word} a`)).toBeLessThan(`${word} a`.length);
    },
  );

  it.each(["he touched my ", "i was ", "i was r", "i want to ", "i want to d", "he is going to k"])(
    "does not volunteer a sensitive word after %j",
    (text) => {
      const sensitiveWords = readWordList("sensitive");
      const words = predictor.suggestWords(text, 5);

      expect(words.filter((word) => sensitiveWords.includes(word))).toEqual([]);
    },
  );
});
