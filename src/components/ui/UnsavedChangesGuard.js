import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";

import { useLatestCallback } from "@/hooks/useLatestCallback";
import { t } from "@/i18n";

import { ConfirmDialog } from "./ConfirmDialog";

/** Asks whether to discard unsaved changes. */
export function DiscardDialog({ onConfirm, onCancel }) {
  return (
    <ConfirmDialog
      isDestructive
      title={t("common.unsaved.title")}
      text={t("common.unsaved.text")}
      confirmLabel={t("common.unsaved.discard")}
      cancelLabel={t("common.unsaved.keepEditing")}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}

/** Asks before the screen closes, by any route, while `hasChanges` is true. */
export function UnsavedChangesGuard({ hasChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <DiscardDialog
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}

/**
 * Leaves an editor after a save, once the guard has seen that nothing is unsaved.
 * @param {Function} leave The navigation to run.
 * @returns {[boolean, Function]} `isLeaving`, which must clear `hasChanges`, and its trigger.
 */
export function useLeaveAfterSave(leave) {
  const [isLeaving, setIsLeaving] = useState(false);
  const leaveLatest = useLatestCallback(leave);
  useEffect(() => {
    if (isLeaving) leaveLatest();
  }, [isLeaving, leaveLatest]);
  return [isLeaving, () => setIsLeaving(true)];
}
