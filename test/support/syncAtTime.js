// Syncs a feed of January 14-16, 2027 at the ISO time in the first argument, and prints the result.
import { mock } from "node:test";

import { buildFeedLessons } from "../fakes/feedClient";
import { addLearner, createTestDevice } from "./device";

const HOUR_MS = 3_600_000;

async function printSyncResult(isoTime) {
  mock.timers.enable({ apis: ["Date"], now: new Date(isoTime) });
  const { adapters, services } = createTestDevice();
  const learner = await addLearner(services);
  adapters.feedClient.lessons = [14, 15, 16].flatMap((day) => buildFeedLessons(`2027-01-${day}`));

  await services.lessonSync.syncLessons();
  const filter = { source: "feed", tier: 1, limit: 10 };
  const lessons = await services.lessons.listLessons(learner.id, filter);
  const isDueNow = await services.lessonSync.isSyncDue();
  mock.timers.tick(HOUR_MS);

  const result = {
    since: adapters.feedClient.requests[0].since,
    listedDates: lessons.map((lesson) => lesson.date),
    isDueNow,
    isDueAnHourLater: await services.lessonSync.isSyncDue(),
  };
  console.log(JSON.stringify(result));
}

printSyncResult(process.argv[2]);
