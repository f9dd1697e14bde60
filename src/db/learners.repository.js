import { DEFAULT_BOARD_SETTINGS } from "@/domain/boardSettings";

import { insertRows, updateRows } from "./rows";

const ITEM_NAME_COLUMNS = {
  boards: { table: "boards", column: "name" },
  lessons: { table: "lessons", column: "title" },
  practice: { table: "prompt_sets", column: "name" },
  worksheets: { table: "worksheets", column: "title" },
};

export function listLearners(executor) {
  return executor.getAll("SELECT * FROM learners ORDER BY name COLLATE NOCASE");
}

export async function listCopyTargets(executor, ownerId, { kind, name }) {
  const { table, column } = ITEM_NAME_COLUMNS[kind];
  const rows = await executor.getAll(
    `SELECT *, EXISTS (SELECT 1 FROM ${table} WHERE learnerId = learners.id AND ${column} = ?) AS hasItem
     FROM learners WHERE id <> ? ORDER BY name COLLATE NOCASE`,
    [name, ownerId],
  );
  return rows.map((row) => ({ ...row, hasItem: Boolean(row.hasItem) }));
}

export function findLearner(executor, learnerId) {
  return executor.getFirst("SELECT * FROM learners WHERE id = ?", [learnerId]);
}

/** Inserts a learner with default settings and an empty draft. */
export async function insertLearner(transaction, learner) {
  const learnerId = learner.id;
  await insertRows(transaction, "learners", [learner]);
  await insertRows(transaction, "board_settings", [{ learnerId, ...DEFAULT_BOARD_SETTINGS }]);
  await insertRows(transaction, "board_drafts", [
    { learnerId, text: "", clearedText: "", layoutId: "alphabet" },
  ]);
}

export function updateLearner(executor, learnerId, changes) {
  return updateRows(executor, "learners", { id: learnerId }, changes);
}

export async function getSettings(executor, learnerId) {
  const row = await executor.getFirst("SELECT * FROM board_settings WHERE learnerId = ?", [
    learnerId,
  ]);
  const entries = Object.entries(DEFAULT_BOARD_SETTINGS).map(([name, defaultValue]) => [
    name,
    typeof defaultValue === "boolean" ? Boolean(row[name]) : row[name],
  ]);
  return Object.fromEntries(entries);
}

export function updateSettings(executor, learnerId, changes) {
  return updateRows(executor, "board_settings", { learnerId }, changes);
}

export function getDraft(executor, learnerId) {
  return executor.getFirst(
    "SELECT text, clearedText, layoutId FROM board_drafts WHERE learnerId = ?",
    [learnerId],
  );
}

export function updateDraft(executor, learnerId, changes) {
  return updateRows(executor, "board_drafts", { learnerId }, changes);
}
