import fs from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export const VIEWPORTS = {
  "tablet-landscape": { width: 1180, height: 820 },
  "tablet-portrait": { width: 820, height: 1180 },
  "phone-portrait": { width: 390, height: 844 },
  "phone-landscape": { width: 844, height: 390 },
};

export const CONTEXT_OPTIONS = {
  viewport: VIEWPORTS["tablet-landscape"],
  hasTouch: true,
  locale: "en-US",
};

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidate) => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(", ")}; set CHROMIUM_PATH`);
  }
  return executablePath;
}

/** Returns Playwright's launch options for the system's Chromium, limited to loopback hosts. */
export function getLaunchOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: [
      "--disable-background-networking",
      "--no-proxy-server",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
    ],
  };
}
