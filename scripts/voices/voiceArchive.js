import { readFile } from "node:fs/promises";

import JSZip from "jszip";

import { CLIPS } from "@/domain/speech/clips";
import {
  CLIP_DIRECTORY,
  COMPILED_SPEAKERS,
  DIPHONE_SPEAKER,
  MANIFEST_PATH,
  SPEAKER_DATA_PATH,
} from "@/domain/speech/voiceFileLayout";
import { VOICE_FORMAT_VERSION, voiceManifestSchema } from "@/domain/speech/voiceManifest";

import { readFliteNotice } from "./flitePackage";

// A fixed date makes the archive, and so its ETag, the same on every build.
const ENTRY_OPTIONS = { date: new Date("2000-01-01T00:00:00Z"), createFolders: false };

function loadSpeakerData(synthesizer, { speaker, speakerDataPath }) {
  // Given an unknown name, Flite silently uses its default speaker.
  if (COMPILED_SPEAKERS.includes(speaker) === Boolean(speakerDataPath)) {
    throw new RangeError(
      `speaker "${speaker}" must have a speakerDataPath exactly when it is not one of ${COMPILED_SPEAKERS}`,
    );
  }
  if (speakerDataPath) return readFile(speakerDataPath);
  return speaker === DIPHONE_SPEAKER ? null : synthesizer.exportSpeaker(speaker);
}

/**
 * Builds the voice file of one catalog entry. Entries are stored uncompressed, because the app
 * inflates on its JavaScript thread.
 * @returns {Promise<Uint8Array>}
 */
export async function buildVoiceArchive(synthesizer, voice) {
  const manifest = voiceManifestSchema.parse({ formatVersion: VOICE_FORMAT_VERSION, ...voice });
  const speakerData = await loadSpeakerData(synthesizer, voice);
  const externalData = voice.speakerDataPath ? speakerData : null;

  const zip = new JSZip();
  zip.file(MANIFEST_PATH, JSON.stringify(manifest, null, 2), ENTRY_OPTIONS);
  zip.file("NOTICE.txt", await readFliteNotice(), ENTRY_OPTIONS);
  if (speakerData) zip.file(SPEAKER_DATA_PATH, speakerData, ENTRY_OPTIONS);
  for (const { fileName, prompt } of CLIPS) {
    const wavBytes = await synthesizer.synthesizeWav(prompt, manifest, externalData);
    zip.file(`${CLIP_DIRECTORY}/${fileName}`, wavBytes, ENTRY_OPTIONS);
  }
  return zip.generateAsync({ type: "uint8array", compression: "STORE" });
}
