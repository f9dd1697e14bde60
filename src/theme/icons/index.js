// Material Design Icons by Pictogrammers, Apache License 2.0.
// catalog.json maps category → iconKey → [@mdi/js export, color name]. Boards store the iconKey,
// so a key is never renamed or removed. scripts/generate-icon-paths.js writes paths.json.
import { t } from "@/i18n";

import catalog from "./catalog.json";
import paths from "./paths.json";

// Each has a contrast of at least 4.5:1 on white.
const ICON_COLORS = {
  blue: "#1D5FBF",
  green: "#18753C",
  indigo: "#4740C4",
  orange: "#A24F06",
  plum: "#96307E",
  red: "#B42323",
  slate: "#46566B",
  teal: "#0B6B73",
};

export const ICON_VIEW_BOX = "0 0 24 24";
export const ICON_CATEGORIES = Object.keys(catalog);

const ICONS = new Map(
  Object.entries(catalog).flatMap(([category, icons]) =>
    Object.entries(icons).map(([key, [, colorName]]) => [
      key,
      { key, category, path: paths[key], color: ICON_COLORS[colorName] },
    ]),
  ),
);

/** Returns `{ key, category, path, color }`, or undefined for an unknown or null `iconKey`. */
export function getIcon(iconKey) {
  return ICONS.get(iconKey);
}

/** Returns every icon with its translated `name` and `keywords`, in catalog order. */
export function listIcons() {
  const textsByKey = t("icons");
  return [...ICONS.values()].map((icon) => {
    const [name, keywords] = textsByKey[icon.key];
    const categoryName = t(`boards.iconCategories.${icon.category}`);
    return { ...icon, name, keywords: `${keywords} ${categoryName}` };
  });
}
