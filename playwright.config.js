import { defineConfig } from "@playwright/test";

import { CONTEXT_OPTIONS, getLaunchOptions } from "./scripts/lib/chromium";

const port = Number(process.env.PREVIEW_PORT ?? 8083);

export default defineConfig({
  testDir: "test/e2e",
  testMatch: "*.spec.js",
  outputDir: "artifacts/playwright",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...CONTEXT_OPTIONS,
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
  webServer: {
    command: `npm run preview:serve -- --port ${port} --no-feed`,
    url: `http://127.0.0.1:${port}`,
  },
});
