import * as progressRepository from "@/db/lessonProgress.repository";
import * as lessonRepository from "@/db/lessons.repository";
import { countAnswers } from "@/domain/lessons/lesson";
import { formatLocalDate } from "@/domain/localDate";

export function createLessonService({ adapters, database }) {
  const { createId } = adapters.system;

  async function startProgress(transaction, learnerId, lessonId) {
    const progress = {
      id: createId(),
      learnerId,
      lessonId,
      stepIndex: 0,
      completed: false,
      errors: 0,
      support: "none",
      updatedAt: new Date().toISOString(),
    };
    await progressRepository.insertProgress(transaction, progress);
    return { ...progress, answersByStep: {} };
  }

  return {
    /**
     * Returns the newest lessons with the learner's progress. A future feed lesson is hidden.
     * @param {{ source: "feed" | "custom", tier?: ?number, limit: number }} filter
     */
    listLessons(learnerId, filter) {
      const lastDate = formatLocalDate(new Date());
      return lessonRepository.listLessons(database, { ...filter, learnerId, lastDate });
    },

    /** Returns the lesson with its `steps`, or null, without starting it. */
    findLesson: (learnerId, lessonId) => lessonRepository.findLesson(database, learnerId, lessonId),

    /**
     * Returns `{ lesson, progress }`, or null for an unknown lesson. Opening starts the lesson, so
     * that a sync in progress cannot delete it.
     */
    openLesson(learnerId, lessonId) {
      return database.transaction(async (transaction) => {
        const lesson = await lessonRepository.findLesson(transaction, learnerId, lessonId);
        if (!lesson) return null;
        const progress = await progressRepository.findProgress(transaction, learnerId, lessonId);
        return {
          lesson,
          progress: progress ?? (await startProgress(transaction, learnerId, lessonId)),
        };
      });
    },

    /** Clears the learner's answers and returns new progress. Earlier results are kept. */
    restartLesson(learnerId, lessonId) {
      return database.transaction(async (transaction) => {
        await progressRepository.deleteProgress(transaction, learnerId, lessonId);
        return startProgress(transaction, learnerId, lessonId);
      });
    },

    /**
     * Stores `progress`, and the lesson's result once it is completed.
     * @param {object} [savedAnswersByStep] Answers that are stored already, and are not written again.
     */
    saveProgress(lesson, progress, savedAnswersByStep = {}) {
      const { id, learnerId, stepIndex, completed, errors, support, answersByStep } = progress;
      const updatedAt = new Date().toISOString();
      return database.transaction(async (transaction) => {
        const changes = { stepIndex, completed, errors, support, updatedAt };
        await progressRepository.updateProgress(transaction, id, changes);
        for (const [answerIndex, answer] of Object.entries(answersByStep)) {
          if (answer === savedAnswersByStep[answerIndex]) continue;
          const row = { ...answer, id: createId(), progressId: id, stepIndex: Number(answerIndex) };
          await progressRepository.upsertAnswer(transaction, row);
        }
        if (!completed) return;
        // The result shares the id of its progress, so going back to a step adds no second result.
        await progressRepository.upsertResult(transaction, {
          id,
          learnerId,
          title: lesson.title,
          support,
          errors,
          ...countAnswers(lesson, answersByStep),
          finishedAt: updatedAt,
        });
      });
    },
  };
}
