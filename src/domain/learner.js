import { graphemeSegments } from "unicode-segmenter/grapheme";

import { collapseWhitespace } from "./text";

export const MAX_NAME_LENGTH = 40;
export const TIERS = [1, 2, 3];
export const AVATAR_COLORS = ["indigo", "teal", "green", "amber", "plum", "slate"];

/**
 * @param {string} name
 * @param {string[]} otherNames Names of the other learners on the device.
 * @returns {"nameMissing" | "nameTooLong" | "nameTaken" | null}
 */
export function findNameProblem(name, otherNames) {
  const normalizedName = collapseWhitespace(name).toLowerCase();
  if (normalizedName === "") return "nameMissing";
  if ([...normalizedName].length > MAX_NAME_LENGTH) return "nameTooLong";
  if (otherNames.some((otherName) => otherName.toLowerCase() === normalizedName))
    return "nameTaken";
  return null;
}

/** Returns the first of `AVATAR_COLORS` that the fewest of `learners` have. */
export function getLeastUsedColor(learners) {
  const counts = AVATAR_COLORS.map(
    (color) => learners.filter(({ avatarColor }) => avatarColor === color).length,
  );
  return AVATAR_COLORS[counts.indexOf(Math.min(...counts))];
}

/** Returns the first character of `name` as a capital, or "" for an empty name. */
export function getInitial(name) {
  const [first] = graphemeSegments(name.trim());
  return first?.segment.toUpperCase() ?? "";
}
