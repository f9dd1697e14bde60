import { AttemptList } from "@/components/grading/AttemptList";
import { NoAttempts } from "@/components/grading/NoAttempts";
import { QueryResult } from "@/components/ui/QueryResult";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useLearner, useServices } from "@/hooks/useApp";
import { useQuery } from "@/hooks/useQuery";
import { t } from "@/i18n";
import { formatAttemptDay, formatAttemptNumber } from "@/i18n/attemptText";

function describeAttempt(attempt) {
  const removedNote = attempt.worksheetId === null && t("grading.removed");
  return {
    title: attempt.title,
    details: [formatAttemptDay(attempt), formatAttemptNumber(attempt), removedNote],
  };
}

function renderAttempts(attempts) {
  if (attempts.length === 0) {
    return <NoAttempts icon="reader" accent="practice" textScope="grading.practiceAnswers" />;
  }
  return <AttemptList attempts={attempts} describeAttempt={describeAttempt} />;
}

export default function PracticeAnswersScreen() {
  const { grading } = useServices();
  const learner = useLearner();
  const query = useQuery(() => grading.listPracticeAttempts(learner.id), learner.id);
  const header = (
    <ScreenHeader
      icon="reader"
      accent="practice"
      title={t("grading.practiceAnswers.title")}
      subtitle={learner.name}
    />
  );
  return (
    <Screen header={header}>
      <QueryResult query={query}>{renderAttempts}</QueryResult>
    </Screen>
  );
}
