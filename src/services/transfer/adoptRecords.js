import { LEARNER_DATA_TABLES } from "@/db/learnerTables";
import { groupByField } from "@/domain/collections";
import { BUILT_IN_LAYOUTS } from "@/domain/layouts";

/**
 * Returns `records` with new ids. Equal ids stay equal, also across tables: a lesson result has the
 * id of its progress.
 */
export function assignNewIds(records, createId) {
  const newIds = new Map([[null, null]]);
  const result = {};
  for (const { name, references } of LEARNER_DATA_TABLES) {
    const idColumns = ["id", ...Object.keys(references)];
    result[name] = records[name].map((row) => {
      const copy = { ...row };
      for (const column of idColumns) {
        if (!(column in row)) continue;
        if (!newIds.has(row[column])) newIds.set(row[column], createId());
        copy[column] = newIds.get(row[column]);
      }
      return copy;
    });
  }

  // layoutId is no foreign key: it names a built-in layout, a board, or a board that was deleted.
  const [draft] = result.board_drafts;
  if (!Object.hasOwn(BUILT_IN_LAYOUTS, draft.layoutId)) {
    draft.layoutId = newIds.get(draft.layoutId) ?? "alphabet";
  }
  return result;
}

function serializeSteps(steps) {
  const sortedSteps = [...steps].sort((first, second) => first.order - second.order);
  return JSON.stringify(sortedSteps, ["kind", "text", "answer", "acceptedAnswers"]);
}

/**
 * Resolves the feed lessons of `records` that this device already has. Progress moves to the stored
 * lesson if its steps are the same. Otherwise the progress would not fit it, and the file's edition
 * becomes one of the learner's custom lessons.
 * @param {object[]} storedSteps The result of `listFeedLessonSteps`.
 */
export function mergeFeedLessons(records, storedSteps) {
  const storedStepsByFeedId = groupByField(storedSteps, "feedId");
  const stepsByLessonId = groupByField(records.lesson_steps, "lessonId");
  const learnerId = records.learners[0].id;
  const storedIdsByLessonId = new Map();
  const lessons = [];
  for (const lesson of records.lessons) {
    const steps = storedStepsByFeedId.get(lesson.feedId);
    if (!steps) {
      lessons.push(lesson);
    } else if (serializeSteps(steps) === serializeSteps(stepsByLessonId.get(lesson.id))) {
      storedIdsByLessonId.set(lesson.id, steps[0].lessonId);
    } else {
      lessons.push({ ...lesson, learnerId, source: "custom", feedId: null, downloadedAt: null });
    }
  }
  return {
    ...records,
    lessons,
    lesson_steps: records.lesson_steps.filter((step) => !storedIdsByLessonId.has(step.lessonId)),
    lesson_progress: records.lesson_progress.map((progress) => ({
      ...progress,
      lessonId: storedIdsByLessonId.get(progress.lessonId) ?? progress.lessonId,
    })),
  };
}
