import { FlatList, StyleSheet, View } from "react-native";

import { useScreenSize } from "@/hooks/useScreenSize";
import { SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";

function createGridRows(sections, columnCount) {
  return sections.flatMap(({ title, items }, sectionIndex) => {
    const rows = title ? [{ key: `title-${sectionIndex}`, title }] : [];
    for (let start = 0; start < items.length; start += columnCount) {
      rows.push({ key: items[start].id, items: items.slice(start, start + columnCount) });
    }
    return rows;
  });
}

function GridRow({ row, columnCount, renderItem }) {
  if (row.title) {
    return (
      <AppText variant="heading" role="heading">
        {row.title}
      </AppText>
    );
  }
  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={row.items[index]?.id ?? index} style={styles.cell}>
          {row.items[index] && renderItem(row.items[index])}
        </View>
      ))}
    </View>
  );
}

/**
 * A virtualized grid across the screen, with as many columns as fit. Other props go to `FlatList`.
 * @param {object} props
 * @param {{ title?: string, items: { id: string }[] }[]} props.sections
 * @param {(item: object) => import("react").ReactNode} props.renderItem A card with `flexGrow: 1`
 *   takes the height of its row.
 */
export function CardGrid(props) {
  const { sections, renderItem, minCardWidth = 300, maxWidth = 1180, ...listProps } = props;
  const { width, pagePadding } = useScreenSize();
  const contentWidth = Math.min(width, maxWidth) - 2 * pagePadding;
  const fittingCount = Math.floor((contentWidth + SPACING.lg) / (minCardWidth + SPACING.lg));
  const columnCount = Math.max(1, fittingCount);
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={8}
      windowSize={5}
      {...listProps}
      data={createGridRows(sections, columnCount)}
      renderItem={({ item }) => (
        <GridRow row={item} columnCount={columnCount} renderItem={renderItem} />
      )}
      contentContainerStyle={[styles.content, { maxWidth, padding: pagePadding }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignSelf: "center", width: "100%", gap: SPACING.lg },
  row: { flexDirection: "row", gap: SPACING.lg },
  cell: { flex: 1, minWidth: 0 },
});
