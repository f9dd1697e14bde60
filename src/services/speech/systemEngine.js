import { selectDefaultVoiceId } from "@/domain/speech/systemVoices";

import { withTimeout } from "./timeouts";

export const START_TIMEOUT_MS = 3000;
const VOICE_LIST_TIMEOUT_MS = 5000;
const VOICE_LIST_MAX_AGE_MS = 10_000;
const STOP_TIMEOUT_MS = 500;
const FINISH_TIMEOUT_BASE_MS = 5000;
// A digit can expand to several words ("seven hundred and"), hence the wide margin.
const FINISH_TIMEOUT_PER_CHARACTER_MS = 600;

/**
 * Wraps the speech adapter in promises. expo-speech fires no callback when its native side throws,
 * so each utterance has a start timeout and a finish timeout.
 * @param {{ speech: object, onError: (error: Error) => void }} dependencies
 */
export function createSystemEngine({ speech, onError }) {
  let voices = [];
  let refreshedAtMs = 0;
  let pendingStop = null;

  /** Reads the device's voices again and returns those that work offline. */
  async function refreshVoices() {
    voices = await withTimeout(speech.listVoices(), VOICE_LIST_TIMEOUT_MS, "speech.listVoices");
    refreshedAtMs = Date.now();
    return voices.filter((voice) => !voice.requiresNetwork);
  }

  function hasVoice(voiceId) {
    return voices.some((voice) => voice.id === voiceId && !voice.requiresNetwork);
  }

  async function resolveVoiceId(voiceId) {
    const isListStale = Date.now() - refreshedAtMs > VOICE_LIST_MAX_AGE_MS;
    if (voices.length === 0 || (voiceId && !hasVoice(voiceId) && isListStale)) {
      await refreshVoices();
    }
    if (voiceId) {
      if (!hasVoice(voiceId)) throw new Error(`No offline system voice has id "${voiceId}"`);
      return voiceId;
    }
    const defaultVoiceId = selectDefaultVoiceId(voices);
    if (defaultVoiceId === null) throw new Error("Every system voice requires the network");
    return defaultVoiceId;
  }

  /** Skips a failed voice until the next refresh, so that each key does not wait for a timeout. */
  function suspendVoice(voiceId) {
    voices = voices.filter((voice) => voice.id !== voiceId);
    refreshedAtMs = Date.now();
  }

  function stopAdapter() {
    pendingStop = withTimeout(speech.stop(), STOP_TIMEOUT_MS, "speech.stop").catch(onError);
  }

  async function speakWithAdapter(text, { voiceId, rate, signal }) {
    let timer;
    let handleAbort;
    let isSettled = false;
    try {
      await new Promise((resolve, reject) => {
        function restartTimer(timeoutMs, phase) {
          clearTimeout(timer);
          if (isSettled) return;
          timer = setTimeout(() => {
            stopAdapter();
            reject(new Error(`System speech did not ${phase} within ${timeoutMs} ms`));
          }, timeoutMs);
        }
        const finishTimeoutMs =
          FINISH_TIMEOUT_BASE_MS + (text.length * FINISH_TIMEOUT_PER_CHARACTER_MS) / rate;
        handleAbort = () => {
          stopAdapter();
          resolve();
        };
        signal.addEventListener("abort", handleAbort);
        restartTimer(START_TIMEOUT_MS, "start");
        speech.speak(text, {
          voiceId,
          rate,
          onStart: () => restartTimer(finishTimeoutMs, "finish"),
          onDone: resolve,
          onStopped: resolve,
          onError: (cause) => reject(new Error("System speech failed", { cause })),
        });
      });
    } finally {
      isSettled = true;
      clearTimeout(timer);
      signal.removeEventListener("abort", handleAbort);
    }
  }

  /** @type {import("../speech.service").SpeakUtterances} `voiceId` "" is the default voice. */
  async function speakUtterances(utterances, { voiceId, rate, signal, onUtteranceEnd }) {
    const systemVoiceId = await resolveVoiceId(voiceId);
    // The adapter queues utterances, and a late stop would cancel the first of these.
    await pendingStop;
    for (const utterance of utterances) {
      if (signal.aborted) return;
      try {
        await speakWithAdapter(utterance, { voiceId: systemVoiceId, rate, signal });
      } catch (error) {
        if (voiceId) suspendVoice(voiceId);
        throw error;
      }
      onUtteranceEnd?.();
    }
  }

  return { refreshVoices, speakUtterances };
}
