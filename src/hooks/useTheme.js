import { createContext, useContext } from "react";

import { LIGHT_COLORS } from "@/theme/colors";

export const ColorsContext = createContext(LIGHT_COLORS);

const styleCache = new WeakMap();

export function useColors() {
  return useContext(ColorsContext);
}

/** Returns `createStyles(colors)` for the current theme. It is computed once per theme. */
export function useStyles(createStyles) {
  const colors = useColors();
  if (!styleCache.has(colors)) styleCache.set(colors, new WeakMap());
  const stylesByFactory = styleCache.get(colors);
  if (!stylesByFactory.has(createStyles)) stylesByFactory.set(createStyles, createStyles(colors));
  return stylesByFactory.get(createStyles);
}
