import fs from "node:fs";
import path from "node:path";

/** Runs the body of a command-line script; a rejection is printed and sets exit code 1. */
export function runScript(main) {
  main().catch((error) => {
    console.error(error);
    process.exitCode = 1;
  });
}

/**
 * Lists the modules of `directory` whose file name ends with `suffix`, in name order.
 * @returns {{ name: string, load: () => any }[]} `load` returns the module's default export.
 */
export function listModules(directory, suffix = ".js") {
  if (!fs.existsSync(directory)) return [];
  return fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith(suffix) && !fileName.endsWith(".test.js"))
    .sort()
    .map((fileName) => ({
      name: path.basename(fileName, suffix),
      load: () => require(path.join(directory, fileName)).default,
    }));
}
