import { getCharacterName } from "@/domain/speech/characterNames";
import { prepareUtterances } from "@/domain/speech/utterances";

import { createSpeechStatus } from "./speech/speechStatus";
import { createSystemEngine } from "./speech/systemEngine";

const DEFAULT_VOICE = { voiceId: "", rate: 1, pronunciations: [] };

// The user learns of a failure through the status; the log keeps its technical cause.
function logError(error) {
  console.warn("Speech:", error);
}

/**
 * The only owner of speech. It needs no database, and no function of it throws or rejects:
 * failures appear in `getStatus()`.
 */
export function createSpeechService({ adapters }) {
  const { getStatus, updateStatus, subscribe } = createSpeechStatus();
  const systemEngine = createSystemEngine({ speech: adapters.speech, onError: logError });
  let voice = DEFAULT_VOICE;
  let activeRequest = null;
  let clickPlayer = null;

  async function speakWithFallback(utterances, signal) {
    const { voiceId, rate } = voice;
    let hasFallenBack = false;
    for (const utterance of utterances) {
      if (!hasFallenBack) {
        try {
          await systemEngine.speak(utterance, { voiceId, rate, signal });
        } catch (error) {
          logError(error);
          hasFallenBack = true;
        }
      }
      if (hasFallenBack) await systemEngine.speak(utterance, { voiceId: "", rate, signal });
      if (signal.aborted) return;
      updateStatus({ isUsingFallback: hasFallenBack && voiceId !== "", hasFailed: false });
    }
  }

  async function runRequest(text, { isFeedback = false, messageId = null } = {}) {
    if (isFeedback && activeRequest && !activeRequest.isFeedback) return;
    activeRequest?.controller.abort();
    const request = { isFeedback, controller: new AbortController() };
    const { signal } = request.controller;
    activeRequest = request;
    updateStatus({ speakingMessageId: messageId });
    try {
      await speakWithFallback(prepareUtterances(text, voice.pronunciations), signal);
    } catch (error) {
      logError(error);
      if (!signal.aborted) updateStatus({ hasFailed: true });
    }
    if (activeRequest === request) {
      activeRequest = null;
      updateStatus({ speakingMessageId: null });
    }
  }

  async function playClickSound() {
    clickPlayer ??= adapters.audio.createPlayer(require("../../assets/sounds/click.wav"));
    await clickPlayer.play({ rate: 1 });
  }

  return {
    getStatus,
    subscribe,

    /** Lets audio play in silent mode, and reads the system voices. Call it once. */
    async start() {
      await Promise.all([
        adapters.audio.configureSession().catch(logError),
        systemEngine.refreshVoices().catch(logError),
      ]);
    },

    /**
     * @param {{ voiceId?: string, rate?: number, pronunciations?: object[] }} settings `voiceId` ""
     * is the default system voice, and `rate` 1 is normal speed.
     */
    configureVoice({ voiceId = "", rate = 1, pronunciations = [] }) {
      if (voiceId !== voice.voiceId) updateStatus({ isUsingFallback: false });
      voice = { voiceId, rate, pronunciations };
    },

    /** Replaces whatever is speaking. Resolves when the message ends or is stopped. */
    speakMessage(text, { messageId = "message" } = {}) {
      return runRequest(text, { messageId });
    },

    /** Speaks at once, interrupting anything. */
    speakQuickWord(text) {
      runRequest(text);
    },

    /** Speaks a letter, digit or symbol by name, under the rules of `speakFeedback`. */
    speakCharacter(character) {
      runRequest(getCharacterName(character), { isFeedback: true });
    },

    /** Replaces earlier feedback, and is dropped while a message or quick word is speaking. */
    speakFeedback(text) {
      runRequest(text, { isFeedback: true });
    },

    stopSpeech() {
      activeRequest?.controller.abort();
      activeRequest = null;
      updateStatus({ speakingMessageId: null });
    },

    playClick() {
      playClickSound().catch(logError);
    },
  };
}
