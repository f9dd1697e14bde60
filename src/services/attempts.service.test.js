import { buildWorksheetDraft, storeAttempt, storeWorksheet } from "../../test/support/attempts";
import { addLearner, createTestDevice } from "../../test/support/device";

async function arrangeWorksheet() {
  const { adapters, services } = createTestDevice();
  const learner = await addLearner(services);
  const worksheet = await storeWorksheet({ services, learner });
  const openAttempt = () => services.attempts.openAttempt(learner.id, worksheet.id);
  const editWorksheet = (overrides) =>
    services.worksheets.updateWorksheet(learner.id, worksheet.id, buildWorksheetDraft(overrides));
  return { ...services, adapters, services, learner, worksheet, openAttempt, editWorksheet };
}

const NEW_QUESTIONS = [{ prompt: "Which animal quacks?", expected: "duck" }];

test("opening a worksheet stores no attempt", async () => {
  const { grading, learner, openAttempt } = await arrangeWorksheet();

  await openAttempt();

  expect((await grading.getGradebook(learner.id)).rows).toEqual([]);
});

test("the last of several unawaited writes is the stored text", async () => {
  const { attempts, openAttempt } = await arrangeWorksheet();
  const attempt = await openAttempt();

  await Promise.all(["C", "CA", "CAT"].map((text) => attempts.saveAnswer(attempt, 0, text)));

  expect((await openAttempt()).answers[0].text).toBe("CAT");
});

test("an attempt in progress keeps its questions, mode and text after an edit", async () => {
  const { attempts, openAttempt, editWorksheet } = await arrangeWorksheet();
  await attempts.saveAnswer(await openAttempt(), 1, "DO");

  await editWorksheet({ mode: "practice", questions: NEW_QUESTIONS });

  const resumed = await openAttempt();
  expect(resumed).toMatchObject({ mode: "graded", questionIndex: 1 });
  expect(resumed.answers[1]).toMatchObject({ prompt: "Which animal barks?", text: "DO" });
});

test("an attempt with only blank answers takes the edited questions", async () => {
  const { attempts, openAttempt, editWorksheet } = await arrangeWorksheet();
  await attempts.saveAnswer(await openAttempt(), 0, "");

  await editWorksheet({ questions: NEW_QUESTIONS });

  expect(await openAttempt()).toMatchObject({ number: 1, answers: NEW_QUESTIONS });
});

test("deleted text does not return when an open attempt is stored again", async () => {
  const { attempts, openAttempt } = await arrangeWorksheet();
  await attempts.saveAnswer(await openAttempt(), 0, "X");
  const resumed = await openAttempt();
  await attempts.saveAnswer(resumed, 0, "");
  await openAttempt();

  await attempts.saveAnswer(resumed, 1, "D");

  expect((await openAttempt()).answers.map(({ text }) => text)).toEqual(["", "D", "", ""]);
});

test("an attempt in progress can be marked after its worksheet is removed", async () => {
  const { attempts, grading, worksheets, worksheet, openAttempt } = await arrangeWorksheet();
  const attempt = await openAttempt();
  await attempts.saveAnswer(attempt, 0, "CAT");

  await worksheets.removeWorksheet(worksheet.id);
  await grading.submitUnfinished(attempt.id);

  expect(await grading.listQueue()).toMatchObject([{ id: attempt.id }]);
  expect((await grading.findAttempt(attempt.id)).answers[0].text).toBe("CAT");
});

test("editing and removing a worksheet leave its marked attempt unchanged", async () => {
  const device = await arrangeWorksheet();
  const { grading, worksheets, worksheet, editWorksheet } = device;
  const marks = ["correct", "correct", "partial", "incorrect"];
  const { id } = await storeAttempt(device, worksheet, { marks });
  const before = await grading.findAttempt(id);

  await editWorksheet({ title: "Birds", mode: "practice", questions: NEW_QUESTIONS });
  await worksheets.removeWorksheet(worksheet.id);

  expect(await grading.findAttempt(id)).toEqual({
    ...before,
    worksheetId: null,
    answers: before.answers.map((answer) => ({ ...answer, questionId: null })),
  });
});

test("submitting twice makes one attempt", async () => {
  const { attempts, grading, openAttempt } = await arrangeWorksheet();
  const attempt = await openAttempt();

  await Promise.all([1, 2].map(() => attempts.submitAttempt(attempt, ["CAT", "", "", ""])));

  expect(await grading.listQueue()).toHaveLength(1);
});

test("practice attempts do not use up graded attempt numbers", async () => {
  const device = await arrangeWorksheet();
  await storeAttempt(device, device.worksheet);
  await device.editWorksheet({ mode: "practice" });
  await storeAttempt(device, device.worksheet);
  await storeAttempt(device, device.worksheet);
  await device.editWorksheet({ mode: "graded" });

  expect((await device.openAttempt()).number).toBe(2);
});

test("another learner cannot open the worksheet", async () => {
  const { services, attempts, worksheet } = await arrangeWorksheet();
  const other = await addLearner(services, { name: "Noor" });

  expect(await attempts.openAttempt(other.id, worksheet.id)).toBeNull();
});
