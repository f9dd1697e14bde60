import { arrangeFragments } from "./readingOrder";

// What a recognizer makes of specks, ruled lines and the gutter between columns.
const NOISE_WORD = /^[~`‘’']+$/;
const MIN_SLOPE_WORD_COUNT = 3;

function getCenter({ frame }) {
  return { x: frame.left + frame.width / 2, y: frame.top + frame.height / 2 };
}

function listWords(line) {
  const hasWordFrames = line.words.length > 0 && line.words.every((word) => word.frame);
  return (hasWordFrames ? line.words : [line]).filter((word) => !NOISE_WORD.test(word.text));
}

/** Returns the median slope of the lines: how far the photo is rotated, in radians. */
function estimateSlope(wordsByLine) {
  const slopes = wordsByLine
    .filter((words) => words.length >= MIN_SLOPE_WORD_COUNT)
    .map((words) => [getCenter(words[0]), getCenter(words.at(-1))])
    .filter(([first, last]) => last.x > first.x)
    .map(([first, last]) => (last.y - first.y) / (last.x - first.x))
    .sort((a, b) => a - b);
  return slopes[Math.floor(slopes.length / 2)] ?? 0;
}

/** Undoes the rotation. A word's frame depends on its letters, so a line shares one height. */
function toFragments(words, slope) {
  const height = Math.max(...words.map(({ frame }) => frame.height));
  const middles = words.map(getCenter).map(({ x, y }) => y - x * slope);
  const middle = middles.reduce((sum, value) => sum + value, 0) / words.length;
  return words.map(({ text, frame }) => {
    const left = frame.left + frame.top * slope;
    return { text: `${text} `, left, right: left + frame.width, middle, height };
  });
}

/**
 * Returns the text of a recognition result in reading order.
 * @param {{ text: string, frame: object | null, words: object[] }[]} lines
 * @param {{ isFirstPage?: boolean }} [options]
 */
export function arrangeRecognizedLines(lines, options) {
  const legibleLines = lines.filter(({ text }) => /[\p{L}\d_=+?]/u.test(text));
  if (!legibleLines.every((line) => line.frame)) {
    return legibleLines.map((line) => line.text).join("\n");
  }
  const wordsByLine = legibleLines.map(listWords);
  const slope = estimateSlope(wordsByLine);
  return arrangeFragments(
    wordsByLine.flatMap((words) => toFragments(words, slope)),
    options,
  );
}
