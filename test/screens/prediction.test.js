import { screen } from "@testing-library/react-native";

import { MAX_MESSAGE_LENGTH } from "@/domain/message";

import {
  advanceTime,
  getKey,
  getMessageText,
  listSpokenTexts,
  PHONE,
  pressControl,
  pressHardwareKey,
  restartApp,
  spellText,
  startAsAdult,
  startAsLearner,
  tapKeyNow,
  tapKeys,
} from "../support";
import { installPredictionTable } from "../support/prediction";

function startWithPrediction({ text = "", settings, ...options } = {}) {
  return startAsLearner({
    settings: { wordPrediction: true, ...settings },
    draft: { text },
    arrange: ({ adapters }) => installPredictionTable(adapters),
    ...options,
  });
}

const listSlots = () => screen.queryAllByTestId(/^key-suggestion-/);
const listSuggestions = () => listSlots().map((slot) => slot.props["aria-label"]);
const pickSuggestion = (word) => tapKeys(`suggestion-${listSuggestions().indexOf(word)}`);
const countLearnedWords = ({ services, learner }) =>
  services.prediction.countLearnedWords(learner.id);

describe("with prediction off", () => {
  test("shows no suggestion and does not read the table", async () => {
    const { adapters, arranged: tableUri } = await startWithPrediction({
      settings: { wordPrediction: false },
    });
    const readBytes = jest.spyOn(adapters.files, "readBytes");

    await restartApp({ adapters });
    await spellText("i");

    expect(listSlots()).toEqual([]);
    expect(readBytes).not.toHaveBeenCalledWith(tableUri);
  });

  test("learns nothing from a spoken message", async () => {
    const app = await startAsLearner({ draft: { text: "HELLO" } });

    await tapKeys(".", "speak");

    expect(await countLearnedWords(app)).toBe(0);
  });
});

describe("the suggestion row", () => {
  test("has five slots on a tablet", async () => {
    await startWithPrediction();

    expect(listSlots()).toHaveLength(5);
  });

  test("has three slots on a phone", async () => {
    await startWithPrediction({ size: PHONE });

    expect(listSlots()).toHaveLength(3);
  });

  test("a pick completes the word, adds a space and says the word", async () => {
    const { adapters } = await startWithPrediction({ text: "MY STO" });
    await spellText("m");

    await pickSuggestion("stomach");

    expect(getMessageText()).toBe("MY STOMACH ");
    expect(listSpokenTexts(adapters).at(-1)).toBe("stomach");
    expect(listSuggestions()).toContain("hurts");
  });

  test("Space keeps a word exactly as it was spelled", async () => {
    await startWithPrediction({ text: "MY STOM" });

    await spellText(" ");

    expect(getMessageText()).toBe("MY STOM ");
  });

  test("Tap Guard drops a second touch on a slot, although its word has changed", async () => {
    await startWithPrediction({ text: "MY STOM" });

    await tapKeyNow("suggestion-0");
    await advanceTime(100);
    await tapKeyNow("suggestion-0");

    expect(getMessageText()).toBe("MY STOMACH ");
  });

  test("two switch presses pick the first suggestion", async () => {
    const settings = { scanMode: "one_switch" };
    const { adapters } = await startWithPrediction({ text: "MY STOM", settings });
    await advanceTime(1);

    await pressHardwareKey(adapters, " ");
    await advanceTime(400);
    await pressHardwareKey(adapters, " ");

    expect(getMessageText()).toBe("MY STOMACH ");
  });

  test("a switch press after a pick starts again at the new suggestions", async () => {
    const settings = { scanMode: "one_switch" };
    const { adapters } = await startWithPrediction({ text: "THANK ", settings });

    for (let pressCount = 0; pressCount < 4; pressCount += 1) {
      await advanceTime(400);
      await pressHardwareKey(adapters, " ");
    }

    expect(getMessageText()).toBe("THANK YOU FOR ");
  });

  test("shows a word in the letter case that it will have in the message", async () => {
    await startWithPrediction({ text: "HI. PLEA", settings: { sentenceCase: true } });

    expect(getKey("suggestion-0")).toHaveTextContent("Please");
  });

  test("refuses a pick that would exceed MAX_MESSAGE_LENGTH, and says why", async () => {
    const text = " MY STOM".padStart(MAX_MESSAGE_LENGTH, "A");
    const { stores } = await startWithPrediction({ text });

    await pickSuggestion("stomach");

    expect(stores.session.getState().composer.getState().text).toBe(text);
    expect(screen.getByText(/10,000/)).toBeOnTheScreen();
  });

  test("offers a retry after the table fails to load, while the letters still type", async () => {
    const { adapters } = await startWithPrediction({ arrange: undefined });
    await spellText("i");
    await installPredictionTable(adapters);

    await tapKeys("suggestions-retry");

    expect(getMessageText()).toBe("I");
    expect(listSlots()).toHaveLength(5);
  });

  test("is absent from another spelling screen", async () => {
    await startWithPrediction({
      async arrange({ services, learner }) {
        await services.scrapbook.addEntry(learner.id, "HELLO");
        return (await services.scrapbook.listEntries(learner.id))[0];
      },
      url: (entry) => `/entry/${entry.id}`,
    });

    expect(getKey("done")).toBeOnTheScreen();
    expect(screen.queryAllByTestId(/^key-suggestion/)).toEqual([]);
  });
});

describe("learning", () => {
  test("suggests a name after Speak has said it", async () => {
    await startWithPrediction({ text: "HI ZAINAB" });

    await tapKeys("speak", "clear", "z");

    expect(listSuggestions()).toContain("zainab");
  });

  test("learns a sentence that is spoken at its period", async () => {
    const app = await startWithPrediction({ text: "HI ZAINAB" });

    await spellText(".");

    expect(await countLearnedWords(app)).toBe(2);
  });

  test("does not learn a message that was never spoken", async () => {
    const app = await startWithPrediction({
      text: "HI ZAINAB",
      settings: { speakSentences: false },
    });

    await tapKeys(".", "clear");

    expect(await countLearnedWords(app)).toBe(0);
  });
});

describe("Settings", () => {
  async function openSection() {
    const app = await startAsAdult({
      url: "/settings",
      arrange: ({ services, learner }) => services.prediction.learnMessage(learner.id, "HI ZAINAB"),
    });
    await pressControl("Word prediction");
    return app;
  }

  test("turns prediction on for the learner", async () => {
    const { services, learner } = await openSection();

    await pressControl("Suggest words", "switch");

    const { settings } = await services.learners.loadSession(learner.id);
    expect(settings.wordPrediction).toBe(true);
  });

  test("clears the learned words after a confirmation", async () => {
    const app = await openSection();

    await pressControl("Clear learned words");
    await pressControl("Clear");

    expect(await countLearnedWords(app)).toBe(0);
    expect(screen.getByText("No words learned from messages yet")).toBeOnTheScreen();
  });

  test("keeps the learned words after Cancel", async () => {
    await openSection();

    await pressControl("Clear learned words");
    await pressControl("Cancel");

    expect(screen.getByText("2 words learned from messages")).toBeOnTheScreen();
  });
});
