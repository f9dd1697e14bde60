import { useRouter } from "expo-router";
import { useState } from "react";

import { DeleteLearnerSheet } from "@/components/transfer/DeleteLearnerSheet";
import { ExportRow } from "@/components/transfer/ExportRow";
import { ExportStatus } from "@/components/transfer/ExportStatus";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { SectionCard } from "@/components/ui/Card";
import { SettingRow } from "@/components/ui/SettingRow";
import { useLearner } from "@/hooks/useApp";
import { useLearnerExport } from "@/hooks/useLearnerExport";
import { t } from "@/i18n";

export function TransferSection() {
  const router = useRouter();
  const { name } = useLearner();
  const learnerExport = useLearnerExport();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <>
      <SectionCard
        title={t("transfer.export.title", { name })}
        description={t("transfer.export.description", { name })}
      >
        <ExportRow
          learnerExport={learnerExport}
          variant="primary"
          label={t("transfer.export.action")}
        />
        {!isConfirmingDelete && <ExportStatus learnerExport={learnerExport} />}
        <Banner
          icon="lock-open-outline"
          title={t("transfer.export.notEncryptedTitle")}
          text={t("transfer.export.notEncrypted")}
        />
      </SectionCard>

      <SectionCard title={t("transfer.import.sectionTitle")}>
        <SettingRow
          title={t("transfer.import.rowTitle")}
          description={t("transfer.import.description")}
        >
          <Button
            icon="download-outline"
            label={t("transfer.import.title")}
            onPress={() => router.push("/import-learner")}
          />
        </SettingRow>
      </SectionCard>

      <SectionCard title={t("common.delete")}>
        <SettingRow
          title={t("transfer.delete.rowTitle", { name })}
          description={t("transfer.delete.description")}
        >
          <Button
            icon="trash-outline"
            accent="danger"
            label={t("transfer.delete.title")}
            onPress={() => setIsConfirmingDelete(true)}
          />
        </SettingRow>
      </SectionCard>

      {isConfirmingDelete && (
        <DeleteLearnerSheet
          learnerExport={learnerExport}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
