import { useState } from "react";

import { QuestionBoard } from "@/components/exercise/QuestionBoard";
import { FullTextSheet } from "@/components/spelling/FullTextSheet";
import { KeyButton } from "@/components/spelling/KeyButton";
import { useSettings } from "@/hooks/useApp";
import { useBoardGeometry } from "@/hooks/useBoardGeometry";
import { useSaveToScrapbook } from "@/hooks/useSaveToScrapbook";
import { t } from "@/i18n";

function SaveAnswerKey({ composer, isIconOnly }) {
  const saveAnswer = useSaveToScrapbook(composer);

  return (
    <KeyButton
      id="save"
      icon="bookmark-outline"
      label={t("board.keys.save")}
      accessibilityLabel={t("lessons.player.saveAnswer")}
      isIconOnly={isIconOnly}
      onSelect={saveAnswer}
    />
  );
}

/** A question on the board. `passage` is the text that came before it. */
export function SpellStep({ step, passage, question, throttle, onNext }) {
  const { support, autoSwap } = useSettings();
  const { isCompact } = useBoardGeometry();
  const [isReading, setIsReading] = useState(false);
  const isOpen = !step.answer;

  return (
    <>
      <QuestionBoard
        question={question}
        accent="lessons"
        prompt={step.text}
        passage={passage}
        placeholder={isOpen ? t("lessons.player.openPlaceholder") : undefined}
        isCheckedLive={support !== "none"}
        turnsPages={autoSwap && support === "high"}
        throttle={throttle}
        onNext={onNext}
      >
        {isOpen && <SaveAnswerKey composer={question.getState().composer} isIconOnly={isCompact} />}
        {/* On a phone there is room for one key; selecting the question opens the same sheet. */}
        {!(isOpen && isCompact) && (
          <KeyButton
            id="read-again"
            icon="book-outline"
            label={t("lessons.player.readAgain")}
            isIconOnly={isCompact}
            onSelect={() => setIsReading(true)}
          />
        )}
      </QuestionBoard>
      {isReading && (
        <FullTextSheet
          title={t("lessons.player.readAgain")}
          passage={passage}
          text={step.text}
          onClose={() => setIsReading(false)}
        />
      )}
    </>
  );
}
