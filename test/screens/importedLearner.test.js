import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { advanceTime, createTestDevice, passGate, startApp } from "../support";
import { editExport, exportToBytes, importBytes, readAllTables } from "../transfer/devices";
import { addSampleLearner } from "../transfer/sampleLearner";

const UNUSUAL_TEXT = "(*[\\ %{name} __proto__ <b>";

/** Returns an export whose values pass validation, though the app itself would not write them. */
async function createUnusualExport() {
  const source = createTestDevice();
  const learner = await addSampleLearner(source, { name: "constructor", text: UNUSUAL_TEXT });
  return editExport(await exportToBytes(source, learner.id), ({ tables }) => {
    tables.board_cells[0].iconKey = "__proto__";
    tables.board_cells[0].photoUri = null;
    tables.pronunciations[0].word = "(*[\\";
    tables.lessons[0].date = "0001-01-01T00:00:00Z";
    tables.lesson_steps[1].answer = "";
    tables.lesson_answers[1].stepIndex = 99;
    tables.lesson_results[0].finishedAt = "9999-12-31";
    tables.unfinished_rounds[0].items = JSON.stringify(Array(5).fill(""));
    Object.assign(tables.attempts[0], { submittedAt: "0001-01-01", markedAt: null, title: "" });
    tables.answers[0].mark = null;
  });
}

async function openRoute(url) {
  act(() => router.navigate(url));
  await advanceTime();
  expect(screen).toHavePathname(url.split("?")[0]);
  expect(screen.queryByText(/didn’t open|couldn’t be opened|isn’t here/)).toBeNull();
}

test("every screen opens for an imported learner with unusual values", async () => {
  const device = createTestDevice();
  const learner = await importBytes(device, await createUnusualExport());
  await device.services.learners.saveActiveLearnerId(learner.id);
  const tables = await readAllTables(device);
  const [{ id: attemptId, historyId, worksheetId }] = tables.attempts;
  await startApp({ adapters: device.adapters, url: "/board" });

  const learnerUrls = [
    ...["/lessons", "/practice", "/worksheets", "/scrapbook"],
    ...tables.lessons.map((lesson) => `/lesson/${lesson.id}`),
    "/round",
    `/worksheet/${worksheetId}`,
  ];
  for (const url of learnerUrls) await openRoute(url);

  act(() => router.navigate("/settings?section=voice"));
  await passGate("Press and hold to unlock");
  const adultUrls = [
    ...["/pronunciations", "/progress", "/gradebook", "/marking", "/boards"],
    `/boards/${tables.boards[0].id}`,
    `/attempt/${attemptId}`,
    `/attempt-history/${historyId}`,
    `/edit-worksheet/${worksheetId}`,
  ];
  for (const url of adultUrls) await openRoute(url);
});
