import { BYTES_PER_MEGABYTE } from "@/domain/bytes";
import { formatCount } from "@/i18n/numbers";
import { createAppError } from "@/utils/appError";
import { createYielder } from "@/utils/createYielder";

const SYSTEM_FILE_PATTERN = /(^|\/)(__MACOSX\/|\._|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/;
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export const ARCHIVE_LIMITS = { maxEntryCount: 10_000, maxInflatedBytes: 100 * BYTES_PER_MEGABYTE };

/** The `translationKey` of each error that `readZipEntries` throws. */
export const ARCHIVE_ERROR_KEYS = {
  unreadable: "common.archive.unreadable",
  tooLarge: "common.archive.tooLarge",
};

/** Creates the error for a file that is corrupt or has an unexpected format. */
export function createUnreadableError(message, cause) {
  return createAppError(ARCHIVE_ERROR_KEYS.unreadable, message, { cause });
}

/** Returns the values with which user text names `limits`. */
export function describeLimits({ maxInflatedBytes, maxEntryCount }) {
  return {
    megabytes: Math.round(maxInflatedBytes / BYTES_PER_MEGABYTE),
    fileCount: formatCount(maxEntryCount),
  };
}

/** Creates the error for a file that exceeds `limits`. */
export function createTooLargeError(message, limits = ARCHIVE_LIMITS) {
  return createAppError(ARCHIVE_ERROR_KEYS.tooLarge, message, { values: describeLimits(limits) });
}

async function loadZip(zipBytes) {
  const { default: JSZip } = await import("jszip");
  try {
    return await JSZip.loadAsync(zipBytes);
  } catch (error) {
    throw createUnreadableError(`zipBytes is not a zip archive: ${error.message}`, error);
  }
}

function describeEntry(zipObject) {
  // jszip has no public accessor for these two header fields, and omits them for an empty file.
  const { uncompressedSize = 0, crc32 = 0 } = zipObject._data;
  return {
    zipObject,
    // Some Windows tools write backslashes.
    path: zipObject.name.replaceAll("\\", "/"),
    originalPath: zipObject.unsafeOriginalName.replaceAll("\\", "/"),
    sizeBytes: uncompressedSize >>> 0,
    crc32,
  };
}

function listEntries(zip) {
  const entries = Object.values(zip.files)
    .filter((zipObject) => !zipObject.dir)
    .map(describeEntry);
  const unsafeEntry = entries.find((entry) => UNSAFE_PATH_PATTERN.test(entry.originalPath));
  if (unsafeEntry) {
    throw createUnreadableError(`entry path "${unsafeEntry.originalPath}" is outside the archive`);
  }
  return entries.filter(({ path }) => !path.endsWith("/") && !SYSTEM_FILE_PATTERN.test(path));
}

function assertWithinLimits(entries, limits) {
  if (entries.length > limits.maxEntryCount) {
    const message = `entry count ${entries.length} exceeds ${limits.maxEntryCount}`;
    throw createTooLargeError(message, limits);
  }
  const inflatedBytes = entries.reduce((total, entry) => total + entry.sizeBytes, 0);
  if (inflatedBytes > limits.maxInflatedBytes) {
    const message = `inflated size ${inflatedBytes} exceeds ${limits.maxInflatedBytes} bytes`;
    throw createTooLargeError(message, limits);
  }
}

function findCommonDirectory(entries) {
  const getParent = (path) => path.slice(0, path.lastIndexOf("/", path.length - 2) + 1);
  let directory = getParent(entries[0]?.path ?? "");
  for (const { path } of entries) {
    while (!path.startsWith(directory)) directory = getParent(directory);
  }
  return directory;
}

// Inflation stops at the declared size, so a false header cannot bypass maxInflatedBytes.
function inflateEntry({ zipObject, path, sizeBytes }) {
  return new Promise((resolve, reject) => {
    const bytes = new Uint8Array(sizeBytes);
    const stream = zipObject.internalStream("uint8array");
    let offset = 0;
    stream.on("data", (chunk) => {
      if (offset + chunk.length > sizeBytes) {
        stream.pause();
        reject(createUnreadableError(`entry "${path}" exceeds its declared size ${sizeBytes}`));
        return;
      }
      bytes.set(chunk, offset);
      offset += chunk.length;
    });
    stream.on("error", (error) => {
      reject(createUnreadableError(`entry "${path}" is corrupt: ${error.message}`, error));
    });
    stream.on("end", () => resolve(bytes));
    stream.resume();
  });
}

/**
 * Inflates and CRC-checks every file of an untrusted zip archive. A directory that wraps all files
 * is removed from their paths, and metadata files of macOS and Windows are omitted.
 * @param {Uint8Array} zipBytes
 * @param {object} [options]
 * @param {number} [options.maxEntryCount]
 * @param {number} [options.maxInflatedBytes]
 * @param {(fraction: number) => void} [options.onProgress] Called after each entry, with 0-1.
 * @param {AbortSignal} [options.signal] Aborting rejects with an error named "AbortError".
 * @returns {Promise<Map<string, Uint8Array>>} File contents by relative path.
 * @throws An error whose `translationKey` is one of ARCHIVE_ERROR_KEYS.
 */
export async function readZipEntries(zipBytes, { onProgress, signal, ...limitOverrides } = {}) {
  const entries = listEntries(await loadZip(zipBytes));
  assertWithinLimits(entries, { ...ARCHIVE_LIMITS, ...limitOverrides });

  const { default: CRC32 } = await import("crc-32");
  const commonDirectory = findCommonDirectory(entries);
  const contentsByPath = new Map();
  const yieldIfDue = createYielder();
  for (const [index, entry] of entries.entries()) {
    const bytes = await inflateEntry(entry);
    if (CRC32.buf(bytes) !== entry.crc32) {
      throw createUnreadableError(`entry "${entry.path}" fails its CRC check`);
    }
    contentsByPath.set(entry.path.slice(commonDirectory.length), bytes);
    onProgress?.((index + 1) / entries.length);
    await yieldIfDue();
    if (signal?.aborted) {
      throw Object.assign(new Error("readZipEntries was aborted"), { name: "AbortError" });
    }
  }
  return contentsByPath;
}
