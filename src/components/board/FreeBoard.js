import { SpellingBoard } from "@/components/spelling/SpellingBoard";
import { useAction } from "@/hooks/useAction";
import { useAppStore, useLearner, useServices, useSettings, useToast } from "@/hooks/useApp";
import { usePrediction } from "@/hooks/usePrediction";
import { t } from "@/i18n";

import { SuggestionRow } from "./SuggestionRow";

/** The learner's own message, on the Board tab and behind Talk. */
export function FreeBoard() {
  const { scrapbook } = useServices();
  const { showToast } = useToast();
  const learner = useLearner();
  const composer = useAppStore("session", (session) => session.composer);
  const { wordPrediction } = useSettings();
  const { predictorQuery, learnSpokenText } = usePrediction(composer);

  const [saveMessage] = useAction(async () => {
    const { text } = composer.getState();
    if (text.trim() === "") return showToast(t("board.nothingToSave"), { tone: "info" });
    await scrapbook.addEntry(learner.id, text);
    showToast(t("board.saved"));
  });

  const saveKey = {
    id: "save",
    label: t("board.keys.save"),
    icon: "bookmark-outline",
    onSelect: saveMessage,
  };
  return (
    <SpellingBoard
      composer={composer}
      primaryKey={saveKey}
      topRowKeys={
        wordPrediction && <SuggestionRow composer={composer} predictorQuery={predictorQuery} />
      }
      onSpeak={learnSpokenText}
    />
  );
}
