import { format } from "date-fns/format";

/** Returns the local calendar date of `date` as YYYY-MM-DD. */
export function formatLocalDate(date) {
  return format(date, "yyyy-MM-dd");
}
