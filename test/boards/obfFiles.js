import JSZip from "jszip";

/** Builds the JSON of an .obf file with one row of `buttons`. */
export function buildObf(buttons, fields) {
  return {
    format: "open-board-0.1",
    name: "Snack",
    buttons: buttons.map((button, id) => ({ id, ...button })),
    grid: { rows: 1, columns: buttons.length, order: [buttons.map((_, id) => id)] },
    ...fields,
  };
}

export const encodeJson = (json) => Buffer.from(JSON.stringify(json));

/** Builds an .obz file. A value that is not a Buffer is written as JSON. */
export function buildObz(contentsByPath) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(contentsByPath)) {
    zip.file(path, new Uint8Array(Buffer.isBuffer(content) ? content : encodeJson(content)));
  }
  return zip.generateAsync({ type: "uint8array", compression: "DEFLATE" });
}
