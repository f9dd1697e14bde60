import { createFakeSqlite } from "../../test/fakes";
import { createDatabase } from "./database";
import { applyMigrations, MIGRATIONS } from "./migrations";
import { insertRows } from "./rows";

async function createNotesDatabase() {
  const database = createDatabase(createFakeSqlite());
  await database.exec("CREATE TABLE notes (text TEXT)");
  return database;
}

const getSchemaVersion = async (database) =>
  (await database.getFirst("PRAGMA user_version")).user_version;

test("enforces foreign keys", async () => {
  const database = createDatabase(createFakeSqlite());
  const orphan = { id: "1", learnerId: "missing", text: "HI", createdAt: "2027-01-01" };

  await expect(insertRows(database, "scrap_entries", [orphan])).rejects.toThrow(/FOREIGN KEY/);
});

test("a statement sent during a failing transaction is not rolled back with it", async () => {
  const database = await createNotesDatabase();

  await Promise.allSettled([
    database.transaction(async (transaction) => {
      await insertRows(transaction, "notes", [{ text: "rolled back" }]);
      throw new Error("injected failure");
    }),
    insertRows(database, "notes", [{ text: "kept" }]),
  ]);

  expect(await database.getAll("SELECT text FROM notes")).toEqual([{ text: "kept" }]);
});

test("inserts more rows than fit in one statement", async () => {
  const database = await createNotesDatabase();

  await insertRows(database, "notes", Array(9000).fill({ text: "'); DROP TABLE notes; --" }));

  expect(await database.getFirst("SELECT count(*) AS count FROM notes")).toEqual({ count: 9000 });
});

test("a failing migration leaves the data and the schema version unchanged", async () => {
  const database = await createNotesDatabase();
  const migrations = [...MIGRATIONS, "DROP TABLE notes", "NOT SQL"];

  await expect(applyMigrations(database.transaction, migrations)).rejects.toThrow(/syntax/);

  expect(await database.getAll("SELECT * FROM notes")).toEqual([]);
  expect(await getSchemaVersion(database)).toBe(MIGRATIONS.length);
});

test("refuses a database from a newer version", async () => {
  const sqlite = createFakeSqlite();
  await createDatabase(sqlite).exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(createDatabase(sqlite).waitUntilReady()).rejects.toMatchObject({
    translationKey: "common.errors.databaseTooNew",
  });
});
