import { useRouter } from "expo-router";
import { useDeferredValue, useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { UnlockedBanner } from "@/components/gate/UnlockedBanner";
import { FullTextSheet } from "@/components/spelling/FullTextSheet";
import { Button } from "@/components/ui/Button";
import { CardGrid } from "@/components/ui/CardGrid";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Flex";
import { PageTitle } from "@/components/ui/PageTitle";
import { TextField } from "@/components/ui/TextField";
import { formatMessage } from "@/domain/message";
import { normalizeForSearch } from "@/domain/text";
import { useSettings } from "@/hooks/useApp";
import { t } from "@/i18n";
import { formatRelativeDay } from "@/i18n/dates";

import { EntryCard } from "./EntryCard";

function useMatchingEntries(entries, searchText) {
  const query = normalizeForSearch(useDeferredValue(searchText));
  const isSearching = query !== "";
  const searchableTexts = useMemo(
    () => (isSearching ? entries.map((entry) => normalizeForSearch(entry.text)) : null),
    [entries, isSearching],
  );
  return isSearching
    ? entries.filter((_, index) => searchableTexts[index].includes(query))
    : entries;
}

function NoEntries() {
  const router = useRouter();
  return (
    <EmptyState
      icon="bookmark"
      accent="scrapbook"
      title={t("scrapbook.empty.title")}
      text={t("scrapbook.empty.text")}
    >
      <Button
        variant="primary"
        icon="grid-outline"
        label={t("common.goToBoard")}
        onPress={() => router.navigate("/board")}
      />
    </EmptyState>
  );
}

function NoMatches({ onClearSearch }) {
  return (
    <EmptyState
      icon="search"
      accent="scrapbook"
      title={t("scrapbook.noMatches.title")}
      text={t("scrapbook.noMatches.text")}
    >
      <Button label={t("scrapbook.noMatches.showAll")} onPress={onClearSearch} />
    </EmptyState>
  );
}

export function EntryList({ entries, onDelete }) {
  const settings = useSettings();
  const [searchText, setSearchText] = useState("");
  const [openEntry, setOpenEntry] = useState(null);
  const matchingEntries = useMatchingEntries(entries, searchText);
  const hasEntries = entries.length > 0;

  const header = (
    <Column>
      <PageTitle title={t("common.tabs.scrapbook")}>
        {hasEntries && (
          <TextField
            isLabelHidden
            icon="search"
            label={t("scrapbook.search")}
            placeholder={t("scrapbook.search")}
            value={searchText}
            autoCorrect={false}
            returnKeyType="search"
            onChangeText={setSearchText}
            style={styles.search}
          />
        )}
      </PageTitle>
      <UnlockedBanner />
    </Column>
  );

  return (
    <>
      <CardGrid
        sections={[{ items: matchingEntries }]}
        minCardWidth={330}
        initialNumToRender={4}
        renderItem={(entry) => (
          <EntryCard
            entry={entry}
            onOpen={() => setOpenEntry(entry)}
            onDelete={() => onDelete(entry)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          hasEntries ? <NoMatches onClearSearch={() => setSearchText("")} /> : <NoEntries />
        }
      />
      {openEntry && (
        <FullTextSheet
          title={formatRelativeDay(openEntry.createdAt)}
          passage={formatMessage(openEntry.text, settings)}
          onClose={() => setOpenEntry(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 0.3, flexShrink: 1, flexBasis: 360 },
});
