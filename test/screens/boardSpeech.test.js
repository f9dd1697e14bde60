import {
  getKey,
  getMessageText,
  listSpokenTexts,
  spellText,
  startAsLearner,
  tapKeys,
} from "../support";

const SILENT_KEYS = { speakFeedback: false, speakWords: false, speakSentences: false };

test("Speak says the message as words", async () => {
  const { adapters } = await startAsLearner({ draft: { text: "IT IS US" } });

  await tapKeys("speak");

  expect(listSpokenTexts(adapters)).toEqual(["it is us"]);
});

test("Speak is a stop control while the message is spoken", async () => {
  const { adapters } = await startAsLearner({ draft: { text: "HELLO" } });
  adapters.speech.mode = "manual";

  await tapKeys("speak");
  expect(getKey("speak")).toHaveAccessibleName("Quiet");

  await tapKeys("speak");
  expect(getKey("speak")).toHaveAccessibleName("Speak");
});

test("says one utterance for each letter by default", async () => {
  const { adapters } = await startAsLearner();

  await spellText("hi");

  expect(listSpokenTexts(adapters)).toHaveLength(2);
});

test("with only word speech on, says each word after Space", async () => {
  const { adapters } = await startAsLearner({ settings: { ...SILENT_KEYS, speakWords: true } });

  await spellText("go now ");

  expect(listSpokenTexts(adapters)).toEqual(["go", "now"]);
});

test("with only sentence speech on, says each sentence at its end", async () => {
  const { adapters } = await startAsLearner({ settings: { ...SILENT_KEYS, speakSentences: true } });

  await spellText("hi. go now!");

  expect(listSpokenTexts(adapters)).toEqual(["hi.", "go now!"]);
});

test("a quick word speaks and is not typed", async () => {
  const { adapters } = await startAsLearner({ settings: SILENT_KEYS });

  await tapKeys("quick-stop");

  expect(listSpokenTexts(adapters)).toEqual(["stop"]);
  expect(getMessageText()).toBe("");
});

test("plays the click for an accepted key when it is on", async () => {
  const { adapters } = await startAsLearner({ settings: { ...SILENT_KEYS, clickFeedback: true } });

  await tapKeys("A");

  expect(adapters.audio.playedSources).toHaveLength(1);
});
