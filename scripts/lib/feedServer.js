import { setTimeout as delay } from "node:timers/promises";

import { startProcess } from "./processes";

const READY_TIMEOUT_MS = 60_000;
const READY_POLL_INTERVAL_MS = 100;

function startFeedCommand(args, environment) {
  return startProcess("go", ["-C", "server", "run", "./cmd/feed", ...args], environment);
}

/** Runs a subcommand of server/cmd/feed to its end. Paths in `args` are relative to server/. */
export function runFeedCommand(args, environment) {
  return startFeedCommand(args, environment).completion;
}

/** Creates and migrates the database at `environment.DATABASE_URL`, and imports the lessons. */
export async function prepareFeedDatabase(environment) {
  await runFeedCommand(["migrate", "--create-database"], environment);
  await runFeedCommand(["import-lessons", "content/lessons"], environment);
}

/** Starts the feed server on `environment.PORT`, and resolves once it answers /readyz. */
export async function startFeedServer(environment) {
  const url = `http://127.0.0.1:${environment.PORT}`;
  const server = startFeedCommand(["serve"], environment);
  await waitUntilReady(server, `${url}/readyz`);
  return { ...server, url };
}

/** Resolves when `probeUrl` succeeds. Stops the `server` process and rejects if it never does. */
export async function waitUntilReady(server, probeUrl) {
  const polling = new AbortController();
  try {
    await Promise.race([server.completion, pollUrl(probeUrl, polling.signal)]);
  } catch (error) {
    await server.stop();
    throw error;
  } finally {
    polling.abort();
  }
}

async function pollUrl(url, signal) {
  const deadlineMs = Date.now() + READY_TIMEOUT_MS;
  for (;;) {
    const result = await fetch(url, { signal }).catch((error) => error);
    if (result.ok) return;
    if (Date.now() > deadlineMs) {
      throw new Error(`${url} is not ready after ${READY_TIMEOUT_MS} ms`, { cause: result });
    }
    await delay(READY_POLL_INTERVAL_MS, undefined, { signal });
  }
}
