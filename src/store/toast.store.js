import { createStore } from "zustand/vanilla";

import { t } from "@/i18n";
import { getErrorText } from "@/i18n/errorText";

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 8000;

/** One brief message at a time, shown over the header. */
export function createToastStore() {
  let hideTimer;

  return createStore((set, get) => ({
    toast: null,
    /** The last of these layers shows the toast. */
    layerIds: [],

    /** @returns {Function} Removes the layer. */
    addLayer(layerId) {
      set({ layerIds: [...get().layerIds, layerId] });
      return () => set({ layerIds: get().layerIds.filter((id) => id !== layerId) });
    },

    /**
     * @param {string} text
     * @param {{ tone?: "success" | "info" | "error", action?: { label: string, onPress: Function } }} [options]
     */
    showToast(text, { tone = "success", action } = {}) {
      clearTimeout(hideTimer);
      set({ toast: { text, tone, action } });
      const durationMs = action || tone === "error" ? LONG_DURATION_MS : SHORT_DURATION_MS;
      hideTimer = setTimeout(get().hideToast, durationMs);
    },

    /**
     * Offers to undo a deletion. An earlier offer that is still on show returns after this one is
     * taken, so that a double tap on Delete loses nothing.
     * @param {() => Promise<void> | void} undoDeletion
     */
    showUndoToast(text, undoDeletion) {
      const previousToast = get().toast;

      async function onPress() {
        try {
          await undoDeletion();
          if (previousToast?.action) get().showToast(previousToast.text, previousToast);
        } catch (error) {
          get().showSaveError(error);
        }
      }

      get().showToast(text, { tone: "info", action: { label: t("common.undo"), onPress } });
    },

    showError(error, fallbackKey) {
      get().showToast(getErrorText(error, fallbackKey), { tone: "error" });
    },

    showSaveError: (error) => get().showError(error, "common.errors.saveFailed"),

    hideToast() {
      clearTimeout(hideTimer);
      set({ toast: null });
    },
  }));
}
