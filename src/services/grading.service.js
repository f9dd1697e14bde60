import * as attemptsRepository from "@/db/attempts.repository";
import { summarizeGradebook } from "@/domain/grading/gradebook";
import { calculateScorePercent } from "@/domain/grading/scoring";
import { renderGradebookReport } from "@/print/gradebookReport";

const getTimestamp = () => new Date().toISOString();

async function updateScore(transaction, attemptId) {
  const { answers, markedAt } = await attemptsRepository.findAttempt(transaction, attemptId);
  const scorePct = calculateScorePercent(answers);
  const changes =
    scorePct === null
      ? { state: "submitted", scorePct, markedAt: null }
      : { state: "marked", scorePct, markedAt: markedAt ?? getTimestamp() };
  await attemptsRepository.updateAttempt(transaction, attemptId, changes);
}

/** The adult's side of attempts: marking, the gradebook and its report. */
export function createGradingService({ adapters, database, systemSheets }) {
  return {
    /** Returns the attempt with its `answers`, or null. */
    findAttempt: (attemptId) => attemptsRepository.findAttempt(database, attemptId),

    /** Returns every learner's unmarked attempts, and those marked or voided since `timestamp`. */
    listQueue: (timestamp = getTimestamp()) =>
      attemptsRepository.listQueuedAttempts(database, timestamp),

    /** Gives each of `answerIds` the `mark`, or none if it is null, and recomputes the score. */
    setMarks: (attemptId, answerIds, mark) =>
      database.transaction(async (transaction) => {
        for (const answerId of answerIds) {
          await attemptsRepository.updateAnswer(transaction, answerId, { mark });
        }
        await updateScore(transaction, attemptId);
      }),

    /** A blank `comment` removes it. */
    setComment: (answerId, comment) =>
      attemptsRepository.updateAnswer(database, answerId, { comment: comment.trim() || null }),

    /** `adultHelp` is one of `ADULT_HELP_LEVELS`, or null for "not recorded". */
    setAdultHelp: (attemptId, adultHelp) =>
      attemptsRepository.updateAttempt(database, attemptId, { adultHelp }),

    /** A voided attempt keeps its answers and marks, and counts toward nothing. */
    setVoided: (attemptId, isVoided) =>
      attemptsRepository.updateAttempt(database, attemptId, {
        voidedAt: isVoided ? getTimestamp() : null,
      }),

    /** Submits an attempt that the learner has not finished, with its answers as they are. */
    submitUnfinished: (attemptId) =>
      attemptsRepository.setAttemptSubmitted(database, attemptId, getTimestamp()),

    /** See `summarizeGradebook`. */
    async getGradebook(learnerId) {
      return summarizeGradebook(
        await attemptsRepository.listGradebookAttempts(database, learnerId),
      );
    },

    /** Returns the graded attempts at one worksheet, newest first. */
    listHistory: (learnerId, historyId) =>
      attemptsRepository.listHistoryAttempts(database, learnerId, historyId),

    /** Returns the learner's attempts at practice worksheets, newest first. */
    listPracticeAttempts: (learnerId) =>
      attemptsRepository.listAttempts(database, learnerId, "practice"),

    /** Opens the system's print sheet with the learner's report. */
    async printReport(learner) {
      const html = renderGradebookReport({
        learner,
        attempts: await attemptsRepository.listAttempts(database, learner.id, "graded"),
        commentedAnswers: await attemptsRepository.listCommentedAnswers(database, learner.id),
        printedAt: getTimestamp(),
      });
      await systemSheets.present(() =>
        adapters.printer.printHtml(html, { orientation: "portrait" }),
      );
    },
  };
}
