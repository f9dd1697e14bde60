import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { MAX_BOARD_NAME_LENGTH, normalizeLabel } from "@/domain/boards/grid";
import { useAction } from "@/hooks/useAction";
import { t } from "@/i18n";
import { getErrorText } from "@/i18n/errorText";

/** Asks for a board's name. It stays open, with the error, if `onSubmit(name)` rejects. */
export function BoardNameSheet({ initialName, confirmLabel, onSubmit, onClose }) {
  const [name, setName] = useState(initialName);
  const [errorText, setErrorText] = useState(null);

  const [submitName, isSubmitting] = useAction(
    async () => {
      const normalizedName = normalizeLabel(name);
      if (normalizedName === "") return setErrorText(t("boards.name.missing"));
      await onSubmit(normalizedName);
      onClose();
    },
    (error) => setErrorText(getErrorText(error, "common.errors.saveFailed")),
  );

  const actions = (
    <>
      <Button label={t("common.cancel")} onPress={onClose} />
      <Button variant="primary" label={confirmLabel} isBusy={isSubmitting} onPress={submitName} />
    </>
  );
  return (
    <Sheet title={t("boards.name.title")} actions={actions} onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t("boards.name.label")}
        placeholder={t("boards.name.placeholder")}
        value={name}
        maxLength={MAX_BOARD_NAME_LENGTH}
        error={errorText}
        returnKeyType="done"
        onChangeText={(text) => {
          setName(text);
          setErrorText(null);
        }}
        onSubmitEditing={() => submitName()}
      />
    </Sheet>
  );
}
