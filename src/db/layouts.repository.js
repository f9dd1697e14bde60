import { createCustomLayout } from "@/domain/layouts";

import { findBoard } from "./boards.repository";

export function listBoardNames(executor, learnerId) {
  return executor.getAll(
    "SELECT id, name FROM boards WHERE learnerId = ? ORDER BY name COLLATE NOCASE",
    [learnerId],
  );
}

/** Returns the layout of one of the learner's boards, or null if it does not exist. */
export async function findCustomLayout(executor, learnerId, boardId) {
  const board = await findBoard(executor, learnerId, boardId);
  return board && createCustomLayout(board, board.cells);
}
