import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { useStores } from "@/hooks/useApp";
import { useColors, useStyles } from "@/hooks/useTheme";
import { MAX_FONT_SCALE, MIN_TARGET_SIZE, RADII, SPACING, TYPOGRAPHY } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

/**
 * A labelled text input with its hint or error below it. Other props go to the `TextInput`.
 * `rowCount` above 1 makes it multiline, with at least that many lines.
 */
export function TextField(props) {
  const { label, isLabelHidden, hint, error, icon, rowCount = 1, style, ...inputProps } = props;
  const styles = useStyles(createStyles);
  const colors = useColors();
  const { gate } = useStores();
  const [isFocused, setIsFocused] = useState(false);
  const minHeight = rowCount * TYPOGRAPHY.body.lineHeight + 22;

  function handleChangeText(text) {
    gate.getState().recordActivity();
    inputProps.onChangeText(text);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="secondary">{label}</AppText>}
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        {icon && <Icon name={icon} size={20} color={colors.secondaryText} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          multiline={rowCount > 1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          {...inputProps}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, { minHeight }]}
        />
      </View>
      {error && (
        <AppText variant="secondary" role="alert" color={colors.accents.danger.line}>
          {error}
        </AppText>
      )}
      {hint && !error && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.sm,
      minHeight: MIN_TARGET_SIZE,
      paddingLeft: 14,
      borderWidth: 1,
      borderRadius: RADII.input,
      borderColor: colors.controlBorder,
      backgroundColor: colors.surface,
    },
    focusedBox: {
      borderColor: colors.accents.board.line,
      boxShadow: `0 0 0 1px ${colors.accents.board.line}`,
    },
    invalidBox: { borderColor: colors.accents.danger.line },
    input: {
      flex: 1,
      minWidth: 0,
      paddingVertical: 11,
      paddingRight: 14,
      fontFamily: TYPOGRAPHY.body.fontFamily,
      fontSize: TYPOGRAPHY.body.fontSize,
      color: colors.text,
      verticalAlign: "top",
      outlineWidth: 0,
      outlineStyle: "solid",
    },
  });
