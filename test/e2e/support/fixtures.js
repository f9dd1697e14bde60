import { test as baseTest } from "@playwright/test";

import { routeFeed, startTemporaryFeed } from "./temporaryFeed";
import { buildVoiceFiles, getVoiceDirectory } from "./voices";

// With a cold cache, `go run` first compiles the server.
const FEED_START_TIMEOUT_MS = 300_000;

export const test = baseTest.extend({
  /** A voice for the feed to offer: `test.use({ feedVoiceId })` at the top of a file. */
  feedVoiceId: [null, { scope: "worker", option: true }],

  temporaryFeed: [
    async ({ feedVoiceId }, use, { parallelIndex }) => {
      // Workers run at the same time, so each builds into its own directory.
      const voiceDirectory = feedVoiceId && getVoiceDirectory(`worker-${parallelIndex}`);
      if (feedVoiceId) await buildVoiceFiles(voiceDirectory, [feedVoiceId]);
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
