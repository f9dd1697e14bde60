import { useRouter } from "expo-router";
import { useState } from "react";

import { CopyToLearnersSheet } from "@/components/learners/CopyToLearnersSheet";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useAction } from "@/hooks/useAction";
import { useLearner, useServices, useToast } from "@/hooks/useApp";
import { t } from "@/i18n";

function RemoveDialog({ worksheet, onRemove, onClose }) {
  const { worksheets } = useServices();
  const { showToast, showError } = useToast();
  const { name } = useLearner();
  const isUnfinished = worksheet.attemptState === "in_progress";

  const [removeWorksheet, isRemoving] = useAction(
    async () => {
      await worksheets.removeWorksheet(worksheet.id);
      onClose();
      showToast(t("worksheets.remove.done"), { tone: "info" });
      await onRemove();
    },
    (error) => {
      onClose();
      showError(error);
    },
  );

  return (
    <ConfirmDialog
      isDestructive
      title={t("worksheets.remove.title", { title: worksheet.title })}
      text={t(`worksheets.remove.${isUnfinished ? "unfinishedText" : "text"}`, { name })}
      confirmLabel={t("worksheets.remove.confirm")}
      isBusy={isRemoving}
      onConfirm={removeWorksheet}
      onCancel={onClose}
    />
  );
}

/** The adult's menu for one worksheet, and the sheets that follow from it. */
export function ManageWorksheet({ worksheet, onRemove, onClose }) {
  const router = useRouter();
  const { worksheets } = useServices();
  const learner = useLearner();
  const [sheetName, setSheetName] = useState("menu");

  function openEditor() {
    onClose();
    router.push(`/edit-worksheet/${worksheet.id}`);
  }

  if (sheetName === "remove") {
    return <RemoveDialog worksheet={worksheet} onRemove={onRemove} onClose={onClose} />;
  }
  if (sheetName === "copy") {
    return (
      <CopyToLearnersSheet
        kind="worksheets"
        name={worksheet.title}
        onCopy={(learnerIds) => worksheets.copyWorksheet(learner.id, worksheet.id, learnerIds)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={worksheet.title} onClose={onClose}>
      <ListRow icon="create-outline" label={t("common.edit")} onPress={openEditor} />
      <ListRow
        icon="people-outline"
        label={t("common.copyToLearners")}
        onPress={() => setSheetName("copy")}
      />
      <ListRow
        icon="trash-outline"
        accent="danger"
        label={t("worksheets.remove.action")}
        onPress={() => setSheetName("remove")}
      />
    </Sheet>
  );
}
