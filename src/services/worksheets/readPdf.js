import { fromBase64 } from "@exodus/bytes/base64.js";

import { arrangeFragments } from "@/domain/worksheets/readingOrder";
import { arrangeRecognizedLines } from "@/domain/worksheets/recognizedText";
import { PAGE_BREAK } from "@/domain/worksheets/textLines";
import { chooseBetterText, isLegibleText, needsRecognition } from "@/domain/worksheets/textLayer";
import { createAppError } from "@/utils/appError";
import { openBridge } from "@/webview/bridge";

import { RECOGNITION_DIRECTORY } from "../temporaryFiles.service";

export const MAX_PDF_PAGE_COUNT = 20;
/** The longer side of an image for recognition: about 220 dpi on Letter paper. */
export const RECOGNITION_SIZE_PX = 2400;
const PAGE_TIMEOUT_MS = 60_000;
// Smaller images are bullets and logos.
const MIN_PICTURE_COVERAGE = 0.005;

const ERROR_CODES = {
  PasswordException: "pdfPassword",
  TimeoutError: "pdfStopped",
  TerminatedError: "pdfStopped",
};

/** Returns the text of a JPEG in reading order ("" for a picture), and deletes the file. */
export async function recognizeJpeg({ files, textRecognition }, uri, options) {
  try {
    const { lines } = await textRecognition.recognizeText(uri);
    const text = arrangeRecognizedLines(lines, options);
    return isLegibleText(text) ? text : "";
  } catch (cause) {
    throw createAppError("worksheets.errors.recognitionFailed", "recognizeText failed", { cause });
  } finally {
    await files.remove(uri);
  }
}

async function readPage(adapters, request, pageNumber) {
  const { files, system } = adapters;
  const isFirstPage = pageNumber === 1;
  const { fragments, rules, imageCoverage } = await request("readPage", { pageNumber });
  const layerText = arrangeFragments(fragments, { rules, isFirstPage });
  let text = layerText;
  if (needsRecognition(layerText, imageCoverage)) {
    const page = await request("renderPage", { pageNumber, maxSizePx: RECOGNITION_SIZE_PX });
    const uri = files.getCacheUri(`${RECOGNITION_DIRECTORY}/${system.createId()}.jpg`);
    await files.writeBytes(uri, fromBase64(page.jpegBase64));
    text = chooseBetterText(layerText, await recognizeJpeg(adapters, uri, { isFirstPage }));
  }
  const isRecognized = text !== layerText;
  return {
    text,
    isRecognized,
    hasPictures: !isRecognized && imageCoverage >= MIN_PICTURE_COVERAGE,
  };
}

/**
 * Reads the first pages of a PDF in a hidden pdf.js page, which is mounted only for this call.
 * @param {{ adapters: object, webViews: object }} services
 * @param {string} uri
 * @param {{ signal?: AbortSignal, onProgress?: Function }} options `onProgress` receives
 *   `{ pageNumber, pageCount }` as each page begins.
 * @returns {Promise<{ text: string, pageCount: number, isRecognized: boolean, hasPictures: boolean }
 *   | null>} Null if `signal` was aborted. `pageCount` includes the pages that were not read.
 */
export async function readPdf({ adapters, webViews }, uri, { signal, onProgress }) {
  const { files } = adapters;
  const pageUri = await files.getAssetUri(require("../../../assets/generated/pdf-page.html"));
  if (signal?.aborted) return null;
  const bridge = openBridge(webViews, { pageUri });
  signal?.addEventListener("abort", bridge.close);

  async function request(method, params) {
    try {
      return await bridge.request(method, params, { timeoutMs: PAGE_TIMEOUT_MS });
    } catch (cause) {
      const code = ERROR_CODES[cause.name] ?? "pdfDamaged";
      throw createAppError(`worksheets.errors.${code}`, `${method} failed`, { cause });
    }
  }

  try {
    const { pageCount } = await request("openDocument", { base64: await files.readBase64(uri) });
    const readPageCount = Math.min(pageCount, MAX_PDF_PAGE_COUNT);
    const pages = [];
    for (let pageNumber = 1; pageNumber <= readPageCount; pageNumber++) {
      onProgress?.({ pageNumber, pageCount: readPageCount });
      pages.push(await readPage(adapters, request, pageNumber));
    }
    return {
      text: pages.map(({ text }) => text + PAGE_BREAK).join(""),
      pageCount,
      isRecognized: pages.some((page) => page.isRecognized),
      hasPictures: pages.some((page) => page.hasPictures),
    };
  } catch (error) {
    if (signal?.aborted) return null;
    throw error;
  } finally {
    bridge.close();
  }
}
