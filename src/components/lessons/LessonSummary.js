import { useState } from "react";
import { useStore } from "zustand";

import { SummaryBoard } from "@/components/exercise/SummaryBoard";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { countAnswers, getLessonStatus } from "@/domain/lessons/lesson";
import { useAction } from "@/hooks/useAction";
import { t } from "@/i18n";

import { getSupportLabel } from "./SupportControl";

export function LessonSummary({ lesson, player, throttle, onClose }) {
  const progress = useStore(player, (state) => state.progress);
  const [isConfirming, setIsConfirming] = useState(false);
  const { answeredCount, questionCount } = countAnswers(lesson, progress.answersByStep);

  const [restartLesson] = useAction(() => {
    setIsConfirming(false);
    return player.getState().restartLesson();
  });

  const figures = [
    {
      value: t("lessons.fraction", { number: answeredCount, total: questionCount }),
      label: t("lessons.summary.answered"),
    },
    { value: String(progress.errors), label: t("lessons.summary.wrongLetters") },
    { value: getSupportLabel(progress.support), label: t("lessons.support.title") },
  ];
  return (
    <>
      <SummaryBoard
        accent="lessons"
        title={t(`lessons.status.${getLessonStatus(progress)}`)}
        text={t("lessons.summary.text", { title: lesson.title })}
        figures={questionCount > 0 ? figures : []}
        repeatLabel={t("lessons.summary.restart")}
        onRepeat={throttle(() => setIsConfirming(true))}
        onClose={throttle(onClose)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("lessons.summary.restartTitle")}
          text={t("lessons.summary.restartText")}
          confirmLabel={t("lessons.summary.restartConfirm")}
          onConfirm={restartLesson}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
