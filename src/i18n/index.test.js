import fs from "node:fs";
import path from "node:path";

import { t } from "./index";

const LITERAL_KEY_PATTERN = /"([a-z]+)((?:\.\w+)+)"/g;
const FILE_EXTENSION_PATTERN = /^\.(js|json|html|wav|wasm|bin)$/;
// i18n-js reads a value with one of these names as an option of the lookup.
const OPTION_PLACEHOLDER_PATTERN = /%\{(locale|scope|defaults|defaultValue|missingBehavior)\}/g;

function readFiles(directory, extension) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith(extension) && !name.endsWith(".test.js"))
    .map((name) => fs.readFileSync(path.join(directory, name), "utf8"));
}

function listLiteralKeys() {
  const source = [...readFiles("app", ".js"), ...readFiles("src", ".js")].join("\n");
  return [...source.matchAll(LITERAL_KEY_PATTERN)]
    .filter(([, fileName]) => fs.existsSync(`src/i18n/en/${fileName}.json`))
    .filter(([, , suffix]) => !FILE_EXTENSION_PATTERN.test(suffix))
    .map(([, fileName, suffix]) => fileName + suffix);
}

test("every translation key that the source spells out exists", () => {
  const keys = listLiteralKeys();

  expect(keys).toContain("common.cancel");
  expect(keys.filter((key) => t(key, { defaultValue: "" }) === "")).toEqual([]);
});

test("no placeholder has the name of an i18n-js option", () => {
  const translations = readFiles("src/i18n/en", ".json").join("\n");

  expect(translations.match(OPTION_PLACEHOLDER_PATTERN)).toBeNull();
});

test("a placeholder inside a value stays text", () => {
  const values = { learnerName: "%{boardName} $&", boardName: "Snack" };

  expect(t("boards.print.pageTitle", values)).toBe("%{boardName} $& · Snack");
});
