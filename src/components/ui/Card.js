import { StyleSheet, View } from "react-native";

import { useColors, useStyles } from "@/hooks/useTheme";
import { RADII, SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Column, Row } from "./Flex";
import { Icon, IconSquare } from "./Icon";
import { Touchable } from "./Touchable";

/**
 * A surface with a hairline. `accent` colors its top edge. With `onPress` the whole card is one
 * button, named by `label`, and must contain no other control.
 */
export function Card({ accent, isTinted, isSelected, onPress, label, style, ...viewProps }) {
  const styles = useStyles(createStyles);
  const accentColors = useColors().accents[accent];
  const cardStyle = [
    styles.card,
    accentColors && { borderTopWidth: 3, borderTopColor: accentColors.line },
    isTinted && { backgroundColor: accentColors.tint },
    isSelected && styles.selected,
    style,
  ];
  if (!onPress) return <View {...viewProps} style={cardStyle} />;
  return <Touchable {...viewProps} label={label} onPress={() => onPress()} style={cardStyle} />;
}

/** A card with a heading. `trailing` sits beside the heading. */
export function SectionCard({ title, description, trailing, children, style }) {
  const styles = useStyles(createStyles);
  return (
    <Card style={style}>
      <Column gap="xs">
        <Row wraps style={styles.heading}>
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          {trailing}
        </Row>
        {description && <AppText variant="secondary">{description}</AppText>}
      </Column>
      {children}
    </Card>
  );
}

/** One figure with its name. Put several in a wrapping `Row`. */
export function StatCard({ icon, accent, value, label, onPress }) {
  const styles = useStyles(createStyles);
  const { text } = useColors().accents[accent];
  return (
    <Card
      accent={accent}
      isTinted
      label={`${value} ${label}`}
      onPress={onPress}
      style={styles.stat}
    >
      <IconSquare icon={icon} accent={accent} />
      <Column fills gap={null}>
        <AppText variant="title" color={text}>
          {value}
        </AppText>
        <AppText variant="secondary">{label}</AppText>
      </Column>
      {onPress && <Icon name="chevron-forward" size={20} color={text} />}
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      gap: SPACING.md,
      padding: 18,
      borderWidth: 1,
      borderRadius: RADII.card,
      borderColor: colors.hairline,
      backgroundColor: colors.surface,
    },
    selected: {
      padding: 17,
      borderWidth: 2,
      borderColor: colors.accents.board.line,
      backgroundColor: colors.accents.board.tint,
    },
    heading: { justifyContent: "space-between" },
    title: { flexShrink: 1 },
    stat: {
      flexGrow: 1,
      flexBasis: 220,
      alignSelf: "stretch",
      flexDirection: "row",
      alignItems: "center",
      paddingVertical: SPACING.lg,
    },
  });
