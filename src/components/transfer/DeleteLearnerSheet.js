import { useRouter } from "expo-router";
import { useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { matchesLearnerName } from "@/domain/learnerNames";
import { useAction } from "@/hooks/useAction";
import { useLearner, useServices, useStores, useToast } from "@/hooks/useApp";
import { t } from "@/i18n";

import { ExportRow } from "./ExportRow";
import { ExportStatus } from "./ExportStatus";

/** Deletes the open learner once their name is typed, and offers an export first. */
export function DeleteLearnerSheet({ learnerExport, onClose }) {
  const router = useRouter();
  const { transfer } = useServices();
  const { session } = useStores();
  const { showToast, showError } = useToast();
  const { id: learnerId, name } = useLearner();
  const [typedName, setTypedName] = useState("");
  const [errorText, setErrorText] = useState(null);

  const [deleteLearner, isDeleting] = useAction(
    async () => {
      if (learnerExport.isExporting) return;
      if (!matchesLearnerName(typedName, name)) {
        setErrorText(t("transfer.delete.mismatch", { name }));
        return;
      }
      const { eraseError } = await transfer.deleteLearner(learnerId);
      router.dismissTo("/");
      session.getState().closeLearner();
      if (eraseError) showError(eraseError);
      else showToast(t("transfer.delete.done", { name }));
    },
    () => setErrorText(t("transfer.errors.deleteFailed")),
  );

  function changeTypedName(text) {
    setTypedName(text);
    setErrorText(null);
  }

  const actions = (
    <>
      <Button label={t("common.cancel")} isDisabled={isDeleting} onPress={onClose} />
      <Button
        variant="primary"
        accent="danger"
        label={t("transfer.delete.confirm")}
        isBusy={isDeleting}
        isDisabled={learnerExport.isExporting}
        onPress={deleteLearner}
      />
    </>
  );
  return (
    <Sheet
      title={t("transfer.delete.confirmTitle", { name })}
      maxWidth={620}
      actions={actions}
      onClose={onClose}
    >
      <AppText>{t("transfer.delete.confirmText")}</AppText>
      <TextField
        label={t("transfer.delete.field")}
        value={typedName}
        error={errorText}
        autoCorrect={false}
        autoComplete="off"
        onChangeText={changeTypedName}
      />
      <ExportRow learnerExport={learnerExport} label={t("transfer.delete.exportFirst")} />
      <ExportStatus learnerExport={learnerExport} />
    </Sheet>
  );
}
