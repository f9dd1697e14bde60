import { pressButton } from "../../../test/e2e/support/controls";
import { openLearner, passGate } from "../../../test/e2e/support/navigation";
import {
  chooseLearnerFile,
  deleteOpenLearner,
  downloadExport,
  openSettingsSection,
} from "../../../test/e2e/support/transfer";

async function captureTransfer({ page, capture }, name, suffix) {
  await openLearner(page, name);
  await openSettingsSection(page, "Export, import, delete");
  await capture(`transfer-settings${suffix}`);
  const exportBytes = await downloadExport(page);
  await page.getByText(/^Last export/).waitFor();
  await capture(`transfer-exported${suffix}`);
  await pressButton(page, "Delete learner");
  await pressButton(page, "Delete forever");
  await capture(`transfer-delete${suffix}`);
  await pressButton(page, "Cancel");

  await pressButton(page, "Import a learner");
  await capture(`transfer-import${suffix}`);
  await chooseLearnerFile(page, exportBytes.subarray(0, 100));
  await page.getByText("This file can't be read").waitFor();
  await capture(`transfer-unreadable${suffix}`);
  await chooseLearnerFile(page, exportBytes);
  await page.getByText("In this file").waitFor();
  await capture(`transfer-review${suffix}`);
  await pressButton(page, "Add learner");
  await page.getByText(/is on this tablet$/).waitFor();
  await capture(`transfer-imported${suffix}`);
}

async function captureAbout({ page, capture }, name, suffix) {
  await openLearner(page, name);
  await openSettingsSection(page, "About and privacy");
  await capture(`transfer-about${suffix}`);
  await page.getByText("Lessons and word lists").scrollIntoViewIfNeeded();
  await capture(`transfer-credits${suffix}`);
  await pressButton(page, "Licenses");
  await page.getByRole("button", { name: "ajv", exact: true }).waitFor();
  await capture(`transfer-licenses${suffix}`);
  await pressButton(page, "ajv");
  await capture(`transfer-license-text${suffix}`);
}

export default {
  transfer: (scene) => captureTransfer(scene, "Sam", ""),
  "transfer-high-contrast": (scene) => captureTransfer(scene, "Noor", "-high-contrast"),
  about: (scene) => captureAbout(scene, "Sam", ""),
  "about-high-contrast": (scene) => captureAbout(scene, "Noor", "-high-contrast"),

  async "new-tablet"({ page, capture }) {
    await page.goto("/");
    await page.getByText("Add your first learner").waitFor();
    await capture("transfer-empty-picker");
    await passGate(page, page.getByRole("button", { name: "Import a learner" }));
    await page.getByText("Bring a learner to this tablet").waitFor();
  },

  async deleted({ page, capture }) {
    await openLearner(page, "Sam");
    await openSettingsSection(page, "Export, import, delete");
    await deleteOpenLearner(page, "Sam");
    await page.getByText("Sam was deleted").waitFor();
    await capture("transfer-deleted");
  },
};
