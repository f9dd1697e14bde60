import { concatenateBytes } from "../bytes";

/*
 * The table is a back-off n-gram model. Its sections are little-endian arrays, ordered by element
 * size so that each is aligned and can be read as a view, with no parsing.
 *
 * Context 0 is the empty context. Every other context extends a parent by one earlier word, and
 * is found by binary search for `getContextKey(parentIndex, wordId)`.
 */
const SECTIONS = [
  ["contextKeys", Uint32Array],
  ["successorOffsets", Uint32Array],
  ["successorWordIds", Uint16Array],
  ["successorCosts", Uint8Array],
  ["backoffCosts", Int8Array],
  ["vocabularyBytes", Uint8Array],
];
const HEADER_BYTE_LENGTH = SECTIONS.length * Uint32Array.BYTES_PER_ELEMENT;
const COST_UNITS_PER_NAT = 12;

export const MAX_WORD_COUNT = 2 ** 15;

/** Returns the key of the context that puts `wordId` before the context at `parentIndex`. */
export function getContextKey(parentIndex, wordId) {
  return (parentIndex + 1) * MAX_WORD_COUNT + wordId;
}

/** Quantizes a probability or back-off weight to an integer negative logarithm. */
export function encodeCost(probability) {
  return Math.round(-Math.log(probability) * COST_UNITS_PER_NAT);
}

/** The inverse of `encodeCost`. */
export function decodeCost(cost) {
  return Math.exp(-cost / COST_UNITS_PER_NAT);
}

/**
 * Serializes a table.
 * @param {Record<string, ArrayLike<number>>} sections The values of each section, by name.
 * @returns {Uint8Array}
 */
export function encodeSections(sections) {
  const arrays = SECTIONS.map(([name, ArrayType]) => ArrayType.from(sections[name]));
  const header = Uint32Array.from(arrays, (array) => array.length);
  return concatenateBytes([header, ...arrays].map((array) => new Uint8Array(array.buffer)));
}

/**
 * The inverse of `encodeSections`.
 * @throws {RangeError} If `bytes` is shorter than its header declares.
 */
export function decodeSections(bytes) {
  // The copy starts at offset 0 of its buffer, which aligns the views.
  const { buffer } = new Uint8Array(bytes);
  const lengths = new Uint32Array(buffer, 0, SECTIONS.length);
  const sections = {};
  let byteOffset = HEADER_BYTE_LENGTH;
  SECTIONS.forEach(([name, ArrayType], index) => {
    sections[name] = new ArrayType(buffer, byteOffset, lengths[index]);
    byteOffset += sections[name].byteLength;
  });
  return sections;
}
