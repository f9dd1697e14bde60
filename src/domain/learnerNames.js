import { graphemeSegments } from "unicode-segmenter/grapheme";

import { findNameProblem, MAX_NAME_LENGTH } from "./learner";
import { collapseWhitespace, normalizeForSearch } from "./text";

/** Shortens `text` to `maxLength` code points without splitting a character. */
function truncateText(text, maxLength) {
  let result = "";
  for (const { segment } of graphemeSegments(text)) {
    if ([...result, ...segment].length > maxLength) break;
    result += segment;
  }
  return result;
}

/** Returns `name`, or if it is among `takenNames` the first free one of "Sam (2)", "Sam (3)"… */
export function createUniqueName(name, takenNames) {
  let candidate = collapseWhitespace(name);
  const stem = candidate.replace(/ \(\d{1,2}\)$/, "");
  for (let number = 2; findNameProblem(candidate, takenNames) === "nameTaken"; number += 1) {
    const suffix = ` (${number})`;
    candidate = collapseWhitespace(truncateText(stem, MAX_NAME_LENGTH - suffix.length) + suffix);
  }
  return candidate;
}

/** Tells whether `typedText` is `name`, ignoring case, accents and the style of apostrophes. */
export function matchesLearnerName(typedText, name) {
  return typedText.trim() !== "" && normalizeForSearch(typedText) === normalizeForSearch(name);
}
