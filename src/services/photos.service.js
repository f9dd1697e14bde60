import { listReferencedPhotoPaths } from "@/db/photos.repository";
import { createAppError } from "@/utils/appError";

export const PHOTO_DIRECTORY = "photos";
export const STORED_PHOTO_SIZE_PX = 512;
export const CAMERA_DENIED_KEY = "common.errors.cameraDenied";

/**
 * Photos are stored once, by a path relative to the documents directory, and never modified.
 * Copies of a board share its files, so a file is deleted only when no row refers to it.
 */
export function createPhotoService({ adapters, database, systemSheets }) {
  const { files, photos, system } = adapters;
  const reservedPaths = new Set();
  let openPickerCount = 0;

  async function pickOriginal(source) {
    if (source === "library") return photos.pickPhoto();
    if (await photos.requestCameraPermission()) return photos.takePhoto();
    throw createAppError(CAMERA_DENIED_KEY, "camera permission was denied");
  }

  /** Re-encodes a cache file upright and without EXIF, and deletes the original. */
  async function convertPhoto(originalUri, maxSizePx) {
    try {
      return await photos.reencodePhoto(originalUri, { maxSizePx });
    } catch (cause) {
      throw createAppError("common.errors.photoUnreadable", "photo re-encoding failed", { cause });
    } finally {
      await files.remove(originalUri);
    }
  }

  /**
   * Lets the user take or pick a photo. The caller removes or stores the resulting cache file.
   * @param {"camera" | "library"} source
   * @returns {Promise<{ uri: string, width: number, height: number } | null>} Null if cancelled.
   */
  async function acquirePhoto(source, maxSizePx) {
    openPickerCount += 1;
    const original = await systemSheets
      .present(() => pickOriginal(source))
      .finally(() => (openPickerCount -= 1));
    return original && convertPhoto(original.uri, maxSizePx);
  }

  /** Returns a new relative path for a JPEG in the photo directory. */
  function createPhotoPath() {
    return `${PHOTO_DIRECTORY}/${system.createId()}.jpg`;
  }

  /** Moves a converted photo into the photo directory and returns its relative path. */
  async function storePhoto(convertedUri) {
    const path = createPhotoPath();
    await files.move(convertedUri, files.getDocumentUri(path));
    return path;
  }

  async function listStoredPaths() {
    const names = await files.listNames(files.getDocumentUri(PHOTO_DIRECTORY));
    return names.map((name) => `${PHOTO_DIRECTORY}/${name}`);
  }

  /**
   * Runs `work`, which writes files at `paths` and then the rows that refer to them. Meanwhile
   * `deleteUnreferencedPhotos` skips those files. If `work` fails, they are deleted.
   */
  async function reservePhotoPaths(paths, work) {
    paths.forEach((path) => reservedPaths.add(path));
    try {
      return await work();
    } catch (error) {
      for (const path of paths) await files.remove(files.getDocumentUri(path));
      throw error;
    } finally {
      paths.forEach((path) => reservedPaths.delete(path));
    }
  }

  return {
    acquirePhoto,
    convertPhoto,
    createPhotoPath,
    reservePhotoPaths,
    storePhoto,

    /** Acquires and stores an avatar or cell photo. Returns its path, or null if cancelled. */
    async addPhoto(source) {
      const photo = await acquirePhoto(source, STORED_PHOTO_SIZE_PX);
      return photo && storePhoto(photo.uri);
    },

    getDisplayUri: (path) => files.getDisplayUri(files.getDocumentUri(path)),

    /** Returns a map from each of `paths` to its content. A missing file has no entry. */
    async readPhotosAsBase64(paths) {
      const base64ByPath = new Map();
      for (const path of new Set(paths)) {
        const uri = files.getDocumentUri(path);
        if (await files.exists(uri)) base64ByPath.set(path, await files.readBase64(uri));
      }
      return base64ByPath;
    },

    /**
     * Deletes those of `candidatePaths` that no row refers to. Without the argument it checks every
     * stored photo, which is safe only while no editor holds an unsaved one.
     */
    async deleteUnreferencedPhotos(candidatePaths) {
      // When Android destroys the activity behind a picker, the editors unmount and call this.
      if (openPickerCount > 0) return;
      const storedPaths = candidatePaths ?? (await listStoredPaths());
      // Reservations are read before the rows, so a path whose reservation has ended has its row.
      const paths = storedPaths.filter((path) => !reservedPaths.has(path));
      if (paths.length === 0) return;
      const referencedPaths = await listReferencedPhotoPaths(database);
      for (const path of paths) {
        if (!referencedPaths.has(path)) await files.remove(files.getDocumentUri(path));
      }
    },
  };
}
