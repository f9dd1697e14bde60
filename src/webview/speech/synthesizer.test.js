import { readFliteWasm } from "../../../scripts/voices/flitePackage";
import manifestV1 from "../../../test/fixtures/voice-manifest-v1.json";
import { measureWav } from "../../../test/measureWav";
import { createSynthesizer } from "./synthesizer";

let synthesizer;
let speakerData;

const synthesizeWav = (text, manifestFields) =>
  synthesizer.synthesizeWav(text, { ...manifestV1, ...manifestFields }, speakerData);

beforeAll(async () => {
  synthesizer = await createSynthesizer(await readFliteWasm());
  speakerData = await synthesizer.exportSpeaker("slt");
});

test("speaks a sentence with its leading silence trimmed", async () => {
  const wav = measureWav(await synthesizeWav("my friend is here"));

  expect(wav.durationMs).toBeGreaterThan(700);
  expect(wav.leadingSilenceMs).toBeLessThan(30);
  expect(wav.rootMeanSquare).toBeGreaterThan(0.05);
});

test("keeps the speaker's tempo in a variant", async () => {
  const original = measureWav(await synthesizeWav("my friend is here"));
  const variantScales = { pitchScale: 1.8, formantScale: 1.26 };

  const variant = measureWav(await synthesizeWav("my friend is here", variantScales));

  expect(variant.durationMs / original.durationMs).toBeCloseTo(1, 1);
});

test("reads accented letters as their base letters", async () => {
  const accented = measureWav(await synthesizeWav("josé and søren"));

  expect(accented).toEqual(measureWav(await synthesizeWav("jose and soren")));
});

test("rejects text that yields no sound", async () => {
  await expect(synthesizeWav("日本")).rejects.toThrow("silent");
});

test("rejects unreadable speaker data instead of using another speaker", async () => {
  const synthesis = synthesizer.synthesizeWav("hello", manifestV1, new Uint8Array(100));

  await expect(synthesis).rejects.toThrow("Error load voice");
});
