const EXPORT_DIRECTORY = "exports";
export const RECOGNITION_DIRECTORY = "recognition";
// Expo's picker and image libraries choose the capitalized names.
const PHOTO_PICKER_DIRECTORY = "ImagePicker";
const OTHER_DIRECTORIES = [
  "DocumentPicker",
  "ImageManipulator",
  EXPORT_DIRECTORY,
  RECOGNITION_DIRECTORY,
];

/** Owns the files in the cache that can hold a learner's data. */
export function createTemporaryFileService({ adapters, systemSheets }) {
  const { files, photos, sharing } = adapters;
  let pendingPhoto = null;

  async function removeDirectories(directories) {
    for (const directory of directories) await files.remove(files.getCacheUri(directory));
  }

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

    /** Returns, once, the photo of a pick during which Android ended the app, or null. */
    async takePendingPhoto() {
      const photo = pendingPhoto ?? (await photos.getPendingPhoto());
      pendingPhoto = null;
      return photo;
    },

    /** Deletes the files of earlier launches, except a photo that an editor can still recover. */
    async deleteStaleFiles() {
      await removeDirectories(OTHER_DIRECTORIES);
      pendingPhoto ??= await photos.getPendingPhoto();
      if (!pendingPhoto) await removeDirectories([PHOTO_PICKER_DIRECTORY]);
    },

    /** Deletes every shared file and every copy that a picker has left. */
    deleteTemporaryFiles() {
      pendingPhoto = null;
      return removeDirectories([...OTHER_DIRECTORIES, PHOTO_PICKER_DIRECTORY]);
    },
  };
}
