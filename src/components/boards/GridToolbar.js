import { useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Column, Row } from "@/components/ui/Flex";
import { Stepper } from "@/components/ui/Stepper";
import { MAX_GRID_SIZE, MIN_GRID_SIZE, listCellsOutside, resizeGrid } from "@/domain/boards/grid";
import { t } from "@/i18n";

import { formatLabelList } from "./boardText";

function SizeSteppers({ draft, isCompact }) {
  const { board, editBoard } = draft;
  const [unconfirmedSize, setUnconfirmedSize] = useState(null);
  const removedCells = unconfirmedSize ? listCellsOutside(board, unconfirmedSize) : [];
  const Group = isCompact ? Column : Row;

  function applySize(size) {
    setUnconfirmedSize(null);
    editBoard((current) => resizeGrid(current, size));
  }

  function requestSize(field, value) {
    const size = { rows: board.rows, cols: board.cols, [field]: value };
    if (listCellsOutside(board, size).length > 0) setUnconfirmedSize(size);
    else applySize(size);
  }

  return (
    <Row wraps fills gap={isCompact ? "sm" : "xl"}>
      {["rows", "cols"].map((field) => (
        <Group key={field} gap={isCompact ? "xs" : "md"}>
          <AppText variant="secondary">{t(`boards.editor.${field}`)}</AppText>
          <Stepper
            label={t(`boards.editor.${field}`)}
            value={board[field]}
            min={MIN_GRID_SIZE}
            max={MAX_GRID_SIZE}
            onChange={(value) => requestSize(field, value)}
          />
        </Group>
      ))}
      {unconfirmedSize && (
        <ConfirmDialog
          isDestructive
          title={t("boards.editor.shrinkTitle", { count: removedCells.length })}
          text={t("boards.editor.shrinkText", {
            labels: formatLabelList(removedCells.map((cell) => cell.label)),
          })}
          confirmLabel={t("boards.editor.shrinkConfirm")}
          onConfirm={() => applySize(unconfirmedSize)}
          onCancel={() => setUnconfirmedSize(null)}
        />
      )}
    </Row>
  );
}

/** The grid's size and Undo or, during a move or a merge, what to tap next. */
export function GridToolbar({ draft, selection, isCompact }) {
  const { pendingAction, setPendingAction, cell } = selection;
  if (pendingAction) {
    return (
      <Banner
        accent="board"
        icon="hand-left-outline"
        text={t(`boards.editor.${pendingAction}Hint`, { label: cell.label })}
        action={{ label: t("common.cancel"), onPress: () => setPendingAction(null) }}
      />
    );
  }
  return (
    <Row gap="xs" style={styles.toolbar}>
      <SizeSteppers draft={draft} isCompact={isCompact} />
      <Button
        isIconOnly
        icon="arrow-undo-outline"
        label={t("common.undo")}
        isDisabled={!draft.canUndo}
        onPress={draft.undoEdit}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { alignItems: "flex-end" },
});
