import { StyleSheet, View } from "react-native";

import { useColors, useStyles } from "@/hooks/useTheme";
import { RADII, SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const STATE_PROP_BY_ROLE = {
  radio: "aria-checked",
  checkbox: "aria-checked",
  tab: "aria-selected",
};

/** A pressable row of a menu or list. `role` may be "radio", "checkbox" or "tab". */
export function ListRow(props) {
  const { label, description, icon, leading, trailingIcon, accent, isSelected = false } = props;
  const { role, isDisabled, onPress } = props;
  const styles = useStyles(createStyles);
  const colors = useColors();
  const color = colors.accents[accent ?? (isSelected ? "board" : "settings")].text;
  const stateProps = role ? { [STATE_PROP_BY_ROLE[role]]: isSelected } : {};
  return (
    <Touchable
      {...stateProps}
      role={role}
      label={label}
      accessibilityHint={description}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      {leading}
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.text}>
        <AppText variant="strong" color={color}>
          {label}
        </AppText>
        {description && <AppText variant="secondary">{description}</AppText>}
      </View>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.md,
      minHeight: 52,
      paddingHorizontal: 14,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.button,
    },
    selected: { backgroundColor: `${colors.accents.board.line}1F` },
    text: { flex: 1 },
  });
