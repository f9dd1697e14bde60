import { createFileName } from "./fileName";

test.each([
  ["Sam (2)", "Sam-2.zip"],
  ["Zoë 李", "Zoë-李.zip"],
  ["../../SQLite/letterlark.db", "SQLite-letterlark-db.zip"],
  ['C:\\a%2F"b"?#\n', "C-a-2F-b.zip"],
  ["🙂..", "Letterlark.zip"],
  ["𠮷".repeat(80), `${"𠮷".repeat(50)}.zip`],
])("names the file for %j", (text, expectedName) => {
  expect(createFileName(text, "zip")).toBe(expectedName);
});
