import * as learnerRepository from "@/db/learners.repository";
import * as voiceRepository from "@/db/voices.repository";
import { sortSystemVoices } from "@/domain/speech/systemVoices";
import { formatPremiumVoiceId } from "@/domain/speech/voiceIds";

import { createVoiceDownloader } from "./voices/voiceDownloader";
import { readVoiceFile } from "./voices/voiceFileReader";
import { createVoiceInstaller } from "./voices/voiceInstaller";

/** Lists, downloads and removes the device's voices, which all learners share. */
export function createVoiceService({ adapters, database, speech, systemSheets }) {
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

    /**
     * Resolves to the installed voices and those that the feed last listed, by name.
     * @returns {Promise<(import("./feed/feedClient").FeedVoice & { state: string })[]>} `state` is
     *   "installed" or "available".
     */
    async listPremiumVoices() {
      const installedVoices = await installer.listInstalledVoices();
      const feedVoices = await voiceRepository.listVoices(database);
      const voicesById = new Map([
        ...feedVoices.map((voice) => [voice.id, { ...voice, state: "available" }]),
        ...installedVoices.map((voice) => [voice.id, { ...voice, state: "installed" }]),
      ]);
      return [...voicesById.values()].sort((first, second) =>
        first.name.localeCompare(second.name),
      );
    },

    /** Stores the feed's list of voices. Rejects, and keeps the stored list, if it is unreachable. */
    async refreshPremiumVoices() {
      const feedVoices = await feedClient.listVoices();
      await database.transaction((transaction) =>
        voiceRepository.replaceVoices(transaction, feedVoices),
      );
    },

    /** Resolves to the names of the learners who have chosen a premium voice. */
    async listLearnerNames(premiumId) {
      const learners = await learnerRepository.listLearners(database);
      const voiceId = formatPremiumVoiceId(premiumId);
      return learners.filter((learner) => learner.voiceId === voiceId).map(({ name }) => name);
    },

    /** Resolves to the offline system voices, the Personal Voices, and the permission for those. */
    async listDeviceVoices() {
      const [voices, personalVoiceStatus, personalVoiceIds] = await Promise.all([
        speech.listSystemVoices(),
        personalVoice.getStatus(),
        personalVoice.listVoiceIds(),
      ]);
      return {
        systemVoices: sortSystemVoices(voices.filter(({ id }) => !personalVoiceIds.includes(id))),
        personalVoices: voices.filter(({ id }) => personalVoiceIds.includes(id)),
        personalVoiceStatus,
      };
    },

    requestPersonalVoicePermission: () =>
      systemSheets.present(() => personalVoice.requestPermission()),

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
