import {
  openBoardWithPrediction,
  openPredictionSettings,
} from "../../../test/e2e/support/prediction";
import { getKey, spellText, tapKey } from "../../../test/e2e/support/touch";

export default {
  async suggestions({ page, capture }) {
    await openBoardWithPrediction(page, "Sam");
    await spellText(page, "I want to learn a");
    await capture("board-suggestions");
    await tapKey(page, "clear");
    await spellText(page, "I am uncom");
    await capture("board-long-suggestions");
    await tapKey(page, "suggestion-0");
    await tapKey(page, "speak");
    await openPredictionSettings(page);
    await capture("settings-prediction");
    await page.getByRole("button", { name: "Clear learned words" }).click();
    await capture("settings-prediction-clear");
  },

  async "suggestions-high-contrast"({ page, capture }) {
    await openBoardWithPrediction(page, "Noor");
    await spellText(page, "I had a big ide");
    await capture("board-suggestions-high-contrast");
  },

  async "suggestions-error"({ page, capture }) {
    await page.route("**/*.bin", (route) => route.abort());
    await openBoardWithPrediction(page, "Sam");
    await getKey(page, "suggestions-retry").waitFor();
    await capture("board-suggestions-error");
  },
};
