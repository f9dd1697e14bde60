import { getActivityTotals, listActivities } from "@/db/activities.repository";
import { getFirstWeekStart, summarizeWeeks } from "@/domain/weeklyHelp";

export function createProgressService({ database }) {
  return {
    /** Returns the learner's all-time totals, and the help that they needed in recent `weeks`. */
    async getOverview(learnerId) {
      const now = new Date();
      const since = getFirstWeekStart(now).toISOString();
      const totals = await getActivityTotals(database, learnerId);
      const recentActivities = await listActivities(database, learnerId, { since });
      return { ...totals, weeks: summarizeWeeks(recentActivities, now) };
    },

    /** Returns up to `limit` finished lessons and rounds, newest first. */
    listActivities: (learnerId, limit) => listActivities(database, learnerId, { limit }),
  };
}
