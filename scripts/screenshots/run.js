// Runs the scenes in scenes/ at each size, and saves artifacts/screenshots/<size>/<name>.png.
// Options: --scene SUBSTRING, --size NAME (both repeatable), --axe, --text-scale N, --port N,
// --no-build.
//
// A file in scenes/ default-exports { [sceneName]: async (context) => {} }. Each run has empty
// storage and this context:
//   page                             a blank Playwright page; "/" is the preview
//   size                             the name of the viewport
//   capture(name?)                   saves a PNG; the default name is sceneName
//   connectFeed({ voiceDirectory }?) routes /feed to a real feed server, as `feedServer` in tests
import path from "node:path";
import { parseArgs } from "node:util";

import { routeFeed, startTemporaryFeed } from "../../test/e2e/support/temporaryFeed";
import { VIEWPORTS } from "../lib/chromium";
import { buildPreview } from "../lib/expo";
import { ARTIFACTS_DIRECTORY } from "../lib/paths";
import { withPreviewBrowser } from "../lib/previewBrowser";
import { listModules, runScript } from "../lib/script";
import { findAxeViolations, saveScreenshot } from "./capture";

const OUTPUT_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, "screenshots");

function parseOptions() {
  const { values } = parseArgs({
    options: {
      scene: { type: "string", multiple: true, default: [""] },
      size: { type: "string", multiple: true, default: Object.keys(VIEWPORTS) },
      axe: { type: "boolean" },
      "text-scale": { type: "string", default: "1" },
      port: { type: "string", default: process.env.PREVIEW_PORT ?? "0" },
      "no-build": { type: "boolean" },
    },
  });
  const unknownSize = values.size.find((size) => !VIEWPORTS[size]);
  if (unknownSize) {
    throw new Error(`--size must be one of ${Object.keys(VIEWPORTS)}, received ${unknownSize}`);
  }
  const textScale = Number(values["text-scale"]);
  if (!(textScale > 0)) {
    throw new Error(`--text-scale must be a positive number, received ${values["text-scale"]}`);
  }
  return { ...values, textScale };
}

function findScenes(substrings) {
  const scenes = listModules(path.join(__dirname, "scenes"))
    .flatMap((file) =>
      Object.entries(file.load()).map(([name, run]) => ({ id: `${file.name}/${name}`, name, run })),
    )
    .filter(({ id }) => substrings.some((substring) => id.includes(substring)));
  if (scenes.length === 0) throw new Error(`No scene matches --scene ${substrings}`);
  return scenes;
}

/** Starts one feed server for each `voiceDirectory`, on first use. */
function createFeedPool() {
  const feeds = new Map();
  return {
    async getUrl(voiceDirectory) {
      if (!feeds.has(voiceDirectory)) {
        feeds.set(voiceDirectory, await startTemporaryFeed({ voiceDirectory }));
      }
      return feeds.get(voiceDirectory).url;
    },
    stop: () => Promise.all([...feeds.values()].map((feed) => feed.stop())),
  };
}

/** Runs one scene, and returns a description of each failure. */
async function runScene({ scene, size, page, feedPool, options }) {
  const failures = [];
  page.on("pageerror", (error) => failures.push(`page error: ${error.stack}`));
  const directoryName = options.textScale === 1 ? size : `${size}-text-${options.textScale}x`;
  const getFilePath = (name) => path.join(OUTPUT_DIRECTORY, directoryName, `${name}.png`);

  async function capture(name = scene.name) {
    await saveScreenshot(page, getFilePath(name), options.textScale);
    console.log(path.relative(process.cwd(), getFilePath(name)));
    const violations = options.axe ? await findAxeViolations(page) : [];
    failures.push(...violations.map((violation) => `${name}: ${violation}`));
  }

  async function connectFeed({ voiceDirectory } = {}) {
    return routeFeed(page, await feedPool.getUrl(voiceDirectory));
  }

  try {
    await scene.run({ page, size, capture, connectFeed });
  } catch (error) {
    const filePath = getFilePath(`${scene.name}-failed`);
    await page.screenshot({ path: filePath });
    failures.push(`${error.stack}\nScreenshot: ${filePath}`);
  }
  return failures;
}

runScript(async () => {
  const options = parseOptions();
  const scenes = findScenes(options.scene);
  if (!options["no-build"]) buildPreview();
  const feedPool = createFeedPool();

  async function runScenes(openPage) {
    for (const scene of scenes) {
      for (const size of options.size) {
        const page = await openPage({ viewport: VIEWPORTS[size] });
        for (const failure of await runScene({ scene, size, page, feedPool, options })) {
          console.error(`FAILED ${scene.id} at ${size}: ${failure}\n`);
          process.exitCode = 1;
        }
        await page.context().close();
      }
    }
  }

  await withPreviewBrowser(runScenes, { port: Number(options.port) }).finally(feedPool.stop);
});
