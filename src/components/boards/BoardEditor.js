import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { UnsavedChangesGuard, useLeaveAfterSave } from "@/components/ui/UnsavedChangesGuard";
import { findUnlabeledCell, normalizeGrid } from "@/domain/boards/grid";
import { createCustomLayout } from "@/domain/layouts";
import { useAction } from "@/hooks/useAction";
import { useLearner, useServices, useStores, useToast } from "@/hooks/useApp";
import { useBoardDraft } from "@/hooks/useBoardDraft";
import { useCellSelection } from "@/hooks/useCellSelection";
import { useGoBack } from "@/hooks/useGoBack";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";

import { BoardMenu } from "./BoardMenu";
import { BoardNameSheet } from "./BoardNameSheet";
import { EditorPanes } from "./EditorPanes";
import { PrintPreviewSheet } from "./PrintPreviewSheet";

/**
 * The Board Builder.
 * @param {object} props The fields of a BoardReview, and:
 * @param {"stored" | "new" | "review"} props.origin A review is unsaved work even before an edit.
 */
export function BoardEditor({ board: initialBoard, notices = [], sourcePhotoPath, origin }) {
  const { boards } = useServices();
  const { session } = useStores();
  const learner = useLearner();
  const { showToast } = useToast();
  const { isNarrow } = useScreenSize();
  const draft = useBoardDraft(initialBoard, sourcePhotoPath);
  const selection = useCellSelection(draft);
  const [isLeaving, leaveEditor] = useLeaveAfterSave(useGoBack("/boards"));
  const [openSheet, setOpenSheet] = useState(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const { board } = draft;
  const closeSheet = () => setOpenSheet(null);
  const hasChanges = draft.isEdited || (origin === "review" && board.cells.length > 0);

  async function saveBoard(name) {
    const storedBoard = await boards.saveBoard(learner.id, { ...board, name });
    await session.getState().reloadLayouts();
    showToast(t("boards.editor.saved", { name: storedBoard.name }));
    leaveEditor();
  }

  const [requestSave, isSaving] = useAction(async () => {
    const unlabeledCell = findUnlabeledCell(board);
    if (unlabeledCell) {
      setShowsErrors(true);
      selection.setPosition(unlabeledCell);
      showToast(t("boards.editor.unlabeledCell"), { tone: "info" });
    } else if (normalizeGrid(board).cells.length === 0) {
      showToast(t("boards.editor.noCells"), { tone: "info" });
    } else if (board.name === "") {
      setOpenSheet("name");
    } else {
      await saveBoard(board.name);
    }
  });

  const subtitleKey = origin === "review" ? "boards.editor.reviewSubtitle" : "boards.builder";
  const header = (
    <ScreenHeader
      icon="keypad"
      title={board.name || t("boards.untitled")}
      subtitle={`${learner.name} · ${t(subtitleKey)}`}
    >
      <Button
        isIconOnly={isNarrow}
        icon="print-outline"
        label={t("boards.print.action")}
        onPress={() => setOpenSheet("print")}
      />
      <BoardMenu
        board={board}
        label={t("common.more")}
        isUnsaved={origin !== "stored" || hasChanges}
        onRename={(name) => draft.editBoard((current) => ({ ...current, name }))}
        onDeleted={leaveEditor}
      />
      <Button
        variant="primary"
        icon={isNarrow ? undefined : "checkmark"}
        label={t("common.save")}
        isBusy={isSaving}
        onPress={requestSave}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <EditorPanes
        draft={draft}
        selection={selection}
        notices={notices}
        sourcePhotoPath={sourcePhotoPath}
        showsErrors={showsErrors}
      />
      {openSheet === "print" && (
        <PrintPreviewSheet layout={createCustomLayout(board, board.cells)} onClose={closeSheet} />
      )}
      {openSheet === "name" && (
        <BoardNameSheet
          initialName=""
          confirmLabel={t("boards.name.confirm")}
          onSubmit={saveBoard}
          onClose={closeSheet}
        />
      )}
      <UnsavedChangesGuard hasChanges={hasChanges && !isLeaving} />
    </Screen>
  );
}
