// Copies the catalog's SVG paths out of @mdi/js, so that its other 7,000 icons are not bundled.
import { writeFileSync } from "node:fs";

import * as materialDesignIcons from "@mdi/js";

import catalog from "@/theme/icons/catalog.json";

const pathEntries = Object.values(catalog)
  .flatMap(Object.entries)
  .map(([iconKey, [exportName]]) => [iconKey, materialDesignIcons[exportName]]);

writeFileSync(
  "src/theme/icons/paths.json",
  `${JSON.stringify(Object.fromEntries(pathEntries), null, 2)}\n`,
);
