// Serves dev/dist on the loopback interface. Options: --port N, --feed-url URL, --no-feed.
import { parseArgs } from "node:util";

import { DEFAULT_FEED_PORT, startStaticPreview } from "../dev/server/previewServer";
import { runScript } from "./lib/script";

runScript(async () => {
  const defaultFeedUrl = process.env.FEED_URL ?? `http://127.0.0.1:${DEFAULT_FEED_PORT}`;
  const { values } = parseArgs({
    options: {
      port: { type: "string", default: process.env.PREVIEW_PORT ?? "8082" },
      "feed-url": { type: "string", default: defaultFeedUrl },
      "no-feed": { type: "boolean" },
    },
  });
  const { url } = await startStaticPreview({
    port: Number(values.port),
    feedUrl: values["no-feed"] ? null : values["feed-url"],
  });
  console.log(`Preview: ${url} (sample learners: ${url}/?seed=demo)`);
});
