import * as materialDesignIcons from "@mdi/js";

import { searchIcons } from "@/domain/boards/iconSearch";

import catalog from "./catalog.json";
import { getIcon, listIcons } from "./index";
import paths from "./paths.json";

const searchKeys = (query) => searchIcons(listIcons(), query).map((icon) => icon.key);

test("paths.json matches the catalog and @mdi/js", () => {
  const expectedEntries = Object.values(catalog)
    .flatMap(Object.entries)
    .map(([iconKey, [exportName]]) => [iconKey, materialDesignIcons[exportName]]);
  expect(Object.entries(paths)).toEqual(expectedEntries);
});

test("has at least 300 icons, each with a name, a path and a color", () => {
  const icons = listIcons();
  expect(icons.length).toBeGreaterThanOrEqual(300);
  expect(icons.filter((icon) => !(icon.name && icon.path && icon.color))).toEqual([]);
});

test.each([null, "missing", "constructor"])("getIcon(%s) is undefined", (iconKey) => {
  expect(getIcon(iconKey)).toBeUndefined();
});

test.each([
  ["WATER", "water"],
  ["apples", "apple"],
  ["potty", "toilet"],
  ["headph", "headphones"],
  ["ice cream", "iceCream"],
  ["don’t like", "dontLike"],
])("the first result for %s is %s", (query, expectedKey) => {
  expect(searchKeys(query)[0]).toBe(expectedKey);
});

test("a category's name finds its icons", () => {
  expect(searchKeys("feelings")).toEqual(expect.arrayContaining(["happy", "sad", "worried"]));
});

test("an unknown word finds nothing", () => {
  expect(searchKeys("zzyzx")).toEqual([]);
});
