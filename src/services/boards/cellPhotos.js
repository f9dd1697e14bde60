import { updateCell } from "@/domain/boards/grid";

const getEditorId = (learnerId) => `board/${learnerId}`;

/** Adds photos to cells, and recovers the edit if Android closes the app meanwhile. */
export function createCellPhotos({ interruptedEdits, photos }) {
  return {
    /**
     * Acquires and stores a photo for a cell. Returns its path, or null if cancelled.
     * @param {"camera" | "library"} source
     * @param {{ learnerId: string, board: object, position: object }} edit The editor's state.
     */
    addCellPhoto(source, { learnerId, ...state }) {
      const edit = { editorId: getEditorId(learnerId), state };
      return interruptedEdits.keepEditDuring(edit, () => photos.addPhoto(source));
    },

    /**
     * Returns, once, the board that the learner's editor held when the app was ended, or null.
     * @returns {Promise<import("../boards.service").BoardReview | null>}
     */
    async takeInterruptedEdit(learnerId) {
      const edit = await interruptedEdits.takeEdit(getEditorId(learnerId));
      if (!edit) return null;
      const { board, position } = edit.state;
      const picture = { photoUri: edit.photoPath, iconKey: null };
      return {
        board: edit.photoPath ? updateCell(board, position, picture) : board,
        notices: [{ type: "restored" }],
      };
    },
  };
}
