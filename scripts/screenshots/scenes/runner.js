import { expect } from "@playwright/test";

import { openLearner } from "../../../test/e2e/support/navigation";
import { getKey, spellText, tapKey } from "../../../test/e2e/support/touch";

async function openWorksheet(page, learnerName, title) {
  await openLearner(page, learnerName);
  await page.getByRole("tab", { name: "Worksheets" }).click();
  await page.getByRole("button", { name: new RegExp(`^${title}`) }).click();
  await getKey(page, "next").waitFor();
}

/** Taps `keyId` until `text` shows: a tap just after a page change is dropped as a double tap. */
async function tapUntilText(page, keyId, text) {
  await expect(async () => {
    await tapKey(page, keyId);
    await page.getByText(text).last().waitFor({ timeout: 3000 });
  }).toPass({ timeout: 30_000 });
}

export default {
  async graded({ page, capture }) {
    await openWorksheet(page, "Sam", "Parts of a Plant");
    await capture("runner-passage");
    await tapUntilText(page, "next", "Which part takes in water?");
    await spellText(page, "root");
    await capture("runner-question");
    await tapUntilText(page, "done", "Which part carries");
    await tapUntilText(page, "next", "Leaves use");
    await tapUntilText(page, "next", "Which plant would");
    await capture("runner-long-question");
    await tapUntilText(page, "done", "Ready to submit?");
    await capture("runner-review");
    await tapUntilText(page, "submit", "saved for your teacher");
    await capture("runner-submitted");
  },

  async practice({ page, capture }) {
    await openWorksheet(page, "Sam", "Ocean Animals");
    await spellText(page, "c");
    await tapUntilText(page, "done", "Try again");
    await capture("runner-try-again");
    await tapKey(page, "backspace");
    await spellText(page, "b");
    await tapUntilText(page, "done", "Correct");
    await capture("runner-correct");
    await tapUntilText(page, "done", "What do fish");
    await tapUntilText(page, "next", "carries a shell");
    await tapUntilText(page, "next", "Ready to finish?");
    await capture("runner-practice-review");
  },

  async "high-contrast"({ page, capture }) {
    await openWorksheet(page, "Noor", "Ocean Animals");
    await spellText(page, "c");
    await tapUntilText(page, "done", "Try again");
    await capture("runner-high-contrast");
  },
};
