import { createStore } from "zustand/vanilla";

import { checkAnswer, isAnswerCorrect } from "@/domain/answerCheck";
import { addsWrongLetter, chooseSwappedLayout } from "@/domain/liveCheck";

import { createComposerStore } from "./composer.store";

const ANSWER_MESSAGE_ID = "answer";

/**
 * One question of a lesson or round while it is on screen: live checking, auto swap and completion.
 * @param {object} options
 * @param {string[]} options.answers Empty for an open question.
 * @param {{ text: string, isDone: boolean }} options.saved
 * @param {() => string} options.getSupport
 * @param {object} options.session The session store.
 * @param {object} options.speech
 * @param {(key: { isWrong: boolean }) => void} options.onCheckKey Called for each typed key of a
 *   question with answers.
 * @param {(answer: { text: string, isDone: boolean }) => void} options.onChange
 */
export function createQuestionStore(options) {
  const { answers, saved, getSupport, session, speech, onCheckKey, onChange } = options;
  const isOpen = answers.length === 0;
  let isLayoutChosen = false;

  function chooseLayout(text, swappedLayout) {
    const { settings, layout: ownLayout } = session.getState();
    if (!settings.autoSwap || isLayoutChosen) return null;
    // At support "none", a swap in the middle of an answer would reveal that it is right so far.
    const checkedText = getSupport() === "none" ? "" : text;
    return chooseSwappedLayout({ text: checkedText, answers, ownLayout, swappedLayout });
  }

  return createStore((set, get) => {
    function finishQuestion(text) {
      const isResetPending = !isOpen && session.getState().settings.autoReset;
      get().composer.getState().setLocked(isResetPending);
      set({ isDone: true, isFinished: true, isResetPending });
      const spokenText = answers.find((answer) => isAnswerCorrect(text, [answer])) ?? text;
      speech.speakMessage(spokenText, { messageId: ANSWER_MESSAGE_ID });
      onChange({ text, isDone: true });
    }

    function reviewEdit(nextText, text) {
      const isUndo = text === "" && nextText === get().composer.getState().clearedText;
      if (isOpen || isUndo || nextText.length < text.length) return true;
      const isWrong = addsWrongLetter(nextText, text, answers);
      onCheckKey({ isWrong });
      return !isWrong || getSupport() !== "high";
    }

    function handleTextChange({ text }) {
      const { isCorrect, nextCharacter } = checkAnswer(text, answers);
      const swappedLayout = chooseLayout(text, get().swappedLayout);
      set({ nextCharacter, swappedLayout, isFinished: false });
      if (isCorrect && !nextCharacter && getSupport() !== "none") finishQuestion(text);
      else onChange({ text, isDone: get().isDone });
    }

    const savedCheck = checkAnswer(saved.text, answers);
    return {
      answers,
      composer: createComposerStore({ text: saved.text, reviewEdit, onChange: handleTextChange }),
      /** Stays true when a finished answer is edited again; `isFinished` does not. */
      isDone: saved.isDone,
      isFinished: saved.isDone && (isOpen || savedCheck.isCorrect),
      isResetPending: false,
      nextCharacter: savedCheck.nextCharacter,
      swappedLayout: chooseLayout(saved.text, chooseLayout("", null)),

      /** The Done key. @returns {"finished" | "empty" | "wrong"} */
      submitAnswer() {
        const { text, signalRejection } = get().composer.getState();
        if (text.trim() === "") return "empty";
        if (!isOpen && !isAnswerCorrect(text, answers)) {
          signalRejection();
          return "wrong";
        }
        finishQuestion(text);
        return "finished";
      },

      /** Ends auto swap for this question, after the learner chooses a layout. */
      keepChosenLayout() {
        isLayoutChosen = true;
        set({ swappedLayout: null });
      },
    };
  });
}
