import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/useTheme";

/** A decorative Ionicons glyph. The control around it carries the label. */
export function Icon({ name, size = 22, color }) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.text} />;
}

/** A white glyph on a square of the accent's solid color. */
export function IconSquare({ icon, accent = "board", size = 44 }) {
  const colors = useColors();
  const backgroundColor = colors.accents[accent].solid;
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[styles.square, shape, { backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={colors.onSolid} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: "center", justifyContent: "center" },
});
