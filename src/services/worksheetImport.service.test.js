import { Buffer } from "node:buffer";
import fs from "node:fs";

import { getErrorText } from "@/i18n/errorText";

import expectedByFileName from "../../test/fixtures/worksheets/expected.json";
import { createTestDevice } from "../../test/support/device";
import {
  buildRecognitionResult,
  createPdfHandlers,
  servePages,
} from "../../test/worksheets/fakePdfPage";

const MEGABYTE = 1024 * 1024;

function arrangeDocument(document) {
  const { adapters, services } = createTestDevice();
  adapters.documents.nextDocument = {
    name: "unit_3-quiz.txt",
    bytes: Buffer.from("x"),
    ...document,
  };
  return { adapters, services, ...services.worksheetImport };
}

function arrangePdf(pages) {
  const device = arrangeDocument();
  servePages(device.services.webViews, createPdfHandlers(pages));
  return device;
}

async function importBytes(bytes) {
  return (await arrangeDocument({ bytes }).importTextFile()).draft;
}

const listCachedFiles = ({ files }) => files.listNames(files.getCacheUri(""));

describe("text files", () => {
  const TEXT = "1. What’s the French word for coffee?\nAnswer: café\n2. What is in the cup?\n";

  test.each(Object.entries(expectedByFileName))("reads %s", async (fileName, expected) => {
    const bytes = fs.readFileSync(`test/fixtures/worksheets/${fileName}`);

    const draft = (await arrangeDocument({ bytes, name: ".txt" }).importTextFile()).draft;

    expect(draft).toMatchObject({
      title: expected.title ?? "",
      questions: expected.questions.map((item) => ({ ...item, expected: item.expected ?? "" })),
    });
  });

  test.each([
    ["CRLF", Buffer.from(TEXT.replaceAll("\n", "\r\n"))],
    ["CR", Buffer.from(TEXT.replaceAll("\n", "\r"))],
    ["a byte order mark", Buffer.from(`\ufeff${TEXT}`)],
    ["UTF-16LE", Buffer.from(`\ufeff${TEXT}`, "utf16le")],
    ["UTF-16BE", Buffer.from(`\ufeff${TEXT}`, "utf16le").swap16()],
    ["Windows-1252", Buffer.from(TEXT.replace("’", "\x92"), "latin1")],
    ["decomposed accents", Buffer.from(TEXT.normalize("NFD"))],
    ["blank lines", Buffer.from(TEXT.replaceAll("\n", "\n\n"))],
    ["non-breaking spaces", Buffer.from(TEXT.replaceAll(" ", "\u00a0"))],
    ["a title", Buffer.from(`Café Words\n${TEXT}`)],
  ])("reads the same questions from a file saved with %s", async (_, bytes) => {
    const { questions } = await importBytes(Buffer.from(TEXT));
    expect((await importBytes(bytes)).questions).toEqual(questions);
  });

  test("names an untitled worksheet after its file", async () => {
    expect((await importBytes(Buffer.from(TEXT))).title).toBe("unit 3 quiz");
  });

  test("resolves to null when the picker is cancelled", async () => {
    expect(await createTestDevice().services.worksheetImport.importTextFile()).toBeNull();
  });
});

test.each([
  ["importTextFile", { bytes: Buffer.alloc(0) }, "That file is empty"],
  ["importTextFile", { bytes: Buffer.from(" \r\n") }, "That file is empty"],
  ["importTextFile", { sizeBytes: MEGABYTE + 1 }, "larger than 1 MB"],
  ["importTextFile", { bytes: Buffer.from("{\\rtf1 Why?}") }, "isn’t plain text"],
  ["importTextFile", { bytes: Buffer.from("PK\x03\x04word/document.xml") }, "isn’t plain text"],
  ["importTextFile", { bytes: Buffer.from("Q: Why?\n".repeat(201)) }, "up to 200 questions"],
  ["importPdf", { bytes: Buffer.alloc(0) }, "That file is empty"],
  ["importPdf", { sizeBytes: 25 * MEGABYTE + 1 }, "larger than 25 MB"],
])("%s refuses bad file %#, and deletes its copy", async (importerName, document, message) => {
  const device = arrangeDocument(document);

  expect(await device[importerName]().catch(getErrorText)).toContain(message);
  expect(await listCachedFiles(device.adapters)).toEqual([]);
});

describe("PDFs", () => {
  test("recognizes only the page without a text layer, and deletes its image", async () => {
    const { adapters, importPdf } = arrangePdf([{ lines: ["1. Typed?"] }, { imageCoverage: 1 }]);
    adapters.textRecognition.nextResult = buildRecognitionResult("2. Scanned?");

    const { draft, notices } = await importPdf();

    expect(draft.questions).toMatchObject([{ prompt: "Typed?" }, { prompt: "Scanned?" }]);
    expect(notices).toEqual([{ code: "recognized" }]);
    expect(adapters.textRecognition.recognizedUris).toHaveLength(1);
    expect(await listCachedFiles(adapters)).toEqual([]);
  });

  test("reads 20 pages, and reports the rest and the pictures as left out", async () => {
    const pages = Array.from({ length: 23 }, (_, index) => ({
      lines: [`${index + 1}. Why?`],
      imageCoverage: 0.1,
    }));

    const { draft, notices } = await arrangePdf(pages).importPdf();

    expect(draft.questions).toHaveLength(20);
    expect(notices).toEqual([
      { code: "pagesLeftOut", values: { limit: 20, pageCount: 23 } },
      { code: "picturesLeftOut" },
    ]);
  });

  test("reports that a picture without words has no text", async () => {
    const { adapters, importPdf } = arrangePdf([{ imageCoverage: 1 }]);
    adapters.textRecognition.nextResult = buildRecognitionResult("~ i", "e");

    expect(await importPdf().catch(getErrorText)).toContain("No text was found");
  });

  test("resolves to null and closes the page when it is aborted", async () => {
    const { services, importPdf } = arrangePdf([{ lines: ["1. Why?"] }, { isStalled: true }]);
    const controller = new AbortController();
    const onProgress = ({ pageNumber }) => pageNumber === 2 && controller.abort();

    expect(await importPdf({ signal: controller.signal, onProgress })).toBeNull();
    expect(services.webViews.getPages()).toEqual([]);
  });

  test("explains a page that the system ended", async () => {
    const { services, importPdf } = arrangePdf([{ isStalled: true }]);
    const onProgress = () => services.webViews.getPages()[0]?.hostProps.onTerminated();

    expect(await importPdf({ onProgress }).catch(getErrorText)).toContain("couldn’t finish");
  });
});

test("deletes a photo whose recognition fails", async () => {
  const { adapters, services } = createTestDevice();
  adapters.photos.nextPhoto = {};
  adapters.textRecognition.nextResult = new Error("recognizer unavailable");

  const errorText = await services.worksheetImport.importPhoto("library").catch(getErrorText);

  expect(errorText).toContain("couldn’t be read");
  expect(await listCachedFiles(adapters)).toEqual([]);
});
