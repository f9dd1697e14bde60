// scripts/build-data-fixtures.js writes the fixtures. Those of a released version never change.
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import JSZip from "jszip";

import { MIGRATIONS } from "@/db/migrations";

import { createFakeSqlite } from "./fakes";
import { createTestDevice } from "./support/device";
import { exportToBytes, importBytes, readAllTables } from "./transfer/devices";

const VERSIONS = MIGRATIONS.map((_, index) => index + 1);

const countRows = (tables) =>
  Object.fromEntries(Object.entries(tables).map(([name, rows]) => [name, rows.length]));

async function readSchema(connection) {
  const rows = await connection.getAllAsync("SELECT sql FROM sqlite_schema WHERE sql NOT NULL");
  return rows.map((row) => row.sql).sort();
}

describe.each(VERSIONS)("version %i", (version) => {
  const fixtureDirectory = path.join(__dirname, "fixtures/data", `v${version}`);
  const exportBytes = fs.readFileSync(path.join(fixtureDirectory, "learner.zip"));
  let temporaryDirectory;
  let sqlite;
  let expectedTables;

  beforeEach(async () => {
    temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "letterlark-"));
    const filePath = path.join(temporaryDirectory, "letterlark.db");
    fs.copyFileSync(path.join(fixtureDirectory, "letterlark.db"), filePath);
    sqlite = createFakeSqlite({ filePath });
    const zip = await JSZip.loadAsync(exportBytes);
    expectedTables = JSON.parse(await zip.file("learner.json").async("string")).tables;
  });
  afterEach(() => fs.rmSync(temporaryDirectory, { recursive: true }));

  test("its migrations still create the schema of its fixture", async () => {
    const connection = await createFakeSqlite().openDatabase();

    await connection.execAsync(MIGRATIONS.slice(0, version).join("\n"));

    expect(await readSchema(connection)).toEqual(await readSchema(await sqlite.openDatabase()));
  });

  test("its database opens with every value", async () => {
    expect(await readAllTables(createTestDevice({ sqlite }))).toMatchObject(expectedTables);
  });

  test("a learner in its database can move to another device", async () => {
    const bytes = await exportToBytes(createTestDevice({ sqlite }), expectedTables.learners[0].id);

    expect(await importBytes(createTestDevice(), bytes)).toMatchObject({ name: "Sam" });
  });

  test("its export imports with every row and photo", async () => {
    const device = createTestDevice();

    const learner = await importBytes(device, exportBytes);

    const { layout } = await device.services.learners.loadSession(learner.id);
    expect(layout.name).toBe("Volcanoes");
    expect(countRows(await readAllTables(device))).toMatchObject(countRows(expectedTables));
    expect(device.adapters.files.bytesByUri.size).toBe(2);
  });
});
