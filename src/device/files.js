import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";

function openPath(uri) {
  const directory = new Directory(uri);
  return directory.exists ? directory : new File(uri);
}

function removePath(uri) {
  const path = openPath(uri);
  if (path.exists) path.delete();
}

function createParentDirectory(path) {
  path.parentDirectory.create({ intermediates: true, idempotent: true });
  return path;
}

/** Returns the destination for a copy or move of `source`, with its parent created. */
function prepareTarget(source, targetUri) {
  if (source instanceof File) return createParentDirectory(new File(targetUri));
  // An existing directory would receive the source as a child instead of being replaced.
  removePath(targetUri);
  return createParentDirectory(new Directory(targetUri));
}

export const files = {
  getDocumentUri: (relativePath) => Paths.join(Paths.document, relativePath),
  getCacheUri: (relativePath) => Paths.join(Paths.cache, relativePath),
  getDisplayUri: async (uri) => uri,

  readBytes: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),
  writeBytes: async (uri, bytes) => createParentDirectory(new File(uri)).write(bytes),
  exists: async (uri) => openPath(uri).exists,
  remove: async (uri) => removePath(uri),

  async getSize(uri) {
    const file = new File(uri);
    if (!file.exists) throw new Error(`File does not exist: ${uri}`);
    return file.size;
  },

  async copy(sourceUri, targetUri) {
    const source = openPath(sourceUri);
    await source.copy(prepareTarget(source, targetUri), { overwrite: true });
  },

  async move(sourceUri, targetUri) {
    const source = openPath(sourceUri);
    await source.move(prepareTarget(source, targetUri), { overwrite: true });
  },

  async listNames(directoryUri) {
    const directory = new Directory(directoryUri);
    return directory.exists ? directory.list().map((path) => path.name) : [];
  },

  /** iOS may not report the figure; a write to a full disk still fails. */
  getFreeBytes: async () => Paths.availableDiskSpace ?? Infinity,

  async download(url, uri, { onProgress, signal } = {}) {
    try {
      await File.downloadFileAsync(url, createParentDirectory(new File(uri)), {
        // The system's default value can name the device model and OS version.
        headers: { "User-Agent": "Letterlark" },
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress?.({ receivedBytes: bytesWritten, totalBytes }),
      });
    } catch (error) {
      // Android leaves the partial file.
      removePath(uri);
      throw error;
    }
  },

  async getAssetUri(requiredAsset) {
    const asset = await Asset.fromModule(requiredAsset).downloadAsync();
    return asset.localUri;
  },
};
