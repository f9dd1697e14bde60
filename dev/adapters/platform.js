import packageJson from "../../package.json";

const PULSE_DURATION_MS = 15;

export function createSystem(inspector) {
  return {
    appVersion: packageJson.version,
    createId: () => crypto.randomUUID(),
    excludeDataFromBackup: async () => {},
    blockBackButton: () => () => {},
    async openSettings() {
      inspector.openSettingsCount += 1;
    },
    async keepScreenAwake() {
      inspector.isScreenKeptAwake = true;
    },
    async reloadIfActivityWasRecreated() {},
    async allowScreenSleep() {
      inspector.isScreenKeptAwake = false;
    },
  };
}

export function createHaptics(inspector) {
  return {
    pulse() {
      inspector.pulseCount += 1;
      // Chromium logs an error for a vibration before the first completed tap.
      if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(PULSE_DURATION_MS);
    },
  };
}

export function createNetwork() {
  return {
    /** Reports the current state first, as NetInfo does. */
    subscribe(listener) {
      const controller = new AbortController();
      const { signal } = controller;
      function reportState() {
        if (!signal.aborted) listener(navigator.onLine);
      }
      window.addEventListener("online", reportState, { signal });
      window.addEventListener("offline", reportState, { signal });
      queueMicrotask(reportState);
      return () => controller.abort();
    },
  };
}
