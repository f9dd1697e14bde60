/** Removes accents: "café" becomes "cafe". */
export function removeAccents(text) {
  return text.normalize("NFD").replace(/[\u0300-\u036f]/g, "");
}

/** Returns `text` in the form that searches compare: lowercase, no accents, plain apostrophes. */
export function normalizeForSearch(text) {
  return removeAccents(text).toLowerCase().replace(/[‘’]/g, "'").replace(/\s+/g, " ").trim();
}
