import { createAppError } from "@/utils/appError";

import { BOARD_TABLES } from "./001/boards";
import { GRADING_TABLES } from "./001/grading";
import { LEARNER_TABLES } from "./001/learners";
import { LESSON_TABLES } from "./001/lessons";
import { PRACTICE_TABLES } from "./001/practice";
import { PREDICTION_TABLES } from "./001/prediction";
import { VOICE_TABLES } from "./001/voices";
import { WORKSHEET_TABLES } from "./001/worksheets";

/** Element N is the SQL that upgrades schema version N to N + 1. A released one never changes. */
export const MIGRATIONS = [
  [
    LEARNER_TABLES,
    BOARD_TABLES,
    LESSON_TABLES,
    PRACTICE_TABLES,
    WORKSHEET_TABLES,
    GRADING_TABLES,
    VOICE_TABLES,
    PREDICTION_TABLES,
  ].join("\n"),
];

/** Applies the pending migrations in one transaction, so that a failure changes nothing. */
export function applyMigrations(runInTransaction, migrations = MIGRATIONS) {
  return runInTransaction(async (transaction) => {
    const { user_version: version } = await transaction.getFirst("PRAGMA user_version");
    if (version > migrations.length) {
      throw createAppError(
        "common.errors.databaseTooNew",
        `database schema version ${version} is newer than supported version ${migrations.length}`,
      );
    }
    if (version === migrations.length) return;
    for (const sql of migrations.slice(version)) await transaction.exec(sql);
    await transaction.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}
