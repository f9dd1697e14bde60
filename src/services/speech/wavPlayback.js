import { withTimeout } from "./timeouts";

const CACHE_DIRECTORY = "speech";
const PLAYBACK_MARGIN_MS = 3000;
// 16-bit samples at Flite's 16 kHz; a higher sample rate only lengthens the timeout.
const WAV_BYTES_PER_MS = 32;

/**
 * Resolves when `player` finishes or `signal` aborts, and rejects if it fails or stalls.
 * @param {{ play: Function, stop: Function }} player
 * @param {{ durationMs: number, rate: number, signal: AbortSignal }} options
 */
export async function playUntilAborted(player, { durationMs, rate, signal }) {
  if (signal.aborted) return;
  const stopPlayer = () => player.stop();
  signal.addEventListener("abort", stopPlayer);
  try {
    await withTimeout(player.play({ rate }), durationMs / rate + PLAYBACK_MARGIN_MS, "Playback");
  } finally {
    signal.removeEventListener("abort", stopPlayer);
  }
}

/** Plays synthesized audio through a cache file that exists only while it plays. */
export function createWavPlayback({ audio, files }) {
  let fileCount = 0;

  return {
    /** Deletes the files of an app that was killed while speaking. */
    clearCache: () => files.remove(files.getCacheUri(CACHE_DIRECTORY)),

    async playWav(wavBytes, { rate, signal }) {
      fileCount += 1;
      const fileUri = files.getCacheUri(`${CACHE_DIRECTORY}/${fileCount}.wav`);
      const durationMs = wavBytes.length / WAV_BYTES_PER_MS;
      let player;
      try {
        await files.writeBytes(fileUri, wavBytes);
        player = audio.createPlayer(fileUri);
        await playUntilAborted(player, { durationMs, rate, signal });
      } finally {
        player?.release();
        await files.remove(fileUri);
      }
    },
  };
}
