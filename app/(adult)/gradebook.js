import { useRouter } from "expo-router";
import { useState } from "react";

import { GradebookTable } from "@/components/grading/GradebookTable";
import { NoAttempts } from "@/components/grading/NoAttempts";
import { LearnerMenu } from "@/components/learners/LearnerMenu";
import { Button } from "@/components/ui/Button";
import { QueryResult } from "@/components/ui/QueryResult";
import { RecordScreen } from "@/components/ui/RecordScreen";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAction } from "@/hooks/useAction";
import { useServices, useToast } from "@/hooks/useApp";
import { useQuery } from "@/hooks/useQuery";
import { useRouteLearner } from "@/hooks/useRouteLearner";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";

function Gradebook({ learner }) {
  const router = useRouter();
  const { grading } = useServices();
  const { showError } = useToast();
  const { isNarrow } = useScreenSize();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const query = useQuery(() => grading.getGradebook(learner.id), learner.id);
  const [printReport, isPrinting] = useAction(
    () => grading.printReport(learner),
    (error) => showError(error, "grading.gradebook.printFailed"),
  );

  const header = (
    <ScreenHeader icon="ribbon" title={t("grading.gradebook.title")} subtitle={learner.name}>
      <Button
        icon="people-outline"
        label={t("grading.gradebook.otherLearners")}
        isIconOnly={isNarrow}
        onPress={() => setIsMenuOpen(true)}
      />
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
      <GradebookTable gradebook={gradebook} learnerId={learner.id} />
    ) : (
      <NoAttempts learner={learner} icon="ribbon" accent="board" textScope="grading.gradebook" />
    );
  return (
    <Screen header={header}>
      <QueryResult query={query}>{renderGradebook}</QueryResult>
      {isMenuOpen && (
        <LearnerMenu
          title={t("grading.gradebook.chooseLearner")}
          selectedId={learner.id}
          onSelect={(learnerId) => router.setParams({ learnerId })}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

export default function GradebookScreen() {
  const query = useRouteLearner();
  return <RecordScreen query={query}>{(learner) => <Gradebook learner={learner} />}</RecordScreen>;
}
