export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Returns the bytes of `parts`, a list of Uint8Array, in one array. */
export function concatenateBytes(parts) {
  const bytes = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
