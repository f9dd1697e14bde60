import { insertRows, updateRows } from "./rows";

const SELECT_NEWEST_FIRST =
  "SELECT * FROM scrap_entries WHERE learnerId = ? ORDER BY createdAt DESC, rowid DESC";

export function listEntries(executor, learnerId) {
  return executor.getAll(SELECT_NEWEST_FIRST, [learnerId]);
}

export function findNewestEntry(executor, learnerId) {
  return executor.getFirst(`${SELECT_NEWEST_FIRST} LIMIT 1`, [learnerId]);
}

export function findEntry(executor, learnerId, entryId) {
  return executor.getFirst("SELECT * FROM scrap_entries WHERE id = ? AND learnerId = ?", [
    entryId,
    learnerId,
  ]);
}

export function insertEntry(executor, entry) {
  return insertRows(executor, "scrap_entries", [entry]);
}

export function updateEntry(executor, entryId, changes) {
  return updateRows(executor, "scrap_entries", { id: entryId }, changes);
}

export function deleteEntry(executor, entryId) {
  return executor.run("DELETE FROM scrap_entries WHERE id = ?", [entryId]);
}
