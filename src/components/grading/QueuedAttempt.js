import { Button } from "@/components/ui/Button";
import { QueryResult } from "@/components/ui/QueryResult";
import { MissingItem } from "@/components/ui/RecordScreen";
import { useAttemptMarking } from "@/hooks/useAttemptMarking";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";

import { AttemptMarker } from "./AttemptMarker";

/** Marks one attempt of the queue. `onContinue` opens the next, or without `hasNext` ends marking. */
export function QueuedAttempt({ attemptId, hasNext, onChange, onContinue }) {
  const { isNarrow } = useScreenSize();
  const { query, actions } = useAttemptMarking(attemptId, onChange);
  const fullLabel = t(hasNext ? "grading.marking.nextAttempt" : "common.done");

  function renderAttempt(attempt) {
    if (!attempt) return <MissingItem />;
    const isSettled = attempt.state === "marked" || attempt.voidedAt;
    const nextButton = (
      <Button
        variant={isSettled ? "primary" : "secondary"}
        icon={hasNext ? "arrow-forward" : "checkmark"}
        label={fullLabel}
        isIconOnly={isNarrow}
        onPress={onContinue}
      />
    );
    return (
      <AttemptMarker key={attempt.id} attempt={attempt} actions={actions} nextButton={nextButton} />
    );
  }

  return <QueryResult query={query}>{renderAttempt}</QueryResult>;
}
