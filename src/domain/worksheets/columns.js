import { classifyLine } from "./lineMarkers";
import { countWords } from "./phrases";

// A row is an array of segments (see readingOrder.js), from left to right.

const MIN_PROSE_ROW_COUNT = 4;
const MIN_PROSE_WORD_COUNT = 4;
const MAX_GUTTER_CANDIDATE_COUNT = 12;
// The distance from the row above, as a multiple of the font size.
const FOOTER_PITCH = 2.4;

function splitRows(rows, gutterX) {
  const selectSegments = (isOnSide) =>
    rows.map((row) => row.filter(isOnSide)).filter((row) => row.length);
  return [
    selectSegments(({ left }) => left < gutterX),
    selectSegments(({ left }) => left >= gutterX),
  ];
}

function countQuestions(rows) {
  return rows.filter(([segment]) => {
    const { kind, needsSequence } = classifyLine(segment.text.trim());
    return kind === "question" && !needsSequence;
  }).length;
}

function isProse(rows) {
  const proseRows = rows.filter((row) =>
    row.some((segment) => countWords(segment.text) >= MIN_PROSE_WORD_COUNT),
  );
  return proseRows.length >= MIN_PROSE_ROW_COUNT && proseRows.length > rows.length / 2;
}

/** Tables, number columns and answer blanks also leave gutters, but are read across. */
function areColumns([leftRows, rightRows]) {
  if (countQuestions(rightRows) > 0) return countQuestions(leftRows) > 0 || isProse(leftRows);
  return isProse(leftRows) && isProse(rightRows);
}

/** Returns the positions just left of where segments most often start. */
function listGutterCandidates(rows) {
  const counts = new Map();
  for (const { left, height } of rows.flat()) {
    const gutterX = Math.round(left - height / 2);
    counts.set(gutterX, (counts.get(gutterX) ?? 0) + 1);
  }
  return [...counts.keys()]
    .sort((a, b) => counts.get(b) - counts.get(a))
    .filter((gutterX) => rows.some((row) => row[0].right < gutterX))
    .slice(0, MAX_GUTTER_CANDIDATE_COUNT);
}

/** Returns each run of consecutive rows in which no segment crosses `gutterX`. */
function listClearRuns(rows, gutterX) {
  const runs = [];
  let startIndex = 0;
  for (let index = 0; index <= rows.length; index++) {
    const isClear = rows[index]?.every(({ left, right }) => right <= gutterX || left >= gutterX);
    if (isClear) continue;
    if (index > startIndex) runs.push({ gutterX, startIndex, endIndex: index });
    startIndex = index + 1;
  }
  return runs;
}

/** Leaves a header above the columns and a footer below them out of the run. */
function trimRun(rows, run) {
  const runRows = rows.slice(run.startIndex, run.endIndex);
  const firstQuestionIndex = runRows.findIndex((row) => countQuestions([row]) > 0);
  const hasQuestionColumns = splitRows(runRows, run.gutterX).every(countQuestions);
  const startIndex = run.startIndex + (hasQuestionColumns ? firstQuestionIndex : 0);

  const [previous, last] = [runRows.at(-2)?.[0], runRows.at(-1)[0]];
  const isDetached = last.middle - previous?.middle > FOOTER_PITCH * last.height;
  const isFooter = run.endIndex === rows.length && isDetached && !countQuestions(runRows.slice(-1));
  return { ...run, startIndex, endIndex: run.endIndex - (isFooter ? 1 : 0) };
}

/**
 * Splits a page's rows into blocks, in the order in which they are read.
 * @param {object[][]} rows From top to bottom.
 * @returns {object[][][]} The rows of each block.
 */
export function splitColumns(rows) {
  if (rows.length === 0) return [];
  const getColumns = (run) => splitRows(rows.slice(run.startIndex, run.endIndex), run.gutterX);
  const [run] = listGutterCandidates(rows)
    .flatMap((gutterX) => listClearRuns(rows, gutterX))
    .map((clearRun) => trimRun(rows, clearRun))
    .filter((candidate) => areColumns(getColumns(candidate)))
    .sort((a, b) => b.endIndex - b.startIndex - (a.endIndex - a.startIndex));
  if (!run) return [rows];
  const blocks = [rows.slice(0, run.startIndex), ...getColumns(run), rows.slice(run.endIndex)];
  return blocks.flatMap(splitColumns);
}
