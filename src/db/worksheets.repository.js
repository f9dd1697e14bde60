import { insertRows, updateRows } from "./rows";

/** Lists a learner's worksheets, newest first, each with the state of its latest attempt. */
export function listWorksheetSummaries(executor, learnerId) {
  return executor.getAll(
    `SELECT worksheets.id, worksheets.title, worksheets.mode, worksheets.createdAt,
       (SELECT count(*) FROM questions WHERE worksheetId = worksheets.id) AS questionCount,
       attempts.state AS attemptState,
       attempts.mode AS attemptMode,
       attempts.questionIndex AS attemptQuestionIndex,
       (SELECT count(*) FROM answers WHERE attemptId = attempts.id) AS attemptQuestionCount
     FROM worksheets
     LEFT JOIN attempts ON attempts.id = (
       SELECT id FROM attempts WHERE worksheetId = worksheets.id AND voidedAt IS NULL
       ORDER BY startedAt DESC, rowid DESC LIMIT 1
     )
     WHERE worksheets.learnerId = ?
     ORDER BY worksheets.createdAt DESC, worksheets.rowid DESC`,
    [learnerId],
  );
}

/** Returns the worksheet with its `questions` in order, or null. */
export async function findWorksheet(executor, learnerId, worksheetId) {
  const worksheet = await executor.getFirst(
    "SELECT * FROM worksheets WHERE id = ? AND learnerId = ?",
    [worksheetId, learnerId],
  );
  if (!worksheet) return null;
  const questions = await executor.getAll(
    'SELECT * FROM questions WHERE worksheetId = ? ORDER BY "order"',
    [worksheetId],
  );
  return { ...worksheet, questions };
}

export async function insertWorksheet(executor, { questions, ...worksheet }) {
  await insertRows(executor, "worksheets", [worksheet]);
  await insertRows(executor, "questions", questions);
}

/** A question that remains keeps its row, so that past answers still refer to it. */
export async function updateWorksheet(executor, worksheetId, { questions, ...changes }) {
  await updateRows(executor, "worksheets", { id: worksheetId }, changes);
  // Negative orders free the unique positions, and then identify the removed questions.
  await executor.run('UPDATE questions SET "order" = -1 - "order" WHERE worksheetId = ?', [
    worksheetId,
  ]);
  for (const question of questions) {
    const result = await updateRows(executor, "questions", { id: question.id }, question);
    if (result.changes === 0) await insertRows(executor, "questions", [question]);
  }
  await executor.run('DELETE FROM questions WHERE worksheetId = ? AND "order" < 0', [worksheetId]);
}

export function deleteWorksheet(executor, worksheetId) {
  return executor.run("DELETE FROM worksheets WHERE id = ?", [worksheetId]);
}
