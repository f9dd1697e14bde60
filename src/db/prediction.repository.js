export function listWordPairs(executor, learnerId) {
  return executor.getAll(
    "SELECT previousWord, word, useCount FROM learned_words WHERE learnerId = ?",
    [learnerId],
  );
}

export async function countLearnedWords(executor, learnerId) {
  const { wordCount } = await executor.getFirst(
    "SELECT count(DISTINCT word) AS wordCount FROM learned_words WHERE learnerId = ?",
    [learnerId],
  );
  return wordCount;
}

/** Adds to the stored counts. REPLACE assigns a new rowid, so rowid orders pairs by last use. */
export function addWordPairs(executor, learnerId, pairs) {
  return executor.run(
    `INSERT OR REPLACE INTO learned_words (learnerId, previousWord, word, useCount)
     SELECT ?1, value ->> 'previousWord', value ->> 'word',
            (value ->> 'useCount') + coalesce(stored.useCount, 0)
     FROM json_each(?2)
     LEFT JOIN learned_words AS stored ON stored.learnerId = ?1
       AND stored.previousWord = value ->> 'previousWord' AND stored.word = value ->> 'word'`,
    [learnerId, JSON.stringify(pairs)],
  );
}

/** Deletes all but the `keptCount` most recently used pairs of the learner. */
export function trimWordPairs(executor, learnerId, keptCount) {
  return executor.run(
    `DELETE FROM learned_words WHERE rowid IN (
       SELECT rowid FROM learned_words WHERE learnerId = ? ORDER BY rowid DESC LIMIT -1 OFFSET ?
     )`,
    [learnerId, keptCount],
  );
}

export function deleteWordPairs(executor, learnerId) {
  return executor.run("DELETE FROM learned_words WHERE learnerId = ?", [learnerId]);
}
