const EMPTY_JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);
const DEFAULT_PHOTO_SIZE = { width: 4032, height: 3024 };

/** A camera and photo library that put their result in the cache of `files`. */
export function createFakePhotos(files) {
  const sizeByUri = new Map();
  let fileCount = 0;

  function createPhotoUri() {
    fileCount += 1;
    return files.getCacheUri(`photo-${fileCount}.jpg`);
  }

  async function deliverPhoto(photo) {
    if (!photo) return null;
    const { uri = createPhotoUri(), bytes, ...size } = photo;
    if (bytes || !(await files.exists(uri))) await files.writeBytes(uri, bytes ?? EMPTY_JPEG_BYTES);
    sizeByUri.set(uri, size);
    return { uri };
  }

  const photos = {
    isCameraPermitted: true,
    /** `{ uri?, bytes?, width?, height? }`, or null when the user cancels. */
    nextPhoto: null,
    /** The result of a pick during which Android destroyed the activity; delivered once. */
    pendingPhoto: null,
    /** @type {{ uri: string, maxSizePx: number }[]} */
    reencodedPhotos: [],

    requestCameraPermission: async () => photos.isCameraPermitted,
    pickPhoto: () => deliverPhoto(photos.nextPhoto),

    async takePhoto() {
      if (!photos.isCameraPermitted) throw new Error("Missing camera permission");
      return deliverPhoto(photos.nextPhoto);
    },

    getPendingPhoto() {
      const { pendingPhoto } = photos;
      photos.pendingPhoto = null;
      return deliverPhoto(pendingPhoto);
    },

    async reencodePhoto(uri, { maxSizePx }) {
      photos.reencodedPhotos.push({ uri, maxSizePx });
      const { width, height } = { ...DEFAULT_PHOTO_SIZE, ...sizeByUri.get(uri) };
      const scale = Math.min(1, maxSizePx / Math.max(width, height));
      const outputUri = createPhotoUri();
      await files.copy(uri, outputUri);
      return {
        uri: outputUri,
        width: Math.round(width * scale),
        height: Math.round(height * scale),
      };
    },
  };
  return photos;
}

/** A document picker that puts its result in the cache of `files`. */
export function createFakeDocuments(files) {
  const documents = {
    /**
     * `{ name, bytes }`, `{ name, uri }` for a file that `files` already holds, or null when the
     * user cancels. An optional `sizeBytes` replaces the real size.
     */
    nextDocument: null,
    /** @type {{ mimeTypes: string[] }[]} */
    requests: [],

    async pickDocument({ mimeTypes }) {
      documents.requests.push({ mimeTypes });
      if (!documents.nextDocument) return null;
      const defaultUri = files.getCacheUri(`document-${documents.requests.length}`);
      const { name, bytes, sizeBytes, uri = defaultUri } = documents.nextDocument;
      if (bytes) await files.writeBytes(uri, bytes);
      return { uri, name, sizeBytes: sizeBytes ?? (await files.getSize(uri)) };
    },
  };
  return documents;
}
