import { VIEWPORTS } from "../../scripts/lib/chromium";
import { buildFeedLessons } from "../fakes/feedClient";
import { expect, getKey, openLearner, test } from "./support";
import { pressTab } from "./support/controls";
import { getCard, openCustomLesson, tapStepKey } from "./support/lessons";

const FEED_TIMEOUT_MS = 15_000;
const FIXED_KEY_ID = /^key-([A-Z]|speak|backspace|space|clear|quick-.*)$/;

const getRefreshButton = (page) => page.getByRole("button", { name: "Refresh" });
const getBanner = (page) => page.getByText("You’re offline.");
// Tap Guard would drop a second click within 300 ms, but it does not filter the Enter key.
const pressRefresh = (page) => getRefreshButton(page).press("Enter");

test("acceptance check 4: Refresh downloads tiers 1-3, and offline they remain", async ({
  page,
  feedServer,
}) => {
  await openLearner(page);
  await pressTab(page, "Lessons");
  await expect(page.getByText("New lessons every day")).toBeVisible();

  await pressRefresh(page);
  await expect(page.getByRole("heading", { name: "Today", exact: true })).toBeVisible();
  const cards = getCard(page, ".*Tier \\d. New");
  for (const tier of [1, 2, 3]) await expect(cards.nth(tier - 1)).toContainText(`Tier ${tier}`);
  const firstCardText = await cards.first().textContent();

  feedServer.disconnect();
  await pressRefresh(page);
  await expect(getBanner(page)).toBeVisible();
  await expect(cards.first()).toHaveText(firstCardText);
});

test("each kind of failed response shows the banner and deletes nothing", async ({ page }) => {
  const failures = {
    "a 500": (route) => route.fulfill({ status: 500, json: { message: "failed" } }),
    "a Wi-Fi sign-in page": (route) =>
      route.fulfill({ contentType: "text/html", body: "<h1>Sign in</h1>" }),
    "a malformed body": (route) => route.fulfill({ json: [{ feedId: "x", tier: 9 }] }),
    "a timeout": () => page.clock.fastForward(FEED_TIMEOUT_MS),
  };
  // Any successful sync after this one would delete its lessons, which are past the cutoff.
  const sendOldLessons = (route) => route.fulfill({ json: buildFeedLessons("2020-01-01") });
  let respond;
  await page.route("**/feed/lessons*", (route) => respond(route));
  await page.clock.install();
  await openLearner(page);
  await pressTab(page, "Lessons");

  for (const [name, sendFailure] of Object.entries(failures)) {
    await test.step(name, async () => {
      await page.clock.setSystemTime(new Date(2020, 0, 1, 12));
      respond = sendOldLessons;
      await pressRefresh(page);
      await expect(getCard(page, "The Cat")).toBeVisible();
      await expect(getBanner(page)).toBeHidden();
      await expect(getRefreshButton(page)).not.toHaveAttribute("aria-busy", "true");

      await page.clock.setSystemTime(new Date(2020, 5, 1, 12));
      respond = sendFailure;
      await pressRefresh(page);
      await expect(getBanner(page)).toBeVisible();
      await page.getByRole("radio", { name: "Tier 1" }).click();
      await expect(getCard(page, "Why Bees Dance")).toBeHidden();
      await expect(getCard(page, "The Cat")).toBeVisible();
      await page.getByRole("radio", { name: "All tiers" }).click();
    });
  }
});

/** Returns, for each viewport, the rectangles of the visible keys that must never move. */
async function measureKeys(page) {
  const rectsBySize = {};
  for (const [size, viewport] of Object.entries(VIEWPORTS)) {
    const previousRect = await getKey(page, "Z").boundingBox();
    const isResized = page.viewportSize().width !== viewport.width;
    await page.setViewportSize(viewport);
    if (isResized)
      await expect.poll(() => getKey(page, "Z").boundingBox()).not.toEqual(previousRect);
    const entries = await page
      .getByTestId(FIXED_KEY_ID)
      .filter({ visible: true })
      .evaluateAll((keys) =>
        keys.map((key) => [key.dataset.testid, key.getBoundingClientRect().toJSON()]),
      );
    expect(entries).toHaveLength(35);
    rectsBySize[size] = Object.fromEntries(entries);
  }
  return rectsBySize;
}

test("keys have the same rectangles on the Board, in a lesson and in practice", async ({
  page,
}) => {
  await openLearner(page);
  const boardRects = await measureKeys(page);

  await openCustomLesson(page, "Inside a Volcano");
  await tapStepKey(page, "next");
  expect(await measureKeys(page)).toEqual(boardRects);

  await page.getByRole("button", { name: "Go back" }).click();
  await pressTab(page, "Practice");
  await getCard(page, "My Family").click();
  await getKey(page, "replay").waitFor();
  expect(await measureKeys(page)).toEqual(boardRects);
});
