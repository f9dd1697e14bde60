/** Returns the set of photo paths that any learner's avatar or board uses. */
export async function listReferencedPhotoPaths(executor) {
  const rows = await executor.getAll(
    `SELECT avatarUri AS path FROM learners WHERE avatarUri IS NOT NULL
     UNION SELECT photoUri FROM board_cells WHERE photoUri IS NOT NULL`,
  );
  return new Set(rows.map((row) => row.path));
}
