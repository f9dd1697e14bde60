import { spawnSync } from "node:child_process";
import path from "node:path";

import { PREVIEW_DIRECTORY } from "./paths";

export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");

// The project uses no Expo service. Headless mode stops the download of the debugger's shell.
export const EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Runs `expo export` with `args` in `projectDirectory`, and throws if it fails. */
export function exportProject(projectDirectory, args) {
  const { status } = spawnSync(process.execPath, [EXPO_CLI_PATH, "export", ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: "inherit",
  });
  if (status !== 0) throw new Error(`expo export ${args.join(" ")} exited with status ${status}`);
}

/** Writes a production build of the dev entry point to dev/dist. */
export function buildPreview(args = []) {
  exportProject(path.dirname(PREVIEW_DIRECTORY), ["--platform", "web", ...args]);
}
