const EXPORT_DIRECTORY = "exports";
// Where expo-document-picker, expo-image-picker and expo-image-manipulator leave their copies.
const PICKER_DIRECTORIES = ["DocumentPicker", "ImagePicker", "ImageManipulator"];

/** Owns the files in the cache that can hold a learner's data. */
export function createTemporaryFileService({ adapters, systemSheets }) {
  const { files, sharing } = adapters;

  return {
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
      for (const directory of [EXPORT_DIRECTORY, ...PICKER_DIRECTORIES]) {
        await files.remove(files.getCacheUri(directory));
      }
    },
  };
}
