import { StyleSheet, View } from "react-native";

import { useStyles } from "@/hooks/useTheme";
import { MIN_TARGET_SIZE, SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

function RowText({ title, description }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.text}>
      <AppText variant="strong">{title}</AppText>
      {description && <AppText variant="secondary">{description}</AppText>}
    </View>
  );
}

/** A row of a `SectionCard`. Its control, `children`, moves below the text when space is short. */
export function SettingRow({ title, description, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.row, styles.wrappingRow]}>
      <RowText title={title} description={description} />
      {children}
    </View>
  );
}

/** A row of a `SectionCard` that is one switch across its whole width. */
export function SwitchRow({ title, description, value, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowText title={title} description={description} />
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      columnGap: SPACING.lg,
      rowGap: SPACING.sm,
      minHeight: MIN_TARGET_SIZE,
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.hairline,
    },
    wrappingRow: { flexWrap: "wrap" },
    text: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
    track: { width: 52, padding: 3, borderRadius: 16, backgroundColor: colors.controlBorder },
    checkedTrack: { alignItems: "flex-end", backgroundColor: colors.accents.board.line },
    thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: colors.surface },
  });
