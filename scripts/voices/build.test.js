import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import JSZip from "jszip";

import { CLIPS } from "@/domain/speech/clips";
import { voiceManifestSchema } from "@/domain/speech/voiceManifest";

import { measureWav } from "../../test/measureWav";
import { VOICE_CATALOG } from "./catalog";

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "letterlark-voices-"));
const archivePath = path.join(outputDirectory, "finn.zip");

function runBuild(...args) {
  const npmArgs = ["run", "--silent", "voices:build", "--", "--output", outputDirectory, ...args];
  return execFileSync("npm", npmArgs, { encoding: "utf8" });
}

let zip;

beforeAll(async () => {
  runBuild("finn");
  zip = await JSZip.loadAsync(fs.readFileSync(archivePath));
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

test("the catalog has ten voices with distinct ids and names", () => {
  expect(new Set(VOICE_CATALOG.map(({ id }) => id)).size).toBe(10);
  expect(new Set(VOICE_CATALOG.map(({ name }) => name)).size).toBe(10);
});

test("a voice file holds a valid manifest, the speaker data and Flite's notice", async () => {
  const manifest = JSON.parse(await zip.file("manifest.json").async("string"));

  expect(voiceManifestSchema.parse(manifest)).toMatchObject({ id: "finn", speaker: "awb" });
  expect(await zip.file("voice.flitevox").async("string")).toMatch(/^CMU_FLITE_CG_VOXDATA/);
  expect(await zip.file("NOTICE.txt").async("string")).toContain("Carnegie Mellon University");
});

test("every clip is audible within 30 ms, at a standard sample rate", async () => {
  for (const { fileName } of CLIPS) {
    const clip = measureWav(await zip.file(`clips/${fileName}`).async("uint8array"));

    expect(clip.sampleRate).toBe(22050);
    expect(clip.leadingSilenceMs).toBeLessThan(30);
    expect(clip.rootMeanSquare).toBeGreaterThan(0.02);
  }
});

test("--missing leaves an existing voice file alone", () => {
  const { mtimeMs } = fs.statSync(archivePath);

  runBuild("--missing", "finn");

  expect(fs.statSync(archivePath).mtimeMs).toBe(mtimeMs);
});
