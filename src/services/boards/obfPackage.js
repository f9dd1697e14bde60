import { toBase64 } from "@exodus/bytes/base64.js";
import { utf8toString } from "@exodus/bytes/utf8.js";

import { readObf } from "@/domain/boards/obf/readObf";
import { createAppError } from "@/utils/appError";

import { readZipEntries } from "../archive/zipReader";

const ZIP_SIGNATURE = [0x50, 0x4b];
const MANIFEST_PATH = "manifest.json";

const parseJson = (bytes) => JSON.parse(utf8toString(bytes).replace(/^\ufeff/, ""));

/** Apps write "/images/a.png", "./images/a.png" and "images//a.png" for one entry. */
const normalizePath = (path) => path.replace(/\/+/g, "/").replace(/^\.?\//, "");

function createNotABoardError(cause) {
  return createAppError("boards.import.notABoard", "file holds no readable OBF board", { cause });
}

async function readBoardFiles(entries) {
  const outcomes = await Promise.allSettled(
    entries.map(async (bytes) => readObf(parseJson(bytes))),
  );
  const boards = outcomes.flatMap((outcome) => outcome.value ?? []);
  if (boards.length === 0) throw createNotABoardError(outcomes[0]?.reason);
  return { boards, unreadableCount: outcomes.length - boards.length };
}

function readManifest(entries) {
  try {
    return (entries.has(MANIFEST_PATH) && parseJson(entries.get(MANIFEST_PATH))) || {};
  } catch (cause) {
    throw createNotABoardError(cause);
  }
}

function getInlineDataUri(image) {
  return image.data?.startsWith("data:") ? image.data : null;
}

async function readObz(zipBytes) {
  const zipEntries = await readZipEntries(zipBytes);
  const entries = new Map([...zipEntries].map(([path, bytes]) => [normalizePath(path), bytes]));
  const manifest = readManifest(entries);
  const resolvePaths = (paths) =>
    paths
      .filter((path) => typeof path === "string")
      .map(normalizePath)
      .filter((path) => entries.has(path));

  function getImageDataUri(image) {
    const [path] = resolvePaths([image.path, manifest.paths?.images?.[image.id]]);
    if (!path) return getInlineDataUri(image);
    // An <img> detects every raster format from its content; only SVG needs its own type.
    const isSvg = /\.svg$/i.test(path) || image.content_type === "image/svg+xml";
    return `data:image/${isSvg ? "svg+xml" : "png"};base64,${toBase64(entries.get(path))}`;
  }

  const boardPaths = resolvePaths([
    manifest.root,
    ...Object.values(manifest.paths?.boards ?? {}),
    ...[...entries.keys()].filter((path) => /\.obf$/i.test(path)),
  ]);
  const boardEntries = [...new Set(boardPaths)].map((path) => entries.get(path));
  return { ...(await readBoardFiles(boardEntries)), getImageDataUri };
}

/**
 * Reads an .obf or .obz file, telling them apart by content. The root board comes first.
 * @param {Uint8Array} bytes
 * @returns {Promise<{ boards: object[], unreadableCount: number, getImageDataUri: Function }>}
 *   `boards` are results of `readObf`. `getImageDataUri(cell.image)` is null for a picture that is
 *   not in the file.
 */
export async function readObfPackage(bytes) {
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) return readObz(bytes);
  return { ...(await readBoardFiles([bytes])), getImageDataUri: getInlineDataUri };
}
