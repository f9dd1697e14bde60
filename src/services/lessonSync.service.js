import { isToday } from "date-fns/isToday";

import * as lessonRepository from "@/db/lessons.repository";
import { getRetentionCutoff } from "@/domain/lessons/lesson";

const LAST_SYNC_FLAG = "lastFeedSyncAt";

export function createLessonSyncService({ adapters, database }) {
  const { feedClient, flags, system } = adapters;

  function createLesson({ feedId, date, tier, title, steps }, downloadedAt) {
    const orderedSteps = [...steps].sort((first, second) => first.order - second.order);
    const fields = { source: "feed", feedId, date, tier, title, downloadedAt };
    return { id: system.createId(), ...fields, steps: orderedSteps };
  }

  // The lesson with a given feedId never changes, so a stored lesson is never rewritten.
  async function storeNewLessons(transaction, feedLessons, downloadedAt) {
    const lessonsByFeedId = new Map(feedLessons.map((lesson) => [lesson.feedId, lesson]));
    const feedIds = [...lessonsByFeedId.keys()];
    for (const feedId of await lessonRepository.listStoredFeedIds(transaction, feedIds)) {
      lessonsByFeedId.delete(feedId);
    }
    const lessons = [...lessonsByFeedId.values()].map((lesson) =>
      createLesson(lesson, downloadedAt),
    );
    await lessonRepository.insertLessons(transaction, lessons, system.createId);
  }

  return {
    /**
     * Downloads the last 30 days of lessons and deletes older unstarted ones, in one transaction.
     * If the feed fails, it rejects and changes nothing.
     */
    async syncLessons() {
      const now = new Date();
      const cutoffDate = getRetentionCutoff(now);
      const feedLessons = await feedClient.listLessons({ since: cutoffDate });
      await database.transaction(async (transaction) => {
        await storeNewLessons(transaction, feedLessons, now.toISOString());
        await lessonRepository.deleteUnstartedFeedLessons(transaction, cutoffDate);
      });
      await flags.setItem(LAST_SYNC_FLAG, now.toISOString());
    },

    /** Tells whether the last sync was on another local day. The first sync waits for the user. */
    async isSyncDue() {
      const lastSyncAt = await flags.getItem(LAST_SYNC_FLAG);
      return Boolean(lastSyncAt) && !isToday(new Date(lastSyncAt));
    },
  };
}
