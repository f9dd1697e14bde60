import { GradebookTable } from "@/components/grading/GradebookTable";
import { NoAttempts } from "@/components/grading/NoAttempts";
import { Button } from "@/components/ui/Button";
import { QueryResult } from "@/components/ui/QueryResult";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAction } from "@/hooks/useAction";
import { useLearner, useServices, useToast } from "@/hooks/useApp";
import { useQuery } from "@/hooks/useQuery";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";

export default function GradebookScreen() {
  const { grading } = useServices();
  const learner = useLearner();
  const { showError } = useToast();
  const { isNarrow } = useScreenSize();
  const query = useQuery(() => grading.getGradebook(learner.id), learner.id);
  const [printReport, isPrinting] = useAction(
    () => grading.printReport(learner),
    (error) => showError(error, "grading.gradebook.printFailed"),
  );

  const header = (
    <ScreenHeader icon="ribbon" title={t("grading.gradebook.title")} subtitle={learner.name}>
      {query.data?.rows.length > 0 && (
        <Button
          variant="primary"
          icon="print-outline"
          label={t("grading.gradebook.print")}
          isIconOnly={isNarrow}
          isBusy={isPrinting}
          onPress={printReport}
        />
      )}
    </ScreenHeader>
  );
  const renderGradebook = (gradebook) =>
    gradebook.rows.length > 0 ? (
      <GradebookTable gradebook={gradebook} />
    ) : (
      <NoAttempts icon="ribbon" accent="board" textScope="grading.gradebook" />
    );
  return (
    <Screen header={header}>
      <QueryResult query={query}>{renderGradebook}</QueryResult>
    </Screen>
  );
}
