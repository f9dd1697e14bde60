import { useMemo } from "react";

import { ExerciseHeader } from "@/components/spelling/ExerciseBars";
import { KeyButton } from "@/components/spelling/KeyButton";
import { SpellingBoard } from "@/components/spelling/SpellingBoard";
import { SpellingScreen } from "@/components/spelling/SpellingScreen";
import { AppText } from "@/components/ui/AppText";
import { Bar } from "@/components/ui/Bar";
import { useAction } from "@/hooks/useAction";
import { useServices, useToast } from "@/hooks/useApp";
import { useComposer } from "@/hooks/useComposer";
import { useGoBack } from "@/hooks/useGoBack";
import { t } from "@/i18n";
import { createLatestValueWriter } from "@/utils/createLatestValueWriter";

/** Edits a Scrapbook entry on the board. Each key is kept as a draft until Done replaces the text. */
export function EntryEditor({ entry }) {
  const { scrapbook } = useServices();
  const { showToast, showSaveError } = useToast();
  const goBack = useGoBack("/scrapbook");

  const saveDraft = useMemo(() => {
    const writeDraft = (text) =>
      scrapbook.saveEntryDraft(entry.id, text === entry.text ? null : text);
    return createLatestValueWriter(writeDraft, showSaveError);
  }, [scrapbook, entry.id, entry.text, showSaveError]);

  const composer = useComposer({
    initialText: entry.draftText ?? entry.text,
    onChange: ({ text }) => saveDraft(text),
  });

  const [finishEdit] = useAction(async () => {
    const { text } = composer.getState();
    await saveDraft(text);
    await scrapbook.updateEntryText(entry.id, text);
    showToast(t("board.saved"));
    goBack();
  });

  const header = (
    <ExerciseHeader
      icon="bookmark"
      accent="scrapbook"
      title={t("scrapbook.editTitle")}
      details={[]}
      onBack={goBack}
    />
  );
  const footer = (
    <Bar edge="bottom">
      <AppText variant="secondary" numberOfLines={2} style={{ flex: 1 }}>
        {t("scrapbook.editHint")}
      </AppText>
      <KeyButton
        id="restore"
        label={t("scrapbook.restoreOriginal")}
        onSelect={() => composer.getState().replaceTextWithUndo(entry.text)}
      />
    </Bar>
  );
  const doneKey = {
    id: "done",
    label: t("board.keys.done"),
    icon: "checkmark",
    tone: "solid",
    accent: "scrapbook",
    onSelect: finishEdit,
  };
  return (
    <SpellingScreen header={header} footer={footer}>
      <SpellingBoard composer={composer} primaryKey={doneKey} />
    </SpellingScreen>
  );
}
