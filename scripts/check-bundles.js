// Exports the iOS and Android bundles, and checks their contents and size.
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";

import { exportProject } from "./lib/expo";
import { ARTIFACTS_DIRECTORY, ROOT_DIRECTORY } from "./lib/paths";

const PLATFORMS = ["ios", "android"];
const MAX_BYTECODE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|scripts)\/|^\/(app|src)\/.*\.test\.js$/;
const PACKAGE_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;
const OUTPUT_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, "bundles");

function readJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

function listUnlistedPackages(sources) {
  const licensesPath = path.join(ROOT_DIRECTORY, "assets/generated/licenses.json");
  const { works } = JSON.parse(fs.readFileSync(licensesPath, "utf8"));
  const packageNames = new Set(
    sources.flatMap((source) => source.match(PACKAGE_PATTERN)?.[1] ?? []),
  );
  return [...packageNames].filter((name) => !works.some((work) => work.name === name));
}

function checkBundle(platform) {
  const { bundle } = readJson("metadata.json").fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const sizeBytes = fs.statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;

  // If the source map's path format changed, the next check would pass without matching anything.
  assert.ok(sources.includes("/src/registerApp.js"), `${bundle}.map lacks /src/registerApp.js`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `${platform} bundle contains development code`);
  assert.deepEqual(listUnlistedPackages(sources), [], `licenses.json lacks ${platform} packages`);
  assert.equal(path.extname(bundle), ".hbc", `${bundle} is not Hermes bytecode`);
  assert.ok(
    sizeBytes <= MAX_BYTECODE_BYTES,
    `${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${sizeBytes}`,
  );
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of bytecode, no development code`);
}

exportProject(ROOT_DIRECTORY, [
  ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
  "--source-maps",
  "--output-dir",
  OUTPUT_DIRECTORY,
]);
PLATFORMS.forEach(checkBundle);
