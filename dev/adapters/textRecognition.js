import { eraseRuledLines } from "./ruledLines";

// The library's defaults are remote addresses; the preview server serves these copies.
const WORKER_OPTIONS = {
  workerPath: "/ocr/worker.min.js",
  corePath: "/ocr/core/",
  langPath: "/ocr/lang/",
  workerBlobURL: false,
  cacheMethod: "none",
};

const convertBox = ({ x0, y0, x1, y1 }) => ({ left: x0, top: y0, width: x1 - x0, height: y1 - y0 });

function convertLine(line) {
  return {
    text: line.text.trim(),
    frame: convertBox(line.bbox),
    words: line.words.map((word) => ({ text: word.text, frame: convertBox(word.bbox) })),
  };
}

const SPARSE_TEXT_MODE = "11";
const SINGLE_BLOCK_MODE = "6";
const MIN_WORD_CONFIDENCE = 60;
const MIN_SPARSE_CHARACTER_COUNT = 40;

async function recognizeInMode(worker, image, mode) {
  const { data } = await worker.recognize(image, { tessedit_pageseg_mode: mode }, { blocks: true });
  const lines = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines);
  const characterCount = lines
    .flatMap((line) => line.words)
    .filter((word) => word.confidence >= MIN_WORD_CONFIDENCE)
    .reduce((count, word) => count + word.text.length, 0);
  return { lines, characterCount };
}

/** Sparse mode suits pages and word boards, but skips the single letters of a letter board. */
export async function recognizeWithWorker(worker, image) {
  let result = await recognizeInMode(worker, image, SPARSE_TEXT_MODE);
  if (result.characterCount < MIN_SPARSE_CHARACTER_COUNT) {
    const blockResult = await recognizeInMode(worker, image, SINGLE_BLOCK_MODE);
    if (blockResult.characterCount > result.characterCount) result = blockResult;
  }
  return { lines: result.lines.map(convertLine).filter((line) => line.text) };
}

async function startWorker() {
  const { createWorker, OEM } = await import("tesseract.js");
  // A failed language download reaches only `errorHandler`, not the library's promise.
  return new Promise((resolve, reject) => {
    createWorker("eng", OEM.LSTM_ONLY, { ...WORKER_OPTIONS, errorHandler: reject }).then(
      resolve,
      reject,
    );
  });
}

export function createTextRecognition(blobStore) {
  let workerPromise = null;

  function getWorker() {
    workerPromise ??= startWorker().catch((cause) => {
      workerPromise = null;
      throw new Error(`tesseract.js failed to start: ${cause}`, { cause });
    });
    return workerPromise;
  }

  return {
    async recognizeText(jpegUri) {
      const [worker, image] = await Promise.all([getWorker(), blobStore.readBlob(jpegUri)]);
      return recognizeWithWorker(worker, await eraseRuledLines(image));
    },
  };
}
