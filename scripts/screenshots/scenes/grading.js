import path from "node:path";

import { storeMarkedAttempts } from "../../../test/e2e/support/attempts";
import { pressRadio } from "../../../test/e2e/support/controls";
import { openLearner, passGate } from "../../../test/e2e/support/navigation";
import { ARTIFACTS_DIRECTORY } from "../../lib/paths";

const pressButton = (page, name) => page.getByRole("button", { name }).first().click();

async function openAdultScreen(page, buttonName) {
  await page.getByRole("tab", { name: "Worksheets" }).click();
  await passGate(page, page.getByRole("button", { name: buttonName }));
}

/** Prints the open gradebook to artifacts/reports/<name>-<paper>.pdf. */
async function saveReport(page, name) {
  await pressButton(page, "Print report");
  const htmlHandle = await page.waitForFunction(() => window.preview.printedHtml.at(-1));
  const reportPage = await page.context().newPage();
  await reportPage.setContent(await htmlHandle.jsonValue());
  for (const format of ["A4", "Letter"]) {
    const filePath = path.join(ARTIFACTS_DIRECTORY, "reports", `${name}-${format}.pdf`);
    await reportPage.pdf({ path: filePath, format });
  }
  await reportPage.close();
}

function createLongGradebookScene(count) {
  return async function captureGradebook({ page, capture }) {
    await openLearner(page, "Jun");
    await storeMarkedAttempts(page, "Jun", count);
    await openAdultScreen(page, "Gradebook");
    await page.getByText("Scores over time").waitFor();
    await capture();
    await saveReport(page, `gradebook-${count}`);
  };
}

export default {
  async marking({ page, capture }) {
    await openLearner(page, "Sam");
    await openAdultScreen(page, "Marking");
    await page.getByRole("radio", { name: "All learners" }).waitFor();
    await capture("marking-queue");
    await pressButton(page, /^The Water Cycle, Today/);
    for (const [index, mark] of ["Correct", "Correct", "Partial", "Incorrect"].entries()) {
      await pressRadio(page, `${mark}, question ${index + 1}`);
    }
    await page.getByText("1 incorrect").waitFor();
    await pressButton(page, "Comment on question 3");
    await page.getByRole("textbox").fill("One letter is missing.");
    await capture("marking-comment");
    await pressButton(page, "Save");
    await page.getByRole("textbox").waitFor({ state: "hidden" });
    await capture("marking");
    await pressRadio(page, "Held the tablet");
    await capture("marking-adult-help");
    await pressButton(page, "Void this attempt");
    await page.getByText("Restore").last().waitFor();
    await capture("marking-voided");
  },

  async gradebook({ page, capture }) {
    await openLearner(page, "Sam");
    await openAdultScreen(page, "Gradebook");
    await page.getByText("Scores over time").waitFor();
    await capture();
    await saveReport(page, "gradebook");
    await page.getByRole("button", { name: /^Map Skills,/ }).scrollIntoViewIfNeeded();
    await capture("gradebook-table");
    await pressButton(page, /^Animal Homes, 3/);
    await page.getByText("Attempt 1").last().waitFor();
    await capture("attempt-history");
    await pressButton(page, /^Attempt 1/);
    await page.getByText("Left blank").last().waitFor();
    await capture("attempt-answers");
  },

  async "gradebook-unmarked"({ page, capture }) {
    await openLearner(page, "Noor");
    await openAdultScreen(page, "Gradebook");
    await pressButton(page, /^The Water Cycle, 2/);
    await pressButton(page, /^Attempt 1/);
    await pressButton(page, "Void this attempt");
    await page.getByText("Restore").waitFor();
    await pressButton(page, "Go back");
    await pressButton(page, "Go back");
    await page.getByText("No marked attempts yet").waitFor();
    await capture();
    await saveReport(page, "gradebook-unmarked");
  },

  "gradebook-1": createLongGradebookScene(1),
  "gradebook-200": createLongGradebookScene(200),

  async "grading-empty"({ page, capture }) {
    await openLearner(page, "Jun");
    await openAdultScreen(page, "Marking");
    await page.getByText("Nothing to mark").last().waitFor();
    await capture("marking-empty");
    await pressButton(page, "Open the gradebook");
    await page.getByText("No graded work yet").last().waitFor();
    await capture("gradebook-empty");
  },

  async "grading-high-contrast"({ page, capture }) {
    await openLearner(page, "Noor");
    await openAdultScreen(page, "Marking");
    await pressButton(page, /^The Water Cycle, Today/);
    await pressButton(page, /^Mark \d match/);
    await page.getByText("1 correct").last().waitFor();
    await capture("marking-high-contrast");
    await pressButton(page, "Gradebook");
    await page.getByText("Scores over time").last().waitFor();
    await capture("gradebook-high-contrast");
  },

  async "practice-answers"({ page, capture }) {
    await openLearner(page, "Sam");
    await passGate(page, page.getByRole("button", { name: "Settings" }));
    await pressButton(page, "Marking and gradebook");
    await capture("settings-grading");
    await pressButton(page, "Practice answers");
    await page.getByText("Attempt 1").last().waitFor();
    await capture();
    await pressButton(page, /^Adding to 20/);
    await page.getByText("Expected: 12").last().waitFor();
    await capture("practice-attempt");
  },
};
