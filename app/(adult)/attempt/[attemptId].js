import { useLocalSearchParams } from "expo-router";

import { AttemptMarker } from "@/components/grading/AttemptMarker";
import { RecordScreen } from "@/components/ui/RecordScreen";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAttemptMarking } from "@/hooks/useAttemptMarking";
import { formatAttemptDay, formatAttemptNumber } from "@/i18n/attemptText";

export default function AttemptScreen() {
  const { attemptId } = useLocalSearchParams();
  const { query, actions } = useAttemptMarking(attemptId);

  function renderAttempt(attempt) {
    const details = [attempt.learnerName, formatAttemptNumber(attempt), formatAttemptDay(attempt)];
    const header = (
      <ScreenHeader
        icon="create"
        accent="worksheets"
        title={attempt.title}
        subtitle={details.join(" · ")}
      />
    );
    return (
      <Screen header={header}>
        <AttemptMarker key={attempt.id} attempt={attempt} actions={actions} />
      </Screen>
    );
  }

  return <RecordScreen query={query}>{renderAttempt}</RecordScreen>;
}
