import { useServices, useToast } from "./useApp";
import { useQuery } from "./useQuery";

/**
 * Loads an attempt and returns its `query` with the adult's `actions`. The screen shows only what
 * is stored, so a failed write never looks saved. `setComment` rejects; the others show the error.
 * @param {string} attemptId
 * @param {Function} [onChange] Called after each stored change.
 */
export function useAttemptMarking(attemptId, onChange) {
  const { grading } = useServices();
  const { showSaveError } = useToast();
  const query = useQuery(() => grading.findAttempt(attemptId), attemptId);

  async function reloadAfter(write) {
    await write;
    await Promise.all([query.reload(), onChange?.()]);
  }
  const applyChange = (write) => reloadAfter(write).catch(showSaveError);

  const actions = {
    setMarks: (answerIds, mark) => applyChange(grading.setMarks(attemptId, answerIds, mark)),
    setAdultHelp: (adultHelp) => applyChange(grading.setAdultHelp(attemptId, adultHelp)),
    setVoided: (isVoided) => applyChange(grading.setVoided(attemptId, isVoided)),
    submitUnfinished: () => applyChange(grading.submitUnfinished(attemptId)),
    setComment: (answerId, comment) => reloadAfter(grading.setComment(answerId, comment)),
  };
  return { query, actions };
}
