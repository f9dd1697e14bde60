import { useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { isBlankAnswer } from "@/domain/grading/scoring";
import { formatMessage } from "@/domain/message";
import { useAction } from "@/hooks/useAction";
import { useSettings } from "@/hooks/useApp";
import { t } from "@/i18n";
import { getErrorText } from "@/i18n/errorText";

/** Edits the comment on question `number`. Only Cancel discards it; the system's Back saves. */
export function CommentSheet({ answer, number, onSave, onClose }) {
  const settings = useSettings();
  const [comment, setComment] = useState(answer.comment ?? "");
  const [error, setError] = useState(null);
  const [saveComment, isSaving] = useAction(async () => {
    await onSave(comment);
    onClose();
  }, setError);

  const actions = (
    <>
      <Button label={t("common.cancel")} onPress={onClose} />
      <Button variant="primary" label={t("common.save")} isBusy={isSaving} onPress={saveComment} />
    </>
  );
  return (
    <Sheet
      title={t("grading.marking.commentOn", { number })}
      onClose={saveComment}
      actions={actions}
    >
      <AppText variant="secondary" numberOfLines={2}>
        {answer.prompt}
      </AppText>
      <AppText variant="strong" numberOfLines={2}>
        {isBlankAnswer(answer) ? t("grading.marking.blank") : formatMessage(answer.text, settings)}
      </AppText>
      <TextField
        autoFocus
        label={t("grading.marking.comment")}
        hint={t("grading.marking.commentHint")}
        error={error && getErrorText(error, "common.errors.saveFailed")}
        rowCount={3}
        value={comment}
        onChangeText={setComment}
      />
    </Sheet>
  );
}
