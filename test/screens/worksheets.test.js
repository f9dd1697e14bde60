import { act, screen } from "@testing-library/react-native";

import { createDraft } from "@/domain/worksheets/draft";

import { addLearner, fillField, passGate, pressControl, startAsLearner } from "../support";

function startWithWorksheet() {
  return startAsLearner({
    url: "/worksheets",
    async arrange({ services, learner }) {
      const questions = [{ prompt: "What falls?", expected: "rain" }];
      const draft = createDraft({ title: "Water", mode: "practice", questions });
      await services.worksheets.createWorksheet(learner.id, draft);
      return addLearner(services, { name: "Noor" });
    },
  });
}

test("an empty tab leads through the gate to a new worksheet", async () => {
  await startAsLearner({ url: "/worksheets" });
  expect(await screen.findByText("No worksheets yet")).toBeOnTheScreen();

  await passGate("New worksheet");

  expect(screen.getByText("Where are the questions?")).toBeOnTheScreen();
});

test("a card names the worksheet's mode, length and status", async () => {
  await startWithWorksheet();

  const name = "Water, Practice, 1 question, New";
  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

test("a card opens its worksheet without the gate", async () => {
  await startWithWorksheet();

  await pressControl(/^Water, Practice/);

  expect(await screen.findByText("What falls?")).toBeOnTheScreen();
});

test("the list shows a saved edit", async () => {
  await startWithWorksheet();
  await passGate("More actions for Water");
  await pressControl("Edit");

  await fillField("Title", "Rain");
  await pressControl("Graded", "radio");
  await pressControl("Save 1 question");

  expect(screen.getByRole("button", { name: /^Rain, Graded/ })).toBeOnTheScreen();
});

test("leaving an edited worksheet asks first", async () => {
  await startWithWorksheet();
  await passGate("More actions for Water");
  await pressControl("Edit");
  await fillField("Question 1", "What falls from clouds?");

  await pressControl("Go back");
  await pressControl("Keep editing");

  expect(screen.getByDisplayValue("What falls from clouds?")).toBeOnTheScreen();
});

test("discarding a pasted worksheet asks first, and stores nothing", async () => {
  const { services, learner } = await startWithWorksheet();
  await passGate("New worksheet");
  await pressControl("Paste text");
  await fillField("Worksheet text", "Bees\n1. Who hums?");
  await pressControl("Find the questions");

  await pressControl("Discard");
  await pressControl("Discard changes");

  expect(screen.queryByText("Check the questions")).toBeNull();
  expect(await services.worksheets.listWorksheets(learner.id)).toHaveLength(1);
});

test("an adult copies a worksheet to another learner", async () => {
  const { services, arranged: otherLearner } = await startWithWorksheet();
  await passGate("More actions for Water");

  await pressControl("Copy to other learners");
  await pressControl("Noor", "checkbox");
  await pressControl("Copy");

  const copies = await services.worksheets.listWorksheets(otherLearner.id);
  expect(copies).toMatchObject([{ title: "Water", mode: "practice", questionCount: 1 }]);
});

test("an adult removes a worksheet after confirming", async () => {
  await startWithWorksheet();
  await passGate("More actions for Water");

  await pressControl("Remove");
  await pressControl("Remove worksheet");

  expect(screen.getByText("No worksheets yet")).toBeOnTheScreen();
});

test("the adult's menu closes when the gate locks", async () => {
  const { stores } = await startWithWorksheet();
  await passGate("More actions for Water");

  await act(async () => stores.gate.getState().lock());

  expect(screen.queryByRole("button", { name: "Remove" })).toBeNull();
});
