import { getCacheUri } from "./files";

const JPEG_QUALITY = 0.85;

const createCacheUri = (suffix = "") =>
  getCacheUri(`DocumentPicker/${crypto.randomUUID()}${suffix}`);

/** Opens the browser's file chooser; resolves to null when the user cancels. */
function chooseFile(attributes) {
  const input = Object.assign(document.createElement("input"), { type: "file", hidden: true });
  Object.entries(attributes).forEach(([name, value]) => input.setAttribute(name, value));
  document.body.append(input);
  return new Promise((resolve) => {
    function finishChoice() {
      input.remove();
      resolve(input.files[0] ?? null);
    }
    input.addEventListener("change", finishChoice);
    input.addEventListener("cancel", finishChoice);
    input.click();
  });
}

async function pickIntoCache(blobStore, attributes) {
  const file = await chooseFile(attributes);
  if (!file) return null;
  const uri = createCacheUri();
  await blobStore.writeBlob(uri, file);
  return { uri, name: file.name, sizeBytes: file.size };
}

async function encodeJpeg(blob, maxSizePx) {
  const bitmap = await createImageBitmap(blob, { imageOrientation: "from-image" });
  const scale = Math.min(1, maxSizePx / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
  return { jpeg, width, height };
}

export function createPhotos(blobStore, inspector) {
  async function pickImage(attributes) {
    const file = await pickIntoCache(blobStore, { accept: "image/*", ...attributes });
    return file && { uri: file.uri };
  }

  return {
    requestCameraPermission: async () => !inspector.faults.isCameraDenied,
    takePhoto: () => pickImage({ capture: "environment" }),
    pickPhoto: () => pickImage(),
    getPendingPhoto: async () => null,

    async reencodePhoto(sourceUri, { maxSizePx }) {
      const source = await blobStore.readBlob(sourceUri);
      const { jpeg, width, height } = await encodeJpeg(source, maxSizePx);
      const uri = createCacheUri(".jpg");
      await blobStore.writeBlob(uri, jpeg);
      return { uri, width, height };
    },
  };
}

export function createDocuments(blobStore) {
  return {
    pickDocument: ({ mimeTypes }) => pickIntoCache(blobStore, { accept: mimeTypes.join(",") }),
  };
}
