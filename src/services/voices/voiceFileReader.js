import { CLIPS } from "@/domain/speech/clips";
import {
  CLIP_DIRECTORY,
  DIPHONE_SPEAKER,
  MANIFEST_PATH,
  SPEAKER_DATA_PATH,
} from "@/domain/speech/voiceFileLayout";
import {
  MAX_VOICE_FILE_BYTES,
  VOICE_FORMAT_VERSION,
  voiceManifestSchema,
} from "@/domain/speech/voiceManifest";
import { createAppError } from "@/utils/appError";

import { readZipEntries } from "../archive/zipReader";
import { parseManifestJson } from "../speech/voiceStorage";

const MAX_ENTRY_COUNT = 500;
const SPEAKER_DATA_SIGNATURE = "CMU_FLITE_CG_VOXDATA";
const INSTALLED_PATHS = new Set([
  SPEAKER_DATA_PATH,
  ...CLIPS.map(({ fileName }) => `${CLIP_DIRECTORY}/${fileName}`),
]);

function assertSpeakerData(bytes = new Uint8Array()) {
  const signature = String.fromCharCode(...bytes.subarray(0, SPEAKER_DATA_SIGNATURE.length));
  if (signature !== SPEAKER_DATA_SIGNATURE) {
    throw new TypeError(`${SPEAKER_DATA_PATH} must start with ${SPEAKER_DATA_SIGNATURE}`);
  }
}

function parseEntries(entries, expectedId) {
  const manifestJson = parseManifestJson(entries.get(MANIFEST_PATH));
  if (manifestJson.formatVersion > VOICE_FORMAT_VERSION) {
    const message = `formatVersion ${manifestJson.formatVersion} exceeds ${VOICE_FORMAT_VERSION}`;
    throw createAppError("voices.errors.newerFormat", message);
  }
  const manifest = voiceManifestSchema.parse(manifestJson);
  if (manifest.id !== expectedId) {
    throw new RangeError(`manifest id must be "${expectedId}", received "${manifest.id}"`);
  }
  if (manifest.speaker !== DIPHONE_SPEAKER) assertSpeakerData(entries.get(SPEAKER_DATA_PATH));
  return { manifest, dataEntries: [...entries].filter(([path]) => INSTALLED_PATHS.has(path)) };
}

/**
 * Verifies a downloaded voice file against its CRCs and its feed entry.
 * @param {Uint8Array} zipBytes
 * @param {{ id: string, sizeBytes: number }} feedVoice
 * @returns {Promise<{ manifest: object, dataEntries: [string, Uint8Array][] }>} `dataEntries` are
 *   the speaker data and clips, by path.
 */
export async function readVoiceFile(zipBytes, { id, sizeBytes }) {
  try {
    if (zipBytes.length !== sizeBytes) {
      throw new RangeError(`expected ${sizeBytes} bytes, received ${zipBytes.length}`);
    }
    const limits = { maxEntryCount: MAX_ENTRY_COUNT, maxInflatedBytes: MAX_VOICE_FILE_BYTES };
    return parseEntries(await readZipEntries(zipBytes, limits), id);
  } catch (error) {
    if (error.translationKey === "voices.errors.newerFormat") throw error;
    const message = `Voice file "${id}" is invalid: ${error.message}`;
    throw createAppError("voices.errors.damaged", message, { cause: error });
  }
}
