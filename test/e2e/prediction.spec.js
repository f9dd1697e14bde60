import { expect, getKey, spellText, tapKey, test } from "./support";
import { openBoardWithPrediction } from "./support/prediction";

// Runs in the page. Records the message and the first slot after each change of the DOM.
function recordStates() {
  const readText = (testId) => document.querySelector(`[data-testid="${testId}"]`).textContent;
  const states = [];
  new MutationObserver(() => {
    states.push({ message: readText("message-text"), slot: readText("key-suggestion-0") });
  }).observe(document.body, { subtree: true, childList: true, characterData: true });
  return states;
}

test("picks a word from the bundled table, and learns it when it is spoken", async ({ page }) => {
  await openBoardWithPrediction(page);
  await spellText(page, "stom");
  await expect(getKey(page, "suggestion-0")).toHaveText("STOMACH");

  await tapKey(page, "suggestion-0");
  await expect(page.getByTestId("message-text")).toHaveText("STOMACH ");

  await tapKey(page, "speak");
  await tapKey(page, "clear");
  await expect(page.getByRole("button", { name: "stomach" })).toBeVisible();
});

test("shows a typed letter before it updates the suggestions", async ({ page }) => {
  await openBoardWithPrediction(page);
  const initialSlot = await getKey(page, "suggestion-0").textContent();
  const states = await page.evaluateHandle(recordStates);

  await spellText(page, "w");
  await expect(getKey(page, "suggestion-0")).toHaveText(/^W/);

  expect(await states.jsonValue()).toContainEqual({ message: "W", slot: initialSlot });
});
