import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";

import { t } from "./index";

/**
 * Formats a date for a list: "Today", "Yesterday", "Thursday", "Jan 5" or "Jan 5, 2026".
 * @param {string} isoDate A local calendar date (YYYY-MM-DD) or an ISO 8601 timestamp.
 */
export function formatRelativeDay(isoDate, now = new Date()) {
  const date = parseISO(isoDate);
  const ageInDays = differenceInCalendarDays(now, date);
  if (ageInDays === 0) return t("common.today");
  if (ageInDays === 1) return t("common.yesterday");
  if (ageInDays > 1 && ageInDays < 7) return format(date, "EEEE");
  return isSameYear(date, now) ? formatMonthAndDay(date) : formatFullDate(isoDate);
}

/** Formats a Date as "Jan 5". */
export function formatMonthAndDay(date) {
  return format(date, "MMM d");
}

/** Formats an ISO 8601 date or timestamp as "Jan 5, 2026". */
export function formatFullDate(isoDate) {
  return format(parseISO(isoDate), "MMM d, yyyy");
}

/** Formats an ISO 8601 timestamp as a local time of day, such as "9:05 AM". */
export function formatTimeOfDay(isoTimestamp) {
  return format(parseISO(isoTimestamp), "p");
}
