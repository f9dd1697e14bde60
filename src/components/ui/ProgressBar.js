import { StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/useTheme";

/** `fraction` is 0-1. In a row, give it `style={{ flex: 1 }}`. */
export function ProgressBar({ fraction, label, accent = "board", style }) {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  const fillStyle = { width: `${percent}%`, backgroundColor: colors.accents[accent].line };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.hairline }, style]}
    >
      <View style={[styles.bar, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4 },
});
