import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";

import {
  prepareFeedDatabase,
  runFeedCommand,
  startFeedServer,
} from "../../../scripts/lib/feedServer";
import { findFreePort } from "../../../scripts/lib/processes";
import { reserveTemporaryDatabase } from "../../../scripts/lib/temporaryDatabase";

/**
 * Runs the Go feed server on a new database that holds the lesson library.
 * @param {{ voiceDirectory?: string | null }} [options] A directory of voice files to import.
 * @returns {Promise<{ url: string, stop: () => Promise<void> }>} `stop` also drops the database.
 */
export async function startTemporaryFeed({ voiceDirectory } = {}) {
  const database = reserveTemporaryDatabase();
  const environment = {
    DATABASE_URL: database.url,
    HOST: "127.0.0.1",
    VOICE_DIRECTORY: await fs.mkdtemp(path.join(os.tmpdir(), "letterlark-voices-")),
  };
  let server;

  async function stop() {
    await server?.stop();
    await fs.rm(environment.VOICE_DIRECTORY, { recursive: true });
    await database.drop();
  }

  try {
    await prepareFeedDatabase(environment);
    if (voiceDirectory) {
      await runFeedCommand(["import-voices", path.resolve(voiceDirectory)], environment);
    }
    server = await startFeedServer({ ...environment, PORT: String(await findFreePort()) });
    return { url: server.url, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

/**
 * Sends the /feed requests of `page` to `feedUrl`. Between `disconnect()` and `reconnect()` they
 * fail as they do without a network. `requests` lists those that the page has made.
 */
export async function routeFeed(page, feedUrl) {
  const requests = [];
  let isConnected = true;
  await page.route(
    (url) => url.pathname.startsWith("/feed/"),
    (route) => {
      requests.push(route.request());
      if (!isConnected) return route.abort("internetdisconnected");
      const { pathname, search } = new URL(route.request().url());
      return route.continue({ url: `${feedUrl}${pathname.slice("/feed".length)}${search}` });
    },
  );
  return {
    url: feedUrl,
    requests,
    disconnect() {
      isConnected = false;
    },
    reconnect() {
      isConnected = true;
    },
  };
}
