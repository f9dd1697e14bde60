import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { ForwardKey, QuestionHeader } from "@/components/exercise/QuestionBars";
import { QuestionBoard } from "@/components/exercise/QuestionBoard";
import { SummaryBoard } from "@/components/exercise/SummaryBoard";
import { ExerciseFooter } from "@/components/spelling/ExerciseBars";
import { KeyButton } from "@/components/spelling/KeyButton";
import { SpellingScreen } from "@/components/spelling/SpellingScreen";
import { getHintLevel, ROUND_LENGTH } from "@/domain/practice/round";
import { useAction } from "@/hooks/useAction";
import { useServices, useSettings, useStores } from "@/hooks/useApp";
import { useBoardGeometry } from "@/hooks/useBoardGeometry";
import { useCloseExercise } from "@/hooks/useCloseExercise";
import { useAutoReset, useStepThrottle } from "@/hooks/useStepNavigation";
import { t } from "@/i18n";
import { createRoundPlayerStore } from "@/store/roundPlayer.store";

function RoundItem({ player, question, throttle, onNext }) {
  const { speech } = useServices();
  const { practiceShowsWord, sentenceCase } = useSettings();
  const { isCompact } = useBoardGeometry();
  const hintLevel = useStore(player, (state) => getHintLevel(state.round.wrongCount));
  const [word] = question.getState().answers;
  const isWordShown = practiceShowsWord || hintLevel === "word";
  const shownWord = sentenceCase ? word : word.toUpperCase();

  useEffect(() => {
    if (!practiceShowsWord) speech.speakMessage(word);
  }, [speech, practiceShowsWord, word, question]);

  return (
    <QuestionBoard
      question={question}
      accent="practice"
      prompt={isWordShown ? t("practice.copyPrompt", { word: shownWord }) : t("practice.prompt")}
      isCheckedLive
      showsHint={hintLevel !== "none"}
      throttle={throttle}
      onNext={onNext}
    >
      <KeyButton
        id="replay"
        icon="ear-outline"
        label={t("practice.replay")}
        isIconOnly={isCompact}
        onSelect={() => speech.speakMessage(word)}
      />
    </QuestionBoard>
  );
}

function RoundSummary({ player, throttle, onClose }) {
  const { items, correct, helped } = useStore(player, (state) => state.round);
  const [startAnotherRound] = useAction(player.getState().startAnotherRound);
  const figures = [
    {
      value: t("lessons.fraction", { number: correct, total: ROUND_LENGTH }),
      label: t("practice.summary.spelled"),
    },
    { value: String(helped), label: t("practice.summary.helped") },
  ];
  return (
    <SummaryBoard
      accent="practice"
      title={t("practice.summary.title")}
      text={[...new Set(items)].join(", ")}
      figures={figures}
      repeatLabel={t("practice.summary.again")}
      onRepeat={throttle(startAnotherRound)}
      onClose={throttle(onClose)}
    />
  );
}

/** @param {{ initialRound: object }} props The result of `practice.findUnfinishedRound`. */
export function RoundPlayer({ initialRound }) {
  const services = useServices();
  const stores = useStores();
  const [player] = useState(() => createRoundPlayerStore(initialRound, services, stores));
  const itemIndex = useStore(player, (state) => state.round.itemIndex);
  const question = useStore(player, (state) => state.question);
  const closeRound = useCloseExercise("/practice");
  const throttle = useStepThrottle();
  const goToNext = throttle(player.getState().advanceItem);
  const isOver = itemIndex === ROUND_LENGTH;
  useAutoReset(question, goToNext);

  const position = t("lessons.fraction", { number: itemIndex + 1, total: ROUND_LENGTH });
  const header = (
    <QuestionHeader
      question={question}
      icon="barbell"
      accent="practice"
      title={initialRound.setName ?? t("practice.tierWords.title")}
      details={isOver ? [] : [position]}
      onBack={closeRound}
    />
  );
  const footer = (
    <ExerciseFooter
      accent="practice"
      fraction={itemIndex / ROUND_LENGTH}
      trailing={!isOver && <ForwardKey question={question} onSelect={goToNext} />}
    />
  );

  return (
    <SpellingScreen header={header} footer={footer}>
      {isOver ? (
        <RoundSummary player={player} throttle={throttle} onClose={closeRound} />
      ) : (
        <RoundItem player={player} question={question} throttle={throttle} onNext={goToNext} />
      )}
    </SpellingScreen>
  );
}
