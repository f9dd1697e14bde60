import { screen } from "@testing-library/react-native";

import WORDS_BY_TIER from "@/domain/practice/words.json";

import {
  advanceTime,
  fillField,
  getKey,
  getMessageText,
  listSpokenTexts,
  passGate,
  pressControl,
  restartApp,
  selectKeysTogether,
  spellText,
  startAsAdult,
  startAsLearner,
  tapKeys,
} from "../support";
import { tapStepKeys, waitForAutoReset } from "../support/lessons";
import { selectWithSwitches } from "../support/switches";

const HINT_OUTLINE = { borderWidth: 5 };

async function startRound(settings) {
  const app = await startAsLearner({
    url: "/practice",
    settings,
    arrange: ({ services, learner }) =>
      services.practice.createPromptSets([learner.id], { name: "Pets", items: ["Bo"] }),
  });
  await pressControl(/^Pets/);
  await advanceTime(350);
  return app;
}

test("a generated round has five different words of the learner's tier", async () => {
  const { services, learner } = await startAsLearner({ url: "/practice", tier: 3 });

  await pressControl(/^Mixed words/);

  const { items } = await services.practice.findUnfinishedRound(learner.id);
  expect(new Set(items).size).toBe(5);
  expect(WORDS_BY_TIER[3]).toEqual(expect.arrayContaining(items));
});

test("the word is spoken, hidden, and spoken again on request", async () => {
  const { adapters } = await startRound();

  await tapKeys("replay");

  expect(listSpokenTexts(adapters)).toEqual(["bo", "bo"]);
  expect(screen.queryByText(/BO/)).toBeNull();
});

test("in copy mode the word is shown", async () => {
  const { adapters } = await startRound({ practiceShowsWord: true });

  expect(screen.getByText("Spell: BO")).toBeOnTheScreen();
  expect(listSpokenTexts(adapters)).toEqual([]);
});

test("the next letter is outlined after 2 wrong letters, and the word shown after 4", async () => {
  await startRound();

  await spellText("bx");
  expect(getKey("O")).not.toHaveStyle(HINT_OUTLINE);
  await spellText("y");
  expect(getKey("O")).toHaveStyle(HINT_OUTLINE);
  await spellText("x");
  expect(screen.queryByText("Spell: BO")).toBeNull();
  await spellText("y");
  expect(screen.getByText("Spell: BO")).toBeOnTheScreen();
});

test("a finished round records the spelled and helped items, and no attempt", async () => {
  const app = await startRound();

  for (const text of ["xybo", "bo", "xbo"]) {
    await spellText(text);
    await waitForAutoReset();
  }
  await tapStepKeys("next", "next");
  expect(screen.getByText("Round finished")).toBeOnTheScreen();

  expect(await app.services.database.getAll("SELECT * FROM attempts")).toEqual([]);
  await restartApp(app, "/progress");
  await passGate("Press and hold to unlock");
  expect(screen.getByText("3 of 5 spelled · 1 with a hint")).toBeOnTheScreen();
});

test("the summary is still there after Talk, and starts another round", async () => {
  await startRound();

  await tapStepKeys("next", "next", "next", "next", "next", "talk", "return", "repeat");

  expect(screen.getByText("Sam · 1 of 5")).toBeOnTheScreen();
});

test("a round resumes after a killed app", async () => {
  const app = await startRound();
  await tapStepKeys("next");
  await spellText("b");

  await restartApp(app, "/practice");
  await pressControl("Pets. Word 2 of 5");

  expect(getMessageText()).toBe("B");
});

test("starting another round asks before clearing an unfinished one", async () => {
  await startRound();
  await spellText("b");
  await pressControl("Go back");

  await pressControl(/^Mixed words/);

  expect(screen.getByText("Start a new round?")).toBeOnTheScreen();
});

test("a switch user finishes a round and returns to the Board", async () => {
  const app = await startRound({ scanMode: "two_switches" });

  await selectWithSwitches(app, "replay", "B", "O");
  await waitForAutoReset();
  await selectWithSwitches(app, "next", "next", "next", "next");
  expect(screen.getByText("1 of 5")).toBeOnTheScreen();
  await selectWithSwitches(app, "close");

  expect(screen).toHavePathname("/board");
});

describe("the My Prompts editor", () => {
  async function saveSet(text) {
    const { services, learner } = await startAsAdult({ url: "/edit-prompts" });
    await fillField("Name", "Family");
    await fillField("Words", text);
    await pressControl("Save");
    return services.practice.listPromptSets(learner.id);
  }

  test("takes lines and commas", async () => {
    const promptSets = await saveSet("Mom, Dad\nUncle Leo");

    expect(promptSets).toMatchObject([{ name: "Family", items: ["Mom", "Dad", "Uncle Leo"] }]);
  });

  test("refuses 51 items and names the limit", async () => {
    const promptSets = await saveSet(Array.from({ length: 51 }, (_, index) => `w${index}`).join());

    expect(promptSets).toEqual([]);
    expect(screen.getAllByText(/up to 50 words. This one has 51/)).not.toHaveLength(0);
  });
});

test("a letter touched together with Skip is not stored for the next word", async () => {
  const { services, learner } = await startRound();

  await selectKeysTogether("next", "b");
  await advanceTime();

  const round = await services.practice.findUnfinishedRound(learner.id);
  expect(round).toMatchObject({ itemIndex: 1, text: "" });
});
