const SYSTEM_VOICES = [
  { id: "en-us-samantha", name: "Samantha", locale: "en-US", requiresNetwork: false },
  { id: "en-gb-daniel", name: "Daniel", locale: "en-GB", requiresNetwork: false },
  { id: "en-us-network", name: "Online", locale: "en-US", requiresNetwork: true },
];

/** A speech engine that records each utterance. */
export function createFakeSpeech() {
  const pendingCallbacks = [];

  function finishPendingUtterance(callbacks) {
    const index = pendingCallbacks.indexOf(callbacks);
    if (index === -1) return;
    pendingCallbacks.splice(index, 1);
    callbacks.onDone?.();
  }

  const speech = {
    /**
     * "auto" finishes on the next microtask, "manual" waits for `finishUtterance()`, "stalled"
     * calls no callback, and "error" calls `onError`.
     */
    mode: "auto",
    voices: [...SYSTEM_VOICES],
    /** @type {{ text: string, voiceId?: string, rate?: number }[]} */
    utterances: [],
    stopCount: 0,

    listVoices: async () => speech.voices,

    speak(text, { voiceId, rate, ...callbacks } = {}) {
      speech.utterances.push({ text, voiceId, rate });
      if (speech.mode === "stalled") return;
      if (speech.mode === "error") {
        Promise.resolve().then(() => callbacks.onError?.(new Error("Speech synthesis failed")));
        return;
      }
      pendingCallbacks.push(callbacks);
      callbacks.onStart?.();
      if (speech.mode === "auto") Promise.resolve().then(() => finishPendingUtterance(callbacks));
    },

    async stop() {
      speech.stopCount += 1;
      pendingCallbacks.splice(0).forEach((callbacks) => callbacks.onStopped?.());
    },

    /** Finishes the oldest pending utterance. */
    finishUtterance: () => finishPendingUtterance(pendingCallbacks[0]),
  };
  return speech;
}

/** Personal Voice on a device that lacks it, until a test changes `status`. */
export function createFakePersonalVoice() {
  const personalVoice = {
    status: "unsupported",
    /** The user's answer to the prompt, which appears only while `status` is "undetermined". */
    nextStatus: "granted",
    voiceIds: [],

    getStatus: async () => personalVoice.status,
    listVoiceIds: async () => (personalVoice.status === "granted" ? personalVoice.voiceIds : []),
    async requestPermission() {
      if (personalVoice.status === "undetermined") personalVoice.status = personalVoice.nextStatus;
      return personalVoice.status;
    },
  };
  return personalVoice;
}
