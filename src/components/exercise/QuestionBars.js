import { useStore } from "zustand";

import { ExerciseHeader } from "@/components/spelling/ExerciseBars";
import { KeyButton } from "@/components/spelling/KeyButton";
import { t } from "@/i18n";

/** An `ExerciseHeader` whose layout menu shows, and overrides, the auto swap of `question`. */
export function QuestionHeader({ question, ...headerProps }) {
  const layout = useStore(question, (state) => state.swappedLayout);
  const { keepChosenLayout } = question.getState();
  return <ExerciseHeader {...headerProps} layout={layout} onSelectLayout={keepChosenLayout} />;
}

/** The footer's forward key: Skip while an answer is expected, and otherwise Next. */
export function ForwardKey({ question, expectsAnswer = true, onSelect }) {
  const isDone = useStore(question, (state) => state.isDone);
  const action = expectsAnswer && !isDone ? "skip" : "next";
  return (
    <KeyButton
      id="next"
      icon="chevron-forward"
      label={t(`lessons.player.${action}`)}
      onSelect={onSelect}
    />
  );
}
