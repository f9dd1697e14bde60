import { memo, useDeferredValue, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Key } from "@/components/spelling/Key";
import { KeyText } from "@/components/spelling/KeyText";
import { formatMessage, getLastWord } from "@/domain/message";
import { fitWordToSlot } from "@/domain/prediction/slotText";
import { applySuggestion, getDraftTail } from "@/domain/prediction/words";
import { createEqualShares, splitIntoColumns } from "@/domain/rectangles";
import { useSettings } from "@/hooks/useApp";
import { useBoardGeometry } from "@/hooks/useBoardGeometry";
import { useComposerActions } from "@/hooks/useComposerActions";
import { useStyles } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { RADII } from "@/theme/tokens";

const TABLET_SLOT_COUNT = 5;
const PHONE_SLOT_COUNT = 3;

const Slots = memo(function Slots({ composer, predictor, text }) {
  const styles = useStyles(createStyles);
  const settings = useSettings();
  const { topRow, gap, isCompact } = useBoardGeometry();
  const { pickSuggestion } = useComposerActions(composer);
  const slotCount = isCompact ? PHONE_SLOT_COUNT : TABLET_SLOT_COUNT;
  const words = useMemo(
    () => predictor?.suggestWords(text, slotCount) ?? [],
    [predictor, text, slotCount],
  );

  return splitIntoColumns(topRow, createEqualShares(slotCount), gap).map((rect, index) => {
    const id = `suggestion-${index}`;
    const word = words[index];
    if (!word) return <View key={id} style={[styles.emptySlot, rect]} />;

    const shownWord = getLastWord(formatMessage(applySuggestion(text, word), settings).trimEnd());
    const { lines, fontSize } = fitWordToSlot(shownWord, rect.width);
    return (
      <Key
        key={id}
        id={id}
        label={word}
        rect={rect}
        tone="tinted"
        scanGroup="suggestions"
        onSelect={() => pickSuggestion(word)}
      >
        {(color) => (
          <KeyText fontSize={fontSize} color={color} lineCount={2}>
            {lines.join("\n")}
          </KeyText>
        )}
      </Key>
    );
  });
});

function RetryKey({ onSelect }) {
  const { topRow, isCompact } = useBoardGeometry();
  const label = t("prediction.loadFailed");
  return (
    <Key id="suggestions-retry" label={label} rect={topRow} tone="action" onSelect={onSelect}>
      {(color) => (
        <KeyText fontSize={isCompact ? 14 : 17} color={color} lineCount={2}>
          {label}
        </KeyText>
      )}
    </Key>
  );
}

/** Word suggestions in fixed slots above the message. The slots stay empty while loading. */
export function SuggestionRow({ composer, predictorQuery }) {
  // Deferred, so that the typed letter is on screen before the suggestions are computed.
  const text = useDeferredValue(useStore(composer, (state) => getDraftTail(state.text)));
  if (predictorQuery.error) return <RetryKey onSelect={predictorQuery.reload} />;
  return <Slots composer={composer} predictor={predictorQuery.data} text={text} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    emptySlot: {
      position: "absolute",
      borderWidth: 1.5,
      borderRadius: RADII.card,
      borderColor: colors.hairline,
    },
  });
