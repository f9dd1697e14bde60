import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { CardGrid } from "@/components/ui/CardGrid";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryResult } from "@/components/ui/QueryResult";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { PronunciationCard } from "@/components/voices/PronunciationCard";
import { PronunciationEditor } from "@/components/voices/PronunciationEditor";
import { useAppStore, useLearner } from "@/hooks/useApp";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";

const NEW_ENTRY = { word: "", spokenAs: "" };

export default function PronunciationsScreen() {
  const { name } = useLearner();
  const { isNarrow } = useScreenSize();
  const { entries, error, loadEntries } = useAppStore("pronunciations", (state) => state);
  const [editedEntry, setEditedEntry] = useState(null);

  const addButtonProps = {
    variant: "primary",
    icon: "add",
    label: t("voices.pronunciations.add"),
    onPress: () => setEditedEntry(NEW_ENTRY),
  };
  const header = (
    <ScreenHeader
      icon="chatbubble-ellipses"
      accent="settings"
      title={t("voices.pronunciations.title")}
      subtitle={name}
    >
      {entries?.length > 0 && <Button {...addButtonProps} isIconOnly={isNarrow} />}
    </ScreenHeader>
  );
  const emptyState = (
    <EmptyState
      icon="chatbubble-ellipses"
      accent="settings"
      title={t("voices.pronunciations.emptyTitle")}
      text={t("voices.pronunciations.emptyText", { name })}
    >
      <Button {...addButtonProps} />
    </EmptyState>
  );

  return (
    <Screen header={header}>
      <QueryResult query={{ data: entries, error, reload: loadEntries }}>
        {(items) => (
          <CardGrid
            sections={[{ items }]}
            renderItem={(entry) => (
              <PronunciationCard entry={entry} onEdit={() => setEditedEntry(entry)} />
            )}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryResult>
      {editedEntry && (
        <PronunciationEditor entry={editedEntry} onClose={() => setEditedEntry(null)} />
      )}
    </Screen>
  );
}
