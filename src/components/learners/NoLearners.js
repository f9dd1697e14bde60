import { GatedButton } from "@/components/gate/GatedButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { t } from "@/i18n";

export function NoLearners() {
  return (
    <EmptyState
      icon="person-add"
      title={t("learners.picker.emptyTitle")}
      text={t("learners.picker.emptyText")}
    >
      <GatedButton variant="primary" icon="add" label={t("learners.add")} href="/add-learner" />
      <GatedButton
        icon="download-outline"
        label={t("transfer.import.title")}
        href="/import-learner"
      />
    </EmptyState>
  );
}
