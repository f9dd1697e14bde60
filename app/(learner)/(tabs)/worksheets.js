import { HomeHeader } from "@/components/home/HomeHeader";
import { QueryResult } from "@/components/ui/QueryResult";
import { Screen } from "@/components/ui/Screen";
import { WorksheetList } from "@/components/worksheets/WorksheetList";
import { useLearner, useServices } from "@/hooks/useApp";
import { useQuery } from "@/hooks/useQuery";

export default function WorksheetsScreen() {
  const { worksheets } = useServices();
  const learner = useLearner();
  const query = useQuery(() => worksheets.listWorksheets(learner.id));

  return (
    <Screen isTab header={<HomeHeader />}>
      <QueryResult query={query}>
        {(summaries) => <WorksheetList worksheets={summaries} onRemove={query.reload} />}
      </QueryResult>
    </Screen>
  );
}
