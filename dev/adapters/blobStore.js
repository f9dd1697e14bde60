import { createStore, delMany, get, keys, set } from "idb-keyval";

export const appendSlash = (uri) => (uri.endsWith("/") ? uri : `${uri}/`);

/** Files as Blobs in IndexedDB, keyed by `file://` uri. A directory exists while it holds a file. */
export function createBlobStore() {
  const store = createStore("letterlark-preview", "files");
  const objectUrlByUri = new Map();

  function revokeObjectUrl(uri) {
    URL.revokeObjectURL(objectUrlByUri.get(uri));
    objectUrlByUri.delete(uri);
  }

  /** Returns the file at `uri`, or every file below it when it is a directory. */
  async function listFileUris(uri) {
    const prefix = appendSlash(uri);
    return (await keys(store)).filter((key) => key === uri || key.startsWith(prefix));
  }

  /** Reads a stored file, or a bundled asset by its HTTP address. */
  async function readBlob(uri) {
    if (!uri.startsWith("file://")) {
      const response = await fetch(uri);
      if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
      return response.blob();
    }
    const blob = await get(uri, store);
    if (!blob) throw new Error(`File does not exist: ${uri}`);
    return blob;
  }

  async function writeBlob(uri, blob) {
    await set(uri, blob, store);
    revokeObjectUrl(uri);
  }

  async function removeFiles(uri) {
    const fileUris = await listFileUris(uri);
    await delMany(fileUris, store);
    fileUris.forEach(revokeObjectUrl);
  }

  /** Returns an address that stays valid until the file changes, or null for a missing file. */
  async function getObjectUrl(uri) {
    if (objectUrlByUri.has(uri)) return objectUrlByUri.get(uri);
    const blob = await get(uri, store);
    if (!blob) return null;
    if (!objectUrlByUri.has(uri)) objectUrlByUri.set(uri, URL.createObjectURL(blob));
    return objectUrlByUri.get(uri);
  }

  return { listFileUris, readBlob, writeBlob, removeFiles, getObjectUrl };
}
