import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { createFakeSqlite } from "../../test/fakes";
import { addLearner, createTestDevice } from "../../test/support/device";
import { readAllTables, readDeviceState } from "../../test/transfer/devices";
import { addSampleLearner } from "../../test/transfer/sampleLearner";

/** Feed lessons are public, and stay until a sync removes them. */
function deleteFeedLessons({ services }, feedId) {
  return services.database.run("DELETE FROM lessons WHERE feedId = ?", [feedId]);
}

test("deleting a learner leaves exactly the rows and files of the other learners", async () => {
  const device = createTestDevice();
  await addSampleLearner(device, { name: "Noor" });
  const stateBefore = await readDeviceState(device);
  const learner = await addSampleLearner(device, { feedId: "started by Sam" });
  await device.services.transfer.exportLearner(learner.id);

  const { eraseError } = await device.services.transfer.deleteLearner(learner.id);

  await deleteFeedLessons(device, "started by Sam");
  expect(eraseError).toBeNull();
  expect(await readDeviceState(device)).toEqual(stateBefore);
});

test("deleting a learner keeps a photo that another learner also uses", async () => {
  const device = createTestDevice();
  const { id, avatarUri } = await addSampleLearner(device);
  await addLearner(device.services, { name: "Noor", avatarUri });

  await device.services.transfer.deleteLearner(id);

  const { files } = device.adapters;
  expect([...files.bytesByUri.keys()]).toEqual([files.getDocumentUri(avatarUri)]);
});

test("reports an erase failure without undoing the deletion", async () => {
  const device = createTestDevice();
  const learner = await addSampleLearner(device);
  device.adapters.files.remove = () => Promise.reject(new Error("Permission denied"));

  const { eraseError } = await device.services.transfer.deleteLearner(learner.id);

  expect(eraseError.translationKey).toBe("transfer.errors.eraseFailed");
  expect((await readAllTables(device)).learners).toEqual([]);
});

describe("on disk", () => {
  let directory;
  beforeEach(() => {
    directory = fs.mkdtempSync(path.join(os.tmpdir(), "letterlark-"));
  });
  afterEach(() => fs.rmSync(directory, { recursive: true }));

  /** This build of SQLite keeps a write-ahead log, as a phone does, only with an exclusive lock. */
  function createSqliteWithLog() {
    const sqlite = createFakeSqlite({ filePath: path.join(directory, "app.db") });
    return {
      async openDatabase() {
        const connection = await sqlite.openDatabase();
        await connection.execAsync("PRAGMA locking_mode = EXCLUSIVE");
        return connection;
      },
    };
  }

  const readDatabaseFiles = () =>
    ["app.db", "app.db-wal"].map((name) => fs.readFileSync(path.join(directory, name))).join("");

  test("a deleted learner's text is in neither the database file nor its log", async () => {
    const device = createTestDevice({ sqlite: createSqliteWithLog() });
    const options = { name: "Secret name", text: "Secret text", attemptCount: 200 };
    const learner = await addSampleLearner(device, options);
    await addSampleLearner(device, { name: "Noor", feedId: "other", attemptCount: 200 });
    expect(readDatabaseFiles().includes("Secret")).toBe(true);

    await device.services.transfer.deleteLearner(learner.id);

    expect(readDatabaseFiles().includes("Secret")).toBe(false);
    expect(readDatabaseFiles().includes("Noor")).toBe(true);
  });
});
