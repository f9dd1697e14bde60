import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { build } from "esbuild";

import { ROOT_DIRECTORY } from "../lib/paths";
import { readFliteNotice, readFliteWasm } from "../voices/flitePackage";

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; connect-src 'self' file: blob:";

// An unchanged file keeps its modification time, so Metro does not reload it.
async function writeIfChanged(fileName, bytes) {
  const outputPath = path.join(ROOT_DIRECTORY, "assets/generated", fileName);
  if (existsSync(outputPath) && bytes.equals(await readFile(outputPath))) return;
  await writeFile(outputPath, bytes);
}

/** Writes the hidden page that synthesizes premium voices, and the Flite binary that it reads. */
export default async function buildSpeechPage() {
  const fliteBytes = await readFliteWasm();
  const { outputFiles } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ["src/webview/speech/page.js"],
    tsconfig: "jsconfig.json",
    bundle: true,
    minify: true,
    format: "iife",
    target: "safari16.4",
    write: false,
  });
  const page = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="flite-sha256" content="${createHash("sha256").update(fliteBytes).digest("hex")}">
<script type="text/plain" id="flite-notice">${await readFliteNotice()}</script>
<script>${outputFiles[0].text}</script>
`;
  // Not .wasm, which Jest loads as an ES module rather than as an asset.
  await writeIfChanged("flite-wasm.bin", fliteBytes);
  await writeIfChanged("speech-page.html", Buffer.from(page));
}
