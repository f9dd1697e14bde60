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
      const { data } = await worker.recognize(
        image,
        { tessedit_pageseg_mode: "11" },
        { blocks: true },
      );
      const lines = (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines);
      return { lines: lines.map(convertLine).filter((line) => line.text) };
    },
  };
}
