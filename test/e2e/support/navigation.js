import { getKey, touchDown, touchUp } from "./touch";

/** Loads the sample data and opens the Board of the learner called `name`. */
export async function openLearner(page, name = "Sam") {
  await page.goto("/?seed=demo");
  await page.getByTestId(`learner-${name}`).tap();
  await getKey(page, "speak").waitFor();
}

/**
 * Passes the parent gate through `button`, which defaults to the one that a direct link shows.
 * The Enter key goes straight to the sum; `{ hold: true }` presses and holds instead.
 */
export async function passGate(
  page,
  button = page.getByTestId("gate-hold"),
  { hold = false } = {},
) {
  if (hold) {
    await touchDown(page, button);
    await page.getByTestId("gate-sum").waitFor();
    await touchUp(page);
  } else {
    await button.press("Enter");
  }
  await solveGateSum(page);
}

/** Answers the sum that the parent gate shows, and waits for the gate to close. */
export async function solveGateSum(page) {
  const sum = page.getByTestId("gate-sum");
  const [firstAddend, secondAddend] = (await sum.textContent()).match(/\d+/g).map(Number);
  for (const digit of String(firstAddend + secondAddend)) {
    await page.getByTestId(`gate-digit-${digit}`).click();
  }
  await page.getByTestId("gate-submit").click();
  await sum.waitFor({ state: "hidden" });
}
