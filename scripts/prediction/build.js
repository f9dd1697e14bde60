import fs from "node:fs";
import path from "node:path";

import { SENTENCE_START, splitSentences } from "@/domain/prediction/words";

import { runScript } from "../lib/script";
import { encodeTable } from "./encodeTable";
import { readGeneralModel, readWordProbabilities } from "./generalModel";
import { createMixedModel } from "./mixedModel";
import { pruneModel } from "./pruneModel";
import { MAX_TABLE_BYTES, TABLE_PATH } from "./tableFile";
import { selectVocabulary } from "./vocabulary";
import { readWordList } from "./wordLists";

const DEFAULT_MODEL_PATH = "/usr/share/pocketsphinx/model/en-us/en-us.lm.bin";
const MESSAGES_DIRECTORY = path.join(__dirname, "messages");

function readSentences() {
  const lines = fs
    .readdirSync(MESSAGES_DIRECTORY)
    .sort()
    .flatMap((name) => fs.readFileSync(path.join(MESSAGES_DIRECTORY, name), "utf8").split("\n"));
  return [...new Set(lines)].flatMap(splitSentences);
}

runScript(async () => {
  const modelPath = process.argv[2] ?? DEFAULT_MODEL_PATH;
  if (!fs.existsSync(modelPath)) {
    throw new Error(`${modelPath} does not exist; pass the en-us.lm.bin of pocketsphinx-en-us`);
  }
  const modelBytes = fs.readFileSync(modelPath);
  const sentences = readSentences();
  const words = selectVocabulary(sentences.flat(), readWordProbabilities(modelBytes));
  const idsByWord = new Map(words.map((word, id) => [word, id]));
  const getWordId = (word) => idsByWord.get(word);

  const mixedModel = createMixedModel(
    readGeneralModel(modelBytes, idsByWord),
    sentences.map((sentence) => [SENTENCE_START, ...sentence].map(getWordId)),
    readWordList("sensitive").map(getWordId),
  );
  const bytes = encodeTable(pruneModel(mixedModel), words);
  console.log(`${sentences.length} messages, ${words.length} words, ${bytes.length} bytes`);
  if (bytes.length > MAX_TABLE_BYTES) {
    throw new RangeError(`The table exceeds ${MAX_TABLE_BYTES} bytes; raise MIN_GAIN_NATS`);
  }
  fs.writeFileSync(TABLE_PATH, bytes);
});
