import { BYTES_PER_MEGABYTE } from "@/domain/bytes";
import { parseWorksheetText } from "@/domain/worksheetParser";
import { appendDraft, createDraft } from "@/domain/worksheets/draft";
import { findLimitProblems, MAX_TITLE_LENGTH } from "@/domain/worksheets/draftRules";
import { PAGE_BREAK } from "@/domain/worksheets/textLines";
import { createAppError } from "@/utils/appError";

import { decodeText } from "./worksheets/decodeText";
import { createProblemError } from "./worksheets/problemError";
import {
  MAX_PDF_PAGE_COUNT,
  readPdf,
  RECOGNITION_SIZE_PX,
  recognizeJpeg,
} from "./worksheets/readPdf";

const TEXT_FILE = { mimeTypes: ["text/*"], limitMb: 1, tooLargeCode: "textTooLarge" };
const PDF_FILE = { mimeTypes: ["application/pdf"], limitMb: 25, tooLargeCode: "pdfTooLarge" };
// "text/*" also offers rich text and web pages, and some providers ignore the filter.
const NOT_PLAIN_TEXT = /^\s*(?:\{\\rtf|%PDF-|<!doctype|<html|<\?xml)|[\0-\x06]/i;

/**
 * Nothing is stored by an import: its result goes to the review.
 * @typedef {object} ImportResult
 * @property {import("@/domain/worksheets/draft").Draft} draft
 * @property {{ code: string, values?: object }[]} notices What the reviewer should know.
 */

const getEditorId = (learnerId) => `worksheet/${learnerId}`;

function createImportError(code, values) {
  return createAppError(`worksheets.errors.${code}`, `worksheet import failed: ${code}`, {
    values,
  });
}

function checkSize(sizeBytes, { limitMb, tooLargeCode }) {
  if (sizeBytes > limitMb * BYTES_PER_MEGABYTE) throw createImportError(tooLargeCode, { limitMb });
}

function convertFileNameToTitle(fileName) {
  const baseName = fileName.replace(/\.\w{1,4}$/, "");
  return baseName.replace(/[_-]+/g, " ").trim().slice(0, MAX_TITLE_LENGTH);
}

/** @returns {ImportResult} */
function parseImportedText(text, { source, fileName = "", notices = [] }) {
  const { title, passage, questions } = parseWorksheetText(text);
  if (!title && !passage && questions.length === 0) throw createImportError("noText");
  const draft = createDraft({
    title: title ?? convertFileNameToTitle(fileName),
    passage,
    source,
    questions,
  });
  const [problem] = findLimitProblems(draft);
  if (problem) throw createProblemError(problem);
  return { draft, notices };
}

function listPdfNotices({ pageCount, isRecognized, hasPictures }) {
  const pageValues = { limit: MAX_PDF_PAGE_COUNT, pageCount };
  return [
    pageCount > MAX_PDF_PAGE_COUNT && { code: "pagesLeftOut", values: pageValues },
    isRecognized && { code: "recognized" },
    hasPictures && { code: "picturesLeftOut" },
  ].filter(Boolean);
}

/**
 * The asynchronous importers resolve to an `ImportResult`, or to null if the user cancels. Their
 * `onProgress` is first called when the picker has closed.
 */
export function createWorksheetImportService(services) {
  const { adapters, interruptedEdits, photos, temporaryFiles } = services;
  const { files } = adapters;

  function importDocument(fileType, readDocument, onProgress) {
    return temporaryFiles.readPickedDocument(fileType.mimeTypes, (document) => {
      if (document.sizeBytes === 0) throw createImportError("emptyFile");
      checkSize(document.sizeBytes, fileType);
      onProgress?.({});
      return readDocument(document);
    });
  }

  async function recognizePhoto(photo, onProgress) {
    if (!photo) return null;
    onProgress?.({});
    const text = await recognizeJpeg(adapters, photo.uri, { isFirstPage: true });
    const notices = [{ code: "recognized" }];
    return parseImportedText(text + PAGE_BREAK, { source: "photo", notices });
  }

  /** It reports no progress, because Cancel would discard `draft` without a question. */
  async function restoreDraft(draft, photo) {
    const withoutPage = { draft, notices: [{ code: "restoredWithoutPage" }] };
    if (!photo) return withoutPage;
    return recognizePhoto(photo).then(
      (page) => ({ draft: appendDraft(draft, page.draft), notices: [{ code: "restored" }] }),
      () => withoutPage,
    );
  }

  return {
    /** @returns {ImportResult} */
    importPastedText(text) {
      checkSize(text.length, TEXT_FILE);
      return parseImportedText(text, { source: "typed" });
    },

    importTextFile({ onProgress } = {}) {
      async function readDocument({ uri, name }) {
        const text = decodeText(await files.readBytes(uri));
        if (NOT_PLAIN_TEXT.test(text)) throw createImportError("notPlainText");
        if (text.trim() === "") throw createImportError("emptyFile");
        return parseImportedText(text, { source: "file", fileName: name });
      }
      return importDocument(TEXT_FILE, readDocument, onProgress);
    },

    /** `onProgress` later receives `{ pageNumber, pageCount }` as each page begins. */
    importPdf({ signal, onProgress } = {}) {
      async function readDocument({ uri, name }) {
        const pdf = await readPdf(services, uri, { signal, onProgress });
        if (!pdf) return null;
        const notices = listPdfNotices(pdf);
        return parseImportedText(pdf.text, { source: "pdf", fileName: name, notices });
      }
      return importDocument(PDF_FILE, readDocument, onProgress);
    },

    /**
     * @param {"camera" | "library"} photoSource
     * @param {{ learnerId: string, draft?: object }} options `draft` holds the earlier pages.
     */
    async importPhoto(photoSource, { learnerId, draft, onProgress } = {}) {
      const edit = {
        editorId: getEditorId(learnerId),
        state: draft,
        photoSizePx: RECOGNITION_SIZE_PX,
      };
      const pickPhoto = () => photos.acquirePhoto(photoSource, RECOGNITION_SIZE_PX);
      return recognizePhoto(await interruptedEdits.keepEditDuring(edit, pickPhoto), onProgress);
    },

    /** Continues an `importPhoto` during which Android closed the app, if there is one. */
    async resumePhotoImport({ learnerId, onProgress }) {
      const edit = await interruptedEdits.takeEdit(getEditorId(learnerId));
      const photo = edit?.photoPath && { uri: files.getDocumentUri(edit.photoPath) };
      return edit?.state ? restoreDraft(edit.state, photo) : recognizePhoto(photo, onProgress);
    },
  };
}
