import {
  expect,
  getCenter,
  getKey,
  openLearner,
  passGate,
  spellText,
  tapKey,
  tapTarget,
  test,
  touchDown,
  touchUp,
} from "./support";

const BOUNCE_INTERVAL_MS = 200;
const PHONE_VIEWPORT = { width: 390, height: 844 };

const getMessage = (page) => page.getByTestId("message-text");
const getRadio = (page, name) => page.getByRole("radio", { name, exact: true });

/** Taps `target`, waits for `resultLocator`, then bounces twice, with fixed event timestamps. */
async function tapWithBounces(page, target, resultLocator) {
  const { x, y } = await getCenter(target);
  const startMs = Date.now();
  await tapTarget(page, { x, y }, { timestampMs: startMs });
  await resultLocator.waitFor();
  for (const index of [1, 2]) {
    const timestampMs = startMs + index * BOUNCE_INTERVAL_MS;
    await tapTarget(page, { x: x + 3 * index, y }, { timestampMs });
  }
}

test("a bounce does not close the sheet that the tap opened", async ({ page }) => {
  await openLearner(page);

  await tapWithBounces(page, getRadio(page, "My boards"), getRadio(page, "Lunch"));
  await getRadio(page, "Lunch").tap();

  await expect(getRadio(page, "My boards")).toBeChecked();
});

test("a bounce on a sheet's row types nothing on the board beneath", async ({ page }) => {
  await openLearner(page);
  await getRadio(page, "My boards").tap();

  await tapWithBounces(
    page,
    getRadio(page, "Lunch"),
    page.getByRole("button", { name: "too hot" }),
  );
  await getRadio(page, "A–Z").tap();
  await spellText(page, "a");

  await expect(getMessage(page)).toHaveText("A");
});

test("a bounce on Go back leaves only one screen", async ({ page }) => {
  await openLearner(page);
  await page.getByRole("tab", { name: "Practice" }).tap();
  await page.getByRole("button", { name: "Mixed words" }).tap();
  const boardTab = page.getByRole("tab", { name: "Board" });

  await tapWithBounces(page, page.getByRole("button", { name: "Go back" }), boardTab);
  await boardTab.tap();

  await expect(page).toHaveURL("/board");
});

test("the layout menu works while a palm rests on the board", async ({ page }) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await openLearner(page);
  await touchDown(page, getKey(page, "quick-yes"), { fingerId: 1 });

  await tapKey(page, "layout");
  await tapTarget(page, getRadio(page, "123"));
  await spellText(page, "=");
  await touchUp(page, { fingerId: 1 });

  await expect(getMessage(page)).toHaveText("=");
});

test("the screen is still a switch outside a sheet's panel", async ({ page }) => {
  await openLearner(page);
  await passGate(page, page.getByRole("button", { name: "Settings" }));
  await page.getByRole("button", { name: "Switches and keyboard" }).tap();
  await getRadio(page, "Two").tap();
  await page.getByRole("button", { name: "Lock" }).tap();
  const closeButton = page.getByRole("button", { name: "Close" });
  await getKey(page, "speak").waitFor();
  await touchDown(page, getRadio(page, "My boards"));
  await expect(closeButton).toHaveCSS("outline-width", "6px");
  await touchUp(page);

  await tapTarget(page, { x: 100, y: 600 });

  await expect(getRadio(page, "How I feel")).toHaveCSS("outline-width", "6px");
});
