import { useState } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { DiscardDialog } from "@/components/ui/UnsavedChangesGuard";
import { useAction } from "@/hooks/useAction";
import { useStores } from "@/hooks/useApp";
import { t } from "@/i18n";
import { getErrorText } from "@/i18n/errorText";

import { ListenButton } from "./ListenButton";

/** Edits `entry`, which is new if it has no `id`. */
export function PronunciationEditor({ entry, onClose }) {
  const { saveEntry } = useStores().pronunciations.getState();
  const [draft, setDraft] = useState(entry);
  const [error, setError] = useState(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [saveDraft, isSaving] = useAction(() => saveEntry(draft).then(onClose), setError);

  const hasChanges = draft.word !== entry.word || draft.spokenAs !== entry.spokenAs;
  const requestClose = () => (hasChanges ? setIsConfirmingDiscard(true) : onClose());
  const errorText = error && getErrorText(error, "common.errors.saveFailed");
  const invalidField = error?.values?.field;

  const getFieldProps = (field) => ({
    label: t(`voices.pronunciations.${field}`),
    hint: t(`voices.pronunciations.${field}Hint`),
    error: invalidField === field ? errorText : null,
    value: draft[field],
    autoCorrect: false,
    onChangeText(text) {
      setDraft((current) => ({ ...current, [field]: text }));
      setError(null);
    },
  });

  if (isConfirmingDiscard) {
    return <DiscardDialog onConfirm={onClose} onCancel={() => setIsConfirmingDiscard(false)} />;
  }

  const title = t(entry.id ? "voices.pronunciations.editTitle" : "voices.pronunciations.add");
  const actions = (
    <>
      <ListenButton
        isVerbatim
        messageId="pronunciation-draft"
        text={draft.spokenAs.trim() || draft.word}
        isDisabled={`${draft.word}${draft.spokenAs}`.trim() === ""}
      />
      <Button label={t("common.cancel")} onPress={requestClose} />
      <Button variant="primary" label={t("common.save")} isBusy={isSaving} onPress={saveDraft} />
    </>
  );
  return (
    <Sheet title={title} actions={actions} onClose={requestClose}>
      <TextField {...getFieldProps("word")} autoFocus={!entry.id} />
      <TextField {...getFieldProps("spokenAs")} autoCapitalize="none" onSubmitEditing={saveDraft} />
      {error && !invalidField && <Banner accent="danger" text={errorText} />}
    </Sheet>
  );
}
