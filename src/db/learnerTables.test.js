import { createTestDevice } from "../../test/support/device";
import { readAllTables } from "../../test/transfer/devices";
import { addSampleLearner } from "../../test/transfer/sampleLearner";
import { LEARNER_DATA_TABLES } from "./learnerTables";

const DEVICE_TABLES = ["voices"];

function listForeignKeys(tableName) {
  const { database } = createTestDevice().services;
  return database.getAll("SELECT * FROM pragma_foreign_key_list(?)", [tableName]);
}

test("declares every table of the schema that is not the device's own", async () => {
  const schemaNames = Object.keys(await readAllTables(createTestDevice()));
  const declaredNames = LEARNER_DATA_TABLES.map((table) => table.name);

  expect([...declaredNames, ...DEVICE_TABLES].sort()).toEqual(schemaNames.sort());
});

test.each(LEARNER_DATA_TABLES)("declares every foreign key of $name", async (table) => {
  const foreignKeys = await listForeignKeys(table.name);

  expect(table.references).toEqual(
    Object.fromEntries(foreignKeys.map((key) => [key.from, key.table])),
  );
});

test("the sample learner, on whom the export and delete tests rely, fills every table", async () => {
  const device = createTestDevice();
  await addSampleLearner(device);

  const tables = await readAllTables(device);

  expect(Object.keys(tables).filter((name) => tables[name].length === 0)).toEqual(DEVICE_TABLES);
});
