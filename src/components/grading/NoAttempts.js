import { useRouter } from "expo-router";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useLearner } from "@/hooks/useApp";
import { t } from "@/i18n";

/** An empty state that leads to the Worksheets tab. `textScope` has `emptyTitle` and `emptyText`. */
export function NoAttempts({ icon, accent, textScope }) {
  const router = useRouter();
  const { name } = useLearner();
  return (
    <EmptyState
      icon={icon}
      accent={accent}
      title={t(`${textScope}.emptyTitle`)}
      text={t(`${textScope}.emptyText`, { name })}
    >
      <Button
        variant="primary"
        label={t("grading.gradebook.openWorksheets")}
        onPress={() => router.dismissTo("/worksheets")}
      />
    </EmptyState>
  );
}
