import { useMemo } from "react";

import {
  getCompletedSentence,
  getLastWord,
  isSingleCharacter,
  MAX_MESSAGE_LENGTH,
} from "@/domain/message";
import { applySuggestion } from "@/domain/prediction/words";
import { t } from "@/i18n";
import { formatCount } from "@/i18n/numbers";

import { useServices, useStores } from "./useApp";

function createComposerActions(composer, speech, { session, toast }) {
  const getSettings = () => session.getState().settings;

  function speakKeyName(name) {
    if (getSettings().speakFeedback) speech.speakFeedback(name);
  }

  function speakTypedCharacter(character, previousText, wasApplied) {
    const { speakFeedback, speakWords, speakSentences } = getSettings();
    const sentence = wasApplied && getCompletedSentence(previousText + character);
    const word = wasApplied && (character === " " || sentence) && getLastWord(previousText);
    if (speakSentences && sentence) speech.speakFeedback(sentence);
    else if (speakWords && word) speech.speakFeedback(word);
    else if (character === " ") speakKeyName(t("board.keys.space"));
    else if (speakFeedback) speech.speakCharacter(character);
  }

  function showMessageFull() {
    const maxLength = formatCount(MAX_MESSAGE_LENGTH);
    toast.getState().showToast(t("board.messageFull", { maxLength }), { tone: "error" });
  }

  return {
    /** @param {{ label: string, speakText?: ?string }} cell */
    typeCell({ label, speakText }) {
      const { text, typeLabel } = composer.getState();
      const outcome = label === "" ? "unchanged" : typeLabel(label);
      if (outcome === "tooLong") {
        showMessageFull();
      } else if (isSingleCharacter(label) && !speakText) {
        speakTypedCharacter(label, text, outcome === "applied");
      } else if (getSettings().speakWords) {
        speech.speakFeedback(speakText || label);
      }
    },

    pickSuggestion(word) {
      const { text, replaceText } = composer.getState();
      const outcome = replaceText(applySuggestion(text, word.toUpperCase()));
      if (outcome === "tooLong") showMessageFull();
      else if (getSettings().speakWords) speech.speakFeedback(word);
    },

    deleteLast() {
      if (composer.getState().deleteLast() === "applied") speakKeyName(t("board.keys.backspace"));
    },

    clearOrUndo() {
      const { clearedText, clearOrUndo } = composer.getState();
      const keyName = t(clearedText === "" ? "board.keys.clear" : "board.keys.undo");
      if (clearOrUndo() === "applied") speakKeyName(keyName);
    },
  };
}

/** The edits that keys make to `composer`, each with the learner's spoken feedback. */
export function useComposerActions(composer) {
  const { speech } = useServices();
  const stores = useStores();
  return useMemo(() => createComposerActions(composer, speech, stores), [composer, speech, stores]);
}
