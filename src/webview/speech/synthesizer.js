import { createFliteProcess } from "./flite";
import { processWaveform } from "./waveform";

const SPEAKER_FILE_NAME = "speaker.flitevox";
const OUTPUT_FILE_NAME = "speech.wav";

// Latin letters that have no Unicode decomposition.
const ASCII_BY_LETTER = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ð: "th", þ: "th" };

/** Flite garbles a word that holds a non-ASCII character. */
function convertToAscii(text) {
  return text
    .normalize("NFKD")
    .replace(/\p{Mark}/gu, "")
    .replace(/[^ -~]/gu, (character) => ASCII_BY_LETTER[character] ?? " ");
}

/** Compensates for the change in tempo and pitch that scaling the formants causes. */
function buildVariantArguments({ pitchScale, formantScale }) {
  if (pitchScale === 1 && formantScale === 1) return [];
  const features = [`duration_stretch=${formantScale}`, `f0_shift=${pitchScale / formantScale}`];
  return features.flatMap((feature) => ["--setf", feature]);
}

/**
 * Creates the synthesizer that both the voice build and the app's hidden page run.
 * @param {BufferSource} fliteWasmBytes
 */
export async function createSynthesizer(fliteWasmBytes) {
  const fliteModule = await WebAssembly.compile(fliteWasmBytes);
  let idleProcess = null;

  function takeProcess() {
    const fliteProcess = idleProcess ?? createFliteProcess(fliteModule);
    idleProcess = null;
    return fliteProcess;
  }

  return {
    /** Instantiates Flite now, so that the next `synthesizeWav` does not wait for it. */
    prepareProcess() {
      idleProcess ??= createFliteProcess(fliteModule);
    },

    /** Returns the .flitevox data of a speaker that is compiled into Flite. */
    async exportSpeaker(speaker) {
      const runFlite = await takeProcess();
      return runFlite(["-voice", speaker, "-voicedump", SPEAKER_FILE_NAME])(SPEAKER_FILE_NAME);
    },

    /**
     * @param {string} text One utterance.
     * @param {import("@/domain/speech/voiceManifest").VoiceManifest} manifest
     * @param {Uint8Array | null} speakerData null selects `manifest.speaker` by name.
     * @returns {Promise<Uint8Array>} A WAV file. Rejects if the text yields no sound.
     */
    async synthesizeWav(text, manifest, speakerData) {
      const runFlite = await takeProcess();
      const readOutputFile = runFlite(
        [
          ...["-voice", speakerData ? `./${SPEAKER_FILE_NAME}` : manifest.speaker],
          ...buildVariantArguments(manifest),
          ...["-t", convertToAscii(text), "-o", OUTPUT_FILE_NAME],
        ],
        speakerData ? { [SPEAKER_FILE_NAME]: speakerData } : {},
      );
      return processWaveform(readOutputFile(OUTPUT_FILE_NAME), manifest.formantScale);
    },
  };
}
