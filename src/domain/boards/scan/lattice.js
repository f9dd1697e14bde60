import { getMedian, getQuantile, getSum, listDifferences } from "./statistics";

// A multiple of the median label height.
const MIN_ROW_DISTANCE = 0.9;
// Less than 0.5, so that a row staggered by half a key rounds in one direction.
const COLUMN_ROUNDING_OFFSET = 0.4;

function groupIntoRows(labels) {
  const minDistance = getMedian(labels.map((label) => label.height)) * MIN_ROW_DISTANCE;
  const rows = [];
  let previousY = -Infinity;
  for (const label of [...labels].sort((first, second) => first.y - second.y)) {
    if (label.y - previousY >= minDistance) rows.push([]);
    rows.at(-1).push(label);
    previousY = label.y;
  }
  return rows.map((row) => row.sort((first, second) => first.x - second.x));
}

/** A distance of about twice the usual one is an empty row. */
function listRowIndexes(rows) {
  const distances = listDifferences(rows.map((row) => getMedian(row.map((label) => label.y))));
  const pitch = getMedian(distances);
  const indexes = [0];
  for (const distance of distances) {
    indexes.push(indexes.at(-1) + Math.max(1, Math.round(distance / pitch)));
  }
  return indexes;
}

/** Distances between neighbors are multiples of the pitch, because of gaps. */
function estimateColumnPitch(rows) {
  const labels = rows.flat();
  const labelWidth = getMedian(labels.map((label) => label.width));
  const listDistances = (boxes) =>
    listDifferences(boxes.map((box) => box.x).sort((first, second) => first - second));
  const rowDistances = rows.flatMap(listDistances);
  const distances = (rowDistances.length > 0 ? rowDistances : listDistances(labels)).filter(
    (distance) => distance > labelWidth / 2,
  );
  if (distances.length === 0) return Infinity;

  const roughPitch = getQuantile(distances, 0.3);
  return getSum(distances) / getSum(distances.map((distance) => Math.round(distance / roughPitch)));
}

/** The circular mean of the fractional parts of `values`. */
function estimatePhase(values) {
  const sumOver = (project) => getSum(values.map((value) => project(2 * Math.PI * value)));
  return Math.atan2(sumOver(Math.sin), sumOver(Math.cos)) / (2 * Math.PI);
}

/**
 * Assigns a row and a column to each label by fitting evenly spaced columns, so that gaps are kept.
 * Of two labels in one position, the one farther from its center is returned in `unplacedTexts`.
 * @param {import("./textBoxes").TextBox[]} labels At least one, without tilt.
 * @returns {{ placements: { row: number, col: number, text: string }[], unplacedTexts: string[] }}
 */
export function assignPositions(labels) {
  const rows = groupIntoRows(labels);
  const rowIndexes = listRowIndexes(rows);
  const pitch = estimateColumnPitch(rows);
  const phase = estimatePhase(labels.map((label) => label.x / pitch));

  const candidates = rows.flatMap((row, index) =>
    row.map(({ x, text }) => {
      const exactCol = x / pitch - phase;
      const col = Math.floor(exactCol + COLUMN_ROUNDING_OFFSET);
      return { row: rowIndexes[index], col, text, error: Math.abs(exactCol - col) };
    }),
  );
  const firstCol = Math.min(...candidates.map(({ col }) => col));

  const placementsByPosition = new Map();
  const unplacedTexts = [];
  for (const { row, col, text } of candidates.sort((first, second) => first.error - second.error)) {
    const position = `${row},${col}`;
    if (placementsByPosition.has(position)) unplacedTexts.push(text);
    else placementsByPosition.set(position, { row, col: col - firstCol, text });
  }
  return { placements: [...placementsByPosition.values()], unplacedTexts };
}
