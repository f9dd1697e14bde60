import { insertRows, updateRows } from "./rows";

const SUMMARY_COLUMNS = `attempts.id, worksheetId, historyId, title, mode, number, state, startedAt,
  submittedAt, voidedAt, scorePct, adultHelp`;
const NEWEST_FIRST = "ORDER BY coalesce(submittedAt, startedAt) DESC, attempts.rowid DESC";

/** Returns the attempt with its `learnerName` and `answers`, or null. */
export async function findAttempt(executor, attemptId) {
  const attempt = await executor.getFirst(
    `SELECT attempts.*, learners.name AS learnerName
     FROM attempts JOIN learners ON learners.id = learnerId WHERE attempts.id = ?`,
    [attemptId],
  );
  if (!attempt) return null;
  const answers = await executor.getAll(
    'SELECT * FROM answers WHERE attemptId = ? ORDER BY "order"',
    [attemptId],
  );
  return { ...attempt, answers };
}

/** The attempts at one worksheet, highest number first. */
export function listWorksheetAttempts(executor, worksheetId) {
  return executor.getAll(
    "SELECT id, historyId, mode, number, state FROM attempts WHERE worksheetId = ? ORDER BY number DESC",
    [worksheetId],
  );
}

export function listAttempts(executor, learnerId, mode) {
  return executor.getAll(
    `SELECT ${SUMMARY_COLUMNS} FROM attempts WHERE learnerId = ? AND mode = ? ${NEWEST_FIRST}`,
    [learnerId, mode],
  );
}

/** Only the columns that the gradebook shows: reading values is most of this query's time. */
export function listGradebookAttempts(executor, learnerId) {
  return executor.getAll(
    `SELECT historyId, title, state, submittedAt, voidedAt, scorePct,
       iif(submittedAt IS NULL, startedAt, NULL) AS startedAt,
       worksheetId IS NULL AS isWorksheetRemoved
     FROM attempts WHERE learnerId = ? AND mode = 'graded'
     ORDER BY coalesce(submittedAt, attempts.startedAt) DESC, rowid DESC`,
    [learnerId],
  );
}

export function listHistoryAttempts(executor, learnerId, historyId) {
  return executor.getAll(
    `SELECT ${SUMMARY_COLUMNS} FROM attempts
     WHERE learnerId = ? AND historyId = ? AND mode = 'graded' ${NEWEST_FIRST}`,
    [learnerId, historyId],
  );
}

/** Every learner's attempts that await marking, or were marked or voided since `timestamp`. */
export function listQueuedAttempts(executor, timestamp) {
  return executor.getAll(
    `SELECT ${SUMMARY_COLUMNS}, learnerId, learners.name AS learnerName
     FROM attempts JOIN learners ON learners.id = learnerId
     WHERE mode = 'graded' AND state <> 'in_progress' AND coalesce(markedAt, voidedAt, '9999') >= ?
     ${NEWEST_FIRST}`,
    [timestamp],
  );
}

export function listCommentedAnswers(executor, learnerId) {
  return executor.getAll(
    `SELECT attemptId, prompt, text, comment FROM answers JOIN attempts ON attempts.id = attemptId
     WHERE learnerId = ? AND comment IS NOT NULL ORDER BY "order"`,
    [learnerId],
  );
}

/** Takes an attempt as `findAttempt` returns it. */
export async function insertAttempt(transaction, { answers, learnerName, ...attempt }) {
  await insertRows(transaction, "attempts", [attempt]);
  await insertRows(transaction, "answers", answers);
}

export function updateAttempt(executor, attemptId, changes) {
  return updateRows(executor, "attempts", { id: attemptId }, changes);
}

export function updateAnswer(executor, answerId, changes) {
  return updateRows(executor, "answers", { id: answerId }, changes);
}

/** Has no effect on an attempt that is already submitted. */
export function setAttemptSubmitted(executor, attemptId, submittedAt) {
  const filter = { id: attemptId, state: "in_progress" };
  return updateRows(executor, "attempts", filter, { state: "submitted", submittedAt });
}

export function deleteAttempt(executor, attemptId) {
  return executor.run("DELETE FROM attempts WHERE id = ?", [attemptId]);
}
