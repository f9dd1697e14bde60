// Runs every generator in scripts/assets/. Each one skips the output that is already current.
import fs from "node:fs/promises";
import path from "node:path";

import { ROOT_DIRECTORY } from "./lib/paths";
import { listModules, runScript } from "./lib/script";

runScript(async () => {
  await fs.mkdir(path.join(ROOT_DIRECTORY, "assets/generated"), { recursive: true });
  for (const generator of listModules(path.join(__dirname, "assets"))) {
    const buildAsset = generator.load();
    await buildAsset();
  }
});
