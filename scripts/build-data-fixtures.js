// Writes the database and the export that every later schema version must open.
// Option: --replace-unreleased overwrites them, for a schema version that no release contains.
import fs from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { MIGRATIONS } from "@/db/migrations";

import { createFakeSqlite } from "../test/fakes";
import { createTestDevice } from "../test/support/device";
import { exportToBytes } from "../test/transfer/devices";
import { addSampleLearner } from "../test/transfer/sampleLearner";
import { ROOT_DIRECTORY } from "./lib/paths";
import { runScript } from "./lib/script";

runScript(async () => {
  const { values } = parseArgs({ options: { "replace-unreleased": { type: "boolean" } } });
  const directory = path.join(ROOT_DIRECTORY, "test/fixtures/data", `v${MIGRATIONS.length}`);
  if (fs.existsSync(directory) && !values["replace-unreleased"]) {
    throw new Error(
      `${directory} exists. Add a migration, or pass --replace-unreleased if no release has this version`,
    );
  }
  fs.rmSync(directory, { recursive: true, force: true });
  fs.mkdirSync(directory, { recursive: true });

  const sqlite = createFakeSqlite({ filePath: path.join(directory, "letterlark.db") });
  const device = createTestDevice({ sqlite });
  const learner = await addSampleLearner(device);
  fs.writeFileSync(path.join(directory, "learner.zip"), await exportToBytes(device, learner.id));
  console.log(`Wrote ${directory}`);
});
