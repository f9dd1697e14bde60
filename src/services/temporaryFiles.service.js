const EXPORT_DIRECTORY = "exports";
export const RECOGNITION_DIRECTORY = "recognition";
// Expo's picker and image libraries choose the capitalized names.
const TEMPORARY_DIRECTORIES = [
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
  EXPORT_DIRECTORY,
  RECOGNITION_DIRECTORY,
];

/** Owns the files in the cache that can hold a learner's data. */
export function createTemporaryFileService({ adapters, systemSheets }) {
  const { documents, files, sharing } = adapters;

  return {
    /**
     * Opens the document picker, and deletes its copy of the file once `readDocument` has ended.
     * @param {string[]} mimeTypes
     * @param {(document: { uri: string, name: string, sizeBytes: number }) => Promise<*>} readDocument
     * @returns {Promise<*>} The result of `readDocument`, or null if the user cancels.
     */
    async readPickedDocument(mimeTypes, readDocument) {
      const document = await systemSheets.present(() => documents.pickDocument({ mimeTypes }));
      if (!document) return null;
      try {
        return await readDocument(document);
      } finally {
        await files.remove(document.uri);
      }
    },

    /**
     * Writes `bytes` to the cache and opens the share sheet. It also resolves when the user
     * cancels. The file stays, because an Android app may read it after the sheet has closed.
     * @param {string} fileName A result of `createFileName`.
     */
    async shareBytes(fileName, bytes, { mimeType }) {
      const uri = files.getCacheUri(`${EXPORT_DIRECTORY}/${fileName}`);
      await files.writeBytes(uri, bytes);
      await systemSheets.present(() => sharing.shareFile(uri, { mimeType }));
    },

    /** Deletes every shared file and every copy that a picker has left. */
    async deleteTemporaryFiles() {
      for (const directory of TEMPORARY_DIRECTORIES)
        await files.remove(files.getCacheUri(directory));
    },
  };
}
