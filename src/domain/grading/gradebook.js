import { groupByField } from "../collections";
import { getAttemptStatus } from "./scoring";

export function filterByStatus(attempts, ...statuses) {
  return attempts.filter((attempt) => statuses.includes(getAttemptStatus(attempt)));
}

function calculateAveragePercent(markedAttempts) {
  if (markedAttempts.length === 0) return null;
  const total = markedAttempts.reduce((sum, { scorePct }) => sum + scorePct, 0);
  return Math.round(total / markedAttempts.length);
}

function summarizeHistory(attempts) {
  const [{ historyId, title, isWorksheetRemoved }] = attempts;
  const marked = filterByStatus(attempts, "marked");
  const waiting = filterByStatus(attempts, "submitted");
  return {
    historyId,
    title,
    isWorksheetRemoved: Boolean(isWorksheetRemoved),
    attemptCount: marked.length + waiting.length,
    waitingCount: waiting.length,
    shownAttempt: marked[0] ?? waiting[0] ?? attempts[0],
  };
}

/**
 * Summarizes one learner's graded attempts. Only marked attempts that are not voided have a score.
 * @param {object[]} attempts Newest first.
 * @returns {{ rows: object[], markedAttempts: object[], waitingCount: number, averagePercent: ?number }}
 *   One row per worksheet, in the order of its `shownAttempt`. `markedAttempts` are oldest first.
 */
export function summarizeGradebook(attempts) {
  const markedAttempts = filterByStatus(attempts, "marked").reverse();
  const rows = [...groupByField(attempts, "historyId").values()].map(summarizeHistory);
  const rowsByAttempt = new Map(rows.map((row) => [row.shownAttempt, row]));
  return {
    rows: attempts.flatMap((attempt) => rowsByAttempt.get(attempt) ?? []),
    markedAttempts,
    waitingCount: filterByStatus(attempts, "submitted").length,
    averagePercent: calculateAveragePercent(markedAttempts),
  };
}
