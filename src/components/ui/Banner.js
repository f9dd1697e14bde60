import { StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/useTheme";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Row } from "./Flex";
import { Icon } from "./Icon";

/** A message inside a screen. `action` is `{ label, onPress }`; `title` is a bold lead-in. */
export function Banner({ title, text, icon = "alert-circle-outline", accent = "warning", action }) {
  const { tint, text: color, line } = useColors().accents[accent];
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: tint, borderColor: `${line}55` }]}>
      <Row style={styles.message}>
        <Icon name={icon} color={color} />
        <AppText color={color} style={styles.text}>
          {title && <AppText variant="strong" color={color}>{`${title} `}</AppText>}
          {text}
        </AppText>
      </Row>
      {action && <Button variant="plain" accent={accent} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    minHeight: MIN_TARGET_SIZE,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 230, padding: SPACING.md },
  text: { flex: 1 },
});
