import { useMemo } from "react";
import { useStore } from "zustand";

import { PromptRow } from "@/components/spelling/PromptRow";
import { SpellingBoard } from "@/components/spelling/SpellingBoard";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Flex";
import { IconSquare } from "@/components/ui/Icon";
import { splitCheckedText } from "@/domain/liveCheck";
import { useAppStore, useToast } from "@/hooks/useApp";
import { useBoardGeometry } from "@/hooks/useBoardGeometry";
import { useColors } from "@/hooks/useTheme";
import { t } from "@/i18n";

function FinishedRow({ isOpen, children }) {
  const { isCompact } = useBoardGeometry();
  const { text: color } = useColors().accents.success;
  return (
    <Row fills gap="sm">
      <Row fills gap="sm" role="alert">
        <IconSquare icon="checkmark" accent="success" size={isCompact ? 28 : 40} />
        <AppText
          variant={isCompact ? "heading" : "title"}
          color={color}
          allowFontScaling={false}
          numberOfLines={1}
          style={{ flexShrink: 1 }}
        >
          {t(isOpen ? "lessons.player.answered" : "lessons.player.correct")}
        </AppText>
      </Row>
      {children}
    </Row>
  );
}

/** Subscribes to the next character only when it is shown, so that a key renders no other key. */
function useNextCharacter(question, isShown) {
  return useStore(question, (state) =>
    isShown && !state.isFinished ? (state.nextCharacter ?? undefined) : undefined,
  );
}

/**
 * The board for one question store. `children` are the `KeyButton`s beside the prompt.
 * @param {object} props
 * @param {boolean} props.isCheckedLive Colors each letter as it is typed.
 * @param {boolean} [props.turnsPages] Turns the stencil to the page of the next letter.
 * @param {boolean} [props.showsHint] Outlines the next letter.
 * @param {Function} props.throttle From `useStepThrottle`.
 */
export function QuestionBoard(props) {
  const { question, accent, prompt, passage, throttle, onNext, children } = props;
  const { isCheckedLive, turnsPages, showsHint } = props;
  const { showToast } = useToast();
  const { answers, composer, submitAnswer } = question.getState();
  const isFinished = useStore(question, (state) => state.isFinished);
  const swappedLayout = useStore(question, (state) => state.swappedLayout);
  const hasPages = useAppStore("session", (session) => session.layout.pages.length > 1);
  const hintCharacter = useNextCharacter(question, showsHint);
  const pageCharacter = useNextCharacter(question, turnsPages && hasPages);
  const pageRequest = useMemo(
    () => pageCharacter && { character: pageCharacter, question },
    [pageCharacter, question],
  );
  const isOpen = answers.length === 0;
  const isColored = !isOpen && (isCheckedLive || isFinished);

  function handleDone() {
    const outcome = submitAnswer();
    if (outcome !== "finished") showToast(t(`lessons.player.${outcome}`), { tone: "info" });
  }

  const doneKey = {
    label: t("board.keys.done"),
    icon: "checkmark",
    onSelect: throttle(handleDone),
  };
  const nextKey = { label: t("lessons.player.next"), icon: "arrow-forward", onSelect: onNext };
  const topRow = isFinished ? (
    <FinishedRow isOpen={isOpen}>{children}</FinishedRow>
  ) : (
    <PromptRow text={prompt} passage={passage}>
      {children}
    </PromptRow>
  );

  return (
    <SpellingBoard
      composer={composer}
      layout={swappedLayout}
      primaryKey={{ id: "done", tone: "solid", accent, ...(isFinished ? nextKey : doneKey) }}
      topRow={topRow}
      getSegments={isColored ? (text) => splitCheckedText(text, answers) : undefined}
      placeholder={props.placeholder}
      hintCharacter={hintCharacter}
      pageRequest={pageRequest}
    />
  );
}
