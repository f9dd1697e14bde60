import { getMedian, getQuantile } from "./statistics";

/**
 * A text with the center and size of its frame, in pixels.
 * @typedef {{ text: string, x: number, y: number, width: number, height: number }} TextBox
 */

const MAX_TILT_SLOPE = Math.tan((15 * Math.PI) / 180);
// Distances within one label, as multiples of the text height.
const WORD_GAP_RANGE = { min: 0.8, max: 1.7 };
const MAX_WORD_HEIGHT = 2;
const MAX_LINE_GAP = 0.8;
const MAX_LINE_OFFSET = 0.6;
const MAX_HEIGHT_BEFORE_LAST_LINE = 3;

/** Converts a recognized word, which has a `frame`, to a TextBox. */
export function createTextBox({ text, frame: { left, top, width, height } }) {
  return { text, x: left + width / 2, y: top + height / 2, width, height };
}

/** The median direction from each box to its nearest right-hand neighbor, in radians. */
function estimateTilt(boxes) {
  const sortedBoxes = [...boxes].sort((first, second) => first.x - second.x);
  const angles = sortedBoxes.flatMap((box) => {
    const neighbor = sortedBoxes.find(
      (other) => Math.abs(other.y - box.y) < (other.x - box.x) * MAX_TILT_SLOPE,
    );
    return neighbor ? Math.atan2(neighbor.y - box.y, neighbor.x - box.x) : [];
  });
  return getMedian(angles) ?? 0;
}

/** Rotates `boxes` so that the rows of a tilted photo are horizontal. */
export function removeTilt(boxes) {
  const angle = estimateTilt(boxes);
  const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
  return boxes.map((box) => ({
    ...box,
    x: box.x * cosine + box.y * sine,
    y: box.y * cosine - box.x * sine,
    // The upright frame around a tilted word is taller than the word.
    height: Math.max(box.height - box.width * Math.abs(sine), box.height / 2),
  }));
}

function getGap(first, second, axis, size) {
  return Math.abs(first[axis] - second[axis]) - (first[size] + second[size]) / 2;
}

function joinBoxes(first, second) {
  const getSpan = (axis, size) => {
    const start = Math.min(first[axis] - first[size] / 2, second[axis] - second[size] / 2);
    const end = Math.max(first[axis] + first[size] / 2, second[axis] + second[size] / 2);
    return { [axis]: (start + end) / 2, [size]: end - start };
  };
  const text = `${first.text} ${second.text}`;
  return { text, ...getSpan("x", "width"), ...getSpan("y", "height") };
}

function joinAlongAxis(boxes, axis, isSameLabel) {
  const labels = [];
  for (const box of [...boxes].sort((first, second) => first[axis] - second[axis])) {
    const index = labels.findIndex((label) => isSameLabel(label, box));
    if (index === -1) labels.push(box);
    else labels[index] = joinBoxes(labels[index], box);
  }
  return labels;
}

/** Wide word spacing, as in handwriting, is accepted when the cells are much farther apart. */
function estimateMaxWordGap(boxes, textHeight) {
  const sortedBoxes = [...boxes].sort((first, second) => first.x - second.x);
  const gaps = sortedBoxes.flatMap((box) => {
    const neighbor = sortedBoxes.find(
      (other) => other.x > box.x && Math.abs(other.y - box.y) < textHeight * MAX_LINE_OFFSET,
    );
    return neighbor ? getGap(box, neighbor, "x", "width") : [];
  });
  const cellGap = getQuantile(gaps, 0.75) ?? 0;
  const { min, max } = WORD_GAP_RANGE;
  return Math.min(Math.max(cellGap * 0.4, textHeight * min), textHeight * max);
}

/** Joins the words of each label, on one line or on several. Single letters stay separate keys. */
export function joinLabelWords(boxes) {
  const textHeight = getMedian(boxes.map((box) => box.height));
  const maxWordGap = estimateMaxWordGap(boxes, textHeight);
  const areLetters = (first, second) => first.text.length === 1 && second.text.length === 1;
  const isNextWord = (label, box) =>
    !areLetters(label, box) &&
    Math.max(label.height, box.height) < textHeight * MAX_WORD_HEIGHT &&
    Math.abs(label.y - box.y) < textHeight * MAX_LINE_OFFSET &&
    getGap(label, box, "x", "width") < maxWordGap;
  const isNextLine = (label, box) =>
    label.height < textHeight * MAX_HEIGHT_BEFORE_LAST_LINE &&
    label.text.length > 1 &&
    box.text.length > 1 &&
    getGap(label, box, "x", "width") < 0 &&
    getGap(label, box, "y", "height") < textHeight * MAX_LINE_GAP;
  return joinAlongAxis(joinAlongAxis(boxes, "x", isNextWord), "y", isNextLine);
}
