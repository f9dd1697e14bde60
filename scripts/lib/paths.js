import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const ARTIFACTS_DIRECTORY = path.join(ROOT_DIRECTORY, "artifacts");
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/dist");
