import { pressTab } from "../../../test/e2e/support/controls";
import { openLearner, passGate } from "../../../test/e2e/support/navigation";
import { getKey, spellText, tapKey } from "../../../test/e2e/support/touch";

async function chooseLayout(page, name) {
  if (await getKey(page, "layout").isVisible()) await tapKey(page, "layout");
  await page.getByRole("radio", { name }).tap();
}

export default {
  async "first-run"({ page, capture }) {
    await page.goto("/");
    await page.getByText("Add your first learner").waitFor();
    await capture("picker-empty");
    await passGate(page, page.getByRole("button", { name: "Add learner" }));
    await page.getByLabel("Name").fill("Maximiliana Alexandrovna Featherstone-Ng");
    await capture("add-learner");
    await page.getByRole("button", { name: "Save and open the board" }).click();
    await getKey(page, "speak").waitFor();
    await capture("board-long-name");
    await pressTab(page, "Scrapbook");
    await capture("scrapbook-empty");
  },

  async picker({ page, capture }) {
    await page.goto("/?seed=demo");
    await page.getByTestId("learner-Sam").waitFor();
    await capture("picker");
    await page.getByRole("button", { name: "Add learner" }).press("Enter");
    await capture("gate");
  },

  async layouts({ page, capture }) {
    await openLearner(page, "Sam");
    await spellText(page, "I want to learn a");
    await capture("board-alphabet");
    for (const [name, fileName] of [
      ["3-Stencil", "board-stencil"],
      ["QWERTY", "board-qwerty"],
      ["123", "board-numbers"],
    ]) {
      await chooseLayout(page, name);
      await capture(fileName);
    }
  },

  async "high-contrast"({ page, capture }) {
    await openLearner(page, "Noor");
    await spellText(page, "I had a big ide");
    await capture("board-high-contrast");
    await passGate(page, page.getByRole("button", { name: "Settings" }));
    await page.getByRole("button", { name: "Look" }).click();
    await capture("settings-look-high-contrast");
  },

  async scrapbook({ page, capture }) {
    await openLearner(page, "Sam");
    await pressTab(page, "Scrapbook");
    await page.getByText("HAPPY BIRTHDAY GRANDMA!").waitFor();
    await capture("scrapbook");
    await page.getByRole("button", { name: "Edit" }).nth(1).click();
    await getKey(page, "done").waitFor();
    await capture("scrapbook-edit");
    await tapKey(page, "talk");
    await getKey(page, "return").waitFor();
    await capture("talk");
  },

  async settings({ page, capture }) {
    await openLearner(page, "Sam");
    await page.goto("/settings");
    await page.getByTestId("gate-hold").waitFor();
    await capture("gate-cover");
    await passGate(page);
    await capture("settings");
    await page.getByRole("button", { name: "Key response" }).click();
    await capture("settings-keys");
  },
};
