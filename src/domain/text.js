/** Any whitespace but a single space, which is most of it and needs no replacement. */
export const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;

/** Returns `text` trimmed, with each run of whitespace as one space. */
export function collapseWhitespace(text) {
  return text.replace(IRREGULAR_WHITESPACE, " ").trim();
}

/** Removes accents: "café" becomes "cafe". */
export function removeAccents(text) {
  return text.normalize("NFD").replace(/[\u0300-\u036f]/g, "");
}

/** Returns `text` in the form that searches compare: lowercase, no accents, plain apostrophes. */
export function normalizeForSearch(text) {
  return collapseWhitespace(removeAccents(text).toLowerCase().replace(/[‘’]/g, "'"));
}
