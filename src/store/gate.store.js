import { createStore } from "zustand/vanilla";

import { GATE_IDLE_TIMEOUT_MS } from "@/domain/gateChallenge";

/** Whether the parent gate is unlocked. It is held in memory only, so a restart locks it. */
export function createGateStore({ systemSheets }) {
  let idleTimer;
  let lastActivityAtMs = 0;

  return createStore((set, get) => ({
    isUnlocked: false,

    unlock() {
      set({ isUnlocked: true });
      get().recordActivity();
    },

    lock() {
      clearTimeout(idleTimer);
      set({ isUnlocked: false });
    },

    recordActivity() {
      if (!get().isUnlocked) return;
      lastActivityAtMs = Date.now();
      clearTimeout(idleTimer);
      idleTimer = setTimeout(get().lock, GATE_IDLE_TIMEOUT_MS);
    },

    /** @param {import("react-native").AppStateStatus} appState */
    handleAppStateChange(appState) {
      const hasLeftApp = appState === "background" && !systemSheets.isPresenting();
      // Timers do not run in the background.
      const hasTimedOut = Date.now() - lastActivityAtMs >= GATE_IDLE_TIMEOUT_MS;
      if (hasLeftApp || hasTimedOut) get().lock();
    },
  }));
}
