// Usage: npm run voices:build -- [--missing] [--output DIRECTORY] [VOICE_ID...]
import { existsSync } from "node:fs";
import { mkdir, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import { createSynthesizer } from "@/webview/speech/synthesizer";

import { ROOT_DIRECTORY } from "../lib/paths";
import { runScript } from "../lib/script";
import { VOICE_CATALOG } from "./catalog";
import { readFliteWasm } from "./flitePackage";
import { buildVoiceArchive } from "./voiceArchive";

function findVoice(voiceId) {
  const voice = VOICE_CATALOG.find(({ id }) => id === voiceId);
  if (!voice) throw new RangeError(`The catalog has no voice with id "${voiceId}"`);
  return voice;
}

async function buildVoices() {
  const { values: options, positionals: voiceIds } = parseArgs({
    allowPositionals: true,
    options: {
      missing: { type: "boolean", default: false },
      output: { type: "string", default: path.join(ROOT_DIRECTORY, "server/var/voices") },
    },
  });
  const voices = voiceIds.length > 0 ? voiceIds.map(findVoice) : VOICE_CATALOG;
  const synthesizer = await createSynthesizer(await readFliteWasm());
  await mkdir(options.output, { recursive: true });

  for (const voice of voices) {
    const outputPath = path.join(options.output, `${voice.id}.zip`);
    if (options.missing && existsSync(outputPath)) continue;
    const archiveBytes = await buildVoiceArchive(synthesizer, voice);
    // An interrupted build must not leave a truncated file that --missing would then skip.
    await writeFile(`${outputPath}.partial`, archiveBytes);
    await rename(`${outputPath}.partial`, outputPath);
    console.log(`Built ${outputPath} (${(archiveBytes.length / 1e6).toFixed(1)} MB)`);
  }
}

runScript(buildVoices);
