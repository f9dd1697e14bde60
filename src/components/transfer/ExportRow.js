import { Button } from "@/components/ui/Button";
import { SettingRow } from "@/components/ui/SettingRow";
import { useLearner } from "@/hooks/useApp";
import { t } from "@/i18n";
import { formatRelativeDay, formatTimeOfDay } from "@/i18n/dates";

function describeLastExport(lastExportedAt) {
  if (!lastExportedAt) {
    return { title: t("transfer.export.never"), description: t("transfer.export.neverHint") };
  }
  const values = { day: formatRelativeDay(lastExportedAt), time: formatTimeOfDay(lastExportedAt) };
  return { title: t("transfer.export.last", values), description: t("transfer.export.lastHint") };
}

/** When the open learner was last exported, and the button that exports them. */
export function ExportRow({ learnerExport, label, variant }) {
  const { lastExportedAt } = useLearner();
  return (
    <SettingRow {...describeLastExport(lastExportedAt)}>
      <Button
        variant={variant}
        icon="share-outline"
        label={label}
        isBusy={learnerExport.isExporting}
        onPress={learnerExport.exportLearner}
      />
    </SettingRow>
  );
}
