import { act, fireEvent, screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";

import { formatLocalDate } from "@/domain/localDate";

import { buildFeedLessons } from "../fakes/feedClient";
import { advanceTime, passGate, pressControl, startAsLearner } from "../support";

const TITLES = ["The Cat", "Why Bees Dance", "A Statue in the Harbor"];
const OFFLINE_TEXT = "You’re offline.";

const getDate = (offsetDays) => formatLocalDate(addDays(new Date(), offsetDays));
const listShownTitles = () => TITLES.filter((title) => screen.queryAllByText(title).length > 0);

async function pullToRefresh() {
  fireEvent(screen.getByTestId("lesson-list"), "refresh");
  await advanceTime();
}

function startSynced(arrangeMore) {
  return startAsLearner({
    url: "/lessons",
    async arrange(device) {
      await device.services.lessonSync.syncLessons();
      await arrangeMore?.(device);
    },
  });
}

test("acceptance check 4: a pull downloads tiers 1-3, and offline they remain under the banner", async () => {
  const { adapters } = await startAsLearner({ url: "/lessons" });
  expect(listShownTitles()).toEqual([]);

  await pullToRefresh();
  expect(screen.getByText("Today")).toBeOnTheScreen();
  expect(listShownTitles()).toEqual(TITLES);

  adapters.feedClient.setMode("failure");
  await pullToRefresh();
  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
  expect(listShownTitles()).toEqual(TITLES);
});

test("the banner follows the connection", async () => {
  const { adapters } = await startSynced();

  await act(async () => adapters.network.emit(false));
  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();

  await act(async () => adapters.network.emit(true));
  await advanceTime();
  expect(screen.queryByText(OFFLINE_TEXT)).toBeNull();
});

test.each([
  ["today", 0, 1],
  ["yesterday", -1, 2],
])("after a sync %s, opening the tab syncs as needed", async (_, offsetDays, requestCount) => {
  const lastSyncAt = addDays(new Date(), offsetDays).toISOString();
  const { adapters } = await startSynced((device) =>
    device.adapters.flags.setItem("lastFeedSyncAt", lastSyncAt),
  );

  expect(adapters.feedClient.requests).toHaveLength(requestCount);
});

test("a saved lesson opens while a slow sync is pending", async () => {
  const { adapters } = await startSynced();
  adapters.feedClient.setMode("slow");

  await pressControl("Refresh");
  await pressControl(/^The Cat/);

  expect(screen.getByText("A cat sat.")).toBeOnTheScreen();
});

test("a tier chip shows only its lessons", async () => {
  await startSynced();

  await pressControl("Tier 2", "radio");

  expect(listShownTitles()).toEqual(["Why Bees Dance"]);
});

test("a started lesson shows its step after going back to the list", async () => {
  await startSynced();

  await pressControl(/^Why Bees Dance/);
  await pressControl("Go back");

  expect(screen.getByText("Step 1 of 4")).toBeOnTheScreen();
});

test("a long history renders only its first rows", async () => {
  await startSynced(({ adapters, services }) => {
    const dates = Array.from({ length: 30 }, (_, index) => getDate(-index));
    adapters.feedClient.lessons = dates.flatMap((date) => buildFeedLessons(date));
    return services.lessonSync.syncLessons();
  });

  expect(screen.getAllByText("The Cat").length).toBeLessThan(10);
});

test("an adult's preview shows a daily lesson's answers", async () => {
  await startSynced();

  await passGate("Preview The Cat");

  expect(screen.getByText(/^Answer: cat/i)).toBeOnTheScreen();
});

test("a previewed lesson is still new to the learner", async () => {
  await startSynced();
  await passGate("Preview The Cat");

  await pressControl("Go back");

  expect(screen.getByRole("button", { name: "The Cat. Tier 1. New" })).toBeOnTheScreen();
});
