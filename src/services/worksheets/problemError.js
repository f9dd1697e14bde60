import { formatCount } from "@/i18n/numbers";
import { createAppError } from "@/utils/appError";

/**
 * Creates the user-facing error for a problem of a draft.
 * @param {import("@/domain/worksheets/draftRules").Problem} problem
 */
export function createProblemError({ code, field, index, limit }) {
  return createAppError(`worksheets.problems.${code}`, `worksheet ${field} is invalid: ${code}`, {
    values: { number: index + 1, limit: limit && formatCount(limit) },
  });
}
