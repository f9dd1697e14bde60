// Generates the server's and the app's API code from server/openapi.yaml.
// With --check it writes nothing, and exits with 1 if a generated file is out of date.
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { parseArgs } from "node:util";
import Ajv2020 from "ajv/dist/2020.js";
import generateStandaloneCode from "ajv/dist/standalone/index.js";
import addFormats from "ajv-formats";
import generateTypeNodes, { astToString } from "openapi-typescript";
import * as prettier from "prettier";
import { parse as parseYaml } from "yaml";

const PROJECT_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
const CONTRACT_PATH = path.join(PROJECT_DIRECTORY, "server/openapi.yaml");
const HEADER = "// Generated from server/openapi.yaml by scripts/generate-api.mjs. Do not edit.\n";

async function formatSource(source, filepath) {
  return prettier.format(source, { ...(await prettier.resolveConfig(filepath)), filepath });
}

function generateGoServer() {
  return execFileSync(
    "go",
    ["tool", "oapi-codegen", "-config", "internal/api/oapi-codegen.yaml", "openapi.yaml"],
    { cwd: path.dirname(CONTRACT_PATH), encoding: "utf8" },
  );
}

async function generateAppTypes(outputPath) {
  const typeNodes = await generateTypeNodes(pathToFileURL(CONTRACT_PATH));
  return formatSource(HEADER + astToString(typeNodes), outputPath);
}

function generateAppValidators(outputPath) {
  const { components } = parseYaml(readFileSync(CONTRACT_PATH, "utf8"));
  const ajv = new Ajv2020({ code: { source: true }, keywords: ["components"] });
  addFormats(ajv, ["date", "int64"]);
  ajv.addSchema({ components: { schemas: components.schemas } }, "feed");
  const source = generateStandaloneCode(ajv, {
    validateLessonList: "feed#/components/schemas/LessonList",
    validateVoiceList: "feed#/components/schemas/VoiceList",
  });
  return formatSource(`${HEADER}/* eslint-disable */\n${source}`, outputPath);
}

const GENERATORS = {
  "server/internal/api/api.gen.go": generateGoServer,
  "src/services/feed/generated/types.d.ts": generateAppTypes,
  "src/services/feed/generated/validators.js": generateAppValidators,
};

const { values: options } = parseArgs({ options: { check: { type: "boolean" } } });

for (const [relativePath, generateSource] of Object.entries(GENERATORS)) {
  const outputPath = path.join(PROJECT_DIRECTORY, relativePath);
  const source = await generateSource(outputPath);
  if (existsSync(outputPath) && readFileSync(outputPath, "utf8") === source) continue;

  if (options.check) {
    console.error(`${relativePath} is out of date: run node scripts/generate-api.mjs`);
    process.exitCode = 1;
  } else {
    writeFileSync(outputPath, source);
    console.log(`Wrote ${relativePath}`);
  }
}
