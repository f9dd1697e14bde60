import { utf8fromString } from "@exodus/bytes/utf8.js";

import { MANIFEST_PATH } from "@/domain/speech/voiceFileLayout";
import { createAppError } from "@/utils/appError";
import { createSerialQueue } from "@/utils/createSerialQueue";

import { createVoiceStorage } from "../speech/voiceStorage";

/**
 * Adds and removes installed voices. A voice is installed exactly when its directory holds a valid
 * manifest, which is written last and deleted first, so a killed app leaves no half-installed voice.
 */
export function createVoiceInstaller(files) {
  const storage = createVoiceStorage(files);
  // The operations share the engine's files, so they run one at a time.
  const enqueueOperation = createSerialQueue();

  async function listInstalledVoices() {
    const premiumIds = await storage.listPremiumIds();
    const results = await Promise.allSettled(premiumIds.map(storage.readManifest));
    return results.filter(({ status }) => status === "fulfilled").map(({ value }) => value);
  }

  async function removeUnusedFiles() {
    const premiumIds = await storage.listPremiumIds();
    let installedCount = 0;
    for (const premiumId of premiumIds) {
      if (await files.exists(storage.getVoiceUri(premiumId, MANIFEST_PATH))) installedCount += 1;
      else await files.remove(storage.getVoiceUri(premiumId));
    }
    if (installedCount === 0) await storage.removeEngineAndVoices();
  }

  async function removeVoice(premiumId) {
    await files.remove(storage.getVoiceUri(premiumId, MANIFEST_PATH));
    await removeUnusedFiles();
  }

  async function writeVoice({ manifest, dataEntries }, sizeBytes) {
    try {
      await storage.installEngine();
      for (const [path, bytes] of dataEntries) {
        await files.writeBytes(storage.getVoiceUri(manifest.id, path), bytes);
      }
      const manifestBytes = utf8fromString(JSON.stringify({ ...manifest, sizeBytes }));
      await files.writeBytes(storage.getVoiceUri(manifest.id, MANIFEST_PATH), manifestBytes);
    } catch (error) {
      await removeVoice(manifest.id);
      const message = `Installation of voice "${manifest.id}" failed: ${error.message}`;
      throw createAppError("voices.errors.saveFailed", message, { cause: error });
    }
  }

  return {
    listInstalledVoices,
    installVoice: (voiceFile, sizeBytes) =>
      enqueueOperation(() => writeVoice(voiceFile, sizeBytes)),
    removeVoice: (premiumId) => enqueueOperation(() => removeVoice(premiumId)),
    removeUnusedFiles: () => enqueueOperation(removeUnusedFiles),
  };
}
