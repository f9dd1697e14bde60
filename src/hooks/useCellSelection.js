import { useState } from "react";

import { MAX_LABEL_LENGTH, findCell, isSamePosition, swapCells } from "@/domain/boards/grid";
import { mergeCells, splitCell } from "@/domain/boards/mergeAndSplit";
import { t } from "@/i18n";

import { useToast } from "./useApp";
import { useLatestCallback } from "./useLatestCallback";

/**
 * The selected position of a `useBoardDraft` draft. While `pendingAction` is "move" or "merge", the
 * next pressed position completes it.
 */
export function useCellSelection({ board, editBoard }) {
  const { showToast } = useToast();
  const [chosenPosition, setPosition] = useState({ row: 0, col: 0 });
  const [requestedAction, setPendingAction] = useState(null);
  // A resize or an undo may have removed the chosen position, or its cell.
  const position = {
    row: Math.min(chosenPosition.row, board.rows - 1),
    col: Math.min(chosenPosition.col, board.cols - 1),
  };
  const cell = findCell(board, position);
  const pendingAction = cell ? requestedAction : null;

  function applyOrExplain(editedBoard, translationKey) {
    if (editedBoard) editBoard(() => editedBoard);
    else showToast(t(translationKey, { maxLength: MAX_LABEL_LENGTH }), { tone: "error" });
  }

  const pressPosition = useLatestCallback((target) => {
    setPendingAction(null);
    if (isSamePosition(position, target)) return;
    if (pendingAction === "merge" && findCell(board, target)) {
      applyOrExplain(mergeCells(board, position, target), "boards.editor.mergeTooLong");
      return;
    }
    if (pendingAction === "move") editBoard((current) => swapCells(current, position, target));
    setPosition(target);
  });

  return {
    position,
    cell,
    pendingAction,
    setPendingAction,
    setPosition,
    pressPosition,
    splitSelectedCell: () =>
      applyOrExplain(splitCell(board, position), "boards.editor.splitTooWide"),
  };
}
