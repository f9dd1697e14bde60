import { storeAttempt, storeWorksheet } from "../../test/support/attempts";
import { addLearner, createTestDevice } from "../../test/support/device";

const ALL_CORRECT = Array(4).fill("correct");
const HALF_CORRECT = Array(4).fill("partial");

async function arrangeWorksheet({ name = "Sam", title = "Animals" } = {}) {
  const { adapters, services } = createTestDevice();
  const learner = await addLearner(services, { name });
  const worksheet = await storeWorksheet({ services, learner }, { title });
  return {
    services,
    learner,
    worksheet,
    grading: services.grading,
    addAttempt: (marks) => storeAttempt({ services }, worksheet, { marks }),
    getGradebook: () => services.grading.getGradebook(learner.id),
    async printReport() {
      await services.grading.printReport(learner);
      return adapters.printer.documents[0].html;
    },
  };
}

test("a partly marked attempt has no score and stays in the queue", async () => {
  const { grading, addAttempt } = await arrangeWorksheet();

  await addAttempt(["correct", "correct", "correct"]);

  expect(await grading.listQueue()).toMatchObject([{ state: "submitted", scorePct: null }]);
});

test("changing a mark recomputes the score", async () => {
  const { grading, addAttempt, getGradebook } = await arrangeWorksheet();
  const attempt = await addAttempt(ALL_CORRECT);

  await grading.setMarks(attempt.id, [attempt.answers[0].id], "incorrect");

  expect((await getGradebook()).averagePercent).toBe(75);
});

test("the queue leaves out work that was marked or voided before the timestamp", async () => {
  const { grading, addAttempt } = await arrangeWorksheet();
  await addAttempt(ALL_CORRECT);
  await grading.setVoided((await addAttempt()).id, true);

  expect(await grading.listQueue("2999-01-01T00:00:00.000Z")).toEqual([]);
});

test("a voided attempt counts toward nothing", async () => {
  const { grading, addAttempt, getGradebook } = await arrangeWorksheet();
  await addAttempt(HALF_CORRECT);

  await grading.setVoided((await addAttempt(ALL_CORRECT)).id, true);

  expect(await getGradebook()).toMatchObject({
    averagePercent: 50,
    rows: [{ attemptCount: 1, shownAttempt: { scorePct: 50 } }],
  });
});

test("an unmarked attempt leaves the latest score in place", async () => {
  const { addAttempt, getGradebook } = await arrangeWorksheet();
  await addAttempt(ALL_CORRECT);

  await addAttempt();

  expect(await getGradebook()).toMatchObject({
    averagePercent: 100,
    rows: [{ attemptCount: 2, waitingCount: 1, shownAttempt: { scorePct: 100 } }],
  });
});

test("removed worksheets with one title keep a row each, with their own attempts", async () => {
  const device = await arrangeWorksheet();
  const { services, worksheet, addAttempt, getGradebook } = device;
  const sameTitleWorksheet = await storeWorksheet(device);
  await addAttempt();
  await addAttempt();
  await storeAttempt(device, sameTitleWorksheet);

  await services.worksheets.removeWorksheet(worksheet.id);
  await services.worksheets.removeWorksheet(sameTitleWorksheet.id);

  expect((await getGradebook()).rows).toMatchObject([
    { attemptCount: 1, isWorksheetRemoved: true },
    { attemptCount: 2, isWorksheetRemoved: true },
  ]);
});

test("the report prints markup in a name, title or comment as text", async () => {
  const markup = "<script>go()</script>";
  const device = await arrangeWorksheet({ name: `N${markup}`, title: `T${markup}` });
  const attempt = await device.addAttempt(ALL_CORRECT);
  await device.grading.setComment(attempt.answers[0].id, `C${markup}`);

  const html = await device.printReport();

  expect(html).not.toContain("<script");
  for (const prefix of "NTC") expect(html).toContain(`${prefix}&lt;script&gt;go()`);
});

test("the report prints the adult help of each attempt", async () => {
  const { grading, addAttempt, printReport } = await arrangeWorksheet();
  await addAttempt(ALL_CORRECT);
  await grading.setAdultHelp((await addAttempt(ALL_CORRECT)).id, "held_tablet");

  expect(await printReport()).toMatch(/Held the tablet.*Not recorded/s);
});

test("the report counts a voided attempt in a note, without its score or comments", async () => {
  const { grading, addAttempt, printReport } = await arrangeWorksheet();
  const attempt = await addAttempt(["correct", "correct", "partial", "incorrect"]);
  await grading.setComment(attempt.answers[0].id, "Wrong learner");
  await grading.setVoided(attempt.id, true);

  const html = await printReport();

  expect(html).toContain("1 voided attempt is not shown.");
  expect(html).not.toMatch(/63%|Wrong learner/);
});
