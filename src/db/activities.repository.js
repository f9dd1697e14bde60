/**
 * Returns the learner's finished lessons and rounds, newest first.
 * @param {{ since?: string, limit?: number }} filter `since` is an ISO timestamp.
 */
export function listActivities(executor, learnerId, { since = "", limit = -1 }) {
  return executor.getAll(
    `SELECT id, 'lesson' AS kind, title, finishedAt, support, errors, questionCount, answeredCount,
       NULL AS correct, NULL AS helped
     FROM lesson_results WHERE learnerId = ? AND finishedAt >= ?
     UNION ALL
     SELECT id, 'round', (SELECT name FROM prompt_sets WHERE id = setId), finishedAt,
       NULL, NULL, NULL, NULL, correct, helped
     FROM practice_rounds WHERE learnerId = ? AND finishedAt >= ?
     ORDER BY finishedAt DESC LIMIT ?`,
    [learnerId, since, learnerId, since, limit],
  );
}

export function getActivityTotals(executor, learnerId) {
  return executor.getFirst(
    `SELECT * FROM
       (SELECT count(*) AS lessonCount FROM lesson_results WHERE learnerId = ?),
       (SELECT count(*) AS roundCount, coalesce(sum(correct), 0) AS correctCount
        FROM practice_rounds WHERE learnerId = ?)`,
    [learnerId, learnerId],
  );
}
