import { ExerciseFooter, ExerciseHeader } from "@/components/spelling/ExerciseBars";
import { KeyButton } from "@/components/spelling/KeyButton";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";

function listHeaderDetails({ attempt, page, questionIndex, answers }, isNarrow) {
  const mode = t(`grading.runner.mode.${attempt.mode}`);
  if (page === "passage") return [t("grading.runner.passage")];
  if (page !== "question") return [mode];
  const position = { number: questionIndex + 1, total: answers.length };
  if (isNarrow) return [t("grading.runner.shortPosition", position)];
  return [mode, t("grading.runner.position", position)];
}

export function RunnerHeader({ run, onClose }) {
  const { isNarrow } = useScreenSize();
  return (
    <ExerciseHeader
      icon="document-text"
      accent="worksheets"
      title={run.attempt.title}
      details={listHeaderDetails(run, isNarrow)}
      onBack={onClose}
    />
  );
}

/** Back, the progress and the keys that lead forward. Without `onBack`, Back is disabled. */
export function RunnerFooter({ run, throttle, onBack, onNext }) {
  const { isNarrow } = useScreenSize();
  const { attempt, page, questionIndex, answers } = run;
  const isOpen = page === "passage" || page === "question";
  const backKey = (
    <KeyButton
      id="back"
      icon="chevron-back"
      label={t("grading.runner.back")}
      isIconOnly={isNarrow}
      isDisabled={!onBack}
      onSelect={onBack}
    />
  );
  const forwardKeys = isOpen && (
    <>
      {page === "question" && attempt.passage && (
        <KeyButton
          id="passage"
          icon="book-outline"
          label={t("grading.runner.passage")}
          onSelect={throttle(run.openPassage)}
        />
      )}
      <KeyButton
        id="next"
        icon="chevron-forward"
        label={
          page === "passage"
            ? t("grading.runner.toQuestion", { number: questionIndex + 1 })
            : t("grading.runner.next")
        }
        onSelect={page === "passage" ? throttle(() => run.openQuestion(questionIndex)) : onNext}
      />
    </>
  );
  return (
    <ExerciseFooter
      accent="worksheets"
      fraction={isOpen ? questionIndex / answers.length : 1}
      leading={backKey}
      trailing={forwardKeys}
    />
  );
}
