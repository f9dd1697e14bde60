import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, fillField, pressControl, startAsAdult } from "../support";
import { buildRecognitionResult } from "../worksheets/fakePdfPage";

async function startNewWorksheet(options) {
  const app = await startAsAdult({ url: "/new-worksheet", ...options });
  return { ...app, listWorksheets: () => app.services.worksheets.listWorksheets(app.learner.id) };
}

function arrangePhoto({ photos, textRecognition }, ...lines) {
  photos.nextPhoto = {};
  textRecognition.nextResult = buildRecognitionResult(...lines);
}

async function pasteText(text) {
  await pressControl("Paste text");
  await fillField("Worksheet text", text);
  await pressControl("Find the questions");
}

async function chooseQuestionAction(number, action) {
  await pressControl(`More actions for question ${number}`);
  await pressControl(action);
}

const listPrompts = () =>
  screen.getAllByLabelText(/^Question \d+$/).map(({ props }) => props.value);

test("acceptance check 7: a photo import shows the review, and nothing is saved until Save", async () => {
  const { adapters, listWorksheets } = await startNewWorksheet();
  arrangePhoto(adapters, "Farm Animals", "1. Who gives wool?", "2. Who lays eggs?");

  await pressControl("Take a photo");

  expect(screen.getByText("Check the questions")).toBeOnTheScreen();
  expect(listPrompts()).toEqual(["Who gives wool?", "Who lays eggs?"]);
  expect(await listWorksheets()).toEqual([]);
  expect(adapters.files.bytesByUri.size).toBe(0);

  await pressControl("Save 2 questions");

  expect(await listWorksheets()).toMatchObject([{ title: "Farm Animals", questionCount: 2 }]);
  expect(screen.getByRole("button", { name: /^Farm Animals, Graded/ })).toBeOnTheScreen();
});

test("a second photo adds its questions to the review", async () => {
  const { adapters } = await startNewWorksheet();
  arrangePhoto(adapters, "1. Who gives wool?");
  await pressControl("Choose a photo");

  arrangePhoto(adapters, "2. Who lays eggs?");
  await pressControl("Take photo");

  expect(listPrompts()).toEqual(["Who gives wool?", "Who lays eggs?"]);
});

test("a denied camera offers Settings and typed entry", async () => {
  const { adapters } = await startNewWorksheet();
  adapters.photos.isCameraPermitted = false;

  await pressControl("Take a photo");

  expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
  await pressControl("Type the questions instead");
  expect(listPrompts()).toEqual([""]);
});

test("Cancel returns to the sources at once, and ignores the late result", async () => {
  const { adapters } = await startNewWorksheet();
  let finishRecognition;
  adapters.photos.nextPhoto = {};
  adapters.textRecognition.nextResult = new Promise((resolve) => (finishRecognition = resolve));
  await pressControl("Choose a photo");

  await pressControl("Cancel");
  finishRecognition(buildRecognitionResult("1. Who gives wool?"));
  await advanceTime();

  expect(screen.getByText("Where are the questions?")).toBeOnTheScreen();
});

test("a typed practice worksheet is stored once after a double tap on Save", async () => {
  const { listWorksheets } = await startNewWorksheet();
  await pressControl("Type them");
  await fillField("Title", "Colors");
  await pressControl("Practice", "radio");
  await fillField("Question 1", "What color is grass?");

  const saveButton = screen.getByRole("button", { name: "Save 1 question" });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(await listWorksheets()).toMatchObject([{ title: "Colors", mode: "practice" }]);
});

test("Save shows each problem beside its field", async () => {
  await startNewWorksheet();
  await pressControl("Type them");
  await fillField("Answer to question 1", "green");

  await pressControl("Save 1 question");

  expect(screen.getByLabelText("Title")).toHaveProp("aria-invalid", true);
  expect(screen.getByText(/Question 1 has an answer but no question/)).toBeOnTheScreen();
});

test("a failed save is shown, and the questions stay", async () => {
  const { services } = await startNewWorksheet();
  await pasteText("Bees\n1. Who hums?");
  await services.database.exec("DROP TABLE questions");

  await pressControl("Save 1 question");

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(listPrompts()).toEqual(["Who hums?"]);
});

test("a practice answer that no board can spell gets a warning", async () => {
  await startNewWorksheet();
  await pasteText("1. Which letter?\nAnswer: π");

  await pressControl("Practice", "radio");

  expect(screen.getByText(/this answer can’t be spelled/)).toBeOnTheScreen();
});

test("the review reorders, joins and splits questions", async () => {
  await startNewWorksheet();
  await pasteText("1. Who?\n2. What?\n3. Why?");

  await chooseQuestionAction(3, "Move up");
  await chooseQuestionAction(1, "Join with the next question");
  expect(listPrompts()).toEqual(["Who?\nWhy?", "What?"]);

  await chooseQuestionAction(1, "Split in two");
  await pressControl("Why?");
  expect(listPrompts()).toEqual(["Who?", "Why?", "What?"]);
});

test("Undo restores a deleted question and keeps later edits", async () => {
  await startNewWorksheet();
  await pasteText("1. Who?\n2. What?");
  await chooseQuestionAction(1, "Delete");
  await fillField("Question 1", "What now?");

  await pressControl("Undo");

  expect(listPrompts()).toEqual(["Who?", "What now?"]);
});

test("Back returns from the review to the pasted text", async () => {
  await startNewWorksheet();
  await pasteText("1. Who gives wool?");

  await pressControl("Go back");

  expect(screen.getByLabelText("Worksheet text")).toHaveDisplayValue("1. Who gives wool?");
});

test("Back to the pasted text asks before it discards edits to the review", async () => {
  await startNewWorksheet();
  await pasteText("1. Who gives wool?");
  await fillField("Title", "Farm");

  await pressControl("Go back");
  await pressControl("Keep editing");

  expect(screen.getByDisplayValue("Farm")).toBeOnTheScreen();
});
