import { expect, getKey, openLearner, passGate, test, touchDown, touchUp } from "./support";
import { pressTab } from "./support/controls";
import { getCard } from "./support/lessons";

const CLOCK_STEP_MS = 500;
const MAX_CLOCK_STEP_COUNT = 60;
const SCREEN_POINT = { x: 600, y: 500 };

const pressSpaceSwitch = (page) => page.keyboard.press("Space");
const pressScreenSwitch = (page) => page.touchscreen.tap(SCREEN_POINT.x, SCREEN_POINT.y);

async function turnOnOneSwitch(page) {
  await page.clock.install();
  await openLearner(page);
  await passGate(page, page.getByRole("button", { name: "Settings" }));
  await page.getByRole("button", { name: "Switches and keyboard" }).tap();
  await page.getByRole("radio", { name: "One", exact: true }).tap();
}

/** From here the scan moves only when a test advances the clock, so load cannot make it miss. */
async function pauseClock(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);
}

function listOutlinedTestIds(page) {
  return page
    .getByRole("button")
    .evaluateAll((elements) =>
      elements
        .filter((element) => getComputedStyle(element).outlineWidth === "6px")
        .map((element) => element.dataset.testid),
    );
}

/** Presses the switch whenever the outline includes `key`, until that key alone was selected. */
async function selectWithSwitch(page, key, pressSwitch) {
  const testId = await getKey(page, key).getAttribute("data-testid");
  for (let stepCount = 0; stepCount < MAX_CLOCK_STEP_COUNT; stepCount += 1) {
    await page.clock.runFor(CLOCK_STEP_MS);
    const outlinedTestIds = await listOutlinedTestIds(page);
    if (!outlinedTestIds.includes(testId)) continue;
    await pressSwitch(page);
    if (outlinedTestIds.length === 1) return;
  }
  throw new Error(`scanning did not reach ${testId} in ${MAX_CLOCK_STEP_COUNT} clock steps`);
}

test("one switch spells and speaks a word", async ({ page }) => {
  await turnOnOneSwitch(page);
  await page.getByRole("button", { name: "Lock" }).tap();
  await pauseClock(page);

  for (const key of ["H", "I", "speak"]) await selectWithSwitch(page, key, pressScreenSwitch);

  await expect(page.getByTestId("message-text")).toHaveText("HI");
  await expect.poll(() => page.evaluate(() => window.preview.spokenTexts.at(-1))).toBe("hi");
});

test("one switch finishes a lesson step", async ({ page }) => {
  await turnOnOneSwitch(page);
  await page.getByRole("switch", { name: "The screen is the switch" }).tap();
  await page.getByRole("button", { name: "Lock" }).tap();
  await pressTab(page, "Lessons");
  await page.getByRole("radio", { name: "Custom" }).tap();
  await getCard(page, "Our Trip to the Aquarium").tap();
  await getKey(page, "next").waitFor();
  await pauseClock(page);

  for (const key of ["continue", "B", "U", "S"])
    await selectWithSwitch(page, key, pressSpaceSwitch);
  await page.clock.runFor(3000);

  await expect(page.getByText(/Step 3 of/)).toBeVisible();
});

test("an adult leaves a scanned board by holding a tab", async ({ page }) => {
  await turnOnOneSwitch(page);
  await page.getByRole("button", { name: "Lock" }).tap();
  const tab = page.getByRole("tab", { name: "Scrapbook" });

  await touchDown(page, tab);
  await expect(tab).toHaveAttribute("aria-selected", "true");
  await touchUp(page);

  await expect(page.getByLabel("Search the Scrapbook")).toBeVisible();
});
