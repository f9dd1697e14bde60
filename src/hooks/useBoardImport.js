import { useEffect, useRef, useState } from "react";

import { useAction } from "./useAction";
import { useServices } from "./useApp";
import { useOpenBoardReview } from "./useOpenBoardReview";

/**
 * Chooses an Open Board Format file and opens its boards for review. A file of one board opens at
 * once. `progress` is 0-1 while a board's pictures are converted, and otherwise null.
 */
export function useBoardImport() {
  const { boards } = useServices();
  const openReview = useOpenBoardReview();
  const [boardFile, setBoardFile] = useState(null);
  const [boardIdsByIndex, setBoardIdsByIndex] = useState({});
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function startOperation() {
    setError(null);
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  async function prepareBoard(file, index, signal) {
    setProgress(0);
    try {
      return await boards.prepareImportedBoard(file, index, { signal, onProgress: setProgress });
    } finally {
      setProgress(null);
    }
  }

  const [chooseFile, isReading] = useAction(async () => {
    const signal = startOperation();
    const file = await boards.pickBoardFile();
    if (!file || signal.aborted) return;
    if (file.boards.length + file.unreadableCount > 1) {
      setBoardIdsByIndex({});
      setBoardFile(file);
      return;
    }
    const review = await prepareBoard(file, 0, signal);
    if (review) openReview(review, "replace");
  }, setError);

  const [openBoard] = useAction(async (index) => {
    const review = await prepareBoard(boardFile, index, startOperation());
    if (!review) return;
    setBoardIdsByIndex({ ...boardIdsByIndex, [index]: review.board.id });
    openReview(review);
  }, setError);

  const cancelImport = () => controllerRef.current?.abort();
  return {
    boardFile,
    boardIdsByIndex,
    progress,
    error,
    isReading,
    chooseFile,
    openBoard,
    cancelImport,
  };
}
