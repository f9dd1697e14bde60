const MAX_UNDO_COUNT = 100;

/** @typedef {{ present: *, past: Array, groupKey: ?string }} EditHistory */

/** Returns a history that holds `present` and nothing to undo. */
export function createEditHistory(present) {
  return { present, past: [], groupKey: null };
}

/** Makes `present` current. Consecutive edits with one `groupKey`, such as typing, undo together. */
export function recordEdit(history, present, groupKey = null) {
  const continuesGroup = groupKey !== null && groupKey === history.groupKey;
  const past = continuesGroup ? history.past : [...history.past, history.present];
  return { present, past: past.slice(-MAX_UNDO_COUNT), groupKey };
}

/** Restores the value before the last edit, if there is one. */
export function undoEdit(history) {
  if (history.past.length === 0) return history;
  return { present: history.past.at(-1), past: history.past.slice(0, -1), groupKey: null };
}
