import { Buffer } from "node:buffer";

const DOCUMENT_DIRECTORY_URI = "file:///documents/";
const CACHE_DIRECTORY_URI = "file:///cache/";

const appendSlash = (uri) => (uri.endsWith("/") ? uri : `${uri}/`);

function waitForAbort(signal) {
  return new Promise((resolve) => {
    if (signal?.aborted) resolve();
    signal?.addEventListener("abort", resolve);
  });
}

function throwIfAborted(signal) {
  if (!signal?.aborted) return;
  throw Object.assign(new Error("The download was aborted"), { name: "AbortError" });
}

/** An in-memory file system. A directory exists while it holds a file. */
export function createFakeFiles() {
  const bytesByUri = new Map();

  function getBytes(uri) {
    if (!bytesByUri.has(uri)) throw new Error(`File does not exist: ${uri}`);
    return bytesByUri.get(uri);
  }

  function listFileUris(uri) {
    if (bytesByUri.has(uri)) return [uri];
    const prefix = appendSlash(uri);
    return [...bytesByUri.keys()].filter((fileUri) => fileUri.startsWith(prefix));
  }

  function removeFiles(uri) {
    listFileUris(uri).forEach((fileUri) => bytesByUri.delete(fileUri));
  }

  function storeBytes(uri, bytes) {
    files.beforeWrite?.(uri);
    bytesByUri.set(uri, new Uint8Array(bytes));
  }

  function copyFiles(sourceUri, targetUri) {
    const fileUris = listFileUris(sourceUri);
    if (fileUris.length === 0) throw new Error(`File does not exist: ${sourceUri}`);
    removeFiles(targetUri);
    for (const fileUri of fileUris) {
      storeBytes(targetUri + fileUri.slice(sourceUri.length), getBytes(fileUri));
    }
  }

  const files = {
    /** Every stored file. */
    bytesByUri,
    freeBytes: 10 * 1024 ** 3,
    /** When set, receives each target uri before a write; throw from it to inject a failure. */
    beforeWrite: null,
    /** Response bodies for `download`; any other URL fails as a 404. */
    remoteBytesByUrl: new Map(),
    /** "auto", "stalled" (waits for the abort signal) or "error". The last two stop halfway. */
    downloadMode: "auto",
    downloadedUrls: [],

    getDocumentUri: (relativePath) => DOCUMENT_DIRECTORY_URI + relativePath,
    getCacheUri: (relativePath) => CACHE_DIRECTORY_URI + relativePath,
    readBytes: async (uri) => getBytes(uri).slice(),
    readBase64: async (uri) => Buffer.from(getBytes(uri)).toString("base64"),
    writeBytes: async (uri, bytes) => storeBytes(uri, bytes),
    exists: async (uri) => listFileUris(uri).length > 0,
    getSize: async (uri) => getBytes(uri).length,
    remove: async (uri) => removeFiles(uri),
    copy: async (sourceUri, targetUri) => copyFiles(sourceUri, targetUri),
    getFreeBytes: async () => files.freeBytes,
    getDisplayUri: async (uri) => uri,

    async move(sourceUri, targetUri) {
      copyFiles(sourceUri, targetUri);
      removeFiles(sourceUri);
    },

    async listNames(directoryUri) {
      const prefix = appendSlash(directoryUri);
      const names = listFileUris(prefix).map((uri) => uri.slice(prefix.length).split("/")[0]);
      return [...new Set(names)];
    },

    // A failed download leaves its partial file behind, as on Android.
    async download(url, uri, { onProgress, signal } = {}) {
      throwIfAborted(signal);
      files.downloadedUrls.push(url);
      const bytes = files.remoteBytesByUrl.get(url);
      if (!bytes) throw new Error(`Download failed with status 404: ${url}`);

      const totalBytes = bytes.length;
      const partialBytes = bytes.subarray(0, Math.floor(totalBytes / 2));
      storeBytes(uri, partialBytes);
      onProgress?.({ receivedBytes: partialBytes.length, totalBytes });
      if (files.downloadMode === "error") throw new Error(`Connection lost: ${url}`);
      if (files.downloadMode === "stalled") await waitForAbort(signal);
      throwIfAborted(signal);

      storeBytes(uri, bytes);
      onProgress?.({ receivedBytes: totalBytes, totalBytes });
    },

    async getAssetUri(requiredAsset) {
      const uri = `file:///assets/${encodeURIComponent(JSON.stringify(requiredAsset))}`;
      if (!bytesByUri.has(uri)) bytesByUri.set(uri, new Uint8Array(1));
      return uri;
    },
  };
  return files;
}
