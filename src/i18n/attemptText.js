import { getAttemptStatus } from "@/domain/grading/scoring";

import { formatRelativeDay } from "./dates";
import { t } from "./index";

/** Formats an integer percentage, or a dash for null. */
export function formatPercent(value) {
  return value === null ? t("grading.noScore") : t("grading.percent", { value });
}

/** Returns the score of a marked attempt, and otherwise its status, so unmarked is never "0%". */
export function formatAttemptResult(attempt) {
  const status = getAttemptStatus(attempt);
  return status === "marked" ? formatPercent(attempt.scorePct) : t(`grading.status.${status}`);
}

export const formatAttemptDay = ({ submittedAt, startedAt }) =>
  formatRelativeDay(submittedAt ?? startedAt);

export const formatAttemptNumber = ({ number }) => t("grading.attemptNumber", { number });

export const formatAdultHelp = (adultHelp) => t(`grading.adultHelp.${adultHelp ?? "not_recorded"}`);

/** The text alternative of the score chart. */
export function describeScoreChart(markedAttempts) {
  return t("grading.chart.summary", {
    count: markedAttempts.length,
    first: markedAttempts[0]?.scorePct,
    last: markedAttempts.at(-1)?.scorePct,
  });
}
