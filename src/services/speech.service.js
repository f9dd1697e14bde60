import { getCharacterName } from "@/domain/speech/characterNames";
import { compilePronunciations } from "@/domain/speech/pronunciations";
import { prepareUtterances } from "@/domain/speech/utterances";
import { parsePremiumVoiceId } from "@/domain/speech/voiceIds";

import { createPremiumEngine } from "./speech/premiumEngine";
import { createRequestArbiter } from "./speech/requestArbiter";
import { createSpeechStatus } from "./speech/speechStatus";
import { createSystemEngine } from "./speech/systemEngine";

/**
 * The interface of an engine. It resolves when the last utterance ends or `signal` aborts, and
 * rejects at the first utterance that it cannot speak.
 * @callback SpeakUtterances
 * @param {string[]} utterances
 * @param {{ voiceId: string, rate: number, signal: AbortSignal, onUtteranceEnd?: Function }} options
 * @returns {Promise<void>}
 */

const DEFAULT_VOICE = { voiceId: "", rate: 1, applyPronunciations: (text) => text };

// The user learns of a failure through the status; the log keeps its technical cause.
function logError(error) {
  console.warn("Speech:", error);
}

/**
 * The only owner of speech. It needs no database, and no function of it throws or rejects:
 * failures appear in `getStatus()`.
 */
export function createSpeechService({ adapters, webViews }) {
  const { getStatus, updateStatus, subscribe } = createSpeechStatus();
  const { runRequest, abortRequest, isIdle } = createRequestArbiter(updateStatus);
  const systemEngine = createSystemEngine({ speech: adapters.speech, onError: logError });
  const premiumEngine = createPremiumEngine({ adapters, webViews, onError: logError });
  let voice = DEFAULT_VOICE;
  let clickPlayer = null;

  const getEngine = (voiceId) => (parsePremiumVoiceId(voiceId) ? premiumEngine : systemEngine);
  const loadSelectedVoice = () => premiumEngine.selectVoice(voice.voiceId).catch(logError);

  async function speakWithFallback(text, signal) {
    const { voiceId, rate } = voice;
    const remaining = prepareUtterances(text);
    const speakRemaining = (speakerId) =>
      getEngine(speakerId).speakUtterances([...remaining], {
        voiceId: speakerId,
        rate,
        signal,
        onUtteranceEnd() {
          remaining.shift();
          if (signal.aborted) return;
          updateStatus({ isUsingFallback: speakerId !== voiceId, hasFailed: false });
        },
      });
    try {
      await speakRemaining(voiceId);
    } catch (error) {
      logError(error);
      if (!signal.aborted) await speakRemaining("");
    }
  }

  function speakText(text, { isVerbatim = false, ...requestOptions } = {}) {
    return runRequest(requestOptions, (signal) =>
      speakWithFallback(isVerbatim ? text : voice.applyPronunciations(text), signal).catch(
        (error) => {
          logError(error);
          if (!signal.aborted) updateStatus({ hasFailed: true });
        },
      ),
    );
  }

  async function speakSample(text, voiceId, signal) {
    try {
      if (parsePremiumVoiceId(voiceId)) await premiumEngine.waitUntilReady(voiceId);
      if (signal.aborted) return true;
      const utterances = prepareUtterances(voice.applyPronunciations(text));
      await getEngine(voiceId).speakUtterances(utterances, { voiceId, rate: voice.rate, signal });
      return true;
    } catch (error) {
      logError(error);
      return signal.aborted;
    }
  }

  async function playClickSound() {
    clickPlayer ??= adapters.audio.createPlayer(require("../../assets/sounds/click.wav"));
    await clickPlayer.play({ rate: 1 });
  }

  return {
    getStatus,
    subscribe,

    /** Lets audio play in silent mode, reads the system voices and clears the cache. Call once. */
    async start() {
      await Promise.all([
        adapters.audio.configureSession().catch(logError),
        systemEngine.refreshVoices().catch(logError),
        premiumEngine.clearCache().catch(logError),
      ]);
    },

    /**
     * @param {{ voiceId?: string, rate?: number, pronunciations?: object[] }} settings `voiceId` ""
     * is the default system voice, and `rate` 1 is normal speed.
     */
    configureVoice({ voiceId = "", rate = 1, pronunciations = [] }) {
      const hasVoiceChanged = voiceId !== voice.voiceId;
      voice = { voiceId, rate, applyPronunciations: compilePronunciations(pronunciations) };
      if (!hasVoiceChanged) return;
      updateStatus({ isUsingFallback: false });
      loadSelectedVoice();
    },

    /**
     * Replaces whatever is speaking. Resolves when the message ends or is stopped. `isVerbatim`
     * skips the pronunciation list.
     */
    speakMessage(text, { messageId = "message", isVerbatim } = {}) {
      return speakText(text, { messageId, isVerbatim });
    },

    /** Speaks at once, interrupting anything. */
    speakQuickWord(text) {
      speakText(text);
    },

    /** Speaks a letter, digit or symbol by name, under the rules of `speakFeedback`. */
    speakCharacter(character) {
      speakText(character.trim() || getCharacterName(character), { isFeedback: true });
    },

    /** Replaces earlier feedback, and is dropped while a message or quick word is speaking. */
    speakFeedback(text) {
      speakText(text, { isFeedback: true });
    },

    /**
     * Speaks `text` in any voice without selecting it, and with no fallback.
     * @returns {Promise<boolean>} false if the voice could not speak.
     */
    async previewVoice(text, { voiceId, messageId }) {
      const wasSpoken = await runRequest({ messageId }, (signal) =>
        speakSample(text, voiceId, signal),
      );
      if (isIdle()) loadSelectedVoice();
      return wasSpoken;
    },

    /** Call it after a premium voice is installed or removed. */
    async reloadVoice(premiumId) {
      if (premiumId !== parsePremiumVoiceId(voice.voiceId)) return;
      await premiumEngine.unloadVoice();
      updateStatus({ isUsingFallback: false });
      await loadSelectedVoice();
    },

    /** Resolves to the system voices that work offline, or to none if the engine fails. */
    listSystemVoices() {
      return systemEngine.refreshVoices().catch((error) => {
        logError(error);
        return [];
      });
    },

    stopSpeech: abortRequest,

    playClick() {
      playClickSound().catch(logError);
    },
  };
}
