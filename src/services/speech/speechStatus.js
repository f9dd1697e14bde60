/** Holds the speech status. `getStatus` returns the same object until a field changes. */
export function createSpeechStatus() {
  const listeners = new Set();
  let status = { speakingMessageId: null, isUsingFallback: false, hasFailed: false };

  return {
    getStatus: () => status,

    updateStatus(changes) {
      if (Object.entries(changes).every(([field, value]) => status[field] === value)) return;
      status = { ...status, ...changes };
      listeners.forEach((listener) => listener(status));
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
