import { createStore } from "zustand/vanilla";

import { GATE_IDLE_TIMEOUT_MS } from "@/domain/gateChallenge";

// On a learner's screen the next touch may be the learner's, so no touch extends the unlock there.
const LEARNER_SCREEN_TIMEOUT_MS = 60_000;

/** Whether the parent gate is unlocked. It is held in memory only, so a restart locks it. */
export function createGateStore({ systemSheets }) {
  let idleTimer;
  let lockAtMs = 0;
  let isAdultRoute = false;

  return createStore((set, get) => {
    function scheduleLock(delayMs) {
      lockAtMs = Date.now() + delayMs;
      clearTimeout(idleTimer);
      idleTimer = setTimeout(get().lock, delayMs);
    }

    return {
      isUnlocked: false,

      unlock() {
        set({ isUnlocked: true });
        scheduleLock(isAdultRoute ? GATE_IDLE_TIMEOUT_MS : LEARNER_SCREEN_TIMEOUT_MS);
      },

      lock() {
        clearTimeout(idleTimer);
        set({ isUnlocked: false });
      },

      recordActivity() {
        if (get().isUnlocked && isAdultRoute) scheduleLock(GATE_IDLE_TIMEOUT_MS);
      },

      /** Any screen outside the adult area locks the gate when it opens. */
      handleRouteChange(isNextRouteForAdults) {
        isAdultRoute = isNextRouteForAdults;
        if (isAdultRoute) get().recordActivity();
        else get().lock();
      },

      /** @param {import("react-native").AppStateStatus} appState */
      handleAppStateChange(appState) {
        const hasLeftApp = appState === "background" && !systemSheets.isPresenting();
        // Timers do not run in the background.
        const hasTimedOut = Date.now() >= lockAtMs;
        if (hasLeftApp || hasTimedOut) get().lock();
      },
    };
  });
}
