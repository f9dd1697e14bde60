import { insertRows } from "./rows";

export function listPronunciations(executor, learnerId) {
  return executor.getAll("SELECT * FROM pronunciations WHERE learnerId = ? ORDER BY word", [
    learnerId,
  ]);
}

export function insertPronunciation(executor, pronunciation) {
  return insertRows(executor, "pronunciations", [pronunciation]);
}

export function deletePronunciation(executor, learnerId, pronunciationId) {
  return executor.run("DELETE FROM pronunciations WHERE id = ? AND learnerId = ?", [
    pronunciationId,
    learnerId,
  ]);
}
