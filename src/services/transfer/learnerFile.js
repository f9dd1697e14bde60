import { TextDecoder } from "@exodus/bytes/encoding-lite.js";

import { LEARNER_DATA_TABLES } from "@/db/learnerTables";
import { MIGRATIONS } from "@/db/migrations";
import { createAppError } from "@/utils/appError";

import { createUnreadableError } from "../archive/zipReader";
import { isIsoDate, validateRecords } from "./validateRecords";

export const DOCUMENT_PATH = "learner.json";
const FORMAT_NAME = "letterlark-learner";
// The document mirrors the tables, so its version is the schema's.
const FORMAT_VERSION = MIGRATIONS.length;

const PHOTO_TABLES = LEARNER_DATA_TABLES.filter((table) => table.photoColumn);

/** Returns the distinct photo paths that `records` refer to. */
export function listPhotoPaths(records) {
  const paths = PHOTO_TABLES.flatMap(({ name, photoColumn }) =>
    records[name].map((row) => row[photoColumn]),
  );
  return [...new Set(paths)].filter((path) => typeof path === "string");
}

/** Returns `records` with each photo path replaced by `getPath(path)`, which may be null. */
export function replacePhotoPaths(records, getPath) {
  const changedEntries = PHOTO_TABLES.map(({ name, photoColumn }) => [
    name,
    records[name].map((row) => ({ ...row, [photoColumn]: getPath(row[photoColumn]) ?? null })),
  ]);
  return { ...records, ...Object.fromEntries(changedEntries) };
}

/** Returns the bytes of learner.json. */
export function encodeDocument(records, exportedAt) {
  const document = { format: FORMAT_NAME, version: FORMAT_VERSION, exportedAt, tables: records };
  return new TextEncoder().encode(JSON.stringify(document));
}

function decodeDocument(bytes) {
  if (!bytes) throw createUnreadableError(`archive has no ${DOCUMENT_PATH}`);
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (error) {
    throw createUnreadableError(`${DOCUMENT_PATH} is not JSON in UTF-8: ${error.message}`, error);
  }
}

/**
 * Validates the entries of a learner archive.
 * @param {Map<string, Uint8Array>} contentsByPath
 * @param {object[]} columns The result of `listColumns`.
 * @returns {{ exportedAt: string, records: object, photosByPath: Map<string, Uint8Array> }}
 */
export function parseLearnerFile(contentsByPath, columns) {
  const { format, version, exportedAt, tables } =
    decodeDocument(contentsByPath.get(DOCUMENT_PATH)) ?? {};
  if (format !== FORMAT_NAME || !Number.isInteger(version) || version < 1) {
    throw createUnreadableError(`${DOCUMENT_PATH} has an unknown format or version`);
  }
  if (version > FORMAT_VERSION) {
    const message = `format version ${version} is newer than supported version ${FORMAT_VERSION}`;
    throw createAppError("transfer.errors.tooNew", message);
  }
  if (!isIsoDate(exportedAt)) throw createUnreadableError("exportedAt is not an ISO 8601 date");

  validateRecords(tables, columns);
  const photosByPath = new Map();
  for (const path of listPhotoPaths(tables)) {
    if (!contentsByPath.has(path)) throw createUnreadableError(`archive has no photo "${path}"`);
    photosByPath.set(path, contentsByPath.get(path));
  }
  return { exportedAt, records: tables, photosByPath };
}
