// Arguments go to `expo export`, for example --clear or --source-maps.
import { buildPreview } from "./lib/expo";

buildPreview(process.argv.slice(2));
