import { Buffer } from "node:buffer";

import { pressButton } from "../../../test/e2e/support/controls";
import { passGate } from "../../../test/e2e/support/navigation";
import {
  chooseFile,
  openNewWorksheet,
  openWorksheetsTab,
  renderPaperPage,
} from "../../../test/worksheets/browser";
import { createPdf } from "../../../test/worksheets/pdfFiles";

const PASTED_TEXT = `The Water Cycle
Read, then answer. The sun warms the sea, and water rises into the air. High up, it cools and makes clouds.
1. What do we call water that falls from clouds? (rain)
2. What heats the water in the sea?
a) the moon
b) the sun *
3. Think about a rainy day at school. Why does rain matter to you, and what would change in your town if it stopped?`;

const waitForReview = (page) =>
  page.getByText("Check the questions", { exact: true }).waitFor({ timeout: 90_000 });

export default {
  async list({ page, capture }) {
    await openWorksheetsTab(page, "Sam");
    const menuButton = page.getByRole("button", { name: "More actions for Ocean Animals" });
    await page.getByRole("heading", { name: "Worksheets" }).waitFor();
    await capture("worksheets");
    await passGate(page, menuButton);
    await capture("worksheet-menu");
    await pressButton(page, "Remove");
    await capture("worksheet-remove");
  },

  async "high-contrast"({ page, capture }) {
    await openWorksheetsTab(page, "Noor");
    const menuButton = page.getByRole("button", { name: "More actions for Ocean Animals" });
    await menuButton.waitFor();
    await capture("worksheets-high-contrast");
    await passGate(page, menuButton);
    await pressButton(page, "Edit");
    await page.getByText("Edit worksheet").waitFor();
    await capture("worksheet-edit-high-contrast");
  },

  async sources({ page, capture }) {
    await openWorksheetsTab(page, "Jun");
    await page.getByText("No worksheets yet").waitFor();
    await capture("worksheets-empty");
    await passGate(page, page.getByRole("button", { name: "New worksheet" }));
    await capture("worksheet-sources");
    await page.evaluate(() => Object.assign(window.preview.faults, { isCameraDenied: true }));
    await pressButton(page, "Take a photo");
    await capture("worksheet-camera-denied");
    await pressButton(page, "Type the questions instead");
    await page.getByLabel("Answer to question 1").fill("rain");
    await pressButton(page, "Save 1 question");
    await capture("worksheet-review-errors");
  },

  async paste({ page, capture }) {
    await openNewWorksheet(page, "Sam");
    await pressButton(page, "Paste text");
    await capture("worksheet-paste");
    await page.getByLabel("Worksheet text").fill(PASTED_TEXT);
    await pressButton(page, "Find the questions");
    await capture("worksheet-review");
    await pressButton(page, "More actions for question 2");
    await capture("worksheet-question-menu");
    await pressButton(page, "Split in two");
    await capture("worksheet-split");
  },

  async "text-file"({ page, capture }) {
    await openNewWorksheet(page, "Sam");
    const text = "We walked to the pond on Monday.\nA heron stood in the reeds.";
    await chooseFile(page, "Text file", Buffer.from(text), "Pond walk.txt");
    await waitForReview(page);
    await capture("worksheet-review-no-questions");
  },

  async scans({ page, capture }) {
    await openNewWorksheet(page, "Sam");
    const png = await renderPaperPage(page, "<h1>Farm Animals</h1>1. Which animal gives us wool?");
    await chooseFile(page, "PDF", await createPdf(Array(20).fill({ png })));
    await page.getByText("Reading page 2 of 20").waitFor({ timeout: 90_000 });
    await capture("worksheet-pdf-progress");
    await pressButton(page, "Cancel");
    await chooseFile(page, "Choose a photo", png);
    await waitForReview(page);
    await capture("worksheet-review-photo");
  },
};
