import { utf8fromStringLoose, utf8toString } from "@exodus/bytes/utf8.js";

import { PHOTO_DIRECTORY, STORED_PHOTO_SIZE_PX } from "./photos.service";

// In the photo directory, so that it is deleted together with the unsaved photos that it refers to.
const EDIT_PATH = `${PHOTO_DIRECTORY}/interrupted-edit.json`;

/**
 * Android may destroy the activity behind the camera or photo picker, so an editor's unsaved state
 * is on disk for that time.
 */
export function createInterruptedEditService({ adapters, photos }) {
  const { files } = adapters;
  const getEditUri = () => files.getDocumentUri(EDIT_PATH);

  async function readEdit() {
    if (!(await files.exists(getEditUri()))) return null;
    return JSON.parse(utf8toString(await files.readBytes(getEditUri())));
  }

  async function writeEdit(edit) {
    const temporaryUri = `${getEditUri()}.partial`;
    await files.writeBytes(temporaryUri, utf8fromStringLoose(JSON.stringify(edit)));
    await files.move(temporaryUri, getEditUri());
  }

  return {
    /**
     * Runs `pickPhoto` and returns its result.
     * @param {{ editorId: string, state: *, photoSizePx?: number }} edit `state` must be JSON.
     */
    async keepEditDuring(edit, pickPhoto) {
      await writeEdit({ photoSizePx: STORED_PHOTO_SIZE_PX, photoPath: null, ...edit });
      try {
        return await pickPhoto();
      } finally {
        await files.remove(getEditUri());
      }
    },

    /** Adds the photo of an interrupted pick to its edit, without EXIF. Call it at launch. */
    async storePendingPhoto() {
      const original = await adapters.photos.getPendingPhoto();
      const edit = original && (await readEdit());
      if (!edit) return;
      const { uri } = await photos.convertPhoto(original.uri, edit.photoSizePx);
      await writeEdit({ ...edit, photoPath: await photos.storePhoto(uri) });
    },

    /**
     * Returns, once, the interrupted edit of `editorId`.
     * @returns {Promise<{ state: *, photoPath: ?string } | null>}
     */
    async takeEdit(editorId) {
      const edit = await readEdit();
      if (edit?.editorId !== editorId) return null;
      await files.remove(getEditUri());
      return edit;
    },
  };
}
