import * as progressRepository from "@/db/lessonProgress.repository";
import * as lessonRepository from "@/db/lessons.repository";
import {
  areStepsEqual,
  expandSteps,
  findDraftProblem,
  toDraftSteps,
} from "@/domain/lessons/customLesson";
import { formatLocalDate } from "@/domain/localDate";
import { t } from "@/i18n";

import { createProblemError } from "./lessons/problemError";

function toLessonFields(draft) {
  const problem = findDraftProblem(draft);
  if (problem) throw createProblemError(problem);
  const steps = expandSteps(draft.steps, (phrase) => t("lessons.spellPrompt", { phrase }));
  return { title: draft.title.trim(), tier: draft.tier, steps };
}

/** Every `draft` is a `LessonDraft`; an invalid one is refused with its reason. */
export function createCustomLessonService({ adapters, database }) {
  const { createId } = adapters.system;

  return {
    /** Returns one of the learner's lessons as a draft, with `isStarted`, or null. */
    async findDraft(learnerId, lessonId) {
      const lesson = await lessonRepository.findLesson(database, learnerId, lessonId);
      if (lesson?.source !== "custom") return null;
      const progress = await progressRepository.findProgress(database, learnerId, lessonId);
      const { id, title, tier } = lesson;
      return { id, title, tier, steps: toDraftSteps(lesson.steps), isStarted: progress !== null };
    },

    /** Gives each of `learnerIds` their own copy of `draft`, and returns the new lessons' ids. */
    async createLessons(learnerIds, draft) {
      const fields = { ...toLessonFields(draft), source: "custom" };
      const date = formatLocalDate(new Date());
      const lessons = learnerIds.map((learnerId) => ({
        id: createId(),
        learnerId,
        date,
        ...fields,
      }));
      await database.transaction((transaction) =>
        lessonRepository.insertLessons(transaction, lessons, createId),
      );
      return lessons.map((lesson) => lesson.id);
    },

    /** Replaces a lesson. Changed steps clear the learner's progress on it, but not past results. */
    async updateLesson(learnerId, lessonId, draft) {
      const { steps, ...changes } = toLessonFields(draft);
      await database.transaction(async (transaction) => {
        const stored = await lessonRepository.findLesson(transaction, learnerId, lessonId);
        await lessonRepository.updateLesson(transaction, lessonId, changes);
        if (areStepsEqual(toDraftSteps(stored.steps), draft.steps)) return;
        await lessonRepository.replaceSteps(transaction, { id: lessonId, steps }, createId);
        await progressRepository.deleteProgress(transaction, learnerId, lessonId);
      });
    },

    deleteLesson: (learnerId, lessonId) =>
      lessonRepository.deleteCustomLesson(database, learnerId, lessonId),
  };
}
