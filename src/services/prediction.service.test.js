import { listWordPairs } from "@/db/prediction.repository";
import { insertRows } from "@/db/rows";

import { addLearner, createTestDevice } from "../../test/support/device";
import { installPredictionTable } from "../../test/support/prediction";
import { MAX_STORED_PAIR_COUNT } from "./prediction.service";

async function arrangeDevice() {
  const { adapters, services } = createTestDevice();
  await installPredictionTable(adapters);
  const { id: learnerId } = await addLearner(services);
  return { adapters, services, prediction: services.prediction, learnerId };
}

async function suggestWords(prediction, learnerId, text) {
  return (await prediction.loadPredictor(learnerId)).suggestWords(text, 5);
}

async function getUseCount({ database }, learnerId, word) {
  const pairs = await listWordPairs(database, learnerId);
  return pairs.find((pair) => pair.word === word)?.useCount;
}

const spellNumber = (number) => String(number).replace(/\d/g, (digit) => "abcdefghij"[digit]);

test("suggests a word of a spoken message", async () => {
  const { prediction, learnerId } = await arrangeDevice();

  await prediction.learnMessage(learnerId, "I LIKE ZAINAB");

  expect(await suggestWords(prediction, learnerId, "ZA")).toContain("zainab");
});

test("does not suggest one learner's words to another", async () => {
  const { services, prediction, learnerId } = await arrangeDevice();
  const otherLearner = await addLearner(services, { name: "Noor" });

  await prediction.learnMessage(learnerId, "I LIKE ZAINAB");

  expect(await suggestWords(prediction, otherLearner.id, "ZA")).not.toContain("zainab");
});

test("suggests the words of the learner's prompt sets", async () => {
  const { services, prediction, learnerId } = await arrangeDevice();
  const items = JSON.stringify(["Uncle Kwame", "Biscuit"]);

  await insertRows(services.database, "prompt_sets", [{ id: "1", learnerId, name: "Home", items }]);

  expect(await suggestWords(prediction, learnerId, "K")).toContain("kwame");
});

test("counts a word once while its message grows", async () => {
  const { services, prediction, learnerId } = await arrangeDevice();

  await prediction.learnMessage(learnerId, "TRAINS");
  await prediction.learnMessage(learnerId, "TRAINS ARE FAST");

  expect(await getUseCount(services, learnerId, "trains")).toBe(1);
});

test("counts a word again in a new message", async () => {
  const { services, prediction, learnerId } = await arrangeDevice();

  await prediction.learnMessage(learnerId, "TRAINS");
  prediction.startNewMessage(learnerId);
  await prediction.learnMessage(learnerId, "TRAINS");

  expect(await getUseCount(services, learnerId, "trains")).toBe(2);
});

test("drops the least recently used pairs above MAX_STORED_PAIR_COUNT", async () => {
  const { services, prediction, learnerId } = await arrangeDevice();
  const fillerWords = Array.from({ length: MAX_STORED_PAIR_COUNT - 1 }, (_, i) => spellNumber(i));

  for (const text of ["REUSED. OLDEST", "REUSED", fillerWords.join(" ")]) {
    prediction.startNewMessage(learnerId);
    await prediction.learnMessage(learnerId, text);
  }

  expect(await getUseCount(services, learnerId, "oldest")).toBeUndefined();
  expect(await getUseCount(services, learnerId, "reused")).toBe(2);
});

test("clears the learned words of one learner only", async () => {
  const { services, prediction, learnerId } = await arrangeDevice();
  const otherLearner = await addLearner(services, { name: "Noor" });
  await prediction.learnMessage(learnerId, "HELLO ZAINAB");
  await prediction.learnMessage(otherLearner.id, "HELLO ZAINAB");

  await prediction.clearLearnedWords(learnerId);

  expect(await prediction.countLearnedWords(learnerId)).toBe(0);
  expect(await prediction.countLearnedWords(otherLearner.id)).toBe(2);
});

test("reads the table once for several predictors", async () => {
  const { adapters, prediction, learnerId } = await arrangeDevice();
  const readBytes = jest.spyOn(adapters.files, "readBytes");

  await prediction.loadPredictor(learnerId);
  await prediction.loadPredictor(learnerId);

  expect(readBytes).toHaveBeenCalledTimes(1);
});
