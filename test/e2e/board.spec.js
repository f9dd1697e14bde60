import {
  expect,
  getCenter,
  getKey,
  openLearner,
  passGate,
  spellText,
  tapKey,
  test,
  touchDown,
  touchMove,
  touchUp,
} from "./support";

const getMessage = (page) => page.getByTestId("message-text");

const RESTING_TARGETS = {
  "a key": (page) => getKey(page, "quick-yes"),
  "a gap": () => ({ x: 131, y: 400 }),
  "the header": () => ({ x: 280, y: 30 }),
  "a header button": (page) => page.getByRole("radio", { name: "QWERTY" }),
  "the tab bar": (page) => page.getByRole("tab", { name: "Practice" }),
};

for (const [name, getTarget] of Object.entries(RESTING_TARGETS)) {
  test(`each tap types while a finger rests on ${name}`, async ({ page }) => {
    await openLearner(page);

    await touchDown(page, getTarget(page), { fingerId: 1 });
    await spellText(page, "cat");

    await expect(getMessage(page)).toHaveText("CAT");
  });
}

test("a new learner's spoken and saved sentence is there after a restart", async ({ page }) => {
  await page.goto("/");
  await passGate(page, page.getByRole("button", { name: "Add learner" }), { hold: true });
  await page.getByLabel("Name").fill("Sam");
  await page.getByRole("button", { name: "Save and open the board" }).tap();
  await spellText(page, "hi mum");
  await tapKey(page, "speak");
  await page.waitForFunction(() => window.preview.spokenTexts.includes("hi mum"));
  await tapKey(page, "save");
  await page.getByText("Saved to your Scrapbook").waitFor();

  await page.goto("/");
  await page.getByTestId("learner-Sam").tap();
  await expect(getMessage(page)).toHaveText("HI MUM");
  await page.getByRole("tab", { name: "Scrapbook" }).tap();
  await expect(page.getByRole("button", { name: "Show in full: HI MUM" })).toBeVisible();
});

test("a reload in the middle of a word keeps the draft", async ({ page }) => {
  await openLearner(page);
  await spellText(page, "wat");
  await expect(getKey(page, "T")).toHaveCSS("background-color", "rgb(255, 255, 255)");

  await page.reload();

  await expect(getMessage(page)).toHaveText("WAT");
});

test("a 3 s hold types one letter", async ({ page }) => {
  await openLearner(page);
  const timestampMs = Date.now();

  await touchDown(page, getKey(page, "A"), { timestampMs });
  await touchUp(page, { timestampMs: timestampMs + 3000 });

  await expect(getMessage(page)).toHaveText("A");
});

test("on lift, a 25 px drift inside a key still types", async ({ page }) => {
  await openLearner(page, "Sam");
  await passGate(page, page.getByRole("button", { name: "Settings" }));
  await page.getByRole("button", { name: "Key response" }).click();
  await page.getByRole("radio", { name: "On lift" }).click();
  await page.getByRole("button", { name: "Lock" }).click();
  const center = await getCenter(getKey(page, "M"));

  await touchDown(page, center);
  await touchMove(page, { x: center.x + 20, y: center.y + 15 });
  await touchUp(page);

  await expect(getMessage(page)).toHaveText("M");
});

test("a mouse click types once", async ({ page }) => {
  await openLearner(page);

  await getKey(page, "B").click();

  await expect(getMessage(page)).toHaveText("B");
});

test("after 300 characters the end is visible and no key has moved", async ({ page }) => {
  await openLearner(page);
  const rectBefore = await getKey(page, "A").boundingBox();
  const centers = await Promise.all([..."WORDS "].map((key) => getCenter(getKey(page, key))));

  for (let index = 0; index < 300; index += 1) {
    const { x, y } = centers[index % centers.length];
    await page.touchscreen.tap(x, y);
  }

  await expect(getMessage(page)).toHaveText("WORDS ".repeat(50));
  const text = await getMessage(page).boundingBox();
  const viewport = await page.getByTestId("message-viewport").boundingBox();
  expect(text.y).toBeLessThan(viewport.y);
  expect(text.y + text.height).toBeLessThanOrEqual(viewport.y + viewport.height + 2);
  expect(await getKey(page, "A").boundingBox()).toEqual(rectBefore);
});

test("a short tap on the gear explains the hold", async ({ page }) => {
  await openLearner(page);

  await page.getByRole("button", { name: "Settings" }).tap();

  await expect(page.getByText(/Press and hold/)).toBeVisible();
});

test("a direct link to Settings meets the gate", async ({ page }) => {
  await openLearner(page);

  await page.goto("/settings");

  await expect(page.getByTestId("gate-hold")).toBeVisible();
  await expect(page.getByText("Key response")).toHaveCount(0);
});
