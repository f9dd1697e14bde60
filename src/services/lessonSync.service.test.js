import { execFileSync } from "node:child_process";

import { subDays } from "date-fns/subDays";

import { formatLocalDate } from "@/domain/localDate";

import { buildFeedLessons } from "../../test/fakes/feedClient";
import { addLearner, createTestDevice } from "../../test/support/device";

const NOW = new Date(2027, 2, 20, 12);
const getDate = (ageInDays) => formatLocalDate(subDays(NOW, ageInDays));

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

async function createDevice() {
  const { adapters, services } = createTestDevice();
  const learner = await addLearner(services);
  return {
    adapters,
    services,
    listLessons: () => services.lessons.listLessons(learner.id, { source: "feed", limit: 100 }),

    /** Syncs, `ageInDays` ago, a feed that has that day's lessons. */
    async syncOnDay(ageInDays, lessons = buildFeedLessons(getDate(ageInDays))) {
      jest.setSystemTime(subDays(NOW, ageInDays));
      adapters.feedClient.lessons = lessons;
      await services.lessonSync.syncLessons();
    },
  };
}

test("keeps 30-day-old lessons and deletes older unstarted ones", async () => {
  const { syncOnDay, listLessons } = await createDevice();
  await syncOnDay(31);
  await syncOnDay(30);

  await syncOnDay(0, []);

  expect((await listLessons()).map((lesson) => lesson.date)).toEqual(Array(3).fill(getDate(30)));
});

test("keeps a 31-day-old lesson that only another learner started", async () => {
  const { services, syncOnDay, listLessons } = await createDevice();
  const otherLearner = await addLearner(services, { name: "Noor" });
  await syncOnDay(31);
  const [startedLesson] = await listLessons();
  await services.lessons.openLesson(otherLearner.id, startedLesson.id);

  await syncOnDay(0, []);

  expect(await listLessons()).toMatchObject([{ id: startedLesson.id, stepIndex: null }]);
});

test("never rewrites or repeats a stored lesson", async () => {
  const { syncOnDay, listLessons } = await createDevice();
  const [lesson] = buildFeedLessons(getDate(0));
  await syncOnDay(0, [lesson, lesson]);

  await syncOnDay(0, [{ ...lesson, title: "Changed" }]);

  expect(await listLessons()).toMatchObject([{ title: lesson.title }]);
});

test("a failure while storing changes nothing", async () => {
  const { syncOnDay, listLessons } = await createDevice();
  await syncOnDay(40);
  const [lesson] = buildFeedLessons(getDate(0));
  const unstorableLesson = { ...lesson, steps: [{ order: 1, kind: "video", text: "?" }] };

  await expect(syncOnDay(0, [unstorableLesson])).rejects.toThrow();

  expect((await listLessons()).map(({ date }) => date)).toEqual(Array(3).fill(getDate(40)));
});

// A process reads TZ only as it starts, and Jest gives tests a copy of the environment.
test.each([
  ["23:30 in UTC−8", "America/Los_Angeles", "2027-01-16T07:30:00Z"],
  ["00:30 in UTC+13", "Pacific/Auckland", "2027-01-14T11:30:00Z"],
])("at %s a sync uses the local date", (_, timeZone, now) => {
  const output = execFileSync(
    "npx",
    ["tsx", "--tsconfig", "jsconfig.json", "test/support/syncAtTime.js", now],
    { env: { ...process.env, TZ: timeZone }, encoding: "utf8", stdio: "pipe" },
  );

  expect(JSON.parse(output)).toEqual({
    since: "2026-12-16",
    listedDates: ["2027-01-15", "2027-01-14"],
    isDueNow: false,
    isDueAnHourLater: timeZone === "America/Los_Angeles",
  });
});
