import { execFileSync } from "node:child_process";
import fs from "node:fs/promises";
import path from "node:path";

import { ARTIFACTS_DIRECTORY, ROOT_DIRECTORY } from "../../../scripts/lib/paths";
import { passGate } from "./navigation";

/** Returns the directory that `buildVoiceFiles` writes for `purpose`. */
export const getVoiceDirectory = (purpose) => path.join(ARTIFACTS_DIRECTORY, "voices", purpose);

/** Builds the voice files of `voiceIds`, or of all voices, with the current code. */
export async function buildVoiceFiles(voiceDirectory, voiceIds = []) {
  await fs.rm(voiceDirectory, { recursive: true, force: true });
  const args = ["run", "--silent", "voices:build", "--", "--output", voiceDirectory, ...voiceIds];
  execFileSync("npm", args, { cwd: ROOT_DIRECTORY });
}

/** Goes from the open learner's Board to the Voice section of Settings. */
export async function openVoiceSettings(page) {
  await passGate(page, page.getByRole("button", { name: "Settings" }));
  await page.getByRole("button", { name: "Voice", exact: true }).click();
}

export async function downloadAndChooseVoice(page, name) {
  await page.getByRole("button", { name: `Download ${name}` }).click();
  await page.getByRole("radio", { name }).click();
  await page.getByRole("radio", { name, checked: true }).waitFor();
}

/** Waits for a sound whose uri contains `uriPart`, and returns the bytes of the latest one. */
export async function waitForAudio(page, uriPart) {
  const bytesHandle = await page.waitForFunction((part) => {
    const audio = window.preview.playedAudio.findLast(({ uri }) => uri.includes(part));
    return audio?.bytes;
  }, uriPart);
  return bytesHandle.jsonValue();
}
