import { LEARNER_DATA_TABLES } from "./learnerTables";
import { insertRows } from "./rows";

/** @typedef {Object<string, object[]>} LearnerRecords The rows of one learner, by table name. */

/** Returns the learner's rows in insertion order, which some lists use to break ties. */
export async function readLearnerRecords(transaction, learnerId) {
  const records = {};
  for (const { name, filter } of LEARNER_DATA_TABLES) {
    const sql = `SELECT * FROM ${name} WHERE ${filter} ORDER BY rowid`;
    records[name] = await transaction.getAll(sql, [learnerId]);
  }
  return records;
}

export async function insertLearnerRecords(transaction, records) {
  for (const { name } of LEARNER_DATA_TABLES) await insertRows(transaction, name, records[name]);
}

/** @returns {Promise<{ tableName, name, type, isRequired }[]>} Of every table. */
export function listColumns(executor) {
  return executor.getAll(
    `SELECT tables.name AS tableName, columns.name, columns.type,
            columns."notnull" OR columns.pk AS isRequired
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table'`,
  );
}

/** Returns the steps of the stored feed lessons among `feedIds`, each with its lesson's `feedId`. */
export function listFeedLessonSteps(executor, feedIds) {
  return executor.getAll(
    `SELECT feedId, lesson_steps.* FROM lessons JOIN lesson_steps ON lessonId = lessons.id
     WHERE feedId IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(feedIds)],
  );
}

/** Foreign keys delete the learner's rows in every other table. */
export function deleteLearnerRecords(executor, learnerId) {
  return executor.run("DELETE FROM learners WHERE id = ?", [learnerId]);
}

/**
 * Removes deleted rows from the database's files. secure_delete misses the copies that a page
 * split leaves, and the write-ahead log keeps old pages. Android has no directory for VACUUM's
 * temporary file.
 */
export function eraseDeletedRows(database) {
  return database.exec("PRAGMA temp_store = MEMORY; VACUUM; PRAGMA wal_checkpoint(TRUNCATE);");
}
