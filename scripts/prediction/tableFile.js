import fs from "node:fs";
import path from "node:path";

import { openTable } from "@/domain/prediction/table";

import { ROOT_DIRECTORY } from "../lib/paths";

export const TABLE_PATH = path.join(ROOT_DIRECTORY, "assets/prediction/en-us.bin");
export const MAX_TABLE_BYTES = 1_500_000;

/** Opens the committed table under Node. */
export function readTable() {
  return openTable(fs.readFileSync(TABLE_PATH));
}
