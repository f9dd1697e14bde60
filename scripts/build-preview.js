// Writes a production build of the dev entry point to dev/dist.
import path from "node:path";

import { exportProject } from "./lib/expo";
import { PREVIEW_DIRECTORY } from "./lib/paths";

exportProject(path.dirname(PREVIEW_DIRECTORY), ["--platform", "web", ...process.argv.slice(2)]);
