import { createCustomLayout } from "@/domain/layouts";

export function listBoardNames(executor, learnerId) {
  return executor.getAll(
    "SELECT id, name FROM boards WHERE learnerId = ? ORDER BY name COLLATE NOCASE",
    [learnerId],
  );
}

/** Returns the layout of one of the learner's boards, or null if it does not exist. */
export async function findCustomLayout(executor, learnerId, boardId) {
  const board = await executor.getFirst("SELECT * FROM boards WHERE id = ? AND learnerId = ?", [
    boardId,
    learnerId,
  ]);
  if (!board) return null;
  const cells = await executor.getAll(
    `SELECT "row", col, label, iconKey, photoUri, speakText
     FROM board_cells WHERE boardId = ? ORDER BY "row", col`,
    [boardId],
  );
  return createCustomLayout(board, cells);
}
