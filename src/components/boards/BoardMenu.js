import { useState } from "react";

import { CopyToLearnersSheet } from "@/components/learners/CopyToLearnersSheet";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { createCustomLayout } from "@/domain/layouts";
import { useLearner, useServices } from "@/hooks/useApp";
import { useStoredBoardActions } from "@/hooks/useStoredBoardActions";
import { t } from "@/i18n";

import { BoardNameSheet } from "./BoardNameSheet";
import { getLayoutName } from "./boardText";

/**
 * The "more" button of a board, with its menu and the sheets that the menu opens.
 * @param {object} props
 * @param {boolean} [props.isUnsaved] Disables the actions that work on the stored board.
 * @param {(name: string) => *} props.onRename
 * @param {Function} [props.onDuplicated]
 * @param {Function} props.onDeleted
 */
export function BoardMenu({ board, label, isUnsaved, onRename, onDuplicated, onDeleted }) {
  const { boards } = useServices();
  const learner = useLearner();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const actions = useStoredBoardActions(board, { onDuplicated, onDeleted });
  const name = getLayoutName(createCustomLayout(board, board.cells));

  const storedBoardItems = [
    {
      icon: "grid-outline",
      label: t("boards.actions.use", { name: learner.name }),
      onPress: actions.selectBoard,
    },
    { icon: "copy-outline", label: t("boards.actions.duplicate"), onPress: actions.duplicateBoard },
    {
      icon: "people-outline",
      label: t("common.copyToLearners"),
      onPress: () => setOpenSheet("copy"),
    },
    {
      icon: "share-outline",
      label: t("boards.actions.export"),
      onPress: () => setOpenSheet("export"),
    },
    {
      icon: "trash-outline",
      label: t("common.delete"),
      accent: "danger",
      onPress: () => setOpenSheet("delete"),
    },
  ];
  const items = [
    {
      icon: "create-outline",
      label: t("boards.actions.rename"),
      onPress: () => setOpenSheet("rename"),
    },
    ...storedBoardItems.map((item) => ({ ...item, isDisabled: isUnsaved })),
  ];

  return (
    <>
      <Button
        isIconOnly
        icon="ellipsis-horizontal"
        label={label}
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" && (
        <MenuSheet title={name} items={items} onClose={closeSheet}>
          {isUnsaved && <AppText variant="secondary">{t("boards.actions.saveFirst")}</AppText>}
        </MenuSheet>
      )}
      {openSheet === "rename" && (
        <BoardNameSheet
          initialName={board.name}
          confirmLabel={t("boards.actions.rename")}
          onSubmit={onRename}
          onClose={closeSheet}
        />
      )}
      {openSheet === "copy" && (
        <CopyToLearnersSheet
          kind="boards"
          name={name}
          onCopy={(learnerIds) => boards.copyBoard(board, learnerIds)}
          onClose={closeSheet}
        />
      )}
      {/* iOS closes a share sheet with the dialog below it, so this one stays open until then. */}
      {openSheet === "export" && (
        <ConfirmDialog
          title={t("boards.actions.export")}
          text={t("boards.actions.exportText")}
          confirmLabel={t("boards.actions.exportConfirm")}
          isBusy={actions.isExporting}
          onConfirm={() => actions.exportBoard().then(closeSheet)}
          onCancel={closeSheet}
        />
      )}
      {openSheet === "delete" && (
        <ConfirmDialog
          isDestructive
          title={t("boards.actions.deleteTitle", { name })}
          text={t("boards.actions.deleteText")}
          confirmLabel={t("common.delete")}
          onConfirm={() => {
            closeSheet();
            actions.deleteBoard();
          }}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
