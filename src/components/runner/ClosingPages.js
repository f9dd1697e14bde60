import { SummaryBoard } from "@/components/exercise/SummaryBoard";
import { getAnswerOutcome } from "@/domain/grading/answerMatch";
import { isBlankAnswer } from "@/domain/grading/scoring";
import { containsPoint } from "@/domain/keyAcceptance";
import { calculatePanelGeometry } from "@/domain/panelGeometry";
import { useBoardGeometry } from "@/hooks/useBoardGeometry";
import { t } from "@/i18n";

function createFigure(name, count, total) {
  return {
    value: t("grading.runner.shortPosition", { number: count, total }),
    label: t(`grading.runner.${name}`),
  };
}

/** Graded work is never compared with its expected answers here, because only an adult marks it. */
function listFigures(mode, answers) {
  const answeredCount = answers.filter((answer) => !isBlankAnswer(answer)).length;
  const answered = createFigure("answered", answeredCount, answers.length);
  const checkedAnswers = answers.filter(({ expected }) => expected);
  if (mode === "graded" || checkedAnswers.length === 0) return [answered];
  const correctCount = checkedAnswers.filter(
    (answer) => getAnswerOutcome(answer) === "correct",
  ).length;
  return [answered, createFigure("correct", correctCount, checkedAnswers.length)];
}

/** Returns the question that the review offers to go back to, and the name of its key. */
function findRevisit(mode, answers) {
  const blankIndex = answers.findIndex(isBlankAnswer);
  if (blankIndex >= 0) return { index: blankIndex, name: "firstBlank" };
  const incorrectIndex = answers.findIndex((answer) => getAnswerOutcome(answer) === "incorrect");
  if (mode === "practice" && incorrectIndex >= 0) return { index: incorrectIndex, name: "retry" };
  return { index: 0, name: "lookAgain" };
}

function isMainKeyOverDone(geometry) {
  const { left, top, width, height } = geometry.primary;
  const doneCenter = { x: left + width / 2, y: top + height / 2 };
  return containsPoint(calculatePanelGeometry(geometry).main, doneCenter);
}

/** The page after the last question. It says how many answers are blank, and has Submit. */
export function ReviewPage({ run, throttle }) {
  const { answers, attempt } = run;
  const { mode } = attempt;
  const geometry = useBoardGeometry();
  const revisit = findRevisit(mode, answers);
  const submitKey = {
    id: "submit",
    tone: "solid",
    accent: "worksheets",
    icon: mode === "graded" ? "send" : "checkmark",
    label: t(`grading.runner.submit.${mode}`),
    onSelect: throttle(run.submitAttempt),
  };
  const revisitKey = {
    id: "revisit",
    tone: "action",
    icon: "arrow-undo-outline",
    label: t(`grading.runner.${revisit.name}`),
    onSelect: throttle(() => run.openQuestion(revisit.index)),
  };
  // Submit is final, so one tap too many on Done must never land on it.
  const keys = isMainKeyOverDone(geometry)
    ? { mainKey: revisitKey, secondaryKey: submitKey }
    : { mainKey: submitKey, secondaryKey: revisitKey };
  return (
    <SummaryBoard
      accent="worksheets"
      icon="document-text"
      title={t(`grading.runner.readyTitle.${mode}`)}
      text={t("grading.runner.blankCount", { count: answers.filter(isBlankAnswer).length })}
      figures={listFigures(mode, answers)}
      keys={keys}
    />
  );
}

export function EndPage({ run, onClose }) {
  const { mode } = run.attempt;
  const mainKey = {
    id: "close",
    icon: "checkmark",
    label: t("lessons.allDone"),
    onSelect: onClose,
  };
  return (
    <SummaryBoard
      accent="worksheets"
      icon="checkmark-done"
      title={t(`grading.runner.endTitle.${mode}`)}
      text={t(`grading.runner.endText.${mode}`)}
      figures={listFigures(mode, run.answers)}
      keys={{ mainKey, secondaryKey: null }}
    />
  );
}
