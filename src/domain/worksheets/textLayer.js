// A scan may carry a short text layer, such as a scanner's stamp or a typed header.
const MIN_SCAN_COVERAGE = 0.25;
const MAX_STAMP_CHARACTER_COUNT = 200;
const MIN_RECOGNITION_GAIN = 1.5;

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

/** Whether `text` has a word or a sum. A picture without text is recognized as stray marks. */
export function hasLegibleText(text) {
  return /\p{L}{3}|\d ?[-+−×x÷=] ?\d/u.test(text);
}
