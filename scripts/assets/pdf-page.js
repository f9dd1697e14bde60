import { mkdir, writeFile } from "node:fs/promises";

import { build } from "esbuild";

const ENTRY_PATH = "src/webview/pdf/pdfPage.js";
const OUTPUT_DIRECTORY = "assets/generated";

/** Bundles pdf.js and its decoders into one HTML file that may load nothing else. */
export default async function buildPdfPage() {
  const { outputFiles } = await build({
    entryPoints: [ENTRY_PATH],
    bundle: true,
    minify: true,
    format: "esm",
    target: "safari16.4",
    loader: { ".wasm": "binary" },
    write: false,
  });
  const page = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; img-src blob: data:; font-src data:">
<script type="module">${outputFiles[0].text}</script>
`;
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/pdf-page.html`, page);
}
