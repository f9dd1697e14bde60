// Generates photos of paper boards, and scores a proposed grid against the board in the photo.

const splitRows = (...rowTexts) => rowTexts.map((rowText) => [...rowText]);

/** An empty string is a gap. `fontScale` is the font size as a fraction of the cell height. */
export const PAPER_BOARDS = {
  alphabet: { fontScale: 0.55, rows: splitRows("ABCDE", "FGHIJ", "KLMNO", "PQRST", "UVWXYZ") },
  stencil: { fontScale: 0.35, rows: splitRows("JKL", "MNO", "PQR") },
  words: {
    fontScale: 0.19,
    rows: [
      ["I want", "more", "", "all done", "help"],
      ["water", "", "ice cream", "music", "go outside"],
      ["", "bathroom", "too loud", "", "break"],
      ["yes", "no", "", "thank you", "stop"],
    ],
  },
};

const PHOTO_SIZE = { width: 1600, height: 1200 };

function createPhotoHtml({ rows, fontScale }, options) {
  const { tiltDegrees = 0, pitchDegrees = 0, fontFamily = "sans-serif", isRuled = true } = options;
  const colCount = Math.max(...rows.map((labels) => labels.length));
  const cells = rows.flatMap((labels, row) =>
    labels.map(
      (label, col) =>
        `<div style="grid-area: ${row + 1} / ${col + 1}">
          <span data-row="${row}" data-col="${col}">${label}</span>
        </div>`,
    ),
  );
  return `<style>
    body { margin: 0; height: 100vh; display: grid; place-items: center; perspective: 2000px;
      background: linear-gradient(120deg, #e9e2d6, #cfc6b8); }
    main { width: 1340px; height: 880px; padding: 40px; display: grid; filter: blur(0.7px);
      grid-template: repeat(${rows.length}, 1fr) / repeat(${colCount}, 1fr);
      background: linear-gradient(150deg, #fffdf7, #e6e2d8); color: #22252b;
      font: bold ${(880 / rows.length) * fontScale}px/1.1 ${fontFamily}; text-align: center;
      transform: rotateX(${pitchDegrees}deg) rotate(${tiltDegrees}deg); }
    div { display: grid; place-items: center; min-width: 0; ${isRuled ? "outline: 2px solid #999" : ""} }
  </style><main>${cells.join("")}</main>`;
}

/**
 * Draws `board` in a Playwright page.
 * @param {{ tiltDegrees?, pitchDegrees?, fontFamily?, isRuled? }} [options]
 * @returns {Promise<{ jpeg: Buffer, labels: { row, col, text, frame }[] }>}
 */
export async function generateBoardPhoto(page, board, options = {}) {
  await page.setViewportSize(PHOTO_SIZE);
  await page.setContent(createPhotoHtml(board, options));
  const labels = await page.locator("span:not(:empty)").evaluateAll((spans) =>
    spans.map((span) => {
      const { left, top, width, height } = span.getBoundingClientRect();
      const [row, col] = [Number(span.dataset.row), Number(span.dataset.col)];
      return { row, col, text: span.textContent, frame: { left, top, width, height } };
    }),
  );
  return { jpeg: await page.screenshot({ type: "jpeg", quality: 80 }), labels };
}

function doFramesOverlap(first, second) {
  const overlaps = (start, size) =>
    first[start] < second[start] + second[size] && second[start] < first[start] + first[size];
  return overlaps("left", "width") && overlaps("top", "height");
}

function containsLabel(text, label) {
  const labelWords = label.text.toLowerCase().split(" ");
  return labelWords.every((word) => text.toLowerCase().includes(word));
}

function isRecognized(label, recognition) {
  const overlappingWords = recognition.lines
    .flatMap((line) => line.words)
    .filter((word) => doFramesOverlap(word.frame, label.frame));
  return containsLabel(overlappingWords.map((word) => word.text).join(" "), label);
}

/**
 * Counts the labels whose words were all recognized, and those of them that `grid` has in the right
 * cell. Positions count from the first row and column in which any text was recognized.
 */
export function scoreGrid(grid, labels, recognition) {
  const frames = recognition.lines.flatMap((line) => line.words).map((word) => word.frame);
  const detectedLabels = labels.filter((label) =>
    frames.some((frame) => doFramesOverlap(frame, label.frame)),
  );
  const firstRow = Math.min(...detectedLabels.map((label) => label.row));
  const firstCol = Math.min(...detectedLabels.map((label) => label.col));
  const recognizedLabels = labels.filter((label) => isRecognized(label, recognition));
  const placedLabels = recognizedLabels.filter((label) =>
    grid.cells.some(
      (cell) =>
        cell.row === label.row - firstRow &&
        cell.col === label.col - firstCol &&
        containsLabel(cell.label, label),
    ),
  );
  return { recognizedCount: recognizedLabels.length, placedCount: placedLabels.length };
}
