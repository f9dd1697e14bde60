import { Buffer } from "node:buffer";

import { chooseFile, openNewWorksheet, renderPaperPage } from "../worksheets/browser";
import { createPdf } from "../worksheets/pdfFiles";
import { expect, test } from "./support";
import { pressButton } from "./support/controls";

const getField = (page, name) => page.getByRole("textbox", { name, exact: true });

test.beforeEach(({ page }) => openNewWorksheet(page, "Jun"));

test("reads a PDF's columns from its text layer and its scanned page by recognition", async ({
  page,
}) => {
  const columns = [
    ["Weather", "1. What falls from", "dark clouds?", "2. What is frozen rain?"],
    ["", "3. What moves", "the trees?"],
  ];
  const png = await renderPaperPage(page, "4. What shines after a storm?<br>Answer: rainbow");

  await chooseFile(page, "PDF", await createPdf([{ columns }, { png }]));

  await expect(getField(page, "Title")).toHaveValue("Weather", { timeout: 60_000 });
  await expect(getField(page, "Question 1")).toHaveValue("What falls from dark clouds?");
  await expect(getField(page, "Question 3")).toHaveValue("What moves the trees?");
  await expect(getField(page, "Answer to question 4")).toHaveValue("rainbow");
  expect(await page.evaluate(() => window.preview.webViews.size)).toBe(0);
});

test("names the cause for a password-protected PDF and for a damaged one", async ({ page }) => {
  const pages = [{ columns: [["1. Why?"]] }];

  await chooseFile(page, "PDF", await createPdf(pages, { isEncrypted: true }));
  await expect(page.getByRole("alert")).toContainText("password-protected");

  await chooseFile(page, "PDF", Buffer.from((await createPdf(pages)).subarray(0, 200)));
  await expect(page.getByRole("alert")).toContainText("damaged or isn’t a PDF");
});

test("reads a tilted photo and saves it as a worksheet", async ({ page }) => {
  const html =
    "<h1>Farm Animals</h1>1. Which animal gives us wool?<br>2. What is a baby horse called?";

  await chooseFile(page, "Take a photo", await renderPaperPage(page, html, 2));

  await expect(getField(page, "Question 2")).toHaveValue("What is a baby horse called?", {
    timeout: 60_000,
  });
  await pressButton(page, "Save 2 questions");
  await expect(page.getByRole("button", { name: /^Farm Animals, Graded/ })).toBeVisible();
});
