// Asterisks that touch a digit on the outside, or a space on the inside, are multiplication signs.
const MARKED_PHRASE = /(?<![\d*])(\*{1,2})([^\s*](?:[^*\n]*[^\s*])?)\1(?![\d*])/g;

/**
 * Divides `text` at its `*spelling phrases*`. Any other asterisk stays in the text.
 * @returns {{ text: string, isMarked: boolean }[]}
 */
export function splitMarkedText(text) {
  const segments = [];
  let endIndex = 0;
  for (const match of text.matchAll(MARKED_PHRASE)) {
    segments.push(
      { text: text.slice(endIndex, match.index), isMarked: false },
      { text: match[2], isMarked: true },
    );
    endIndex = match.index + match[0].length;
  }
  segments.push({ text: text.slice(endIndex), isMarked: false });
  return segments.filter((segment) => segment.text !== "");
}

/** Returns the spelling phrases of `text`, in order. */
export function listMarkedPhrases(text) {
  return splitMarkedText(text)
    .filter((segment) => segment.isMarked)
    .map((segment) => segment.text);
}

export function joinSegments(segments) {
  return segments.map((segment) => segment.text).join("");
}

/** Returns the part of `segments` from character `startIndex` up to `endIndex`. */
export function sliceSegments(segments, startIndex, endIndex) {
  let offset = 0;
  return segments.flatMap((segment) => {
    const text = segment.text.slice(
      Math.max(0, startIndex - offset),
      Math.max(0, endIndex - offset),
    );
    offset += segment.text.length;
    return text === "" ? [] : [{ ...segment, text }];
  });
}
