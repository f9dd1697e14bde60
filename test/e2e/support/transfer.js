import fs from "node:fs/promises";

import { getButton } from "./controls";
import { passGate } from "./navigation";

/** Goes from the open learner's Board to the section of Settings called `name`. */
export async function openSettingsSection(page, name) {
  await passGate(page, getButton(page, "Settings"));
  await getButton(page, name).click();
}

/** Presses Export and returns the bytes of the download that stands for the share sheet. */
export async function downloadExport(page) {
  const downloadEvent = page.waitForEvent("download");
  await getButton(page, "Export").click();
  return fs.readFile(await (await downloadEvent).path());
}

/** Gives `buffer` to the file picker of the import screen. */
export async function chooseLearnerFile(page, buffer) {
  const chooserEvent = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^Choose (another )?file$/ }).click();
  const file = { name: "Letterlark-export.zip", mimeType: "application/zip", buffer };
  await (await chooserEvent).setFiles(file);
}

export async function deleteOpenLearner(page, name) {
  await getButton(page, "Delete learner").click();
  await page.getByLabel("Type the learner’s name to confirm").fill(name);
  await getButton(page, "Delete forever").click();
}
