import { insertRows } from "./rows";

/** Returns the board's name, size and cells in reading order, or null if the learner lacks it. */
export async function findBoard(executor, learnerId, boardId) {
  const board = await executor.getFirst(
    `SELECT id, name, "rows", cols FROM boards WHERE id = ? AND learnerId = ?`,
    [boardId, learnerId],
  );
  if (!board) return null;
  const cells = await executor.getAll(
    `SELECT label, speakText, iconKey, photoUri, "row", col
     FROM board_cells WHERE boardId = ? ORDER BY "row", col`,
    [boardId],
  );
  return { ...board, cells };
}

/** Inserts a board. Each of its cells has an `id`. */
export async function insertBoard(
  transaction,
  { id, learnerId, name, rows, cols, updatedAt, cells },
) {
  await insertRows(transaction, "boards", [
    { id, learnerId, name, kind: "custom", rows, cols, updatedAt },
  ]);
  await insertRows(
    transaction,
    "board_cells",
    cells.map((cell) => ({ ...cell, boardId: id })),
  );
}

export function deleteBoard(executor, learnerId, boardId) {
  return executor.run("DELETE FROM boards WHERE id = ? AND learnerId = ?", [boardId, learnerId]);
}
