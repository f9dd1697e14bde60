import { WaveFile } from "wavefile";

const STANDARD_SAMPLE_RATES = [16000, 22050, 24000, 32000, 44100, 48000];
const MIN_SPEECH_PEAK = 1000;
const NORMALIZED_PEAK = 29000;
const SILENCE_TO_PEAK_RATIO = 0.015;
const LEADING_MARGIN_SECONDS = 0.025;
const TRAILING_MARGIN_SECONDS = 0.12;

function findPeak(samples) {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index]));
  }
  return peak;
}

function amplifySamples(samples, gain) {
  for (let index = 0; index < samples.length; index++) samples[index] *= gain;
}

function trimSilence(samples, sampleRate, threshold) {
  const isAudible = (sample) => Math.abs(sample) > threshold;
  const startIndex = samples.findIndex(isAudible) - LEADING_MARGIN_SECONDS * sampleRate;
  const endIndex = samples.findLastIndex(isAudible) + TRAILING_MARGIN_SECONDS * sampleRate;
  return samples.slice(Math.max(0, Math.round(startIndex)), Math.round(endIndex));
}

/**
 * Trims and normalizes Flite's output, and scales its formants by playing it `formantScale` times
 * as fast.
 * @param {Uint8Array} wavBytes A 16-bit mono WAV file.
 * @param {number} formantScale
 * @returns {Uint8Array} A 16-bit mono WAV file at a standard sample rate.
 */
export function processWaveform(wavBytes, formantScale) {
  const input = new WaveFile(wavBytes);
  // Typed array views, because getSamples and fromScratch convert one sample at a time.
  const samples = new Int16Array(new Uint8Array(input.data.samples).buffer);
  const peak = findPeak(samples);
  if (peak < MIN_SPEECH_PEAK) throw new RangeError(`Synthesized audio is silent (peak ${peak})`);

  const sampleRate = Math.round(input.fmt.sampleRate * formantScale);
  const trimmedSamples = trimSilence(samples, sampleRate, peak * SILENCE_TO_PEAK_RATIO);
  amplifySamples(trimmedSamples, NORMALIZED_PEAK / peak);

  const output = new WaveFile();
  output.fromScratch(1, sampleRate, "16", []);
  output.data.samples = new Uint8Array(trimmedSamples.buffer);
  if (!STANDARD_SAMPLE_RATES.includes(sampleRate)) {
    const standardRate = STANDARD_SAMPLE_RATES.find((rate) => rate > sampleRate) ?? 48000;
    output.toSampleRate(standardRate, { method: "cubic", LPF: false });
  }
  return output.toBuffer();
}
