import { useRouter } from "expo-router";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useLearner } from "@/hooks/useApp";
import { t } from "@/i18n";

/**
 * An empty state for `learner`, by default the open one, who also gets a link to the Worksheets tab.
 * `textScope` has `emptyTitle` and `emptyText`.
 */
export function NoAttempts({ learner, icon, accent, textScope }) {
  const router = useRouter();
  const openLearner = useLearner();
  const { id, name } = learner ?? openLearner;
  return (
    <EmptyState
      icon={icon}
      accent={accent}
      title={t(`${textScope}.emptyTitle`)}
      text={t(`${textScope}.emptyText`, { name })}
    >
      {id === openLearner.id && (
        <Button
          variant="primary"
          label={t("grading.gradebook.openWorksheets")}
          onPress={() => router.dismissTo("/worksheets")}
        />
      )}
    </EmptyState>
  );
}
