import { createStore } from "zustand/vanilla";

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
