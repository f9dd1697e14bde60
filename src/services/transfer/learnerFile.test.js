import JSZip from "jszip";

import { getErrorText } from "@/i18n/errorText";

import { addLearner, createTestDevice } from "../../../test/support/device";
import {
  editExport,
  exportToBytes,
  importBytes,
  readDeviceState,
  readStateWithoutIds,
} from "../../../test/transfer/devices";
import { addSampleLearner } from "../../../test/transfer/sampleLearner";

const PHOTO_BYTES = Buffer.from("the bytes of a photo");
const UNREADABLE_TEXT = "This file can't be read";

const source = createTestDevice();
let exportBytes;
beforeAll(async () => {
  const learner = await addSampleLearner(source, { photos: [PHOTO_BYTES] });
  exportBytes = await exportToBytes(source, learner.id);
});

function createZip(entries) {
  const zip = new JSZip();
  for (const [path, content] of entries) zip.file(path, content, { createFolders: false });
  return zip.generateAsync({ type: "uint8array", compression: "DEFLATE" });
}

async function listExportEntries() {
  const zipObjects = Object.values((await JSZip.loadAsync(exportBytes)).files);
  return Promise.all(
    zipObjects.map(async (entry) => [entry.name, await entry.async("nodebuffer")]),
  );
}

function flipByte(offset) {
  const bytes = exportBytes.slice();
  bytes[offset] ^= 0xff;
  return bytes;
}

/** Imports `bytes`, asserts that the device is unchanged, and returns the user's error text. */
async function getRefusalText(bytes) {
  const device = createTestDevice();
  await addLearner(device.services, { name: "Noor" });
  const stateBefore = await readDeviceState(device);

  const [{ reason }] = await Promise.allSettled([importBytes(device, bytes)]);

  expect(await readDeviceState(device)).toEqual(stateBefore);
  return getErrorText(reason);
}

test.each([
  ["an empty file", () => new Uint8Array()],
  ["a truncated zip", () => exportBytes.slice(0, -30)],
  ["a flipped byte in learner.json", () => flipByte(200)],
  ["a flipped byte in a photo", () => flipByte(Buffer.from(exportBytes).indexOf(PHOTO_BYTES))],
  ["another app's zip", () => createZip([["word/document.xml", "<w:document/>"]])],
  ["another app's learner.json", () => createZip([["learner.json", '{"version":7}']])],
  ["a learner.json that is null", () => createZip([["learner.json", "null"]])],
  ["an entry path with ../", () => editExport(exportBytes, (_, zip) => zip.file("../a.jpg", "a"))],
  ["a photo missing from the zip", () => editExport(exportBytes, (_, zip) => zip.remove("photos"))],
])("refuses %s and changes nothing", async (_, createBytes) => {
  expect(await getRefusalText(await createBytes())).toBe(UNREADABLE_TEXT);
});

test.each([
  ["a dangling reference", "answers", { attemptId: "missing" }],
  ["a dangling optional reference", "attempts", { worksheetId: "missing" }],
  ["another learner's id", "scrap_entries", { learnerId: "other" }],
  ["a photo path outside the archive", "learners", { avatarUri: "../SQLite/letterlark.db" }],
  ["a blank name", "learners", { name: "  " }],
  ["an unknown color", "learners", { avatarColor: "constructor" }],
  ["an object for a text", "scrap_entries", { text: {} }],
  ["an unknown column", "boards", { rowid: 1 }],
  ["a missing column", "boards", { name: undefined }],
  ["an impossible date", "attempts", { submittedAt: "2026-02-31T00:00:00.000Z" }],
  ["an unsafe integer", "lesson_progress", { errors: 2 ** 60 }],
  ["a setting out of range", "board_settings", { tapGuardMs: 99999 }],
  ["a list that is not JSON", "prompt_sets", { items: "[cat" }],
  ["a list of objects", "lesson_steps", { acceptedAnswers: "[{}]" }],
  ["a board smaller than its cells", "boards", { cols: 1 }],
  ["a custom lesson with a feedId", "lessons", { feedId: "2026-03-03-t1" }],
  ["progress past the last step", "lesson_progress", { stepIndex: 9 }],
  ["an attempt past its last question", "attempts", { questionIndex: 9 }],
])("refuses %s and changes nothing", async (_, tableName, changes) => {
  const bytes = await editExport(exportBytes, ({ tables }) => {
    Object.assign(tables[tableName][0], changes);
  });

  expect(await getRefusalText(bytes)).toBe(UNREADABLE_TEXT);
});

test.each([
  ["no settings", (tables) => tables.board_settings.pop()],
  ["no steps", (tables) => tables.lesson_steps.splice(0)],
  ["a missing table", (tables) => delete tables.answers],
  ["a null row", (tables) => tables.boards.push(null)],
  ["two learners", (tables) => tables.learners.push({ ...tables.learners[0], id: "other" })],
  ["a repeated id", (tables) => tables.scrap_entries.push(tables.scrap_entries[0])],
])("refuses a file with %s and changes nothing", async (_, editTables) => {
  const bytes = await editExport(exportBytes, ({ tables }) => editTables(tables));

  expect(await getRefusalText(bytes)).toBe(UNREADABLE_TEXT);
});

test("asks for an update when the file has a newer version", async () => {
  const bytes = await editExport(exportBytes, (document) => (document.version += 1));

  expect(await getRefusalText(bytes)).toMatch(/newer version.*Update the app/);
});

test("refuses an archive that would inflate past the limit, from its headers alone", async () => {
  const bytes = Buffer.from(exportBytes);
  const UNCOMPRESSED_SIZE_OFFSET = 24;
  bytes.writeUInt32LE(2 ** 30, bytes.lastIndexOf("PK\x01\x02") + UNCOMPRESSED_SIZE_OFFSET);

  expect(await getRefusalText(bytes)).toMatch(/too large.*100 MB/);
});

test("refuses an oversized file without reading it", async () => {
  const { adapters, services } = createTestDevice();
  adapters.documents.nextDocument = { name: "a.mov", uri: "file:///absent", sizeBytes: 2 ** 31 };

  const errorText = await services.transfer.pickLearnerFile().catch(getErrorText);

  expect(errorText).toMatch(/too large.*100 MB/);
});

test.each([
  ["macOS", (path) => `Sam/${path}`, ["__MACOSX/Sam/._learner.json", "Sam/.DS_Store"]],
  ["Windows", (path) => `Sam (1)/${path}`.replaceAll("/", "\\"), ["Sam (1)\\photos\\Thumbs.db"]],
])("imports an export that %s unzipped and zipped again", async (_, getPath, extraPaths) => {
  const entries = (await listExportEntries()).map(([path, bytes]) => [getPath(path), bytes]);
  const target = createTestDevice();

  await importBytes(
    target,
    await createZip([...entries, ...extraPaths.map((path) => [path, "x"])]),
  );

  expect(await readStateWithoutIds(target)).toEqual(await readStateWithoutIds(source));
});

test("imports a learner.json that an editor saved with a byte order mark", async () => {
  const [[path, bytes], ...photoEntries] = await listExportEntries();

  const zipBytes = await createZip([[path, `\ufeff${bytes}`], ...photoEntries]);

  expect(await importBytes(createTestDevice(), zipBytes)).toMatchObject({ name: "Sam" });
});
