import { WaveFile } from "wavefile";

const FULL_SCALE = 32768;
const SILENCE_THRESHOLD = 0.01 * FULL_SCALE;

/**
 * Measures a 16-bit mono WAV file. Silence is anything below -40 dBFS, and `rootMeanSquare` is a
 * fraction of full scale.
 * @param {Uint8Array} wavBytes
 */
export function measureWav(wavBytes) {
  const wav = new WaveFile(wavBytes);
  const samples = wav.getSamples();
  const { sampleRate } = wav.fmt;
  const firstAudibleIndex = samples.findIndex((sample) => Math.abs(sample) > SILENCE_THRESHOLD);
  const sumOfSquares = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return {
    sampleRate,
    durationMs: (samples.length / sampleRate) * 1000,
    leadingSilenceMs: firstAudibleIndex === -1 ? Infinity : (firstAudibleIndex / sampleRate) * 1000,
    rootMeanSquare: Math.sqrt(sumOfSquares / samples.length) / FULL_SCALE,
  };
}
