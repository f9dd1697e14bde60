import { useState } from "react";
import { FlatList, ScrollView, StyleSheet, View, useWindowDimensions } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Sheet } from "@/components/ui/Sheet";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";
import { ICON_CATEGORIES } from "@/theme/icons";
import { MAX_FONT_SCALE, SPACING } from "@/theme/tokens";

import { IconTile } from "./IconTile";

const MAX_SHEET_WIDTH = 1100;
const SHEET_MARGINS = 72;
const MIN_TILE_WIDTH = 104;

/** The whole icon set by category. Choosing an icon closes the sheet. */
export function IconBrowserSheet({ icons, selectedKey, onSelect, onClose }) {
  const { width, height } = useScreenSize();
  const selectedCategory = icons.find((icon) => icon.key === selectedKey)?.category;
  const [category, setCategory] = useState(selectedCategory ?? ICON_CATEGORIES[0]);
  const { fontScale } = useWindowDimensions();
  const tileWidth = MIN_TILE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const listWidth = Math.min(width, MAX_SHEET_WIDTH) - SHEET_MARGINS;
  const columnCount = Math.max(2, Math.floor(listWidth / tileWidth));
  const options = ICON_CATEGORIES.map((value) => ({
    value,
    label: t(`boards.iconCategories.${value}`),
  }));

  function selectIcon(icon) {
    onSelect(icon);
    onClose();
  }

  const renderIcon = ({ item }) => (
    <View style={[styles.tile, { width: `${100 / columnCount}%` }]}>
      <IconTile showsName icon={item} isSelected={item.key === selectedKey} onSelect={selectIcon} />
    </View>
  );
  return (
    <Sheet
      title={t("boards.icons.title")}
      maxWidth={MAX_SHEET_WIDTH}
      scrolls={false}
      onClose={onClose}
    >
      <ScrollView horizontal style={styles.categories} contentContainerStyle={styles.categoryRow}>
        <SegmentedControl
          label={t("boards.icons.category")}
          options={options}
          value={category}
          onChange={setCategory}
          style={styles.categoryControl}
        />
      </ScrollView>
      {/* A constant height keeps the categories in one position. */}
      <FlatList
        key={`${category}-${columnCount}`}
        data={icons.filter((icon) => icon.category === category)}
        numColumns={columnCount}
        renderItem={renderIcon}
        style={[styles.list, { height }]}
        ListFooterComponent={
          <AppText variant="secondary" style={styles.credit}>
            {t("boards.icons.credit")}
          </AppText>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  categories: { flexGrow: 0, flexShrink: 0 },
  categoryRow: { flexGrow: 1 },
  categoryControl: { flexGrow: 1, flexWrap: "nowrap" },
  list: { marginHorizontal: -SPACING.xs },
  tile: { padding: SPACING.xs },
  credit: { padding: SPACING.sm },
});
