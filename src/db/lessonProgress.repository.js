import { insertRows, updateRows } from "./rows";

/** Returns the learner's progress on a lesson, with `answersByStep`, or null. */
export async function findProgress(executor, learnerId, lessonId) {
  const progress = await executor.getFirst(
    "SELECT * FROM lesson_progress WHERE learnerId = ? AND lessonId = ?",
    [learnerId, lessonId],
  );
  if (!progress) return null;
  const rows = await executor.getAll("SELECT * FROM lesson_answers WHERE progressId = ?", [
    progress.id,
  ]);
  const answersByStep = Object.fromEntries(
    rows.map(({ stepIndex, text, isDone }) => [stepIndex, { text, isDone: Boolean(isDone) }]),
  );
  return { ...progress, completed: Boolean(progress.completed), answersByStep };
}

export function insertProgress(executor, progress) {
  return insertRows(executor, "lesson_progress", [progress]);
}

export function updateProgress(executor, progressId, changes) {
  return updateRows(executor, "lesson_progress", { id: progressId }, changes);
}

export function deleteProgress(executor, learnerId, lessonId) {
  return executor.run("DELETE FROM lesson_progress WHERE learnerId = ? AND lessonId = ?", [
    learnerId,
    lessonId,
  ]);
}

export function upsertAnswer(executor, { id, progressId, stepIndex, text, isDone }) {
  return executor.run(
    `INSERT INTO lesson_answers (id, progressId, stepIndex, text, isDone) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (progressId, stepIndex) DO UPDATE SET text = excluded.text, isDone = excluded.isDone`,
    [id, progressId, stepIndex, text, Number(isDone)],
  );
}

/** Inserts `result`, or updates its counts and keeps its `finishedAt`. */
export async function upsertResult(executor, result) {
  const { id, support, errors, answeredCount } = result;
  const counts = { support, errors, answeredCount };
  const { changes } = await updateRows(executor, "lesson_results", { id }, counts);
  if (changes === 0) await insertRows(executor, "lesson_results", [result]);
}
