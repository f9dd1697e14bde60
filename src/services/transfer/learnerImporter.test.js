import { addLearner, createTestDevice } from "../../../test/support/device";
import {
  editExport,
  exportToBytes,
  importBytes,
  pickBytes,
  readAllTables,
  readDeviceState,
} from "../../../test/transfer/devices";
import { addSampleLearner } from "../../../test/transfer/sampleLearner";

let exportBytes;
beforeAll(async () => {
  const source = createTestDevice();
  exportBytes = await exportToBytes(source, (await addSampleLearner(source)).id);
});

test("numbers the name of each further copy", async () => {
  const device = createTestDevice();
  await addLearner(device.services);

  const first = await importBytes(device, exportBytes);
  const second = await importBytes(device, exportBytes);

  expect([first.name, second.name]).toEqual(["Sam (2)", "Sam (3)"]);
});

test("stores nothing until the import is confirmed", async () => {
  const device = createTestDevice();
  const stateBefore = await readDeviceState(device);

  await pickBytes(device, exportBytes);

  expect(await readDeviceState(device)).toEqual(stateBefore);
});

test("opens the imported copy of the custom board that was active", async () => {
  const device = createTestDevice();

  const learner = await importBytes(device, exportBytes);

  const { layout, customBoards } = await device.services.learners.loadSession(learner.id);
  expect(layout).toMatchObject({ id: customBoards[0].id, name: "Volcanoes" });
});

test("stores a photo under a new name, whatever its path in the file", async () => {
  const device = createTestDevice();
  const bytes = await editExport(exportBytes, ({ tables }, zip) => {
    tables.learners[0].avatarUri = "SQLite/letterlark.db";
    zip.file("SQLite/letterlark.db", "not a photo");
  });

  await importBytes(device, bytes);

  const photoUri = expect.stringMatching(/^file:\/\/\/documents\/photos\/[\da-f-]{36}\.jpg$/);
  expect([...device.adapters.files.bytesByUri.keys()]).toEqual([photoUri, photoUri, photoUri]);
});

describe("a feed lesson that the device already has", () => {
  async function createDeviceWithLesson() {
    const device = createTestDevice();
    await addSampleLearner(device, { name: "Noor" });
    return device;
  }

  async function listStartedLessons(device, learnerId) {
    const { lessons, lesson_progress: progressRows } = await readAllTables(device);
    return progressRows
      .filter((progress) => progress.learnerId === learnerId)
      .map((progress) => lessons.find((lesson) => lesson.id === progress.lessonId));
  }

  test("receives the imported progress", async () => {
    const device = await createDeviceWithLesson();
    const { lessons } = await readAllTables(device);

    const learner = await importBytes(device, exportBytes);

    const storedLesson = lessons.find((lesson) => lesson.source === "feed");
    expect(await listStartedLessons(device, learner.id)).toContainEqual(storedLesson);
  });

  test("arrives as a custom lesson if its steps differ", async () => {
    const device = await createDeviceWithLesson();
    await device.services.database.run("UPDATE lesson_steps SET text = 'Corrected'");

    const learner = await importBytes(device, exportBytes);

    expect(await listStartedLessons(device, learner.id)).toContainEqual(
      expect.objectContaining({ title: "Bees", source: "custom", learnerId: learner.id }),
    );
  });
});

test("keeps its photos when unreferenced photos are deleted at each step", async () => {
  const device = createTestDevice();
  const { files } = device.adapters;
  const writeBytes = files.writeBytes;
  const learnerFile = await pickBytes(device, exportBytes);
  files.writeBytes = async (uri, bytes) => {
    await writeBytes(uri, bytes);
    await device.services.photos.deleteUnreferencedPhotos();
  };

  await device.services.transfer.importLearner(learnerFile);

  expect(await files.listNames(files.getDocumentUri("photos"))).toHaveLength(2);
});

test("a failure at any statement or file write leaves no partial learner", async () => {
  const device = createTestDevice();
  await addLearner(device.services, { name: "Noor" });
  const learnerFile = await pickBytes(device, exportBytes);
  const stateBefore = await readDeviceState(device);

  async function importWithFailureAt(failingStep) {
    let stepCount = 0;
    const { sqlite, files } = device.adapters;
    sqlite.beforeStatement = files.beforeWrite = () => {
      stepCount += 1;
      if (stepCount === failingStep) throw new Error("database or disk is full");
    };
    const [outcome] = await Promise.allSettled([
      device.services.transfer.importLearner(learnerFile),
    ]);
    sqlite.beforeStatement = files.beforeWrite = null;
    return outcome;
  }

  let failingStep = 1;
  while ((await importWithFailureAt(failingStep)).status === "rejected") {
    expect(await readDeviceState(device)).toEqual(stateBefore);
    failingStep += 1;
  }
  expect(failingStep).toBeGreaterThan(Object.keys(learnerFile.records).length);
});
