import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { TextField } from "@/components/ui/TextField";
import { searchIcons } from "@/domain/boards/iconSearch";
import { t } from "@/i18n";
import { listIcons } from "@/theme/icons";
import { SPACING } from "@/theme/tokens";

import { IconBrowserSheet } from "./IconBrowserSheet";
import { IconTile } from "./IconTile";

const SUGGESTION_COUNT = 8;

/** Without a query: matches for the label, then common icons. The selected icon is always there. */
function listSuggestions(icons, { query, label, selectedKey }) {
  if (query.trim()) return searchIcons(icons, query).slice(0, SUGGESTION_COUNT);
  const matches = [...new Set([...searchIcons(icons, label), ...icons])].slice(0, SUGGESTION_COUNT);
  const selectedIcon = icons.find((icon) => icon.key === selectedKey);
  if (!selectedIcon || matches.includes(selectedIcon)) return matches;
  return [selectedIcon, ...matches.slice(0, -1)];
}

/** A search field with the best few icons, and a button that opens the whole set. */
export function IconPicker({ label, selectedKey, onSelect }) {
  const icons = useMemo(() => listIcons(), []);
  const [query, setQuery] = useState("");
  const [isBrowserOpen, setIsBrowserOpen] = useState(false);
  const suggestions = listSuggestions(icons, { query, label, selectedKey });

  return (
    <Column gap="sm">
      <View style={styles.searchRow}>
        <TextField
          isLabelHidden
          icon="search"
          label={t("boards.icons.search")}
          placeholder={t("boards.icons.search")}
          value={query}
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setQuery}
          style={styles.searchField}
        />
        <Button
          label={t("boards.icons.all")}
          accessibilityLabel={t("boards.icons.browse")}
          onPress={() => setIsBrowserOpen(true)}
        />
      </View>
      {suggestions.length === 0 && (
        <AppText variant="secondary">{t("boards.icons.noMatch")}</AppText>
      )}
      <View style={styles.tiles}>
        {suggestions.map((icon) => (
          <View key={icon.key} style={styles.tile}>
            <IconTile icon={icon} isSelected={icon.key === selectedKey} onSelect={onSelect} />
          </View>
        ))}
      </View>
      {isBrowserOpen && (
        <IconBrowserSheet
          icons={icons}
          selectedKey={selectedKey}
          onSelect={onSelect}
          onClose={() => setIsBrowserOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: "row", gap: SPACING.sm },
  searchField: { flex: 1, minWidth: 0 },
  tiles: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
  tile: { width: "25%", padding: SPACING.xs },
});
