// Entry point of the hidden page that reads PDFs. scripts/assets/pdf-page.js bundles it.
import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";
// Importing the worker makes pdf.js run it on this thread, with no worker URL to load.
import "pdfjs-dist/legacy/build/pdf.worker.mjs";
import jbig2Wasm from "pdfjs-dist/wasm/jbig2.wasm";
import openjpegWasm from "pdfjs-dist/wasm/openjpeg.wasm";

import { serveRequests } from "../pageBridge";
import { readGraphics } from "./pageGraphics";
import { readFragments } from "./pageText";

const WASM_FILES = { "jbig2.wasm": jbig2Wasm, "openjpeg.wasm": openjpegWasm };
const JPEG_QUALITY = 0.9;

class InlineWasmFactory {
  async fetch({ filename }) {
    return WASM_FILES[filename].slice();
  }
}

let pdfDocument;

async function openDocument({ base64 }) {
  pdfDocument = await getDocument({
    // pdf.js polyfills Uint8Array.fromBase64 in its legacy build.
    data: Uint8Array.fromBase64(base64),
    isEvalSupported: false,
    useWorkerFetch: false,
    WasmFactory: InlineWasmFactory,
  }).promise;
  return { pageCount: pdfDocument.numPages };
}

async function readPage({ pageNumber }) {
  const page = await pdfDocument.getPage(pageNumber);
  const { fragments, viewport } = await readFragments(page);
  const { imageCoverage, rules } = await readGraphics(page, viewport);
  page.cleanup();
  return { fragments, rules, imageCoverage };
}

async function renderPage({ pageNumber, maxSizePx }) {
  const page = await pdfDocument.getPage(pageNumber);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: maxSizePx / Math.max(width, height) });
  const canvas = document.createElement("canvas");
  canvas.width = Math.ceil(viewport.width);
  canvas.height = Math.ceil(viewport.height);
  // The "display" intent waits for animation frames, which a hidden page may never get.
  await page.render({ canvas, viewport, intent: "print" }).promise;
  const [, jpegBase64] = canvas.toDataURL("image/jpeg", JPEG_QUALITY).split(",");
  // iOS caps the total canvas memory and frees it late.
  canvas.width = 0;
  page.cleanup();
  return { jpegBase64 };
}

serveRequests({ openDocument, readPage, renderPage });
