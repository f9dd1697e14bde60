import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Bar } from "@/components/ui/Bar";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useColors } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/theme/tokens";

/** The icon of each tab, by its route name, which is also the name of its accent. */
export const TAB_ICONS = {
  board: "grid",
  lessons: "book",
  practice: "barbell",
  worksheets: "document-text",
  scrapbook: "bookmark",
};

function Tab({ name, isSelected, onPress }) {
  const colors = useColors();
  const { isNarrow } = useScreenSize();
  const accent = colors.accents[name];
  const color = isSelected ? accent.text : colors.secondaryText;
  const label = t(`common.tabs.${name}`);
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tab,
        isNarrow && styles.narrowTab,
        isSelected && { backgroundColor: accent.tint },
      ]}
    >
      <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={color} />
      <AppText
        variant="strong"
        color={color}
        numberOfLines={1}
        allowFontScaling={!isNarrow}
        style={[styles.label, isNarrow && styles.narrowLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation }) {
  return (
    <Bar edge="bottom" gap="xs" role="tablist">
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </Bar>
  );
}

const styles = StyleSheet.create({
  tab: {
    // With `flex: 1`, Yoga would read the flexBasis "auto" of narrowTab as 0.
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADII.button,
  },
  narrowTab: { flexDirection: "column", flexBasis: "auto", gap: 0, minHeight: 54, minWidth: 54 },
  label: { flexShrink: 1 },
  narrowLabel: { fontSize: 12, lineHeight: 16 },
});
