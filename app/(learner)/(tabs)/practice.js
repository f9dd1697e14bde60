import { HomeHeader } from "@/components/home/HomeHeader";
import { RoundPicker } from "@/components/practice/RoundPicker";
import { QueryResult } from "@/components/ui/QueryResult";
import { Screen } from "@/components/ui/Screen";
import { useLearner, useServices } from "@/hooks/useApp";
import { useQuery } from "@/hooks/useQuery";

export default function PracticeScreen() {
  const { practice } = useServices();
  const learner = useLearner();
  const query = useQuery(async () => ({
    promptSets: await practice.listPromptSets(learner.id),
    unfinishedRound: await practice.findUnfinishedRound(learner.id),
  }));

  return (
    <Screen isTab header={<HomeHeader />}>
      <QueryResult query={query}>{(data) => <RoundPicker {...data} />}</QueryResult>
    </Screen>
  );
}
