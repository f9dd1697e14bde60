import { StyleSheet } from "react-native";

import { AppText, MaxFontScaleContext } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { calculatePoints, countMarks } from "@/domain/grading/scoring";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useColors } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { formatPercent } from "@/i18n/attemptText";
import { MAX_BAR_FONT_SCALE, SPACING } from "@/theme/tokens";

/** The running total: points while answers are unmarked, then the score. `children` is a button. */
export function ScoreTotal({ attempt: { answers, scorePct }, children }) {
  const colors = useColors();
  const { isNarrow, isShort } = useScreenSize();
  const isCompact = isNarrow || isShort;
  const total =
    scorePct === null
      ? t("grading.marking.points", { points: calculatePoints(answers), total: answers.length })
      : formatPercent(scorePct);
  const counts = Object.entries(countMarks(answers))
    .filter(([, count]) => count > 0)
    .map(([mark, count]) => t(`grading.markCounts.${mark}`, { count }));

  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <Card style={[styles.card, isCompact && styles.compactCard]}>
        <Row fills aria-live="polite">
          <AppText variant={isCompact ? "title" : "display"} color={colors.accents.board.text}>
            {total}
          </AppText>
          <AppText variant="secondary" numberOfLines={3} style={styles.counts}>
            {counts.join(" · ")}
          </AppText>
        </Row>
        {children}
      </Card>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  compactCard: { paddingVertical: 6, paddingRight: 6, minHeight: 62, gap: SPACING.sm },
  counts: { flex: 1 },
});
