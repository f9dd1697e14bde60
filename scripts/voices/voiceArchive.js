import { readFile } from "node:fs/promises";

import JSZip from "jszip";

import { CLIPS } from "@/domain/speech/clips";
import {
  BUILT_IN_SPEAKER,
  CLIP_DIRECTORY,
  MANIFEST_PATH,
  SPEAKER_DATA_PATH,
} from "@/domain/speech/voiceFileLayout";
import { VOICE_FORMAT_VERSION, voiceManifestSchema } from "@/domain/speech/voiceManifest";

import { readFliteNotice } from "./flitePackage";

// A fixed date makes the archive, and so its ETag, the same on every build.
const ENTRY_OPTIONS = { date: new Date("2000-01-01T00:00:00Z"), createFolders: false };

function loadSpeakerData(synthesizer, { speaker, speakerDataPath }) {
  if (speakerDataPath) return readFile(speakerDataPath);
  return speaker === BUILT_IN_SPEAKER ? null : synthesizer.exportSpeaker(speaker);
}

/**
 * Builds the voice file of one catalog entry. Entries are stored uncompressed, because the app
 * inflates on its JavaScript thread.
 * @returns {Promise<Uint8Array>}
 */
export async function buildVoiceArchive(synthesizer, voice) {
  const manifest = voiceManifestSchema.parse({ formatVersion: VOICE_FORMAT_VERSION, ...voice });
  const speakerData = await loadSpeakerData(synthesizer, voice);

  const zip = new JSZip();
  zip.file(MANIFEST_PATH, JSON.stringify(manifest, null, 2), ENTRY_OPTIONS);
  zip.file("NOTICE.txt", await readFliteNotice(), ENTRY_OPTIONS);
  if (speakerData) zip.file(SPEAKER_DATA_PATH, speakerData, ENTRY_OPTIONS);
  for (const { fileName, prompt } of CLIPS) {
    const wavBytes = await synthesizer.synthesizeWav(prompt, manifest, speakerData);
    zip.file(`${CLIP_DIRECTORY}/${fileName}`, wavBytes, ENTRY_OPTIONS);
  }
  return zip.generateAsync({ type: "uint8array", compression: "STORE" });
}
