import fs from "node:fs";

import tableAsset from "../../assets/prediction/en-us.bin";
import { TABLE_PATH } from "../../scripts/prediction/tableFile";

/** Stores the committed table at its asset's uri in the fake file system, and returns the uri. */
export async function installPredictionTable({ files }) {
  const uri = await files.getAssetUri(tableAsset);
  await files.writeBytes(uri, fs.readFileSync(TABLE_PATH));
  return uri;
}
