import { parsePremiumVoiceId } from "@/domain/speech/voiceIds";

import { createClipPool } from "./clipPool";
import { createSynthesisClient } from "./synthesisClient";
import { waitAtMost } from "./timeouts";
import { createVoiceStorage } from "./voiceStorage";
import { createWavPlayback, playUntilAborted } from "./wavPlayback";

const MAX_CLIP_DURATION_MS = 2000;
// Synthesis would compete for the processor with a player that is still starting.
const PLAYBACK_START_MS = 150;

/**
 * Speaks in an installed premium voice: from a clip where the voice has one, and otherwise by
 * synthesis. One voice is loaded at a time.
 */
export function createPremiumEngine({ adapters, webViews, onError }) {
  const { audio, files } = adapters;
  const storage = createVoiceStorage(files);
  const { playWav, clearCache } = createWavPlayback(adapters);
  /** @type {{ voiceId: string, loading: Promise<{ clipPool: object, client: object }> } | null} */
  let current = null;

  async function openVoice(premiumId) {
    const manifest = await storage.readManifest(premiumId);
    const clipPool = createClipPool({
      audio,
      fileNames: await storage.listClipFileNames(premiumId),
      getClipUri: (fileName) => storage.getClipUri(premiumId, fileName),
    });
    const client = createSynthesisClient({ webViews, storage, manifest, onError });
    client.warmUp();
    return { clipPool, client };
  }

  /** Releases the players and the hidden page of the loaded voice. */
  async function unloadVoice() {
    const loading = current?.loading;
    current = null;
    const [{ value: voice }] = await Promise.allSettled([loading]);
    voice?.clipPool.releasePlayers();
    voice?.client.close();
  }

  async function loadVoice(voiceId) {
    if (current?.voiceId !== voiceId) {
      const loading = unloadVoice().then(() => openVoice(parsePremiumVoiceId(voiceId)));
      current = { voiceId, loading };
    }
    const requested = current;
    try {
      return await requested.loading;
    } catch (error) {
      // Forgetting the failure lets the voice work as soon as it is downloaded.
      if (current === requested) current = null;
      throw error;
    }
  }

  async function playClip(clipPool, utterance, { rate, signal }) {
    try {
      const options = { durationMs: MAX_CLIP_DURATION_MS, rate, signal };
      await playUntilAborted(clipPool.getPlayer(utterance), options);
    } catch (error) {
      clipPool.releasePlayer(utterance);
      throw error;
    }
  }

  /** @type {import("../speech.service").SpeakUtterances} */
  async function speakUtterances(utterances, { voiceId, rate, signal, onUtteranceEnd }) {
    const { clipPool, client } = await loadVoice(voiceId);
    const synthesizeUnlessClip = (utterance) =>
      utterance && !clipPool.hasClip(utterance) ? client.synthesizeWav(utterance, signal) : null;

    let wavBytes = await synthesizeUnlessClip(utterances[0]);
    for (const [index, utterance] of utterances.entries()) {
      if (signal.aborted) return;
      const options = { rate, signal };
      const playback = wavBytes
        ? playWav(wavBytes, options)
        : playClip(clipPool, utterance, options);
      // The next utterance is synthesized while this one plays.
      await waitAtMost(playback, PLAYBACK_START_MS);
      try {
        wavBytes = await synthesizeUnlessClip(utterances[index + 1]);
      } finally {
        await playback;
        onUtteranceEnd?.();
      }
    }
  }

  return {
    speakUtterances,
    unloadVoice,
    clearCache,

    /** Loads the clips and the page of a premium `voiceId`; any other `voiceId` unloads them. */
    selectVoice: (voiceId) => (parsePremiumVoiceId(voiceId) ? loadVoice(voiceId) : unloadVoice()),

    /** Resolves when `voiceId` can synthesize without delay. */
    async waitUntilReady(voiceId) {
      const { client } = await loadVoice(voiceId);
      await client.loadPage();
    },
  };
}
