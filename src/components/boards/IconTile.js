import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { useColors, useStyles } from "@/hooks/useTheme";
import { HIGH_CONTRAST_COLORS } from "@/theme/colors";
import { RADII, SPACING } from "@/theme/tokens";

import { BoardIcon } from "./BoardIcon";

/** One choice of the icon set. Its parent gives it a width. */
export function IconTile({ icon, isSelected, showsName, onSelect }) {
  const styles = useStyles(createStyles);
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      label={icon.name}
      aria-checked={isSelected}
      onPress={() => onSelect(icon)}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <BoardIcon
        iconKey={icon.key}
        color={colors === HIGH_CONTRAST_COLORS ? colors.keyText : null}
        style={showsName ? styles.largeIcon : styles.icon}
      />
      {showsName && (
        <AppText variant="badge" isCentered numberOfLines={2} style={styles.name}>
          {icon.name}
        </AppText>
      )}
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "center",
      gap: SPACING.xs,
      minHeight: 60,
      paddingVertical: SPACING.sm,
      borderWidth: 1,
      borderRadius: RADII.input,
      borderColor: colors.buttonBorder,
    },
    selectedTile: {
      paddingVertical: SPACING.sm - 2,
      borderWidth: 3,
      borderColor: colors.accents.board.line,
      backgroundColor: colors.accents.board.tint,
    },
    icon: { width: 32, height: 32 },
    largeIcon: { width: 44, height: 44 },
    name: { maxWidth: "100%" },
  });
