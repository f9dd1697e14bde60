import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/tokens";

/** Children side by side, vertically centered. `gap` is a key of `SPACING`. */
export function Row({ gap = "md", wraps, fills, style, ...viewProps }) {
  const layout = [styles.row, { gap: SPACING[gap] }, wraps && styles.wrap, fills && styles.fill];
  return <View {...viewProps} style={[layout, style]} />;
}

/** Children from top to bottom. `fills` takes the parent's remaining space. */
export function Column({ gap = "md", fills, style, ...viewProps }) {
  return <View {...viewProps} style={[{ gap: SPACING[gap] }, fills && styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  fill: { flex: 1, minWidth: 0 },
});
