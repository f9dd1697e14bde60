import { test as baseTest } from "@playwright/test";

import { routeFeed, startTemporaryFeed } from "./temporaryFeed";

// With a cold cache, `go run` first compiles the server.
const FEED_START_TIMEOUT_MS = 300_000;

export const test = baseTest.extend({
  /** Voice files for the feed to offer: `test.use({ voiceDirectory })` at the top of a file. */
  voiceDirectory: [null, { scope: "worker", option: true }],

  temporaryFeed: [
    async ({ voiceDirectory }, use) => {
      const feed = await startTemporaryFeed({ voiceDirectory });
      await use(feed);
      await feed.stop();
    },
    { scope: "worker", timeout: FEED_START_TIMEOUT_MS },
  ],

  /** Connects the page to the worker's feed server. Without it, the feed answers 502. */
  feedServer: async ({ page, temporaryFeed }, use) => {
    await use(await routeFeed(page, temporaryFeed.url));
  },
});
