import { expect, getKey, openLearner, passGate, spellText, test } from "./support";
import { storeMarkedAttempts } from "./support/attempts";

const ATTEMPT_ROW_END = /(Not recorded|None|Verbal)\s*\d+%/g;

async function readPageTexts(pdfBytes) {
  const { getDocument } = await import("pdfjs-dist/legacy/build/pdf.mjs");
  const pdf = await getDocument({ data: new Uint8Array(pdfBytes) }).promise;
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    pageTexts.push(items.map(({ str }) => str).join(""));
  }
  return pageTexts;
}

test("a reload in the middle of an attempt resumes with the same text", async ({ page }) => {
  await openLearner(page, "Sam");
  await page.getByRole("tab", { name: "Worksheets" }).click();
  await page.getByRole("button", { name: /^Map Skills/ }).click();
  await getKey(page, "done").waitFor();
  const worksheetUrl = page.url();
  await spellText(page, "nor");
  // The list reads through the same queue as the writes, so its status proves that they are done.
  await page.getByRole("button", { name: "Go back" }).click();
  await page.getByRole("button", { name: /^Map Skills.*1 of 4/ }).waitFor();

  await page.goto(worksheetUrl);

  await expect(page.getByTestId("message-text")).toHaveText("NOR");
});

test("the report of 100 attempts paginates on A4 and Letter", async ({ page, context }) => {
  await openLearner(page, "Jun");
  await storeMarkedAttempts(page, "Jun", 100);
  await page.getByRole("tab", { name: "Worksheets" }).click();
  await passGate(page, page.getByRole("button", { name: "Gradebook" }));
  await page.getByRole("button", { name: "Print report" }).click();
  const htmlHandle = await page.waitForFunction(() => window.preview.printedHtml.at(-1));
  const reportPage = await context.newPage();
  await reportPage.setContent(await htmlHandle.jsonValue());

  for (const format of ["A4", "Letter"]) {
    const pageTexts = await readPageTexts(await reportPage.pdf({ format }));
    const tablePages = pageTexts.filter((text) => text.match(ATTEMPT_ROW_END));

    expect(tablePages.flatMap((text) => text.match(ATTEMPT_ROW_END))).toHaveLength(100);
    expect(tablePages.length).toBeGreaterThan(2);
    for (const text of tablePages) expect(text).toMatch(/All attempts · Jun.*Adult help/);
  }
});
