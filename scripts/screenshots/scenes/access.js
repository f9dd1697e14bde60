import { openLearner, passGate } from "../../../test/e2e/support/navigation";
import { getKey, touchDown } from "../../../test/e2e/support/touch";

async function openSection(page, name) {
  await openLearner(page, "Sam");
  await passGate(page, page.getByRole("button", { name: "Settings" }));
  await page.getByRole("button", { name }).tap();
}

export default {
  async scanning({ page, capture }) {
    await openSection(page, "Switches and keyboard");
    await page.getByRole("radio", { name: "Two", exact: true }).tap();
    await capture("settings-switches");
    await page.getByRole("button", { name: "Lock" }).last().tap();
    await getKey(page, "speak").waitFor();
    await page.keyboard.press("Space");
    await capture("board-scanning");
  },

  async "hold-time"({ page, capture }) {
    await openSection(page, "Key response");
    for (let count = 0; count < 20; count += 1) {
      await page.getByRole("button", { name: "Increase Hold time" }).click();
    }
    await page.getByRole("button", { name: "Lock" }).last().click();
    await touchDown(page, getKey(page, "M"));
    await page.waitForTimeout(700);
    await capture("board-hold");
  },
};
