import { StyleSheet, View } from "react-native";

import { useColors, useStyles } from "@/hooks/useTheme";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

function Segment({ option, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const colors = useColors();
  const color = isSelected ? colors.accents.board.text : colors.secondaryText;
  return (
    <Touchable
      role="radio"
      label={option.accessibilityLabel ?? option.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.segment}
    >
      <View style={[styles.face, isSelected && styles.selectedFace]}>
        <AppText variant="strong" color={color} numberOfLines={1} style={styles.label}>
          {option.label}
        </AppText>
        {option.trailingIcon && <Icon name={option.trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** One choice among a few `options`, each `{ value, label, accessibilityLabel?, trailingIcon? }`. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => (
        <Segment
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      flexDirection: "row",
      flexWrap: "wrap",
      maxWidth: "100%",
      borderRadius: RADII.button,
      backgroundColor: colors.track,
    },
    segment: { flexGrow: 1, minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, padding: 3 },
    face: {
      flexGrow: 1,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: SPACING.xs,
      paddingHorizontal: SPACING.md,
      borderWidth: 1,
      borderColor: "transparent",
      borderRadius: RADII.button - 3,
    },
    selectedFace: { borderColor: colors.buttonBorder, backgroundColor: colors.selectedSegment },
    label: { maxWidth: 220 },
  });
