import { createStore } from "zustand/vanilla";

import { isAnswerCorrect } from "@/domain/answerCheck";
import { advanceRound } from "@/domain/practice/round";
import { createLatestValueWriter } from "@/utils/createLatestValueWriter";

import { createQuestionStore } from "./question.store";

// A round adds no wrong letter, so that a hint always continues the text on screen.
const PRACTICE_SUPPORT = "high";

/** One open practice round. The item index after the last item is the summary. */
export function createRoundPlayerStore(initialRound, { practice, speech }, { session, toast }) {
  const saveRound = createLatestValueWriter(practice.saveRound, toast.getState().showSaveError);

  return createStore((set, get) => {
    function updateRound(changes) {
      set({ round: { ...get().round, ...changes } });
      saveRound(get().round);
    }

    function createItemState(round) {
      const answers = round.items.slice(round.itemIndex, round.itemIndex + 1);
      const question = createQuestionStore({
        answers,
        saved: { text: round.text, isDone: isAnswerCorrect(round.text, answers) },
        getSupport: () => PRACTICE_SUPPORT,
        session,
        speech,
        onCheckKey({ isWrong }) {
          const isCounted = isWrong && !question.getState().isDone;
          if (isCounted) updateRound({ wrongCount: get().round.wrongCount + 1 });
        },
        onChange: ({ text }) => updateRound({ text }),
      });
      return { round, question };
    }

    return {
      ...createItemState(initialRound),

      /** Counts the current item, spelled or skipped, and shows the next. */
      advanceItem() {
        const { round, question } = get();
        // A second finger can still reach this composer until the next item is rendered.
        question.getState().composer.getState().setLocked(true);
        set(createItemState(advanceRound(round, { isCorrect: question.getState().isDone })));
        saveRound(get().round);
      },

      async startAnotherRound() {
        const round = await practice.startRound(session.getState().learner, get().round.setId);
        set(createItemState(round));
      },
    };
  });
}
