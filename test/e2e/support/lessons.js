import { setTimeout as delay } from "node:timers/promises";

import { pressTab } from "./controls";
import { getKey, tapKey } from "./touch";

// A player drops a forward key within 500 ms of the last one.
const STEP_INTERVAL_MS = 550;

/** Locates the card of the lesson or round whose title begins with `title`. */
export const getCard = (page, title) => page.getByRole("button", { name: new RegExp(`^${title}`) });

/** Opens one of the open learner's custom lessons. */
export async function openCustomLesson(page, title) {
  await pressTab(page, "Lessons");
  await page.getByRole("radio", { name: "Custom" }).click();
  await getCard(page, title).click();
  await getKey(page, "next").waitFor();
}

/** Taps a key that leaves a step, `count` times, each after the double-tap interval. */
export async function tapStepKey(page, key, count = 1) {
  for (let index = 0; index < count; index += 1) {
    await delay(STEP_INTERVAL_MS);
    await tapKey(page, key);
  }
}
