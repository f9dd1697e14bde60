import { toBase64 } from "@exodus/bytes/base64.js";
import { Asset } from "expo-asset";

import { appendSlash } from "./blobStore";

const EMPTY_DATA_URL = "data:,";

export const getCacheUri = (relativePath) => `file:///cache/${relativePath}`;

export const getAssetUrl = (requiredAsset) =>
  new URL(Asset.fromModule(requiredAsset).uri, window.location.origin).href;

async function fetchBlob(url, { onProgress, signal }) {
  const response = await fetch(url, { signal, credentials: "omit", cache: "no-store" });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  const totalBytes = Number(response.headers.get("Content-Length") ?? -1);
  const reader = response.body.getReader();
  const chunks = [];
  let receivedBytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    chunks.push(chunk.value);
    receivedBytes += chunk.value.length;
    onProgress?.({ receivedBytes, totalBytes });
  }
  return new Blob(chunks);
}

export function createFiles(blobStore, inspector) {
  const isStoredFile = (uri) => uri.startsWith("file://");

  async function readBytes(uri) {
    const blob = await blobStore.readBlob(uri);
    return new Uint8Array(await blob.arrayBuffer());
  }

  async function copy(sourceUri, targetUri) {
    const fileUris = isStoredFile(sourceUri)
      ? await blobStore.listFileUris(sourceUri)
      : [sourceUri];
    if (fileUris.length === 0) throw new Error(`File does not exist: ${sourceUri}`);
    await blobStore.removeFiles(targetUri);
    for (const fileUri of fileUris) {
      const blob = await blobStore.readBlob(fileUri);
      await blobStore.writeBlob(targetUri + fileUri.slice(sourceUri.length), blob);
    }
  }

  return {
    getDocumentUri: (relativePath) => `file:///documents/${relativePath}`,
    getCacheUri,
    readBytes,
    readBase64: async (uri) => toBase64(await readBytes(uri)),
    writeBytes: (uri, bytes) => blobStore.writeBlob(uri, new Blob([bytes])),
    exists: async (uri) => !isStoredFile(uri) || (await blobStore.listFileUris(uri)).length > 0,
    getSize: async (uri) => (await blobStore.readBlob(uri)).size,
    remove: blobStore.removeFiles,
    copy,
    getAssetUri: async (requiredAsset) => getAssetUrl(requiredAsset),
    // A missing file must fail in the <Image>, as it does on a phone.
    getDisplayUri: async (uri) => (await blobStore.getObjectUrl(uri)) ?? EMPTY_DATA_URL,

    async move(sourceUri, targetUri) {
      await copy(sourceUri, targetUri);
      await blobStore.removeFiles(sourceUri);
    },

    async listNames(directoryUri) {
      const prefix = appendSlash(directoryUri);
      const fileUris = await blobStore.listFileUris(prefix);
      return [...new Set(fileUris.map((uri) => uri.slice(prefix.length).split("/")[0]))];
    },

    async getFreeBytes() {
      const { quota, usage } = await navigator.storage.estimate();
      return inspector.faults.freeBytes ?? quota - usage;
    },

    async download(url, uri, options = {}) {
      await blobStore.writeBlob(uri, await fetchBlob(url, options));
    },
  };
}
