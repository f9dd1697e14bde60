import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  answerGateSum,
  fillField,
  getMessageText,
  listSpokenTexts,
  passGate,
  pressControl,
  restartApp,
  spellText,
  startAsLearner,
  tapKeys,
} from "../support";

function startWithEntries(...texts) {
  return startAsLearner({
    url: "/scrapbook",
    async arrange({ services, learner }) {
      for (const text of texts) await services.scrapbook.addEntry(learner.id, text);
    },
  });
}

test("a saved message is in the Scrapbook after a restart", async () => {
  const app = await startAsLearner();
  await spellText("hi mum");
  await tapKeys("save");

  await restartApp(app, "/scrapbook");

  expect(await screen.findByText("HI MUM")).toBeOnTheScreen();
});

test("saving the same message twice makes one entry", async () => {
  const { services, learner } = await startAsLearner({ draft: { text: "HI" } });

  await tapKeys("save", "save");

  expect(await services.scrapbook.listEntries(learner.id)).toHaveLength(1);
});

test("search ignores case and accents", async () => {
  await startWithEntries("CAFÉ TRIP", "RAIN");

  await fillField("Search the Scrapbook", "cafe");

  expect(screen.getByText("CAFÉ TRIP")).toBeOnTheScreen();
  expect(screen.queryByText("RAIN")).toBeNull();
});

test("speaks an entry", async () => {
  const { adapters } = await startWithEntries("TOO LOUD");

  await pressControl("Speak");

  expect(listSpokenTexts(adapters)).toEqual(["too loud"]);
});

test("a learner edits an entry on the board", async () => {
  await startWithEntries("CAT");
  await pressControl("Edit");

  await tapKeys("S", "done");

  expect(await screen.findByText("CATS")).toBeOnTheScreen();
});

test("an unfinished edit resumes", async () => {
  await startWithEntries("CAT");
  await pressControl("Edit");
  await spellText("s");
  await pressControl("Go back");

  await pressControl("Edit");

  expect(getMessageText()).toBe("CATS");
});

test("Undo brings back an edit after Restore original", async () => {
  await startWithEntries("CAT");
  await pressControl("Edit");

  await tapKeys("S", "restore", "clear");

  expect(getMessageText()).toBe("CATS");
});

test("a learner cannot empty an entry", async () => {
  const { services, learner } = await startWithEntries("CAT");
  await pressControl("Edit");

  await tapKeys("clear", "done");

  expect(await services.scrapbook.listEntries(learner.id)).toMatchObject([{ text: "CAT" }]);
});

test("an adult deletes an entry after the gate", async () => {
  await startWithEntries("CAT");

  await passGate("Delete");

  expect(screen.queryByText("CAT")).toBeNull();
});

test("Undo restores a deleted entry", async () => {
  await startWithEntries("CAT");
  await passGate("Delete");

  await pressControl("Undo");

  expect(screen.getByText("CAT")).toBeOnTheScreen();
});

test("Undo restores both entries after a double tap on Delete", async () => {
  const { services, learner } = await startWithEntries("CAT", "DOG");
  fireEvent.press(screen.getAllByRole("button", { name: "Delete" })[0]);
  await answerGateSum();
  await pressControl("Delete");

  await pressControl("Undo");
  await pressControl("Undo");

  expect(await services.scrapbook.listEntries(learner.id)).toHaveLength(2);
});

test("the gate locks a minute after a delete, even while the screen is in use", async () => {
  await startWithEntries("CAT");
  await passGate("Delete");
  await pressControl("Undo");

  await advanceTime(40_000);
  await fillField("Search the Scrapbook", "cat");
  await advanceTime(20_000);

  expect(screen.queryByText("Unlocked for adults.")).toBeNull();
});
