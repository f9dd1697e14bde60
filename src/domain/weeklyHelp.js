import { addWeeks } from "date-fns/addWeeks";
import { differenceInCalendarWeeks } from "date-fns/differenceInCalendarWeeks";
import { startOfWeek } from "date-fns/startOfWeek";

import { ROUND_LENGTH } from "./practice/round";

const WEEK_COUNT = 6;
const WEEK_OPTIONS = { weekStartsOn: 1 };

/** Returns the Monday on which the period of `summarizeWeeks` begins. */
export function getFirstWeekStart(now) {
  return addWeeks(startOfWeek(now, WEEK_OPTIONS), 1 - WEEK_COUNT);
}

/**
 * Counts, for each recent week from the oldest, the finished lessons at each support level and the
 * practice items with and without a hint. A lesson with no answers shows nothing about support, and
 * is left out.
 * @param {{ kind: "lesson" | "round", finishedAt: string, support?: string, answeredCount?: number, correct?: number, helped?: number }[]} activities
 */
export function summarizeWeeks(activities, now) {
  const firstStart = getFirstWeekStart(now);
  const weeks = Array.from({ length: WEEK_COUNT }, (_, index) => ({
    start: addWeeks(firstStart, index),
    counts: { none: 0, low: 0, high: 0, unhinted: 0, hinted: 0 },
  }));
  for (const { kind, finishedAt, support, answeredCount, correct, helped } of activities) {
    const week = weeks[differenceInCalendarWeeks(new Date(finishedAt), firstStart, WEEK_OPTIONS)];
    if (!week || answeredCount === 0) continue;
    if (kind === "lesson") {
      week.counts[support] += 1;
    } else {
      week.counts.hinted += helped;
      // A skipped item is not work without a hint.
      week.counts.unhinted += Math.min(correct, ROUND_LENGTH - helped);
    }
  }
  return weeks;
}
