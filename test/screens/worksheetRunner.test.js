import { fireEvent, screen } from "@testing-library/react-native";

import { mergeRects } from "@/domain/rectangles";

import {
  advanceTime,
  failStatements,
  getKey,
  getMessageText,
  listSpokenTexts,
  PHONE,
  pressControl,
  restartApp,
  selectKeysTogether,
  spellText,
  startAsLearner,
  tapKeyNow,
  tapKeys,
} from "../support";
import { ANIMAL_QUESTIONS, storeWorksheet } from "../support/attempts";
import { getTestRect } from "../support/layout";
import { tapStepKeys } from "../support/lessons";
import { selectWithSwitches } from "../support/switches";

const [CAT_QUESTION, DOG_QUESTION] = ANIMAL_QUESTIONS;

function startWorksheet(overrides, options) {
  const questions = [CAT_QUESTION, DOG_QUESTION];
  return startAsLearner({
    ...options,
    arrange: (device) => storeWorksheet(device, { questions, ...overrides }),
    url: ({ id }) => `/worksheet/${id}`,
  });
}

async function listSubmittedTexts({ services: { grading } }) {
  const queue = await grading.listQueue();
  const attempts = await Promise.all(queue.map(({ id }) => grading.findAttempt(id)));
  return attempts.map(({ answers }) => answers.map(({ text }) => text));
}

test("acceptance check 9: a wrong practice answer allows a retry and adds no gradebook row", async () => {
  const { services, learner } = await startWorksheet({
    mode: "practice",
    questions: [CAT_QUESTION],
  });
  await spellText("car");
  await tapStepKeys("done");
  expect(screen.getByText("Try again")).toBeOnTheScreen();

  await tapKeys("backspace", "T");
  await tapStepKeys("done");
  expect(screen.getByText("Correct")).toBeOnTheScreen();
  await tapStepKeys("done", "submit");

  expect(screen.getByText("Practice finished")).toBeOnTheScreen();
  expect((await services.grading.getGradebook(learner.id)).rows).toEqual([]);
  expect(await services.grading.listQueue()).toEqual([]);
});

test("a practice question with no expected answer says Saved", async () => {
  await startWorksheet({ mode: "practice", questions: [{ prompt: "Why?", expected: "" }] });
  await spellText("no");

  await tapStepKeys("done");

  expect(screen.getByText("Saved")).toBeOnTheScreen();
});

test("practice accepts the letter of the correct choice", async () => {
  const question = { prompt: "Which is a mammal?\na) shark\nb) whale", expected: "whale" };
  await startWorksheet({ mode: "practice", questions: [question] });
  await spellText("b");

  await tapStepKeys("done");

  expect(screen.getByText("Correct")).toBeOnTheScreen();
});

test("graded work accepts wrong letters at high support, gives no feedback and ends with Submitted", async () => {
  const app = await startWorksheet({}, { settings: { support: "high" } });
  await spellText("cat");
  await tapStepKeys("done");
  await spellText("xq");

  await tapStepKeys("done", "submit");

  expect(screen.getByText("Submitted")).toBeOnTheScreen();
  expect(screen.queryByText("Correct")).toBeNull();
  expect(await listSubmittedTexts(app)).toEqual([["CAT", "XQ"]]);
});

test("a graded number question does not swap the board", async () => {
  await startWorksheet({ questions: [{ prompt: "3 + 4 =", expected: "7" }] });

  expect(getKey("A")).toBeOnTheScreen();
  expect(screen.queryByTestId("key-7")).toBeNull();
});

test("each key is stored before any time passes", async () => {
  const { services, learner, arranged } = await startWorksheet();

  await tapKeyNow("C");

  const { answers } = await services.attempts.openAttempt(learner.id, arranged.id);
  expect(answers[0].text).toBe("C");
});

test("a restart resumes at the same question with the same text", async () => {
  const app = await startWorksheet();
  await spellText("cat");
  await tapStepKeys("done");
  await spellText("do");

  await restartApp(app, `/worksheet/${app.arranged.id}`);

  expect(screen.getByText(DOG_QUESTION.prompt)).toBeOnTheScreen();
  expect(getMessageText()).toBe("DO");
});

test("Back shows the earlier answer", async () => {
  await startWorksheet();
  await spellText("cat");

  await tapStepKeys("next", "back");

  expect(getMessageText()).toBe("CAT");
});

test("Submit states how many answers are blank, and leads to the first", async () => {
  await startWorksheet();
  await tapStepKeys("next");
  await spellText("d");
  await tapStepKeys("done");
  expect(screen.getByText("1 answer is blank.")).toBeOnTheScreen();

  await tapStepKeys("revisit");

  expect(screen.getByText(CAT_QUESTION.prompt)).toBeOnTheScreen();
});

test("a double tap on Submit makes one attempt, with Tap Guard off", async () => {
  const app = await startWorksheet({ questions: [CAT_QUESTION] }, { settings: { tapGuardMs: 0 } });
  await spellText("c");
  await tapStepKeys("done");

  await tapKeyNow("submit");
  await advanceTime(100);
  // The key that replaces Submit has the same rectangle.
  await tapStepKeys("close");

  expect(screen.getByText("Submitted")).toBeOnTheScreen();
  expect(await listSubmittedTexts(app)).toEqual([["C"]]);
});

test.each([
  [1180, 820],
  [820, 1180],
  [390, 844],
  [844, 390],
])("Submit does not overlap the rectangle of Done at %i×%i", async (width, height) => {
  await startWorksheet({ questions: [CAT_QUESTION] }, { size: { width, height } });
  const done = getTestRect(getKey("done").props);

  await tapStepKeys("done");

  const submit = getTestRect(getKey("submit").props);
  const bounds = mergeRects(done, submit);
  const isBeside = bounds.width >= done.width + submit.width;
  expect(isBeside || bounds.height >= done.height + submit.height).toBe(true);
});

test("Talk after Submit returns to Submitted and starts no attempt", async () => {
  const { services, learner } = await startWorksheet({ questions: [CAT_QUESTION] });
  await spellText("c");

  await tapStepKeys("done", "submit", "talk", "return");

  expect(screen.getByText("Submitted")).toBeOnTheScreen();
  const [{ historyId }] = (await services.grading.getGradebook(learner.id)).rows;
  expect(await services.grading.listHistory(learner.id, historyId)).toHaveLength(1);
});

test("a failed save is shown, and Submit stores its text", async () => {
  const app = await startWorksheet({ questions: [CAT_QUESTION] });
  failStatements(app.adapters, /^UPDATE "answers"/);
  await spellText("cat");
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  app.adapters.sqlite.beforeStatement = null;

  await tapStepKeys("done", "submit");

  expect(await listSubmittedTexts(app)).toEqual([["CAT"]]);
});

test("a failed Submit does not say Submitted", async () => {
  const app = await startWorksheet({ questions: [CAT_QUESTION] });
  failStatements(app.adapters, /^UPDATE "answers"/);

  await tapStepKeys("done", "submit");

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByText("Ready to submit?")).toBeOnTheScreen();
});

test("the passage opens from a later question and returns to the same answer", async () => {
  await startWorksheet({ passage: "Cats purr. Dogs bark." });
  await tapStepKeys("continue", "next");
  await spellText("do");

  await tapStepKeys("passage");
  expect(screen.getByText("Cats purr. Dogs bark.")).toBeOnTheScreen();
  await tapStepKeys("continue");

  expect(screen.getByText(DOG_QUESTION.prompt)).toBeOnTheScreen();
  expect(getMessageText()).toBe("DO");
});

test("a long passage is paged with keys", async () => {
  await startWorksheet({ passage: `${"Cats purr. ".repeat(45)}The end.` }, { size: PHONE });
  expect(screen.queryByText(/The end\./)).toBeNull();

  await tapStepKeys("continue");

  expect(screen.getByText(/The end\./)).toBeOnTheScreen();
});

test("Read aloud speaks the question", async () => {
  const { adapters } = await startWorksheet();

  await tapKeys("read-aloud");

  expect(listSpokenTexts(adapters)).toEqual(["which animal purrs?"]);
});

test("a switch user reads, answers, submits and returns to the Board", async () => {
  const app = await startWorksheet(
    { passage: "Cats purr.", questions: [CAT_QUESTION] },
    { settings: { scanMode: "two_switches" } },
  );

  await selectWithSwitches(app, "continue", "C", "done", "submit", "close");

  expect(await listSubmittedTexts(app)).toEqual([["C"]]);
  expect(screen).toHavePathname("/board");
});

test("an answer that could not be saved survives Talk while the database fails", async () => {
  const { adapters } = await startWorksheet();
  failStatements(adapters, /./);
  await spellText("ca");

  await tapStepKeys("talk", "return");

  expect(getMessageText()).toBe("CA");
});

test("closing the full question stops its reading", async () => {
  const { adapters, services } = await startWorksheet();
  adapters.speech.mode = "manual";
  await tapKeys("prompt");
  fireEvent.press(screen.getAllByRole("button", { name: "Read aloud" }).at(-1));
  await advanceTime();
  expect(services.speech.getStatus().speakingMessageId).not.toBeNull();

  await pressControl("Close");

  expect(services.speech.getStatus().speakingMessageId).toBeNull();
});

test("a letter touched together with Next does not replace the previous answer", async () => {
  const app = await startWorksheet();
  await spellText("cat");

  await selectKeysTogether("next", "d");
  await advanceTime();

  const { answers } = await app.services.attempts.openAttempt(app.learner.id, app.arranged.id);
  expect(answers.map(({ text }) => text)).toEqual(["CAT", "D"]);
});
