import { useState } from "react";
import { useStore } from "zustand";

import { ForwardKey, QuestionHeader } from "@/components/exercise/QuestionBars";
import { ExerciseFooter } from "@/components/spelling/ExerciseBars";
import { KeyButton } from "@/components/spelling/KeyButton";
import { SpellingScreen } from "@/components/spelling/SpellingScreen";
import { findPassage } from "@/domain/lessons/lesson";
import { useServices, useStores } from "@/hooks/useApp";
import { useCloseExercise } from "@/hooks/useCloseExercise";
import { useReadingPages } from "@/hooks/useReadingPages";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useAutoReset, useStepThrottle } from "@/hooks/useStepNavigation";
import { t } from "@/i18n";
import { createLessonPlayerStore } from "@/store/lessonPlayer.store";

import { LessonSummary } from "./LessonSummary";
import { ReadStep } from "./ReadStep";
import { SpellStep } from "./SpellStep";
import { SupportMenuKey, SupportSegments } from "./SupportControl";

function listHeaderDetails(lesson, stepIndex, isNarrow) {
  const position = { number: stepIndex + 1, total: lesson.steps.length };
  const tier = t("common.tier", { tier: lesson.tier });
  if (stepIndex >= lesson.steps.length) return [tier];
  return isNarrow ? [t("lessons.fraction", position)] : [tier, t("lessons.step", position)];
}

/** @param {{ opened: object }} props The result of `lessons.openLesson`. */
export function LessonPlayer({ opened }) {
  const { lesson } = opened;
  const services = useServices();
  const stores = useStores();
  const [player] = useState(() => createLessonPlayerStore(opened, services, stores));
  const { moveStep, setPageIndex } = player.getState();
  const stepIndex = useStore(player, (state) => state.progress.stepIndex);
  const question = useStore(player, (state) => state.question);
  const step = lesson.steps[stepIndex];
  const { pages, fontSize } = useReadingPages(lesson, step);
  // A rotation can leave fewer pages.
  const pageIndex = useStore(player, (state) => Math.min(state.pageIndex, pages.length - 1));
  const { isWide, isNarrow } = useScreenSize();
  const closeLesson = useCloseExercise("/lessons");
  const throttle = useStepThrottle();

  const goToNext = throttle(() =>
    pageIndex < pages.length - 1 ? setPageIndex(pageIndex + 1) : moveStep(1),
  );
  const goToPrevious = throttle(() => (pageIndex > 0 ? setPageIndex(pageIndex - 1) : moveStep(-1)));
  useAutoReset(question, goToNext);

  const header = (
    <QuestionHeader
      question={question}
      icon="book"
      accent="lessons"
      title={lesson.title}
      details={listHeaderDetails(lesson, stepIndex, isNarrow)}
      onBack={closeLesson}
    >
      {isWide && <SupportSegments />}
    </QuestionHeader>
  );
  const backKey = (
    <KeyButton
      id="back"
      icon="chevron-back"
      label={t("lessons.player.back")}
      isIconOnly={isNarrow}
      isDisabled={stepIndex === 0 && pageIndex <= 0}
      onSelect={goToPrevious}
    />
  );
  const forwardKeys = step && (
    <>
      {!isWide && <SupportMenuKey />}
      <ForwardKey question={question} expectsAnswer={step.kind === "spell"} onSelect={goToNext} />
    </>
  );
  const footer = (
    <ExerciseFooter
      accent="lessons"
      fraction={stepIndex / lesson.steps.length}
      leading={backKey}
      trailing={forwardKeys}
    />
  );

  return (
    <SpellingScreen header={header} footer={footer}>
      {step?.kind === "read" && (
        <ReadStep pages={pages} pageIndex={pageIndex} fontSize={fontSize} onNext={goToNext} />
      )}
      {step?.kind === "spell" && (
        <SpellStep
          step={step}
          passage={findPassage(lesson, stepIndex)}
          question={question}
          throttle={throttle}
          onNext={goToNext}
        />
      )}
      {!step && (
        <LessonSummary lesson={lesson} player={player} throttle={throttle} onClose={closeLesson} />
      )}
    </SpellingScreen>
  );
}
