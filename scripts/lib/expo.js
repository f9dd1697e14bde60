import { spawnSync } from "node:child_process";

export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");

// The project uses no Expo service, so the CLI never needs the network.
export const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" };

/** Runs `expo export` with `args` in `projectDirectory`, and throws if it fails. */
export function exportProject(projectDirectory, args) {
  const { status } = spawnSync(process.execPath, [EXPO_CLI_PATH, "export", ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: "1" },
    stdio: "inherit",
  });
  if (status !== 0) throw new Error(`expo export ${args.join(" ")} exited with status ${status}`);
}
