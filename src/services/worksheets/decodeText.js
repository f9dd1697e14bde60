/**
 * Decodes a text file in whichever encoding it was saved.
 * @param {Uint8Array} bytes
 */
export function decodeText(bytes) {
  // Required on first use, because the two libraries hold 0.5 MB of tables.
  const { legacyHookDecode } = require("@exodus/bytes/encoding.js");
  const chardet = require("chardet");
  return legacyHookDecode(bytes, chardet.detect(bytes));
}
