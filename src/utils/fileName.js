// 50 code points are at most 200 bytes of UTF-8, within the 255 that file systems allow.
const MAX_STEM_LENGTH = 50;

/**
 * Returns a file name that every platform accepts. Of `text` it keeps only letters and digits,
 * with a hyphen between words, so user text cannot form a path.
 */
export function createFileName(text, extension) {
  const words = text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ["Letterlark"];
  const stem = [...words.join("-")].slice(0, MAX_STEM_LENGTH).join("");
  return `${stem}.${extension}`;
}
