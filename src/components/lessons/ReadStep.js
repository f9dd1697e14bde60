import { StyleSheet } from "react-native";

import { PanelBoard } from "@/components/exercise/PanelBoard";
import { AppText } from "@/components/ui/AppText";
import { joinSegments } from "@/domain/lessons/markedText";
import { LINE_HEIGHT_RATIO } from "@/domain/lessons/textPages";
import { useReadAloud } from "@/hooks/useReadAloud";
import { t } from "@/i18n";
import { SPACING } from "@/theme/tokens";

import { MarkedText } from "./MarkedText";

/** One page of a read step, from `useReadingPages`. Reading aloud stops when the page changes. */
export function ReadStep({ pages, pageIndex, fontSize, accent = "lessons", onNext }) {
  const { isSpeaking, toggleReading } = useReadAloud(joinSegments(pages[pageIndex]));

  const readKey = {
    id: "read-aloud",
    tone: "solid",
    icon: isSpeaking ? "stop" : "volume-high",
    label: t(isSpeaking ? "board.keys.quiet" : "board.readAloud"),
    onSelect: toggleReading,
  };
  const nextKey = {
    id: "continue",
    icon: "arrow-forward",
    label: t("lessons.player.next"),
    onSelect: onNext,
  };
  return (
    <PanelBoard accent={accent} mainKey={nextKey} secondaryKey={readKey}>
      <MarkedText
        segments={pages[pageIndex]}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO, userSelect: "none" }}
      />
      {pages.length > 1 && (
        <AppText variant="secondary" style={styles.pageNumber}>
          {t("lessons.player.page", { number: pageIndex + 1, total: pages.length })}
        </AppText>
      )}
    </PanelBoard>
  );
}

const styles = StyleSheet.create({
  pageNumber: { position: "absolute", right: SPACING.lg, bottom: SPACING.sm },
});
