import { createStore } from "zustand/vanilla";

import {
  appendLabel,
  deleteLastCharacter,
  isSingleCharacter,
  MAX_MESSAGE_LENGTH,
} from "@/domain/message";

/**
 * The text of one message or answer. Its edit actions return "applied", "unchanged", "rejected" or
 * "tooLong".
 * @param {object} [options]
 * @param {string} [options.text]
 * @param {string} [options.clearedText] What Undo restores.
 * @param {(nextText: string, text: string) => boolean} [options.reviewEdit] False rejects the edit.
 * @param {(state: { text: string, clearedText: string }) => void} [options.onChange]
 */
export function createComposerStore({ text = "", clearedText = "", reviewEdit, onChange } = {}) {
  // A finger that slips from Clear to a neighboring key types one character. Removing that
  // character offers Undo of this text again.
  let suspendedClearedText = "";

  return createStore((set, get) => {
    function suspendUndo(nextText) {
      const current = get();
      const isFirstCharacter = current.text === "" && isSingleCharacter(nextText);
      const isUndo = nextText === current.clearedText;
      suspendedClearedText = isFirstCharacter && !isUndo ? current.clearedText : "";
    }

    function applyEdit(nextText, nextClearedText = "") {
      if (get().isLocked || nextText === get().text) return "unchanged";
      if (nextText.length > MAX_MESSAGE_LENGTH) return "tooLong";
      if (reviewEdit && !reviewEdit(nextText, get().text)) {
        get().signalRejection();
        return "rejected";
      }
      const resumedClearedText = nextText === "" ? suspendedClearedText : "";
      const nextState = { text: nextText, clearedText: resumedClearedText || nextClearedText };
      suspendUndo(nextText);
      set(nextState);
      onChange?.(nextState);
      return "applied";
    }

    return {
      text,
      clearedText,
      rejectionCount: 0,
      isLocked: false,

      /** Shakes the message bar. */
      signalRejection: () => set({ rejectionCount: get().rejectionCount + 1 }),

      /** While locked, every edit is ignored without a shake. */
      setLocked: (isLocked) => set({ isLocked }),

      typeLabel: (label) => applyEdit(appendLabel(get().text, label)),
      deleteLast: () => applyEdit(deleteLastCharacter(get().text)),
      replaceText: (nextText) => applyEdit(nextText),

      /** Like Clear, this turns the Clear key into Undo. */
      replaceTextWithUndo: (nextText) => applyEdit(nextText, get().text),

      clearOrUndo() {
        const current = get();
        return current.clearedText === ""
          ? applyEdit("", current.text)
          : applyEdit(current.clearedText);
      },

      /** Sets the text for a new question, without `reviewEdit` or `onChange`. */
      resetText(nextText = "") {
        suspendedClearedText = "";
        set({ text: nextText, clearedText: "" });
      },
    };
  });
}
