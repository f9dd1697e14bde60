import JSZip from "jszip";

import { t } from "@/i18n";

import { ARCHIVE_ERROR_KEYS, readZipEntries } from "./zipReader";

const UNREADABLE = { translationKey: ARCHIVE_ERROR_KEYS.unreadable };
const TOO_LARGE = { translationKey: ARCHIVE_ERROR_KEYS.tooLarge };
const CENTRAL_HEADER_SIGNATURE = "PK\x01\x02";
const INFLATED_SIZE_OFFSET = 24;

function buildZip(contentsByPath, compression = "DEFLATE") {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(contentsByPath)) {
    zip.file(path, content, { createFolders: false });
  }
  return zip.generateAsync({ type: "uint8array", compression });
}

async function buildZipWithDeclaredSize(content, declaredBytes) {
  const zipBytes = await buildZip({ "a.txt": content });
  const headerOffset = Buffer.from(zipBytes).lastIndexOf(CENTRAL_HEADER_SIGNATURE);
  new DataView(zipBytes.buffer).setUint32(headerOffset + INFLATED_SIZE_OFFSET, declaredBytes, true);
  return zipBytes;
}

async function readTexts(zipBytes, options) {
  const entries = await readZipEntries(zipBytes, options);
  return Object.fromEntries(
    [...entries].map(([path, bytes]) => [path, Buffer.from(bytes).toString()]),
  );
}

describe("readZipEntries", () => {
  test.each(["DEFLATE", "STORE"])("returns each %s entry by its path", async (compression) => {
    const files = { "a.json": "{}", "media/é.txt": "word ".repeat(20_000), "empty.txt": "" };
    expect(await readTexts(await buildZip(files, compression))).toEqual(files);
  });

  test("removes wrapping directories and omits system files", async () => {
    const zipBytes = await buildZip({
      "Sam/copy/media/b.txt": "b",
      "Sam/copy/a.json": "a",
      "Sam/.DS_Store": "x",
      "Sam/copy/media/Thumbs.db": "x",
      "__MACOSX/Sam/._a.json": "x",
    });
    expect(await readTexts(zipBytes)).toEqual({ "a.json": "a", "media/b.txt": "b" });
  });

  test("treats backslashes as path separators", async () => {
    const zipBytes = await buildZip({ "Sam\\a.json": "a", "Sam\\media\\b.txt": "b" });
    expect(await readTexts(zipBytes)).toEqual({ "a.json": "a", "media/b.txt": "b" });
  });

  test.each(["../a.txt", "media/../../a.txt", "..\\a.txt", "/a.txt", "C:\\a.txt"])(
    "rejects the entry path %s",
    async (path) => {
      await expect(readZipEntries(await buildZip({ [path]: "a" }))).rejects.toMatchObject(
        UNREADABLE,
      );
    },
  );

  test("rejects a truncated archive", async () => {
    const zipBytes = await buildZip({ "a.txt": "content" });
    await expect(readZipEntries(zipBytes.slice(0, -30))).rejects.toMatchObject(UNREADABLE);
  });

  test.each(["DEFLATE", "STORE"])("rejects a flipped byte in a %s entry", async (compression) => {
    const zipBytes = await buildZip({ "a.txt": "the quick brown fox" }, compression);
    const dataOffset = Buffer.from(zipBytes).indexOf("a.txt") + "a.txt".length;
    zipBytes[dataOffset + 4] ^= 0xff;
    await expect(readZipEntries(zipBytes)).rejects.toMatchObject(UNREADABLE);
  });

  test("rejects more entries than maxEntryCount", async () => {
    const zipBytes = await buildZip({ a: "1", b: "2", c: "3" });
    await expect(readZipEntries(zipBytes, { maxEntryCount: 2 })).rejects.toMatchObject(TOO_LARGE);
  });

  test("accepts an archive exactly at both limits", async () => {
    const zipBytes = await buildZip({ a: "12", b: "34" });
    const entries = await readZipEntries(zipBytes, { maxEntryCount: 2, maxInflatedBytes: 4 });
    expect(entries.size).toBe(2);
  });

  test("rejects a declared size of 3 GB with a message that names the limits", async () => {
    const zipBytes = await buildZipWithDeclaredSize("a", 3e9);
    const error = await readZipEntries(zipBytes).catch((caught) => caught);
    expect(t(error.translationKey, error.values)).toMatch(/100 MB.*10,000/);
  });

  test("stops inflating an entry that exceeds its declared size", async () => {
    const zipBytes = await buildZipWithDeclaredSize("0".repeat(1_000_000), 10);
    await expect(readZipEntries(zipBytes)).rejects.toThrow("exceeds its declared size 10");
  });

  test("reports progress after each entry", async () => {
    const fractions = [];
    const onProgress = (fraction) => fractions.push(fraction);
    await readZipEntries(await buildZip({ a: "1", b: "2" }), { onProgress });
    expect(fractions).toEqual([0.5, 1]);
  });

  test("rejects when the signal is aborted", async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(readZipEntries(await buildZip({ a: "1", b: "2" }), options)).rejects.toMatchObject(
      { name: "AbortError" },
    );
  });
});
