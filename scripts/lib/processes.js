import { spawn } from "node:child_process";
import { once } from "node:events";
import net from "node:net";

import { ROOT_DIRECTORY } from "./paths";

const MAX_OUTPUT_LENGTH = 4000;
const runningProcesses = new Set();

function signalProcessGroup(child) {
  if (runningProcesses.has(child)) process.kill(-child.pid, "SIGTERM");
}

process.on("exit", () => runningProcesses.forEach(signalProcessGroup));

/**
 * Starts `command` in its own process group, because `go run` and `npm run` do not forward signals
 * to their children. The group also ends when this process exits.
 * @returns {{ pid: number, completion: Promise<void>, stop: () => Promise<void> }} `completion`
 *   rejects, with the end of the output, if the command fails before `stop` is called.
 */
export function startProcess(command, args, environment = {}) {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ["ignore", "pipe", "pipe"],
    detached: true,
  });
  if (child.pid) runningProcesses.add(child);
  child.on("exit", () => runningProcesses.delete(child));

  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (chunk) => (output = `${output}${chunk}`.slice(-MAX_OUTPUT_LENGTH)));
  }

  let isStopRequested = false;
  const completion = once(child, "close").then(([exitCode, signal]) => {
    if (exitCode === 0 || isStopRequested) return;
    const commandLine = [command, ...args].join(" ");
    throw new Error(`"${commandLine}" exited with ${signal ?? exitCode}:\n${output.trim()}`);
  });

  function stop() {
    isStopRequested = true;
    signalProcessGroup(child);
    return completion;
  }
  return { pid: child.pid, completion, stop };
}

/** Resolves with `port` if it is free on the loopback interface; 0 selects any free port. */
export async function findFreePort(port = 0) {
  const server = net.createServer().listen(port, "127.0.0.1");
  await once(server, "listening");
  const freePort = server.address().port;
  await once(server.close(), "close");
  return freePort;
}
