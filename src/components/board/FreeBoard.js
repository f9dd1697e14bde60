import { SpellingBoard } from "@/components/spelling/SpellingBoard";
import { useAppStore, useSettings } from "@/hooks/useApp";
import { usePrediction } from "@/hooks/usePrediction";
import { useSaveToScrapbook } from "@/hooks/useSaveToScrapbook";
import { t } from "@/i18n";

import { SuggestionRow } from "./SuggestionRow";

/** The learner's own message, on the Board tab and behind Talk. */
export function FreeBoard() {
  const composer = useAppStore("session", (session) => session.composer);
  const { wordPrediction } = useSettings();
  const { predictorQuery, learnSpokenText } = usePrediction(composer);
  const saveMessage = useSaveToScrapbook(composer);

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
