import { createFakeAdapters } from "./index";

describe("fake sqlite", () => {
  it("keeps committed rows and resets foreign_keys when it is opened again", async () => {
    const { sqlite } = createFakeAdapters();
    const firstConnection = await sqlite.openDatabase();
    await firstConnection.execAsync("PRAGMA foreign_keys = ON; CREATE TABLE note (text TEXT)");
    await firstConnection.runAsync("INSERT INTO note VALUES (?)", ["committed"]);
    await firstConnection.execAsync("BEGIN; INSERT INTO note VALUES ('uncommitted')");

    const connection = await sqlite.openDatabase();

    expect(await connection.getAllAsync("SELECT * FROM note")).toEqual([{ text: "committed" }]);
    expect(await connection.getFirstAsync("PRAGMA foreign_keys")).toEqual({ foreign_keys: 0 });
  });
});

describe("fake files", () => {
  it("removes a directory without removing a sibling that shares its prefix", async () => {
    const { files } = createFakeAdapters();
    await files.writeBytes(files.getDocumentUri("a/photo.jpg"), new Uint8Array(1));
    await files.writeBytes(files.getDocumentUri("ab/photo.jpg"), new Uint8Array(1));

    await files.remove(files.getDocumentUri("a"));

    expect(await files.listNames(files.getDocumentUri(""))).toEqual(["ab"]);
  });
});
