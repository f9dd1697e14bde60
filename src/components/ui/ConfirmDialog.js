import { t } from "@/i18n";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

/** Asks one question. It is open for as long as it is mounted. */
export function ConfirmDialog(props) {
  const { title, text, confirmLabel, cancelLabel, isDestructive, isBusy } = props;
  const { onConfirm, onCancel } = props;
  const actions = (
    <>
      <Button label={cancelLabel ?? t("common.cancel")} onPress={onCancel} />
      <Button
        variant="primary"
        accent={isDestructive ? "danger" : "board"}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={onCancel} actions={actions}>
      <AppText>{text}</AppText>
    </Sheet>
  );
}
