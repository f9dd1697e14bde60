import fc from "fast-check";
import JSZip from "jszip";

import { seedDatabase } from "../../../dev/seed";
import { addLearner, createTestDevice } from "../../../test/support/device";
import {
  exportToBytes,
  importBytes,
  pickBytes,
  readAllTables,
  readStateWithoutIds,
} from "../../../test/transfer/devices";
import { addSampleLearner } from "../../../test/transfer/sampleLearner";
import { ARCHIVE_LIMITS } from "../archive/zipReader";
import { TOO_MANY_PHOTOS_KEY } from "./learnerExporter";

const textArbitrary = fc
  .string({ unit: "binary", minLength: 1, maxLength: 40 })
  .filter((text) => !text.includes("\0"));

const learnerArbitrary = fc.record({
  name: fc.constantFrom("Sam", "Zoë O’Neil", "李 <b>'; --", "👩🏽‍🚀"),
  text: textArbitrary,
  attemptCount: fc.nat(12),
  questionCount: fc.integer({ min: 1, max: 6 }),
  photos: fc.array(fc.uint8Array({ maxLength: 200 }), { maxLength: 5 }),
  settings: fc.record({
    onTouch: fc.boolean(),
    tapGuardMs: fc.nat(1500),
    speechRate: fc.double({ min: 0.5, max: 1.2, noNaN: true }),
    support: fc.constantFrom("none", "low", "high"),
  }),
});

test("a random learner has the same rows and photos after export and import", async () => {
  const property = fc.asyncProperty(learnerArbitrary, async (options) => {
    const [source, target] = [createTestDevice(), createTestDevice()];
    const learner = await addSampleLearner(source, options);

    await importBytes(target, await exportToBytes(source, learner.id));

    expect(await readStateWithoutIds(target)).toEqual(await readStateWithoutIds(source));
  });
  await fc.assert(property, { seed: 11, numRuns: 25 });
});

test("a new learner with no work can be exported and imported", async () => {
  const [source, target] = [createTestDevice(), createTestDevice()];
  const learner = await addLearner(source.services);

  await importBytes(target, await exportToBytes(source, learner.id));

  expect(await readStateWithoutIds(target)).toEqual(await readStateWithoutIds(source));
});

test("every learner that the app's own services create can move to another device", async () => {
  const [source, target] = [createTestDevice(), createTestDevice()];
  await seedDatabase(source.adapters, "demo");

  for (const learner of await source.services.learners.listLearners()) {
    await importBytes(target, await exportToBytes(source, learner.id));
  }

  const countRows = async (device) =>
    Object.entries(await readAllTables(device)).map(([name, rows]) => [name, rows.length]);
  expect(await countRows(target)).toEqual(await countRows(source));
});

test("includes nothing of another learner", async () => {
  const device = createTestDevice();
  const learner = await addSampleLearner(device, { photos: [] });
  await addSampleLearner(device, { name: "Noor", text: "Noor’s secret", feedId: "Noor’s lesson" });

  const zip = await JSZip.loadAsync(await exportToBytes(device, learner.id));

  expect(Object.keys(zip.files)).toEqual(["learner.json"]);
  expect(await zip.file("learner.json").async("string")).not.toContain("Noor");
});

test("keeps the file in the export directory whatever the learner's name is", async () => {
  const { adapters, services } = createTestDevice();
  const learner = await addLearner(services, { name: "../../Sam" });

  await services.transfer.exportLearner(learner.id);

  expect(adapters.sharing.sharedFiles).toMatchObject([
    {
      uri: expect.stringMatching(/^file:\/\/\/cache\/exports\/Letterlark-[\d-]+Sam\.zip$/),
      mimeType: "application/zip",
    },
  ]);
});

test("leaves out a missing photo and reports it", async () => {
  const [source, target] = [createTestDevice(), createTestDevice()];
  const learner = await addSampleLearner(source);
  const { files, sharing } = source.adapters;
  await files.remove(files.getDocumentUri(learner.avatarUri));

  const { missingPhotoCount } = await source.services.transfer.exportLearner(learner.id);
  await importBytes(target, sharing.sharedFiles[0].bytes);

  expect(missingPhotoCount).toBe(1);
  const { board_cells: cells } = await readAllTables(target);
  expect(cells.map((cell) => cell.photoUri)).toEqual([null, expect.any(String)]);
});

test("reports progress that only grows and ends at 1", async () => {
  const device = createTestDevice();
  const learner = await addSampleLearner(device);
  const fractions = [];

  await exportToBytes(device, learner.id, { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions.length).toBeGreaterThan(1);
  expect(fractions).toEqual(fractions.toSorted());
  expect(fractions.at(-1)).toBe(1);
});

test("shares no file for rows that the import would refuse", async () => {
  const device = createTestDevice();
  const learner = await addSampleLearner(device);
  await device.services.database.run("UPDATE attempts SET startedAt = 'soon'");

  await expect(exportToBytes(device, learner.id)).rejects.toMatchObject({
    translationKey: "transfer.errors.exportFailed",
  });
  expect(device.adapters.sharing.sharedFiles).toEqual([]);
});

describe.each([
  ["size", () => [new Uint8Array(ARCHIVE_LIMITS.maxInflatedBytes)]],
  ["entry count", () => Array(ARCHIVE_LIMITS.maxEntryCount).fill(Uint8Array.of(1))],
])("with photos above the %s limit", (_, createPhotos) => {
  const device = createTestDevice();
  let learner;
  beforeAll(async () => {
    learner = await addSampleLearner(device, { photos: createPhotos() });
  });

  test("shares no file", async () => {
    await expect(exportToBytes(device, learner.id)).rejects.toMatchObject({
      translationKey: TOO_MANY_PHOTOS_KEY,
    });
    expect(device.adapters.sharing.sharedFiles).toEqual([]);
  });

  test("an export without photos is readable", async () => {
    const bytes = await exportToBytes(device, learner.id, { includesPhotos: false });

    const { photosByPath, records } = await pickBytes(createTestDevice(), bytes);

    expect(photosByPath.size).toBe(0);
    expect(records.attempts).toHaveLength(2);
  });
});
