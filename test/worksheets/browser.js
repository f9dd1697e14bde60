import { pressButton } from "../e2e/support/controls";
import { openLearner, passGate } from "../e2e/support/navigation";

export async function openWorksheetsTab(page, learnerName) {
  await openLearner(page, learnerName);
  await page.getByRole("tab", { name: "Worksheets" }).click();
}

/** Loads the demo and passes the gate to the first step of a new worksheet. */
export async function openNewWorksheet(page, learnerName) {
  await openWorksheetsTab(page, learnerName);
  await passGate(page, page.getByRole("button", { name: "New worksheet" }));
  await page.getByText("Where are the questions?").waitFor();
}

/** Presses the source called `sourceName`, and answers its picker with `buffer`. */
export async function chooseFile(page, sourceName, buffer, name = "worksheet") {
  const chooserPromise = page.waitForEvent("filechooser");
  await pressButton(page, sourceName);
  const chooser = await chooserPromise;
  await chooser.setFiles({ name, mimeType: "application/octet-stream", buffer });
}

/** Returns a PNG of a Letter page with `html` on it, turned by `degrees` as in a photo. */
export async function renderPaperPage(page, html, degrees = 0) {
  const paper = await page.context().newPage();
  await paper.setViewportSize({ width: 850, height: 1100 });
  const style = `margin: 80px; font: 24px/1.7 sans-serif; rotate: ${degrees}deg`;
  await paper.setContent(`<div style="${style}">${html}</div>`);
  const png = await paper.screenshot();
  await paper.close();
  return png;
}
