import { memo } from "react";
import { useStore } from "zustand";

import { useSpeakToggle } from "@/hooks/useSpeech";
import { t } from "@/i18n";

import { ActionKey } from "./ActionKey";

const BOARD_MESSAGE_ID = "board-message";

function SpeakKey({ composer, rect, onSpeak }) {
  const { isSpeaking, toggleSpeech } = useSpeakToggle(BOARD_MESSAGE_ID);

  function toggleMessage() {
    const { text } = composer.getState();
    toggleSpeech(text);
    if (!isSpeaking) onSpeak?.(text);
  }

  return (
    <ActionKey
      id="speak"
      label={t(isSpeaking ? "board.keys.quiet" : "board.keys.speak")}
      icon={isSpeaking ? "stop" : "volume-high"}
      tone="solid"
      rect={rect}
      onSelect={toggleMessage}
    />
  );
}

function ClearKey({ composer, rect, onSelect }) {
  const canUndo = useStore(composer, (state) => state.clearedText !== "");
  return (
    <ActionKey
      id="clear"
      label={t(canUndo ? "board.keys.undo" : "board.keys.clear")}
      icon={canUndo ? "arrow-undo-outline" : "trash-outline"}
      rect={rect}
      onSelect={onSelect}
    />
  );
}

/** Speak, Backspace, Space and Clear. */
export const EditKeys = memo(function EditKeys(props) {
  const { composer, actions, geometry, isSpaceHinted, onSpeak } = props;
  return (
    <>
      <SpeakKey composer={composer} rect={geometry.speak} onSpeak={onSpeak} />
      <ActionKey
        id="backspace"
        label={t("board.keys.backspace")}
        icon="backspace-outline"
        rect={geometry.backspace}
        onSelect={actions.deleteLast}
      />
      <ActionKey
        id="space"
        label={t("board.keys.space")}
        icon="space"
        rect={geometry.space}
        isHinted={isSpaceHinted}
        onSelect={() => actions.typeCell({ label: " " })}
      />
      <ClearKey composer={composer} rect={geometry.clear} onSelect={actions.clearOrUndo} />
    </>
  );
});
