import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/useTheme";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

function getButtonColors(colors, variant, accentName) {
  const accent = colors.accents[accentName ?? "board"];
  const foreground = accentName ? accent.text : colors.text;
  return {
    primary: { background: accent.solid, border: accent.solid, foreground: colors.onSolid },
    secondary: { background: colors.surface, border: colors.buttonBorder, foreground },
    plain: { background: "transparent", border: "transparent", foreground },
    accepted: {
      background: colors.acceptedKey,
      border: colors.acceptedKeyBorder,
      foreground: colors.acceptedKeyText,
    },
  }[variant];
}

/** The look of a button, shared by `Button`, `KeyButton` and `GatedButton`. */
export function ButtonFace(props) {
  const { label, icon, trailingIcon, isIconOnly, isBusy, variant = "secondary", accent } = props;
  const { background, border, foreground } = getButtonColors(useColors(), variant, accent);
  const colorStyle = { backgroundColor: background, borderColor: border };
  return (
    <View style={[styles.face, !isIconOnly && styles.labelled, colorStyle]}>
      {isBusy && <ActivityIndicator aria-hidden color={foreground} size={22} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      {!isIconOnly && (
        <AppText variant="strong" color={foreground} isCentered style={styles.label}>
          {label}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={18} color={foreground} />}
    </View>
  );
}

/**
 * @param {object} props
 * @param {string} props.label Shown, or with `isIconOnly` read by screen readers.
 * @param {string} [props.accessibilityLabel] Read in place of `label`.
 * @param {"primary" | "secondary" | "plain"} [props.variant]
 * @param {string} [props.accent] A key of `colors.accents`; "danger" for a destructive action.
 */
export function Button({ onPress, isDisabled, accessibilityLabel, testID, style, ...faceProps }) {
  return (
    <Touchable
      label={accessibilityLabel ?? faceProps.label}
      aria-busy={faceProps.isBusy}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.target, style]}
    >
      <ButtonFace {...faceProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: RADII.button, maxWidth: "100%" },
  face: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
  labelled: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  label: { flexShrink: 1 },
});
