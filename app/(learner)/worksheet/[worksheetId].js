import { useLocalSearchParams } from "expo-router";

import { WorksheetRunner } from "@/components/runner/WorksheetRunner";
import { RecordScreen } from "@/components/ui/RecordScreen";
import { useLearner, useServices } from "@/hooks/useApp";
import { useInitialQuery } from "@/hooks/useInitialQuery";

export default function WorksheetScreen() {
  const { worksheetId } = useLocalSearchParams();
  const { attempts } = useServices();
  const learner = useLearner();
  const query = useInitialQuery(() => attempts.openAttempt(learner.id, worksheetId), worksheetId);
  return (
    <RecordScreen query={query}>{(attempt) => <WorksheetRunner attempt={attempt} />}</RecordScreen>
  );
}
