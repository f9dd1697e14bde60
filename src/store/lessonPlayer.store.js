import { createStore } from "zustand/vanilla";

import { listStepAnswers } from "@/domain/lessons/lesson";
import { getHigherSupport } from "@/domain/liveCheck";
import { createLatestValueWriter } from "@/utils/createLatestValueWriter";

import { createQuestionStore } from "./question.store";

const BLANK_ANSWER = { text: "", isDone: false };

/**
 * One open lesson. Every key and step is stored, so that the lesson resumes after the app is killed.
 * The step index after the last step is the summary.
 * @param {{ lesson: object, progress: object }} opened From `lessons.openLesson`.
 */
export function createLessonPlayerStore(opened, { lessons, speech }, { session, toast }) {
  const { lesson } = opened;
  const getSupport = () => session.getState().settings.support;
  let savedAnswersByStep = opened.progress.answersByStep;

  const saveProgress = createLatestValueWriter(async (progress) => {
    await lessons.saveProgress(lesson, progress, savedAnswersByStep);
    savedAnswersByStep = progress.answersByStep;
  }, toast.getState().showSaveError);

  return createStore((set, get) => {
    function updateProgress(changes) {
      set({ progress: { ...get().progress, ...changes } });
      saveProgress(get().progress);
    }

    function recordKey({ isWrong }) {
      const { errors, support } = get().progress;
      const highestSupport = getHigherSupport(support, getSupport());
      if (!isWrong && highestSupport === support) return;
      updateProgress({ errors: errors + Number(isWrong), support: highestSupport });
    }

    function createStepState({ stepIndex, answersByStep }) {
      const step = lesson.steps[stepIndex];
      const question = createQuestionStore({
        answers: step ? listStepAnswers(step) : [],
        saved: answersByStep[stepIndex] ?? BLANK_ANSWER,
        getSupport,
        session,
        speech,
        onCheckKey: recordKey,
        onChange: (answer) =>
          updateProgress({
            answersByStep: { ...get().progress.answersByStep, [stepIndex]: answer },
          }),
      });
      return { question, pageIndex: 0 };
    }

    return {
      progress: opened.progress,
      ...createStepState(opened.progress),

      /** Moves `offset` steps forward, or back if it is negative. */
      moveStep(offset) {
        const { progress } = get();
        const stepIndex = Math.max(0, Math.min(lesson.steps.length, progress.stepIndex + offset));
        const completed = progress.completed || stepIndex === lesson.steps.length;
        updateProgress({ stepIndex, completed });
        set(createStepState(get().progress));
      },

      /** Shows another page of a long read step. */
      setPageIndex: (pageIndex) => set({ pageIndex }),

      async restartLesson() {
        await saveProgress(get().progress);
        const progress = await lessons.restartLesson(get().progress.learnerId, lesson.id);
        set({ progress, ...createStepState(progress) });
      },
    };
  });
}
