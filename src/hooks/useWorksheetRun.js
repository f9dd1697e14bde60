import { useRef, useState } from "react";

import { getAnswerOutcome } from "@/domain/grading/answerMatch";
import { isBlankAnswer } from "@/domain/grading/scoring";

import { useAction } from "./useAction";
import { useServices, useToast } from "./useApp";
import { useComposer } from "./useComposer";

function getFirstPage({ passage, answers }) {
  return passage && answers.every(isBlankAnswer) ? "passage" : "question";
}

/**
 * The state of the worksheet runner. `page` is "passage", "question", "review" or "end". `answers`
 * has each text as of the last page change; the composer has the one being typed.
 * @param {object} openedAttempt From `openAttempt`. Only its first value is used.
 */
export function useWorksheetRun(openedAttempt) {
  const { attempts } = useServices();
  const { showSaveError } = useToast();
  const [attempt] = useState(openedAttempt);
  const [answers, setAnswers] = useState(attempt.answers);
  const [page, setPage] = useState(() => getFirstPage(attempt));
  const [questionIndex, setQuestionIndex] = useState(
    Math.min(attempt.questionIndex, answers.length - 1),
  );
  const [passagePageIndex, setPassagePageIndex] = useState(0);
  const [outcome, setOutcome] = useState(null);

  // A second finger can type after the composer is reset and before `questionIndex` is rendered.
  const composerIndexRef = useRef(questionIndex);
  const composer = useComposer({
    initialText: answers[questionIndex].text,
    onChange({ text }) {
      attempts.saveAnswer(attempt, composerIndexRef.current, text).catch(showSaveError);
      if (outcome) setOutcome(null);
    },
  });
  const getTypedAnswer = () => ({ ...answers[questionIndex], text: composer.getState().text });

  function openPage(nextPage, nextIndex = questionIndex) {
    if (isSubmitting) return;
    const typedAnswer = getTypedAnswer();
    setAnswers(answers.map((answer, index) => (index === questionIndex ? typedAnswer : answer)));
    setPage(nextPage);
    setOutcome(null);
    if (nextIndex === questionIndex) return;
    setQuestionIndex(nextIndex);
    composerIndexRef.current = nextIndex;
    composer.getState().resetText(answers[nextIndex].text);
    attempts.saveQuestionIndex(attempt.id, nextIndex).catch(showSaveError);
  }

  const [submitAttempt, isSubmitting] = useAction(async () => {
    const texts = answers.map(({ text }) => text);
    await attempts.submitAttempt(attempt, texts);
    setPage("end");
  });

  return {
    attempt,
    answers,
    page,
    questionIndex,
    passagePageIndex,
    composer,
    /** The result of the last `checkAnswer`, until the text or the page changes. */
    outcome,
    submitAttempt,

    openPassage(pageIndex = 0) {
      setPassagePageIndex(pageIndex);
      openPage("passage");
    },

    /** Opens the question at `index`, or the review when `index` is past the last one. */
    openQuestion: (index) =>
      index < answers.length ? openPage("question", index) : openPage("review"),

    checkAnswer() {
      const nextOutcome = getAnswerOutcome(getTypedAnswer());
      setOutcome(nextOutcome);
      return nextOutcome;
    },
  };
}
