import { ConsoleStdout, File, OpenFile, PreopenDirectory, WASI } from "@bjorn3/browser_wasi_shim";

/**
 * Instantiates the Flite command line program. An instance runs once, and creating it copies 17 MB
 * of data, so callers that need low latency create it ahead of time.
 * @param {WebAssembly.Module} fliteModule
 * @returns {Promise<(args: string[], inputFiles?: Record<string, Uint8Array>) =>
 *   (fileName: string) => Uint8Array>} Runs the program, and returns a reader of its output files.
 */
export async function createFliteProcess(fliteModule) {
  const outputLines = [];
  const consoleOutput = ConsoleStdout.lineBuffered((line) => outputLines.push(line));
  const workingDirectory = new PreopenDirectory(".", new Map());
  const descriptors = [new OpenFile(new File([])), consoleOutput, consoleOutput, workingDirectory];
  const wasi = new WASI([], [], descriptors, { debug: false });
  const instance = await WebAssembly.instantiate(fliteModule, {
    wasi_snapshot_preview1: wasi.wasiImport,
  });

  return function runFlite(args, inputFiles = {}) {
    const { contents } = workingDirectory.dir;
    for (const [fileName, bytes] of Object.entries(inputFiles)) {
      contents.set(fileName, new File(bytes));
    }
    wasi.args = ["flite", ...args];
    const exitCode = wasi.start(instance);
    const output = outputLines.join("\n");
    // With unreadable speaker data Flite exits with 0 and uses another speaker.
    if (exitCode !== 0 || output.includes("Error load voice")) {
      throw new Error(`Flite failed with exit code ${exitCode}: ${output}`);
    }
    return (fileName) => contents.get(fileName).data;
  };
}
