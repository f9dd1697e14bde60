import { proposeGrid } from "@/domain/boards/scan/proposeGrid";
import { createAppError } from "@/utils/appError";

const RECOGNITION_SIZE_PX = 1600;

export function createBoardScanning({ adapters, photos }, createBoard) {
  const { files, textRecognition } = adapters;

  async function recognizePhoto(uri) {
    try {
      return await textRecognition.recognizeText(uri);
    } catch (cause) {
      await files.remove(uri);
      throw createAppError("boards.scan.failed", "text recognition failed", { cause });
    }
  }

  return {
    /** Lets the adult take or pick a photo of a paper board. Returns its uri, or null. */
    async acquireBoardPhoto(source) {
      return (await photos.acquirePhoto(source, RECOGNITION_SIZE_PX))?.uri ?? null;
    },

    /**
     * Proposes a board for an acquired photo. No row refers to the photo, so it is deleted with the
     * other unreferenced ones after the review.
     * @returns {Promise<import("../boards.service").BoardReview>}
     */
    async scanBoardPhoto(uri) {
      const proposal = proposeGrid(await recognizePhoto(uri));
      return {
        board: createBoard(proposal?.grid),
        notices: proposal?.notices ?? [{ type: "noText" }],
        sourcePhotoPath: await photos.storePhoto(uri),
      };
    },
  };
}
