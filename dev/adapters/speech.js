const VOICE_LOAD_TIMEOUT_MS = 300;
const BASE_DURATION_MS = 150;
const DURATION_PER_CHARACTER_MS = 55;

// Headless Chromium has no voices. This one makes no sound and takes about as long as speech.
const SILENT_VOICE = {
  id: "preview-silent",
  name: "Preview voice",
  locale: "en-US",
  requiresNetwork: false,
};

function waitForVoices() {
  return new Promise((resolve) => {
    if (speechSynthesis.getVoices().length > 0) resolve();
    speechSynthesis.addEventListener("voiceschanged", resolve, { once: true });
    setTimeout(resolve, VOICE_LOAD_TIMEOUT_MS);
  });
}

function describeVoice(voice) {
  return {
    id: voice.voiceURI,
    name: voice.name,
    locale: voice.lang,
    requiresNetwork: !voice.localService,
  };
}

function findVoice(voiceId) {
  const voices = speechSynthesis.getVoices();
  if (voiceId) return voices.find((voice) => voice.voiceURI === voiceId);
  return voices.find((voice) => voice.localService);
}

function speakWithVoice(text, voice, { rate, onStart, onDone, onStopped, onError }) {
  const utterance = Object.assign(new SpeechSynthesisUtterance(text), { voice, rate });
  utterance.onstart = () => onStart?.();
  utterance.onend = () => onDone?.();
  utterance.onerror = ({ error }) => {
    if (error === "canceled" || error === "interrupted") onStopped?.();
    else onError?.(new Error(`speechSynthesis failed: ${error}`));
  };
  speechSynthesis.speak(utterance);
}

/** Queues utterances as a speech engine does, without sound. */
function createSilentEngine() {
  const queue = [];
  let timer;

  function startFirstUtterance() {
    const { text, rate, onStart } = queue[0];
    const durationMs = (BASE_DURATION_MS + text.length * DURATION_PER_CHARACTER_MS) / rate;
    timer = setTimeout(finishFirstUtterance, durationMs);
    queueMicrotask(() => onStart?.());
  }

  function finishFirstUtterance() {
    const { onDone } = queue.shift();
    if (queue.length > 0) startFirstUtterance();
    onDone?.();
  }

  return {
    speak(text, options) {
      queue.push({ text, ...options });
      if (queue.length === 1) startFirstUtterance();
    },
    stop() {
      clearTimeout(timer);
      queue.splice(0).forEach(({ onStopped }) => onStopped?.());
    },
  };
}

export function createSpeech(inspector) {
  const voicesLoaded = waitForVoices();
  const silentEngine = createSilentEngine();

  return {
    async listVoices() {
      await voicesLoaded;
      const voices = speechSynthesis.getVoices().map(describeVoice);
      return voices.some((voice) => !voice.requiresNetwork) ? voices : [...voices, SILENT_VOICE];
    },

    speak(text, { voiceId, rate = 1, ...callbacks } = {}) {
      inspector.recordUtterance({ text, voiceId, rate });
      if (inspector.faults.isSpeechStalled) return;
      const voice = findVoice(voiceId);
      if (voice) speakWithVoice(text, voice, { rate, ...callbacks });
      else silentEngine.speak(text, { rate, ...callbacks });
    },

    async stop() {
      silentEngine.stop();
      if (speechSynthesis.speaking) speechSynthesis.cancel();
    },
  };
}

export function createPersonalVoice(inspector) {
  const getStatus = async () => inspector.faults.personalVoiceStatus;
  return { getStatus, requestPermission: getStatus, listVoiceIds: async () => [] };
}
