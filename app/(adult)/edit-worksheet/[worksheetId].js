import { useLocalSearchParams } from "expo-router";

import { RecordScreen } from "@/components/ui/RecordScreen";
import { WorksheetReview } from "@/components/worksheets/WorksheetReview";
import { createDraft } from "@/domain/worksheets/draft";
import { useLearner, useServices } from "@/hooks/useApp";
import { useInitialQuery } from "@/hooks/useInitialQuery";

export default function EditWorksheetScreen() {
  const { worksheetId } = useLocalSearchParams();
  const { worksheets } = useServices();
  const learner = useLearner();
  const query = useInitialQuery(
    () => worksheets.findWorksheet(learner.id, worksheetId),
    worksheetId,
  );

  return (
    <RecordScreen query={query}>
      {(worksheet) => (
        <WorksheetReview
          isStored
          initialDraft={createDraft(worksheet)}
          onSave={(draft) => worksheets.updateWorksheet(learner.id, worksheetId, draft)}
        />
      )}
    </RecordScreen>
  );
}
