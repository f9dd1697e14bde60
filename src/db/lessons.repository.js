import { insertRows, updateRows } from "./rows";

/**
 * Returns up to `limit` lessons, newest first, with their step counts and the learner's progress.
 * @param {{ learnerId: string, source: string, tier: ?number, lastDate: string, limit: number }} filter
 *   `lastDate` hides later feed lessons.
 */
export function listLessons(executor, { learnerId, source, tier, lastDate, limit }) {
  const isFeed = source === "feed";
  return executor.getAll(
    `SELECT page.*, progress.stepIndex, progress.completed, progress.support,
       (SELECT count(*) FROM lesson_steps WHERE lessonId = page.id) AS stepCount,
       (SELECT count(answer) FROM lesson_steps WHERE lessonId = page.id) AS wordCount
     FROM (
       SELECT id, source, date, tier, title FROM lessons
       WHERE learnerId IS ? AND date <= ? AND tier = coalesce(?, tier)
       ORDER BY date DESC, tier, title LIMIT ?
     ) AS page
     LEFT JOIN lesson_progress AS progress ON progress.lessonId = page.id AND progress.learnerId = ?
     ORDER BY page.date DESC, page.tier, page.title`,
    [isFeed ? null : learnerId, isFeed ? lastDate : "9999-12-31", tier ?? null, limit, learnerId],
  );
}

/** Returns a feed lesson or one of the learner's own, with its steps, or null. */
export async function findLesson(executor, learnerId, lessonId) {
  const lesson = await executor.getFirst(
    "SELECT * FROM lessons WHERE id = ? AND (learnerId IS NULL OR learnerId = ?)",
    [lessonId, learnerId],
  );
  if (!lesson) return null;
  const rows = await executor.getAll(
    'SELECT * FROM lesson_steps WHERE lessonId = ? ORDER BY "order"',
    [lessonId],
  );
  const steps = rows.map((row) => ({ ...row, acceptedAnswers: JSON.parse(row.acceptedAnswers) }));
  return { ...lesson, steps };
}

/** Returns those of `feedIds` that are stored. */
export async function listStoredFeedIds(executor, feedIds) {
  const rows = await executor.getAll(
    "SELECT feedId FROM lessons WHERE feedId IN (SELECT value FROM json_each(?))",
    [JSON.stringify(feedIds)],
  );
  return rows.map((row) => row.feedId);
}

function createStepRows({ id: lessonId, steps }, createId) {
  return steps.map(({ kind, text, answer, acceptedAnswers = [], isMarkedWord = false }, index) => ({
    id: createId(),
    lessonId,
    order: index + 1,
    kind,
    text,
    answer,
    acceptedAnswers: JSON.stringify(acceptedAnswers),
    isMarkedWord,
  }));
}

/** Inserts `lessons`, each with its `steps` in playing order. */
export async function insertLessons(executor, lessons, createId) {
  const lessonRows = lessons.map(({ steps: _steps, ...row }) => row);
  await insertRows(executor, "lessons", lessonRows);
  const stepRows = lessons.flatMap((lesson) => createStepRows(lesson, createId));
  await insertRows(executor, "lesson_steps", stepRows);
}

export function updateLesson(executor, lessonId, changes) {
  return updateRows(executor, "lessons", { id: lessonId }, changes);
}

export async function replaceSteps(executor, lesson, createId) {
  await executor.run("DELETE FROM lesson_steps WHERE lessonId = ?", [lesson.id]);
  await insertRows(executor, "lesson_steps", createStepRows(lesson, createId));
}

export function deleteCustomLesson(executor, learnerId, lessonId) {
  return executor.run("DELETE FROM lessons WHERE id = ? AND learnerId = ?", [lessonId, learnerId]);
}

/** Deletes the feed lessons dated before `cutoffDate` on which no learner has progress. */
export function deleteUnstartedFeedLessons(executor, cutoffDate) {
  return executor.run(
    `DELETE FROM lessons WHERE learnerId IS NULL AND date < ?
     AND NOT EXISTS (SELECT 1 FROM lesson_progress WHERE lessonId = lessons.id)`,
    [cutoffDate],
  );
}
