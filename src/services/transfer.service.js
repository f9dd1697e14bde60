import { deleteLearnerRecords, eraseDeletedRows } from "@/db/learnerRecords.repository";
import { createAppError } from "@/utils/appError";

import { createLearnerExporter } from "./transfer/learnerExporter";
import { createLearnerImporter } from "./transfer/learnerImporter";

/** Exports, imports and deletes whole learners. */
export function createTransferService(shared) {
  const { database, photos, temporaryFiles } = shared;

  return {
    ...createLearnerExporter(shared),
    ...createLearnerImporter(shared),

    /**
     * Deletes the learner's rows, then their residual data in files. Rejects only if nothing changed.
     * @returns {Promise<{ eraseError: ?Error }>} `eraseError` is set if residual data may be left.
     */
    async deleteLearner(learnerId) {
      await deleteLearnerRecords(database, learnerId);
      const fileOutcomes = await Promise.allSettled([
        photos.deleteUnreferencedPhotos(),
        temporaryFiles.deleteTemporaryFiles(),
      ]);
      // This comes last because it needs free space.
      const [databaseOutcome] = await Promise.allSettled([eraseDeletedRows(database)]);
      const failure = [...fileOutcomes, databaseOutcome].find(({ reason }) => reason);
      if (!failure) return { eraseError: null };
      const message = `erasing the files of learner ${learnerId} failed`;
      const options = { cause: failure.reason };
      return { eraseError: createAppError("transfer.errors.eraseFailed", message, options) };
    },
  };
}
