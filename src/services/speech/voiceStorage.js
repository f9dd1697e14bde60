import { utf8toString } from "@exodus/bytes/utf8.js";
import { z } from "zod";

import { CLIP_DIRECTORY, FLITE_FILE_NAME, MANIFEST_PATH } from "@/domain/speech/voiceFileLayout";
import { voiceIdSchema, voiceManifestSchema } from "@/domain/speech/voiceManifest";

const VOICES_DIRECTORY = "voices";
const PAGE_FILE_NAME = "speech-page.html";

// The installed copy also records the size of the voice file, for display while offline.
const installedManifestSchema = voiceManifestSchema.extend({ sizeBytes: z.number().default(0) });

/** @param {Uint8Array} manifestBytes */
export const parseManifestJson = (manifestBytes) => JSON.parse(utf8toString(manifestBytes));

const areBytesEqual = (first, second) =>
  first.length === second.length && first.every((byte, index) => byte === second[index]);

/** Locates the installed voices: one directory for each, beside the speech page and Flite. */
export function createVoiceStorage(files) {
  const getUri = (...segments) => files.getDocumentUri([VOICES_DIRECTORY, ...segments].join("/"));
  // An id can come from the feed or from an imported learner, so it is checked before use in a path.
  const getVoiceUri = (premiumId, ...segments) =>
    getUri(voiceIdSchema.parse(premiumId), ...segments);

  return {
    getVoiceUri,
    getClipUri: (premiumId, fileName) => getVoiceUri(premiumId, CLIP_DIRECTORY, fileName),
    listClipFileNames: (premiumId) => files.listNames(getVoiceUri(premiumId, CLIP_DIRECTORY)),

    /** Lists the voice directories, including any whose installation did not finish. */
    async listPremiumIds() {
      const names = await files.listNames(getUri());
      return names.filter((name) => voiceIdSchema.safeParse(name).success);
    },

    async readManifest(premiumId) {
      const manifestBytes = await files.readBytes(getVoiceUri(premiumId, MANIFEST_PATH));
      return installedManifestSchema.parse(parseManifestJson(manifestBytes));
    },

    /**
     * Copies the speech page and Flite out of the app's assets, unless the copies are current.
     * The page holds the binary's hash and is copied last, so a current page implies a current binary.
     * @returns {Promise<{ pageUri: string, readAccessUri: string }>}
     */
    async installEngine() {
      const pageUri = getUri(PAGE_FILE_NAME);
      const assetUri = await files.getAssetUri(
        require("../../../assets/generated/speech-page.html"),
      );
      const pageBytes = await files.readBytes(assetUri);
      const isCurrent =
        (await files.exists(pageUri)) && areBytesEqual(await files.readBytes(pageUri), pageBytes);
      if (!isCurrent) {
        const fliteUri = await files.getAssetUri(
          require("../../../assets/generated/flite-wasm.bin"),
        );
        await files.remove(pageUri);
        await files.copy(fliteUri, getUri(FLITE_FILE_NAME));
        await files.writeBytes(pageUri, pageBytes);
      }
      return { pageUri, readAccessUri: getUri() };
    },

    removeEngineAndVoices: () => files.remove(getUri()),
  };
}
