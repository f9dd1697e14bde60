import { createCell } from "@/domain/boards/grid";

/** Builds a grid from rows of labels or cell fields; an empty string is a gap. */
export function buildGrid(rows) {
  const cells = rows.flatMap((values, row) =>
    [...values].flatMap((value, col) => {
      if (value === "") return [];
      return createCell({ row, col }, typeof value === "string" ? { label: value } : value);
    }),
  );
  return { rows: rows.length, cols: Math.max(...rows.map((values) => values.length)), cells };
}

/** The inverse of `buildGrid`, for labels. */
export function getLabelRows({ rows, cols, cells }) {
  const labelRows = Array.from({ length: rows }, () => Array(cols).fill(""));
  for (const { row, col, label } of cells) labelRows[row][col] = label;
  return labelRows;
}

/**
 * Builds the recognition result of a photo of `rows`, with exact frames. "\n" wraps a label.
 * A row may be `{ offset, labels }`, with `offset` in columns.
 */
export function buildRecognition(rows, { tiltDegrees = 0, columnPitch = 300 } = {}) {
  const [characterWidth, height, rowPitch] = [22, 36, 200];
  const angle = (tiltDegrees * Math.PI) / 180;
  const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];

  function createWord(text, x, y) {
    const width = text.length * characterWidth;
    const frameWidth = width * cosine + height * Math.abs(sine);
    const frameHeight = height * cosine + width * Math.abs(sine);
    const left = x * cosine - y * sine - frameWidth / 2;
    const top = x * sine + y * cosine - frameHeight / 2;
    return { text, frame: { left, top, width: frameWidth, height: frameHeight } };
  }

  function createLine(text, centerX, y) {
    const words = [...text.matchAll(/\S+/g)].map(({ 0: word, index }) =>
      createWord(word, centerX + (index + (word.length - text.length) / 2) * characterWidth, y),
    );
    return { text, frame: null, words };
  }

  const lines = rows.flatMap((rowValue, row) => {
    const { offset = 0, labels = rowValue } = rowValue;
    return [...labels].flatMap((label, col) =>
      label.split("\n").map((text, index, texts) => {
        const y = (row + 1) * rowPitch + (index - (texts.length - 1) / 2) * height * 1.3;
        return createLine(text, (col + offset + 1) * columnPitch, y);
      }),
    );
  });
  return { lines: lines.filter((line) => line.text !== "") };
}
