import { utf8fromStringLoose, utf8toString } from "@exodus/bytes/utf8.js";

import { updateCell } from "@/domain/boards/grid";

import { PHOTO_DIRECTORY, STORED_PHOTO_SIZE_PX } from "../photos.service";

// In the photo directory, so that it is deleted together with the unsaved photos that it refers to.
const INTERRUPTED_EDIT_PATH = `${PHOTO_DIRECTORY}/interrupted-edit.json`;

/** Android may end the app while the camera is open, so the edit is on disk for that time. */
export function createCellPhotos({ adapters, photos, temporaryFiles }) {
  const { files } = adapters;
  const getEditUri = () => files.getDocumentUri(INTERRUPTED_EDIT_PATH);

  async function addPendingPhoto(board, position) {
    const pendingPhoto = await temporaryFiles.takePendingPhoto();
    if (!pendingPhoto) return board;
    const { uri } = await photos.convertPhoto(pendingPhoto.uri, STORED_PHOTO_SIZE_PX);
    return updateCell(board, position, { photoUri: await photos.storePhoto(uri), iconKey: null });
  }

  return {
    /**
     * Acquires and stores a photo for a cell. Returns its path, or null if cancelled.
     * @param {"camera" | "library"} source
     * @param {{ learnerId: string, board: object, position: object }} edit The editor's state.
     */
    async addCellPhoto(source, edit) {
      const temporaryUri = `${getEditUri()}.partial`;
      await files.writeBytes(temporaryUri, utf8fromStringLoose(JSON.stringify(edit)));
      await files.move(temporaryUri, getEditUri());
      try {
        return await photos.addPhoto(source);
      } finally {
        await files.remove(getEditUri());
      }
    },

    /**
     * Returns, once, the board that the learner's editor held when the app was ended, or null.
     * @returns {Promise<import("../boards.service").BoardReview | null>}
     */
    async takeInterruptedEdit(learnerId) {
      if (!(await files.exists(getEditUri()))) return null;
      const edit = JSON.parse(utf8toString(await files.readBytes(getEditUri())));
      if (edit.learnerId !== learnerId) return null;
      const board = await addPendingPhoto(edit.board, edit.position);
      await files.remove(getEditUri());
      return { board, notices: [{ type: "restored" }] };
    },
  };
}
