import { openLearner, passGate } from "./navigation";

/** From the Board, opens the Word prediction section of Settings. */
export async function openPredictionSettings(page) {
  await passGate(page, page.getByRole("button", { name: "Settings" }));
  await page.getByRole("button", { name: "Word prediction" }).click();
}

/** Opens the Board of a sample learner, after turning word prediction on in Settings. */
export async function openBoardWithPrediction(page, learnerName = "Sam") {
  await openLearner(page, learnerName);
  await openPredictionSettings(page);
  await page.getByRole("switch", { name: "Suggest words" }).click();
  await page.getByRole("button", { name: "Lock" }).click();
  await page
    .getByTestId(/^key-suggestion/)
    .first()
    .waitFor();
}
