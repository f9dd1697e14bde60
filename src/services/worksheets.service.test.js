import {
  createDraft,
  insertQuestion,
  moveQuestion,
  removeQuestion,
} from "@/domain/worksheets/draft";

import { addLearner, createTestDevice } from "../../test/support/device";

const QUESTIONS = [
  { prompt: "What falls?", expected: "rain" },
  { prompt: "What heats?", expected: "sun" },
  { prompt: "Why?", expected: null },
];

function buildDraft(overrides) {
  return createDraft({ title: "Water", questions: QUESTIONS, ...overrides });
}

async function arrangeWorksheet(draft = buildDraft()) {
  const { services } = createTestDevice();
  const { worksheets } = services;
  const learner = await addLearner(services);
  const { id } = await worksheets.createWorksheet(learner.id, draft);
  const worksheet = await worksheets.findWorksheet(learner.id, id);
  return { services, worksheets, learner, worksheet };
}

test("stores trimmed text and leaves out unused rows", async () => {
  const questions = [{ prompt: " " }, { prompt: " Why? ", expected: " " }];
  const { worksheet } = await arrangeWorksheet(buildDraft({ title: " My  quiz ", questions }));

  expect(worksheet).toMatchObject({
    title: "My quiz",
    passage: null,
    questions: [{ order: 0, prompt: "Why?", expected: null }],
  });
});

test.each([
  ["titleMissing", { title: " " }],
  ["titleTooLong", { title: "x".repeat(101) }],
  ["noQuestions", { questions: [{ prompt: "" }] }],
  ["promptMissing", { questions: [{ prompt: "", expected: "rain" }] }],
  ["tooManyQuestions", { questions: Array(201).fill(QUESTIONS[0]) }],
])("refuses a draft with the problem %s and changes nothing", async (code, overrides) => {
  const { worksheets, learner, worksheet } = await arrangeWorksheet();

  await expect(
    worksheets.updateWorksheet(learner.id, worksheet.id, buildDraft(overrides)),
  ).rejects.toMatchObject({ translationKey: `worksheets.problems.${code}` });

  expect(await worksheets.findWorksheet(learner.id, worksheet.id)).toEqual(worksheet);
});

test("an edit reorders, removes and adds questions, and keeps the ids of the rest", async () => {
  const { worksheets, learner, worksheet } = await arrangeWorksheet();
  const [first, , third] = worksheet.questions;
  const reorderedDraft = moveQuestion(removeQuestion(createDraft(worksheet), 1), 0, 1);

  const draft = insertQuestion(reorderedDraft, 0, { prompt: "New?" });
  await worksheets.updateWorksheet(learner.id, worksheet.id, draft);

  const { questions } = await worksheets.findWorksheet(learner.id, worksheet.id);
  expect(questions).toMatchObject([{ prompt: "New?" }, { id: third.id }, { id: first.id }]);
});

test("the list has the position of an attempt in progress", async () => {
  const { services, worksheets, learner, worksheet } = await arrangeWorksheet();
  const attempt = await services.attempts.openAttempt(learner.id, worksheet.id);
  await services.attempts.saveAnswer(attempt, 0, "RAIN");

  await services.attempts.saveQuestionIndex(attempt.id, 1);

  expect(await worksheets.listWorksheets(learner.id)).toMatchObject([
    { attemptState: "in_progress", attemptQuestionIndex: 1, attemptQuestionCount: 3 },
  ]);
});

test("a copy outlives the original", async () => {
  const { services, worksheets, learner, worksheet } = await arrangeWorksheet();
  const other = await addLearner(services, { name: "Noor" });

  await worksheets.copyWorksheet(learner.id, worksheet.id, [other.id]);
  await worksheets.removeWorksheet(worksheet.id);

  const [{ id }] = await worksheets.listWorksheets(other.id);
  expect(await worksheets.findWorksheet(other.id, id)).toMatchObject({ questions: QUESTIONS });
});

test("does not find another learner's worksheet", async () => {
  const { services, worksheets, worksheet } = await arrangeWorksheet();
  const other = await addLearner(services, { name: "Noor" });

  expect(await worksheets.findWorksheet(other.id, worksheet.id)).toBeNull();
});
