// Starts Metro, the browser preview and the feed server. With --localhost, a phone cannot connect.
import { spawn } from "node:child_process";
import { once } from "node:events";
import os from "node:os";
import { parseArgs } from "node:util";

import { DEFAULT_FEED_PORT, startDevelopmentPreview } from "../dev/server/previewServer";
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "./lib/expo";
import { prepareFeedDatabase, runFeedCommand, startFeedServer } from "./lib/feedServer";
import { ROOT_DIRECTORY } from "./lib/paths";
import { findFreePort, startProcess } from "./lib/processes";
import { runScript } from "./lib/script";

const LOOPBACK_ADDRESS = "127.0.0.1";
const DATABASE_URL =
  process.env.DATABASE_URL ?? "postgres://localhost:5432/letterlark_dev?sslmode=disable";
const FEED_PORT = process.env.FEED_PORT ?? String(DEFAULT_FEED_PORT);
const METRO_PORT = process.env.METRO_PORT ?? "8081";
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? "8082";

function findLanAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  return process.env.LAN_ADDRESS ?? lanAddress?.address ?? LOOPBACK_ADDRESS;
}

async function checkPort(variableName, port) {
  await findFreePort(Number(port)).catch((error) => {
    throw new Error(`Port ${port} is unavailable (${error.code}); set ${variableName}.`);
  });
}

function describeFeedError(error) {
  if (error.code === "ENOENT") return "Go is not installed";
  if (error.message.includes("connection refused")) {
    return "PostgreSQL is not running at DATABASE_URL";
  }
  return error.message;
}

async function publishVoices(environment) {
  await startProcess("npm", ["run", "voices:build", "--", "--missing"]).completion;
  await runFeedCommand(["import-voices", "var/voices"], environment);
  console.log("Premium voices are ready to download.");
}

async function runFeed(address) {
  const HOST = address === LOOPBACK_ADDRESS ? LOOPBACK_ADDRESS : "";
  const environment = { DATABASE_URL, HOST, PORT: FEED_PORT };
  await checkPort("FEED_PORT", FEED_PORT);
  await prepareFeedDatabase(environment);
  const server = await startFeedServer(environment);
  console.log(`Feed:    http://${address}:${FEED_PORT}`);
  publishVoices(environment).catch((error) => {
    console.warn(`Premium voices are unavailable: ${error.message}`);
  });
  await server.completion;
}

function startMetro(address) {
  const hostOption = address === LOOPBACK_ADDRESS ? "--localhost" : "--lan";
  const args = [EXPO_CLI_PATH, "start", "--dev-client", "--port", METRO_PORT, hostOption];
  // Metro shares the terminal, for its QR code and keyboard commands.
  return spawn(process.execPath, args, {
    cwd: ROOT_DIRECTORY,
    stdio: "inherit",
    env: {
      EXPO_PUBLIC_FEED_URL: `http://${address}:${FEED_PORT}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
      ...EXPO_ENVIRONMENT,
      ...process.env,
    },
  });
}

runScript(async () => {
  const { values } = parseArgs({ options: { localhost: { type: "boolean" } } });
  const address = values.localhost ? LOOPBACK_ADDRESS : findLanAddress();
  await checkPort("METRO_PORT", METRO_PORT);
  await checkPort("PREVIEW_PORT", PREVIEW_PORT);

  const preview = await startDevelopmentPreview({
    port: Number(PREVIEW_PORT),
    feedUrl: `http://${LOOPBACK_ADDRESS}:${FEED_PORT}`,
    metroUrl: `http://localhost:${METRO_PORT}`,
  });
  console.log(`Preview: ${preview.url} (sample learners: ${preview.url}/?seed=demo)`);
  console.log(`Phone:   http://${address}:${METRO_PORT} (in a development build)`);

  runFeed(address).catch((error) => {
    console.warn(`The app runs offline, without the feed: ${describeFeedError(error)}`);
  });

  const metro = startMetro(address);
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => metro.kill());
  const [exitCode] = await once(metro, "exit");
  // Exiting also stops every process of startProcess.
  process.exit(exitCode ?? 0);
});
