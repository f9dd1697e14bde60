import { useEffect, useRef, useState } from "react";

import { createEditHistory, recordEdit, undoEdit } from "@/domain/boards/editHistory";
import { listPhotoPaths } from "@/domain/boards/grid";

import { useServices, useToast } from "./useApp";

/** Undo can bring back any photo that the draft has held, so they are deleted only on unmount. */
function useDraftPhotoCleanup(board, sourcePhotoPath) {
  const { photos } = useServices();
  const { showError } = useToast();
  const pathsRef = useRef(new Set(sourcePhotoPath ? [sourcePhotoPath] : []));

  useEffect(() => {
    listPhotoPaths(board).forEach((path) => pathsRef.current.add(path));
  }, [board]);

  useEffect(() => {
    const paths = pathsRef.current;
    return () => {
      photos.deleteUnreferencedPhotos([...paths]).catch(showError);
    };
  }, [photos, showError]);
}

/** The board in the editor, with undo. `editBoard(change, groupKey)` applies `change(board)`. */
export function useBoardDraft(initialBoard, sourcePhotoPath) {
  const [history, setHistory] = useState(() => createEditHistory(initialBoard));
  const [originalBoard] = useState(initialBoard);
  const board = history.present;
  useDraftPhotoCleanup(board, sourcePhotoPath);

  return {
    board,
    isEdited: board !== originalBoard,
    canUndo: history.past.length > 0,
    undoEdit: () => setHistory(undoEdit),
    editBoard: (change, groupKey) =>
      setHistory((current) => recordEdit(current, change(current.present), groupKey)),
  };
}
