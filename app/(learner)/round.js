import { RoundPlayer } from "@/components/practice/RoundPlayer";
import { RecordScreen } from "@/components/ui/RecordScreen";
import { useLearner, useServices } from "@/hooks/useApp";
import { useInitialQuery } from "@/hooks/useInitialQuery";

export default function RoundScreen() {
  const { practice } = useServices();
  const learner = useLearner();
  const query = useInitialQuery(() => practice.findUnfinishedRound(learner.id));
  return (
    <RecordScreen query={query}>{(round) => <RoundPlayer initialRound={round} />}</RecordScreen>
  );
}
