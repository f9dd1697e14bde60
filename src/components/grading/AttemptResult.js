import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { getAttemptStatus } from "@/domain/grading/scoring";
import { formatAttemptResult } from "@/i18n/attemptText";

const BADGE_ACCENTS = {
  submitted: "warning",
  practice: "practice",
  in_progress: "settings",
  voided: "settings",
};

/** The score of a marked attempt, or a badge with its status. */
export function AttemptResult({ attempt }) {
  const label = formatAttemptResult(attempt);
  const accent = BADGE_ACCENTS[getAttemptStatus(attempt)];
  if (accent) return <Badge label={label} accent={accent} />;
  return <AppText variant="heading">{label}</AppText>;
}
