import { listColumns, readLearnerRecords } from "@/db/learnerRecords.repository";
import { formatLocalDate } from "@/domain/localDate";
import { createAppError } from "@/utils/appError";
import { createFileName } from "@/utils/fileName";

import { ARCHIVE_LIMITS, describeLimits } from "../archive/zipReader";
import { writeZipEntries } from "../archive/zipWriter";
import { DOCUMENT_PATH, encodeDocument, listPhotoPaths, replacePhotoPaths } from "./learnerFile";
import { validateRecords } from "./validateRecords";

export const TOO_MANY_PHOTOS_KEY = "transfer.errors.tooManyPhotos";

function assertWithinLimits(documentBytes, photoSizes) {
  const { maxEntryCount, maxInflatedBytes } = ARCHIVE_LIMITS;
  const entryCount = 1 + photoSizes.length;
  const inflatedBytes = photoSizes.reduce((total, size) => total + size, documentBytes.length);
  if (entryCount <= maxEntryCount && inflatedBytes <= maxInflatedBytes) return;

  const fitsWithoutPhotos = documentBytes.length <= maxInflatedBytes;
  throw createAppError(
    fitsWithoutPhotos ? TOO_MANY_PHOTOS_KEY : "transfer.errors.tooMuchWork",
    `export of ${entryCount} entries and ${inflatedBytes} bytes exceeds the archive limits`,
    { values: describeLimits(ARCHIVE_LIMITS) },
  );
}

export function createLearnerExporter({ adapters, database, temporaryFiles }) {
  const { files } = adapters;

  /** A file that the import would refuse must fail now, while the learner is still here. */
  function readValidRecords(learnerId) {
    return database.transaction(async (transaction) => {
      const records = await readLearnerRecords(transaction, learnerId);
      const columns = await listColumns(transaction);
      try {
        validateRecords(records, columns);
      } catch (cause) {
        const message = `learner ${learnerId} cannot be exported: ${cause.message}`;
        throw createAppError("transfer.errors.exportFailed", message, { cause });
      }
      return records;
    });
  }

  /** Returns the size in bytes of each of `paths` whose file exists. */
  async function measurePhotos(paths) {
    const sizesByPath = new Map();
    for (const path of paths) {
      const uri = files.getDocumentUri(path);
      if (await files.exists(uri)) sizesByPath.set(path, await files.getSize(uri));
    }
    return sizesByPath;
  }

  return {
    /**
     * Builds the learner's archive and opens the share sheet with it.
     * @param {string} learnerId
     * @param {object} [options]
     * @param {boolean} [options.includesPhotos]
     * @param {(fraction: number) => void} [options.onProgress]
     * @param {() => boolean} [options.isCancelled] Called just before the file is shared.
     * @returns {Promise<?{ exportedAt: string, fileName: string, missingPhotoCount: number }>}
     *   Null if cancelled.
     * @throws An error with TOO_MANY_PHOTOS_KEY if only an export without photos fits the limits.
     */
    async exportLearner(learnerId, { includesPhotos = true, onProgress, isCancelled } = {}) {
      const now = new Date();
      const exportedAt = now.toISOString();
      const records = await readValidRecords(learnerId);
      const photoPaths = includesPhotos ? listPhotoPaths(records) : [];
      const sizesByPath = await measurePhotos(photoPaths);
      const keepIfIncluded = (path) => (sizesByPath.has(path) ? path : null);
      const documentBytes = encodeDocument(replacePhotoPaths(records, keepIfIncluded), exportedAt);
      assertWithinLimits(documentBytes, [...sizesByPath.values()]);

      const contentsByPath = new Map([[DOCUMENT_PATH, documentBytes]]);
      for (const path of sizesByPath.keys()) {
        contentsByPath.set(path, await files.readBytes(files.getDocumentUri(path)));
        onProgress?.(contentsByPath.size / (sizesByPath.size + 1) / 2);
      }
      const zipBytes = await writeZipEntries(contentsByPath, {
        onProgress: (fraction) => onProgress?.((1 + fraction) / 2),
      });
      onProgress?.(1);
      if (isCancelled?.()) return null;

      const title = `Letterlark ${formatLocalDate(now)} ${records.learners[0].name}`;
      const fileName = createFileName(title, "zip");
      await temporaryFiles.shareBytes(fileName, zipBytes, { mimeType: "application/zip" });
      return { exportedAt, fileName, missingPhotoCount: photoPaths.length - sizesByPath.size };
    },
  };
}
