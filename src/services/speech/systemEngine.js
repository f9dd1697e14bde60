import { selectDefaultVoiceId } from "@/domain/speech/systemVoices";

import { withTimeout } from "./withTimeout";

export const START_TIMEOUT_MS = 3000;
const VOICE_LIST_TIMEOUT_MS = 5000;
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
  let pendingStop = null;

  /** Reads the device's voices again and returns those that work offline. */
  async function refreshVoices() {
    voices = await withTimeout(speech.listVoices(), VOICE_LIST_TIMEOUT_MS, "speech.listVoices");
    return voices.filter((voice) => !voice.requiresNetwork);
  }

  function hasVoice(voiceId) {
    return voices.some((voice) => voice.id === voiceId && !voice.requiresNetwork);
  }

  async function resolveVoiceId(voiceId) {
    const isKnown = voiceId ? hasVoice(voiceId) : voices.length > 0;
    if (!isKnown) await refreshVoices();
    if (voiceId) {
      if (!hasVoice(voiceId)) throw new Error(`No offline system voice has id "${voiceId}"`);
      return voiceId;
    }
    const defaultVoiceId = selectDefaultVoiceId(voices);
    if (defaultVoiceId === null) throw new Error("Every system voice requires the network");
    return defaultVoiceId;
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

  /**
   * Speaks one utterance. Resolves when it ends or `signal` aborts; rejects if it cannot be spoken.
   * @param {string} text
   * @param {{ voiceId: string, rate: number, signal: AbortSignal }} options "" is the default voice.
   */
  async function speak(text, { voiceId, rate, signal }) {
    const systemVoiceId = await resolveVoiceId(voiceId);
    // The adapter queues utterances, and a late stop would cancel this one.
    await pendingStop;
    if (signal.aborted) return;
    await speakWithAdapter(text, { voiceId: systemVoiceId, rate, signal });
  }

  return { refreshVoices, hasVoice, speak };
}
