import { createAppError } from "@/utils/appError";

/**
 * Creates the user-facing error for a problem of a custom lesson or a prompt set.
 * @param {import("@/domain/lessons/customLesson").Problem} problem
 */
export function createProblemError(problem) {
  const { reason } = problem;
  return createAppError(`lessons.problems.${reason}`, `draft is invalid: ${reason}`, {
    values: problem,
  });
}
