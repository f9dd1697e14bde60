import { createVoiceDownloader } from "./voices/voiceDownloader";
import { readVoiceFile } from "./voices/voiceFileReader";
import { createVoiceInstaller } from "./voices/voiceInstaller";

/** Lists, downloads and removes the device's voices, which all learners share. */
export function createVoiceService({ adapters, speech }) {
  const { files, feedClient, personalVoice } = adapters;
  const downloader = createVoiceDownloader({ files, feedClient });
  const installer = createVoiceInstaller(files);

  async function fetchAndInstall(feedVoice, { onProgress, signal }) {
    const zipBytes = await downloader.fetchVoiceFile(feedVoice, { onProgress, signal });
    const voiceFile = await readVoiceFile(zipBytes, feedVoice);
    if (!signal?.aborted) await installer.installVoice(voiceFile, feedVoice.sizeBytes);
  }

  async function removeVoice(premiumId) {
    await installer.removeVoice(premiumId);
    await speech.reloadVoice(premiumId);
  }

  return {
    /** Deletes what an interrupted download or removal left behind. Call it at launch. */
    async removeLeftoverFiles() {
      await downloader.removePartialFiles();
      await installer.removeUnusedFiles();
    },

    listInstalledVoices: installer.listInstalledVoices,

    listFeedVoices: () => feedClient.listVoices(),

    /** Resolves to the offline system voices, the Personal Voices, and the permission for those. */
    async listDeviceVoices() {
      const [voices, personalVoiceStatus, personalVoiceIds] = await Promise.all([
        speech.listSystemVoices(),
        personalVoice.getStatus(),
        personalVoice.listVoiceIds(),
      ]);
      return {
        systemVoices: voices.filter(({ id }) => !personalVoiceIds.includes(id)),
        personalVoices: voices.filter(({ id }) => personalVoiceIds.includes(id)),
        personalVoiceStatus,
      };
    },

    requestPersonalVoicePermission: () => personalVoice.requestPermission(),

    /**
     * Downloads, verifies and installs a voice. After a failure or an abort no file of it remains;
     * an abort resolves.
     * @param {import("./feed/feedClient").FeedVoice} feedVoice
     * @param {{ onProgress?: (fraction: number) => void, signal?: AbortSignal }} [options]
     */
    async downloadVoice(feedVoice, { onProgress, signal } = {}) {
      try {
        await fetchAndInstall(feedVoice, { onProgress, signal });
      } catch (error) {
        if (signal?.aborted) return;
        // Platforms have no common error for a full disk, so it is recognized by its effect.
        await downloader.assertFreeSpace(feedVoice);
        throw error;
      }
      if (signal?.aborted) await removeVoice(feedVoice.id);
      else await speech.reloadVoice(feedVoice.id);
    },

    /** Deletes a voice. A learner who chose it keeps that choice, and hears the default voice. */
    removeVoice,
  };
}
