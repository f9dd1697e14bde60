import { t } from "@/i18n";

/** Returns the user text of an editor's `problem`, or undefined if there is none. */
export function getProblemText(problem) {
  return problem && t(`lessons.problems.${problem.reason}`, problem);
}
