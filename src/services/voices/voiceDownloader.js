import { BYTES_PER_MEGABYTE } from "@/domain/bytes";
import { MAX_VOICE_FILE_BYTES, voiceIdSchema } from "@/domain/speech/voiceManifest";
import { createAppError } from "@/utils/appError";

export const FREE_SPACE_MARGIN_BYTES = 50 * BYTES_PER_MEGABYTE;
export const IDLE_TIMEOUT_MS = 15_000;
const DOWNLOAD_DIRECTORY = "voice-downloads";

/** Fetches voice files through a temporary file that never outlives the download. */
export function createVoiceDownloader({ files, feedClient }) {
  /** Throws "Not enough space" unless the voice file and the margin fit. */
  async function assertFreeSpace({ sizeBytes }) {
    const requiredBytes = sizeBytes + FREE_SPACE_MARGIN_BYTES;
    const freeBytes = await files.getFreeBytes();
    if (freeBytes >= requiredBytes) return;
    throw createAppError(
      "voices.errors.notEnoughSpace",
      `${requiredBytes} bytes are required, ${freeBytes} are free`,
      { values: { megabytes: Math.ceil((requiredBytes - freeBytes) / BYTES_PER_MEGABYTE) } },
    );
  }

  function assertSizeLimit({ sizeBytes }) {
    if (sizeBytes <= MAX_VOICE_FILE_BYTES) return;
    throw createAppError(
      "voices.errors.tooLarge",
      `sizeBytes must be at most ${MAX_VOICE_FILE_BYTES}, received ${sizeBytes}`,
      { values: { megabytes: MAX_VOICE_FILE_BYTES / BYTES_PER_MEGABYTE } },
    );
  }

  async function downloadToFile({ id, sizeBytes }, fileUri, { onProgress, signal }) {
    const controller = new AbortController();
    const abortDownload = () => controller.abort();
    let idleTimer = setTimeout(abortDownload, IDLE_TIMEOUT_MS);
    signal?.addEventListener("abort", abortDownload);
    if (signal?.aborted) abortDownload();

    function handleProgress({ receivedBytes }) {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abortDownload, IDLE_TIMEOUT_MS);
      if (receivedBytes > sizeBytes) abortDownload();
      else onProgress?.(receivedBytes / sizeBytes);
    }

    try {
      const options = { onProgress: handleProgress, signal: controller.signal };
      await files.download(feedClient.getVoiceFileUrl(id), fileUri, options);
    } catch (error) {
      const message = `Download of voice "${id}" failed: ${error.message}`;
      throw createAppError("voices.errors.downloadFailed", message, { cause: error });
    } finally {
      clearTimeout(idleTimer);
      signal?.removeEventListener("abort", abortDownload);
    }
  }

  return {
    assertFreeSpace,

    /** Deletes the partial files of an app that was killed mid-download. */
    removePartialFiles: () => files.remove(files.getCacheUri(DOWNLOAD_DIRECTORY)),

    /** @returns {Promise<Uint8Array>} The unverified voice file. */
    async fetchVoiceFile(feedVoice, options) {
      assertSizeLimit(feedVoice);
      await assertFreeSpace(feedVoice);
      const fileName = `${voiceIdSchema.parse(feedVoice.id)}.zip`;
      const fileUri = files.getCacheUri(`${DOWNLOAD_DIRECTORY}/${fileName}`);
      try {
        await downloadToFile(feedVoice, fileUri, options);
        return await files.readBytes(fileUri);
      } finally {
        await files.remove(fileUri);
      }
    },
  };
}
