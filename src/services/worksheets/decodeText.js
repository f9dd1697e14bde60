import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import isUtf8 from "isutf8";

/**
 * Decodes a file saved as UTF-8, UTF-16 with a byte order mark, or Windows-1252. A statistical
 * detector is not used: it reads English UTF-8 with only a few accents as Windows-1252.
 * @param {Uint8Array} bytes
 */
export function decodeText(bytes) {
  return legacyHookDecode(bytes, isUtf8(bytes) ? "utf-8" : "windows-1252");
}
