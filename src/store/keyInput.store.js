import { createStore } from "zustand/vanilla";

import { decideKeyAcceptance } from "@/domain/keyAcceptance";

// A key that is selected again while highlighted goes dark for this long, to show the repeat.
const HIGHLIGHT_RESTART_MS = 70;

/**
 * A control that a learner can select.
 * @typedef {object} KeyTarget
 * @property {string} id
 * @property {() => import("@/domain/keyAcceptance").Rect | undefined} getRect Window coordinates.
 * @property {() => void} onSelect
 *
 * The targets of one screen or sheet. Only the most recently activated scope receives input.
 * @typedef {object} KeyScope
 * @property {Map<string, KeyTarget>} targets
 * @property {boolean} capturesScreen Whether it takes the touches that miss its targets too.
 */

/** Applies `decideKeyAcceptance` to the events of every input method, and gives key feedback. */
export function createKeyInputStore({ adapters, speech }, sessionStore) {
  let lastAccepted = null;
  let highlightTimer;

  return createStore((set, get) => {
    function showHighlight(keyId, durationMs) {
      set({ highlightedKeyId: keyId });
      highlightTimer = setTimeout(() => set({ highlightedKeyId: null }), durationMs);
    }

    function restartHighlight(keyId, durationMs) {
      clearTimeout(highlightTimer);
      if (durationMs === 0) return set({ highlightedKeyId: null });
      if (get().highlightedKeyId !== keyId) return showHighlight(keyId, durationMs);
      set({ highlightedKeyId: null });
      highlightTimer = setTimeout(() => showHighlight(keyId, durationMs), HIGHLIGHT_RESTART_MS);
    }

    return {
      /** @type {KeyScope[]} */
      scopes: [],
      highlightedKeyId: null,
      droppedRepeatCount: 0,

      /** Makes `scope` the one that receives input, until the returned function is called. */
      activateScope(scope) {
        set({ scopes: [...get().scopes, scope] });
        return () => set({ scopes: get().scopes.filter((other) => other !== scope) });
      },

      getActiveScope: () => get().scopes.at(-1),

      /**
       * @param {KeyTarget} target
       * @param {object} event The parameter of `decideKeyAcceptance` without `key`, and with the
       *   `point` and target `rect` of a touch.
       */
      handleKeyEvent(target, { rect, point, ...event }) {
        const { settings } = sessionStore.getState();
        const keyEvent = { ...event, key: { id: target.id, rect } };
        const decision = decideKeyAcceptance(keyEvent, lastAccepted, settings);
        if (decision === "repeat") set({ droppedRepeatCount: get().droppedRepeatCount + 1 });
        if (decision !== "accepted") return;

        lastAccepted = { keyId: target.id, timestampMs: event.timestampMs, point };
        restartHighlight(target.id, settings.confirmMs);
        target.onSelect();
        if (settings.hapticFeedback) adapters.haptics.pulse();
        if (settings.clickFeedback) speech.playClick();
      },

      /** Selects `target` without a touch, as a screen reader does. */
      activateTarget(target) {
        get().handleKeyEvent(target, { phase: "activate", timestampMs: performance.now() });
      },

      /** Lets Tap Guard drop the repeat of a touch on a button that opens a board beneath it. */
      recordButtonTouch(point, timestampMs) {
        lastAccepted = { keyId: null, timestampMs, point };
      },
    };
  });
}
