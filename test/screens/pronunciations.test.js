import { act, screen } from "@testing-library/react-native";

import {
  addLearner,
  fillField,
  getMessageText,
  listSpokenTexts,
  pressControl,
  restartApp,
  startAsAdult,
  tapKeys,
} from "../support";

const SIOBHAN = { word: "Siobhan", spokenAs: "shivawn" };

function openPronunciations(...entries) {
  return startAsAdult({
    url: "/pronunciations",
    draft: { text: "HI SIOBHAN" },
    async arrange({ services, learner }) {
      for (const entry of entries)
        await services.pronunciations.savePronunciation(learner.id, entry);
    },
  });
}

async function fillNewEntry({ word, spokenAs }) {
  await pressControl("Add a word");
  await fillField("Word or name", word);
  await fillField("Say it as", spokenAs);
}

test("an entry changes the sound of the message, and not its text", async () => {
  const app = await openPronunciations();
  await fillNewEntry(SIOBHAN);
  await pressControl("Save");
  await restartApp(app, "/board");

  await tapKeys("speak");

  expect(listSpokenTexts(app.adapters)).toEqual(["hi shivawn"]);
  expect(getMessageText()).toBe("HI SIOBHAN");
});

test("an entry does not apply to another learner", async () => {
  const { adapters, services, stores } = await openPronunciations(SIOBHAN);
  const noor = await addLearner(services, { name: "Noor" });
  await act(() => stores.session.getState().openLearner(noor.id));

  await act(() => services.speech.speakMessage("SIOBHAN"));

  expect(listSpokenTexts(adapters)).toEqual(["siobhan"]);
});

test("Listen speaks the unsaved text as typed", async () => {
  const { adapters } = await openPronunciations();
  await fillNewEntry(SIOBHAN);

  await pressControl("Listen");

  expect(listSpokenTexts(adapters)).toEqual(["shivawn"]);
});

test("editing replaces the entry", async () => {
  await openPronunciations(SIOBHAN);
  await pressControl("Edit Siobhan");

  await fillField("Say it as", "shiv on");
  await pressControl("Save");

  expect(screen.getByText(/^Said as/)).toHaveTextContent("Said as “shiv on”");
});

test("an invalid edit keeps the stored entry", async () => {
  const { services, learner } = await openPronunciations(SIOBHAN);
  await pressControl("Edit Siobhan");

  await fillField("Say it as", " ");
  await pressControl("Save");

  expect(screen.getByText("Type how to say it.")).toBeOnTheScreen();
  expect(await services.pronunciations.listPronunciations(learner.id)).toMatchObject([SIOBHAN]);
});

test.each([
  [" siobhán ", "siobhán is already in the list."],
  ["", "Type the word."],
  ["a".repeat(61), "Use up to 60 characters."],
])("refuses the word %p with the reason", async (word, expected) => {
  await openPronunciations(SIOBHAN);
  await fillNewEntry({ word, spokenAs: "sound" });

  await pressControl("Save");

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("Cancel asks before it discards typed text", async () => {
  await openPronunciations();
  await fillNewEntry(SIOBHAN);

  await pressControl("Cancel");
  await pressControl("Keep editing");

  expect(screen.getByLabelText("Say it as")).toHaveDisplayValue("shivawn");
});

test("Undo restores a deleted entry", async () => {
  await openPronunciations(SIOBHAN);
  await pressControl("Delete Siobhan");
  expect(screen.getByText("Does a name sound wrong?")).toBeOnTheScreen();

  await pressControl("Undo");

  expect(screen.getByText("Siobhan")).toBeOnTheScreen();
});
