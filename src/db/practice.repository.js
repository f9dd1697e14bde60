import { insertRows, updateRows } from "./rows";

const parseItems = (row) => row && { ...row, items: JSON.parse(row.items) };
const serializeItems = (record) => ({ ...record, items: JSON.stringify(record.items) });

export async function listPromptSets(executor, learnerId) {
  const rows = await executor.getAll(
    "SELECT * FROM prompt_sets WHERE learnerId = ? ORDER BY name COLLATE NOCASE, rowid",
    [learnerId],
  );
  return rows.map(parseItems);
}

export async function findPromptSet(executor, learnerId, setId) {
  const sql = "SELECT * FROM prompt_sets WHERE id = ? AND learnerId = ?";
  return parseItems(await executor.getFirst(sql, [setId, learnerId]));
}

export function insertPromptSets(executor, promptSets) {
  return insertRows(executor, "prompt_sets", promptSets.map(serializeItems));
}

export function updatePromptSet(executor, setId, changes) {
  return updateRows(executor, "prompt_sets", { id: setId }, serializeItems(changes));
}

export function deletePromptSet(executor, setId) {
  return executor.run("DELETE FROM prompt_sets WHERE id = ?", [setId]);
}

/** Returns the learner's unfinished round with the `setName` of its prompt set, or null. */
export async function findUnfinishedRound(executor, learnerId) {
  const row = await executor.getFirst(
    `SELECT round.*, prompt_sets.name AS setName FROM unfinished_rounds AS round
     LEFT JOIN prompt_sets ON prompt_sets.id = round.setId WHERE round.learnerId = ?`,
    [learnerId],
  );
  return parseItems(row);
}

export function insertUnfinishedRound(executor, round) {
  return insertRows(executor, "unfinished_rounds", [serializeItems(round)]);
}

export function updateUnfinishedRound(executor, roundId, changes) {
  return updateRows(executor, "unfinished_rounds", { id: roundId }, changes);
}

export function deleteUnfinishedRound(executor, learnerId) {
  return executor.run("DELETE FROM unfinished_rounds WHERE learnerId = ?", [learnerId]);
}

export function insertFinishedRound(executor, round) {
  return insertRows(executor, "practice_rounds", [round]);
}
