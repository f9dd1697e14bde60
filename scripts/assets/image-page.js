import { writeFile } from "node:fs/promises";
import path from "node:path";

import { buildSync } from "esbuild";

import { ROOT_DIRECTORY } from "../lib/paths";

const CONTENT_SECURITY_POLICY = "default-src 'none'; script-src 'unsafe-inline'; img-src data:";

/** Writes the hidden page that converts the pictures of imported boards. */
export default async function buildImagePage() {
  const [script] = buildSync({
    entryPoints: [path.join(ROOT_DIRECTORY, "src/webview/image/imagePage.js")],
    bundle: true,
    target: "safari16.4",
    write: false,
  }).outputFiles;
  await writeFile(
    path.join(ROOT_DIRECTORY, "assets/generated/image-page.html"),
    `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<script>${script.text}</script>
`,
  );
}
