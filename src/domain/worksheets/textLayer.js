// A scan may carry a short text layer, such as a scanner's stamp or a typed header.
const MIN_SCAN_COVERAGE = 0.25;
const MAX_STAMP_CHARACTER_COUNT = 200;
const MIN_RECOGNITION_GAIN = 1.5;
// Of all letters, the share that is in words of three letters or more.
const MIN_WORD_SHARE = 0.5;
const MIN_WORD_LETTER_COUNT = 6;

function countMatches(text, pattern) {
  return text.match(pattern)?.length ?? 0;
}

function countLegibleCharacters(text) {
  return countMatches(text, /[\p{L}\d]/gu);
}

/**
 * Whether a PDF page must be rendered and recognized.
 * @param {string} layerText The page's text layer.
 * @param {number} imageCoverage The share of the page that images cover.
 */
export function needsRecognition(layerText, imageCoverage) {
  const legibleCount = countLegibleCharacters(layerText);
  // A font without a Unicode map yields control and private-use characters.
  const unmappedCount = countMatches(layerText, /[\0-\b\x0e-\x1f\ue000-\uf8ff\ufffd]/g);
  if (unmappedCount >= legibleCount) return true;
  return imageCoverage >= MIN_SCAN_COVERAGE && legibleCount <= MAX_STAMP_CHARACTER_COUNT;
}

/** Prefers the text layer, which is exact, unless recognition found much more. */
export function chooseBetterText(layerText, recognizedText) {
  const minRecognizedCount = MIN_RECOGNITION_GAIN * countLegibleCharacters(layerText);
  return countLegibleCharacters(recognizedText) > minRecognizedCount ? recognizedText : layerText;
}

/** Whether recognized `text` is words, sums or a list. A picture is recognized as stray letters. */
export function isLegibleText(text) {
  const hasSum = /\d\s*[-+−×x÷=]\s*[\d_]/.test(text);
  const hasNumberedList = countMatches(text, /^\d{1,3}[.)] /gm) > 1;
  const wordLetterCount = (text.match(/\p{L}{3,}/gu) ?? []).join("").length;
  const minLetterCount = Math.max(
    MIN_WORD_LETTER_COUNT,
    MIN_WORD_SHARE * countMatches(text, /\p{L}/gu),
  );
  return hasSum || hasNumberedList || wordLetterCount >= minLetterCount;
}
