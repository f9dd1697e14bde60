import { toBase64 } from "@exodus/bytes/base64.js";

import {
  COMPILED_SPEAKERS,
  FLITE_FILE_NAME,
  SPEAKER_DATA_PATH,
} from "@/domain/speech/voiceFileLayout";

import { createSynthesizer } from "./synthesizer";

const WARM_UP_TEXT = "this sentence is never played.";
// Leaves the processor to the app while it starts playback.
const PREPARE_DELAY_MS = 250;

/**
 * Creates the bridge methods of the speech page.
 * @param {(relativeUrl: string) => Promise<Uint8Array>} readFile Reads a file beside the page.
 */
export function createRequestHandlers(readFile) {
  let synthesizer;
  let manifest;
  let speakerData;

  async function synthesizeUtterance({ text }) {
    const wavBytes = await synthesizer.synthesizeWav(text, manifest, speakerData);
    setTimeout(synthesizer.prepareProcess, PREPARE_DELAY_MS);
    return toBase64(wavBytes);
  }

  async function loadVoice(params) {
    manifest = params.manifest;
    const isCompiled = COMPILED_SPEAKERS.includes(manifest.speaker);
    speakerData = isCompiled ? null : await readFile(`${manifest.id}/${SPEAKER_DATA_PATH}`);
    synthesizer = await createSynthesizer(await readFile(FLITE_FILE_NAME));
    // The first run compiles Flite's functions, and proves that the speaker data is readable.
    await synthesizeUtterance({ text: WARM_UP_TEXT });
  }

  return { loadVoice, synthesizeUtterance };
}
