import { useState } from "react";

import { CopyToLearnersSheet } from "@/components/learners/CopyToLearnersSheet";
import { Bar } from "@/components/ui/Bar";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { UnsavedChangesGuard, useLeaveAfterSave } from "@/components/ui/UnsavedChangesGuard";
import { useAction } from "@/hooks/useAction";
import { useLearner, useToast } from "@/hooks/useApp";
import { useGoBack } from "@/hooks/useGoBack";
import { t } from "@/i18n";

function EditorMenu({ hasChanges, onOpenSheet, onClose }) {
  const items = [
    {
      icon: "copy-outline",
      label: t("common.copyToLearners"),
      description: hasChanges ? t("lessons.editor.saveBeforeCopy") : undefined,
      isDisabled: hasChanges,
      onPress: () => onOpenSheet("copy"),
    },
    {
      icon: "trash-outline",
      accent: "danger",
      label: t("common.delete"),
      onPress: () => onOpenSheet("delete"),
    },
  ];
  return <MenuSheet title={t("common.more")} items={items} onClose={onClose} />;
}

/**
 * The frame of the lesson and prompt set editors: Save, Copy, Delete and the unsaved-changes guard.
 * @param {object} props
 * @param {"lessons" | "practice"} props.feature Selects the accent, the tab and the user text.
 * @param {string} [props.storedName] Undefined for a new item.
 * @param {() => boolean} props.validate Shows the form's problems, and returns whether it has none.
 * @param {object} [props.saveWarning] `ConfirmDialog` text to show before saving.
 */
export function EditorScreen(props) {
  const { feature, icon, storedName, hasChanges, validate, saveWarning, children } = props;
  const learner = useLearner();
  const { showToast, showSaveError } = useToast();
  const goBack = useGoBack(`/${feature}`);
  const [isLeaving, leaveEditor] = useLeaveAfterSave(goBack);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isNew = storedName === undefined;

  const [runAndLeave, isBusy] = useAction(async (action, toastKey) => {
    if (isLeaving) return;
    closeSheet();
    await action();
    showToast(t(`${feature}.editor.${toastKey}`));
    leaveEditor();
  }, showSaveError);
  const saveItem = () => runAndLeave(props.onSave, "saved");

  function requestSave() {
    if (!validate()) return;
    if (saveWarning) setOpenSheet("save");
    else saveItem();
  }

  const header = (
    <ScreenHeader
      icon={icon}
      accent={feature}
      title={t(`${feature}.editor.${isNew ? "newTitle" : "editTitle"}`)}
      subtitle={learner.name}
      onBack={goBack}
    >
      {!isNew && (
        <Button
          isIconOnly
          icon="ellipsis-horizontal"
          label={t("common.more")}
          onPress={() => setOpenSheet("menu")}
        />
      )}
    </ScreenHeader>
  );
  const footer = (
    <Bar edge="bottom" isActionBar>
      <Button label={t("common.cancel")} onPress={goBack} />
      <Button
        variant="primary"
        accent={feature}
        icon="checkmark"
        label={t("common.save")}
        isBusy={isBusy}
        onPress={requestSave}
      />
    </Bar>
  );

  return (
    <Screen header={header} footer={footer}>
      {children}
      <UnsavedChangesGuard hasChanges={hasChanges && !isLeaving} />
      {openSheet === "menu" && (
        <EditorMenu hasChanges={hasChanges} onOpenSheet={setOpenSheet} onClose={closeSheet} />
      )}
      {openSheet === "copy" && (
        <CopyToLearnersSheet
          kind={feature}
          name={storedName}
          onCopy={props.onCopy}
          onClose={closeSheet}
        />
      )}
      {openSheet === "save" && (
        <ConfirmDialog {...saveWarning} onConfirm={saveItem} onCancel={closeSheet} />
      )}
      {openSheet === "delete" && (
        <ConfirmDialog
          isDestructive
          title={t("lessons.editor.deleteTitle", { name: storedName })}
          text={t(`${feature}.editor.deleteText`)}
          confirmLabel={t("common.delete")}
          onConfirm={() => runAndLeave(props.onDelete, "deleted")}
          onCancel={closeSheet}
        />
      )}
    </Screen>
  );
}
