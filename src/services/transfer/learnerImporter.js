import * as recordRepository from "@/db/learnerRecords.repository";
import { listLearners } from "@/db/learners.repository";
import { createUniqueName } from "@/domain/learnerNames";
import { createYielder } from "@/utils/createYielder";

import {
  ARCHIVE_LIMITS,
  createTooLargeError,
  createUnreadableError,
  readZipEntries,
} from "../archive/zipReader";
import { assignNewIds, mergeFeedLessons } from "./adoptRecords";
import { parseLearnerFile, replacePhotoPaths } from "./learnerFile";

// Entry headers and the metadata that macOS adds make an archive larger than its contents.
const MAX_ARCHIVE_BYTES = ARCHIVE_LIMITS.maxInflatedBytes * 1.1;
const CONSTRAINT_ERROR_PATTERN = /constraint failed/i;

/**
 * A validated archive, held in memory until the user confirms the import.
 * @typedef {object} LearnerFile
 * @property {string} fileName
 * @property {string} exportedAt
 * @property {string} availableName The name that the learner would have on this device.
 * @property {Object<string, object[]>} records
 * @property {Map<string, Uint8Array>} photosByPath
 */

async function findAvailableName(executor, records) {
  const takenNames = (await listLearners(executor)).map((learner) => learner.name);
  return createUniqueName(records.learners[0].name, takenNames);
}

async function insertAsNewLearner(transaction, records) {
  const name = await findAvailableName(transaction, records);
  const learner = { ...records.learners[0], name, lastExportedAt: null };
  const feedIds = records.lessons.map((lesson) => lesson.feedId);
  const storedSteps = await recordRepository.listFeedLessonSteps(transaction, feedIds);
  const mergedRecords = mergeFeedLessons({ ...records, learners: [learner] }, storedSteps);
  try {
    await recordRepository.insertLearnerRecords(transaction, mergedRecords);
  } catch (error) {
    if (!CONSTRAINT_ERROR_PATTERN.test(error.message)) throw error;
    throw createUnreadableError(`a row violates the schema: ${error.message}`, error);
  }
  return learner;
}

export function createLearnerImporter({ adapters, database, photos, temporaryFiles }) {
  const { files, system } = adapters;

  async function readLearnerFile({ uri, name, sizeBytes }, onProgress) {
    if (sizeBytes > MAX_ARCHIVE_BYTES) {
      throw createTooLargeError(`file size ${sizeBytes} exceeds ${MAX_ARCHIVE_BYTES} bytes`);
    }
    onProgress?.(0);
    const entries = await readZipEntries(await files.readBytes(uri), { onProgress });
    const contents = parseLearnerFile(entries, await recordRepository.listColumns(database));
    const availableName = await findAvailableName(database, contents.records);
    return { ...contents, fileName: name, availableName };
  }

  return {
    /**
     * Lets the user pick an archive, and validates it. Nothing is stored.
     * @param {{ onProgress?: (fraction: number) => void }} [options]
     * @returns {Promise<LearnerFile | null>} Null if the user cancels.
     */
    pickLearnerFile({ onProgress } = {}) {
      // Document providers report several MIME types for a zip, so only the content decides.
      return temporaryFiles.readPickedDocument(["*/*"], (document) =>
        readLearnerFile(document, onProgress),
      );
    },

    /**
     * Stores `learnerFile` as a new learner, completely or not at all, and returns their record.
     * @param {LearnerFile} learnerFile
     * @param {{ onProgress?: (fraction: number) => void }} [options]
     */
    async importLearner({ records, photosByPath }, { onProgress } = {}) {
      // A path from the file is only ever a key of this map.
      const newPaths = new Map();
      for (const path of photosByPath.keys()) newPaths.set(path, photos.createPhotoPath());
      const recordsWithNewPaths = replacePhotoPaths(records, (path) => newPaths.get(path));
      const newRecords = assignNewIds(recordsWithNewPaths, system.createId);

      return photos.reservePhotoPaths([...newPaths.values()], async () => {
        const yieldIfDue = createYielder();
        for (const [index, [path, bytes]] of [...photosByPath].entries()) {
          await files.writeBytes(files.getDocumentUri(newPaths.get(path)), bytes);
          onProgress?.((index + 1) / (photosByPath.size + 1));
          await yieldIfDue();
        }
        return database.transaction((transaction) => insertAsNewLearner(transaction, newRecords));
      });
    },
  };
}
