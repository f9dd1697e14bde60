import { StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/useTheme";
import { RADII, SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function Badge({ label, icon, accent = "board" }) {
  const { tint, text } = useColors().accents[accent];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={15} color={text} />}
      <AppText variant="badge" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
  },
  label: { flexShrink: 1 },
});
