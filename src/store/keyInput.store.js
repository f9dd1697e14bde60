import { createStore } from "zustand/vanilla";

import { decideKeyAcceptance } from "@/domain/keyAcceptance";

// A key that is selected again while highlighted goes dark for this long, to show the repeat.
const HIGHLIGHT_RESTART_MS = 70;

/** @typedef {import("./keyScope").KeyTarget} KeyTarget */

/** Applies `decideKeyAcceptance` to the events of every input method, and gives key feedback. */
export function createKeyInputStore({ adapters, speech }, sessionStore) {
  // A switch press selects a key, so the two have separate Tap Guard intervals.
  const lastAccepted = { key: null, switch: null };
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

    function selectKey(target, settings) {
      restartHighlight(target.id, settings.confirmMs);
      target.onSelect();
      if (settings.hapticFeedback) adapters.haptics.pulse();
      if (settings.clickFeedback) speech.playClick();
    }

    return {
      /** Only the most recently activated scope receives input. */
      scopes: [],
      highlightedKeyId: null,
      heldKeyIds: [],
      droppedRepeatCount: 0,

      setHeldKeyIds: (heldKeyIds) => set({ heldKeyIds }),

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
       * @returns {string} The decision.
       */
      handleKeyEvent(target, { rect, point, ...event }) {
        const { settings } = sessionStore.getState();
        const keyEvent = { ...event, key: { id: target.id, rect } };
        const source = target.isSwitch ? "switch" : "key";
        const decision = decideKeyAcceptance(keyEvent, lastAccepted[source], settings);
        if (decision === "repeat") set({ droppedRepeatCount: get().droppedRepeatCount + 1 });
        if (decision !== "accepted") return decision;

        lastAccepted[source] = { keyId: target.id, timestampMs: event.timestampMs, point };
        if (target.isSwitch) target.onSelect();
        else selectKey(target, settings);
        return decision;
      },

      /** Selects `target` without a touch, as a switch, keyboard or screen reader does. */
      activateTarget(target) {
        get().handleKeyEvent(target, { phase: "activate", timestampMs: performance.now() });
      },

      /** Lets Tap Guard drop the repeat of a touch on a button that opens a board beneath it. */
      recordButtonTouch(point, timestampMs) {
        lastAccepted.key = { keyId: null, timestampMs, point };
      },
    };
  });
}
