import { splitColumns } from "./columns";
import { classifyLine } from "./lineMarkers";
import { asksForAnswer } from "./phrases";
import { BLANK, WIDE_GAP } from "./textLines";

/**
 * @typedef {object} Fragment A run of text on one baseline. The origin is the page's top left.
 * @property {string} text
 * @property {number} left
 * @property {number} right
 * @property {number} middle The vertical center.
 * @property {number} height The font size.
 */

// Gaps are multiples of the font size.
const WORD_GAP = 0.15;
const SEGMENT_GAP = 0.9;
const WIDE_GAP_RATIO = 1.5;
const MIN_BLANK_WIDTH = 1.5;
const ROW_TOLERANCE = 0.5;
const PARAGRAPH_PITCH = 1.9;
const MIN_TITLE_HEIGHT_RATIO = 1.25;
const MAX_TITLE_ROW_INDEX = 3;

function groupRows(fragments) {
  const rows = [];
  for (const fragment of [...fragments].sort((a, b) => a.middle - b.middle)) {
    const first = rows.at(-1)?.[0];
    const tolerance = ROW_TOLERANCE * Math.max(fragment.height, first?.height);
    if (first && fragment.middle - first.middle <= tolerance) rows.at(-1).push(fragment);
    else rows.push([fragment]);
  }
  return rows.map((row) => row.sort((a, b) => a.left - b.left));
}

function getGapRatio(previous, fragment) {
  return (fragment.left - previous.right) / Math.max(previous.height, fragment.height);
}

/** Merges the fragments of one row that are no more than a word space apart. */
function mergeSegments(row) {
  const segments = [];
  row.forEach((fragment, index) => {
    const previous = row[index - 1];
    const gapRatio = previous ? getGapRatio(previous, fragment) : Infinity;
    // Some writers make bold text by printing it twice.
    if (previous?.text === fragment.text && fragment.left - previous.left < 1) return;
    if (gapRatio >= SEGMENT_GAP) {
      segments.push({ ...fragment });
      return;
    }
    const segment = segments.at(-1);
    segment.text += (gapRatio > WORD_GAP ? " " : "") + fragment.text;
    segment.right = Math.max(segment.right, fragment.right);
  });
  return segments;
}

function formatRow(row) {
  return row
    .map((segment, index) => {
      const text = segment.text.replace(/\s+/g, " ").trim();
      if (index === 0) return text;
      return (getGapRatio(row[index - 1], segment) >= WIDE_GAP_RATIO ? WIDE_GAP : " ") + text;
    })
    .join("");
}

function formatBlock(segments) {
  const rows = groupRows(segments);
  return rows
    .map((row, index) => {
      const previous = rows[index - 1]?.[0];
      const pitch = (row[0].middle - previous?.middle) / Math.min(row[0].height, previous?.height);
      return (pitch > PARAGRAPH_PITCH ? "\n" : "") + formatRow(row);
    })
    .join("\n");
}

/** A rule on a baseline with no text above it is a fill-in blank; other rules are decoration. */
function findDrawnBlanks(fragments, rules) {
  return rules.flatMap(({ left, right, y }) => {
    const neighbors = fragments.filter(({ middle, height }) => y > middle && y < middle + height);
    if (neighbors.length === 0) return [];
    const { middle, height } = neighbors[0];
    const isUnderline = neighbors.some(
      (fragment) => Math.min(right, fragment.right) - Math.max(left, fragment.left) > height / 4,
    );
    const isBlank = !isUnderline && right - left >= MIN_BLANK_WIDTH * height;
    return isBlank ? [{ text: BLANK, left, right, middle, height }] : [];
  });
}

/** Writes the largest line above the questions as a Markdown heading, which becomes the title. */
function markTitle(rows) {
  const heights = rows.map(([segment]) => segment.height).sort((a, b) => a - b);
  const bodyHeight = heights[Math.floor((heights.length - 1) / 2)];
  const topSegments = rows.slice(0, MAX_TITLE_ROW_INDEX + 1).map(([segment]) => segment);
  const markerIndex = topSegments.findIndex(({ text }) => classifyLine(text).kind === "question");
  const [largest] = topSegments
    .slice(0, markerIndex === -1 ? undefined : markerIndex)
    .filter(({ text }) => /\p{L}{2}/u.test(text) && !asksForAnswer(text))
    .sort((a, b) => b.height - a.height);
  if (largest?.height >= MIN_TITLE_HEIGHT_RATIO * bodyHeight) largest.text = `# ${largest.text}`;
}

/**
 * Returns a page's text in reading order: top to bottom, and column by column where it has columns.
 * @param {Fragment[]} fragments In any order.
 * @param {object} [options]
 * @param {{ left: number, right: number, y: number }[]} [options.rules] The horizontal lines.
 * @param {boolean} [options.isFirstPage]
 */
export function arrangeFragments(fragments, { rules = [], isFirstPage = false } = {}) {
  const visibleFragments = fragments.filter(({ text, height }) => text.trim() !== "" && height > 0);
  const blanks = findDrawnBlanks(visibleFragments, rules);
  const rows = groupRows([...visibleFragments, ...blanks]).map(mergeSegments);
  if (isFirstPage) markTitle(rows);
  return splitColumns(rows)
    .map((blockRows) => formatBlock(blockRows.flat()))
    .join("\n");
}
