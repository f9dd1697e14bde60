import { fromBase64 } from "@exodus/bytes/base64.js";

import { createCellNotices } from "@/domain/boards/fitGrid";
import { listPhotoPaths } from "@/domain/boards/grid";
import { getIcon } from "@/theme/icons";
import { openBridge } from "@/webview/bridge";

import { ARCHIVE_LIMITS, createTooLargeError } from "../archive/zipReader";
import { STORED_PHOTO_SIZE_PX } from "../photos.service";

import { readObfPackage } from "./obfPackage";

// The names of the errors with which a browser rejects a corrupt or unsupported image.
const IMAGE_ERROR_NAMES = ["EncodingError", "SecurityError"];

// Required on use, because Node scripts that create the services cannot load an asset.
const loadImagePage = () => require("../../../assets/generated/image-page.html");

export function createObfImport({ adapters, photos, temporaryFiles, webViews }, createBoard) {
  const { files } = adapters;

  /** Converts images in a hidden page, which opens with the first one. */
  function createImageStore() {
    let bridge = null;

    /** Returns the stored photo's path, or null if the image cannot be decoded. */
    async function storeImage(dataUri) {
      bridge ??= openBridge(webViews, { pageUri: await files.getAssetUri(loadImagePage()) });
      try {
        const params = { dataUri, maxSizePx: STORED_PHOTO_SIZE_PX };
        const jpegBytes = fromBase64(await bridge.request("convertToJpeg", params));
        const path = photos.createPhotoPath();
        await files.writeBytes(files.getDocumentUri(path), jpegBytes);
        return path;
      } catch (error) {
        if (IMAGE_ERROR_NAMES.includes(error.name)) return null;
        throw error;
      }
    }

    return { storeImage, close: () => bridge?.close() };
  }

  return {
    /**
     * Lets the adult choose an .obf or .obz file, and reads it without storing anything.
     * @returns {Promise<object | null>} The result of `readObfPackage`, or null if cancelled.
     */
    pickBoardFile() {
      // Neither system knows a MIME type for these extensions.
      return temporaryFiles.readPickedDocument(["*/*"], async ({ uri, sizeBytes }) => {
        if (sizeBytes > ARCHIVE_LIMITS.maxInflatedBytes) {
          throw createTooLargeError(`board file has ${sizeBytes} bytes`);
        }
        return readObfPackage(await files.readBytes(uri));
      });
    },

    /**
     * Stores the embedded pictures of one board of `boardFile` as photos. No URL is fetched.
     * @param {{ onProgress?: (fraction: number) => void, signal?: AbortSignal }} [options]
     * @returns {Promise<import("../boards.service").BoardReview | null>} Null if aborted.
     */
    async prepareImportedBoard(boardFile, boardIndex, { onProgress, signal } = {}) {
      const { name, grid, notices } = boardFile.boards[boardIndex];
      const imageStore = createImageStore();
      const cells = [];
      const externalImageCells = [];
      const corruptImageCells = [];
      let isComplete = false;
      try {
        for (const { image, iconKey, ...cell } of grid.cells) {
          const icon = getIcon(iconKey);
          const dataUri = image && !icon ? boardFile.getImageDataUri(image) : null;
          const photoUri = dataUri && (await imageStore.storeImage(dataUri));
          if (image && !icon && !dataUri) externalImageCells.push(cell);
          if (dataUri && !photoUri) corruptImageCells.push(cell);
          cells.push({ ...cell, iconKey: icon?.key ?? null, photoUri });
          if (signal?.aborted) return null;
          onProgress?.(cells.length / grid.cells.length);
        }
        isComplete = true;
      } finally {
        imageStore.close();
        if (!isComplete) await photos.deleteUnreferencedPhotos(listPhotoPaths({ cells }));
      }
      return {
        board: createBoard({ ...grid, name, cells }),
        notices: [
          ...notices,
          ...createCellNotices("externalImages", externalImageCells),
          ...createCellNotices("corruptImages", corruptImageCells),
        ],
      };
    },
  };
}
