import { useLocalSearchParams } from "expo-router";

import { AttemptList } from "@/components/grading/AttemptList";
import { ScoreChart } from "@/components/grading/ScoreChart";
import { RecordScreen } from "@/components/ui/RecordScreen";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { summarizeGradebook } from "@/domain/grading/gradebook";
import { useServices } from "@/hooks/useApp";
import { useQuery } from "@/hooks/useQuery";
import { useRouteLearner } from "@/hooks/useRouteLearner";
import { t } from "@/i18n";
import { formatAdultHelp, formatAttemptDay, formatAttemptNumber } from "@/i18n/attemptText";

function describeAttempt(attempt) {
  const { adultHelp } = attempt;
  const help = adultHelp && t("grading.history.help", { help: formatAdultHelp(adultHelp) });
  return { title: formatAttemptNumber(attempt), details: [formatAttemptDay(attempt), help] };
}

function AttemptHistory({ learner }) {
  const { historyId } = useLocalSearchParams();
  const { grading } = useServices();
  const query = useQuery(async () => {
    const attempts = await grading.listHistory(learner.id, historyId);
    return attempts.length > 0 ? attempts : null;
  }, historyId);

  function renderHistory(attempts) {
    const { markedAttempts } = summarizeGradebook(attempts);
    const subtitle = `${learner.name} · ${t("grading.history.title")}`;
    return (
      <Screen header={<ScreenHeader icon="ribbon" title={attempts[0].title} subtitle={subtitle} />}>
        <AttemptList
          attempts={attempts}
          describeAttempt={describeAttempt}
          header={markedAttempts.length > 1 ? <ScoreChart markedAttempts={markedAttempts} /> : null}
        />
      </Screen>
    );
  }

  return <RecordScreen query={query}>{renderHistory}</RecordScreen>;
}

export default function AttemptHistoryScreen() {
  const query = useRouteLearner();
  return (
    <RecordScreen query={query}>{(learner) => <AttemptHistory learner={learner} />}</RecordScreen>
  );
}
