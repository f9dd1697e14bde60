import { StyleSheet } from "react-native";

import { AppText, MaxFontScaleContext } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { calculatePoints, countMarks, getAttemptStatus } from "@/domain/grading/scoring";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useColors } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { formatAttemptResult } from "@/i18n/attemptText";
import { MAX_BAR_FONT_SCALE, SPACING } from "@/theme/tokens";

function formatTotal(attempt) {
  const { answers } = attempt;
  if (getAttemptStatus(attempt) !== "submitted") return formatAttemptResult(attempt);
  const hasMarks = answers.some(({ mark }) => mark !== null);
  const points = hasMarks ? calculatePoints(answers) : t("grading.noScore");
  return t("grading.marking.points", { points, total: answers.length });
}

/** The running total: points while answers are unmarked, then the score. `children` is a button. */
export function ScoreTotal({ attempt, children }) {
  const colors = useColors();
  const { isPhone } = useScreenSize();
  const counts = Object.entries(countMarks(attempt.answers))
    .filter(([, count]) => count > 0)
    .map(([mark, count]) => t(`grading.markCounts.${mark}`, { count }));

  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <Card accent="board" style={[styles.card, isPhone && styles.compactCard]}>
        <Row fills aria-live="polite">
          <AppText variant={isPhone ? "title" : "display"} color={colors.accents.board.text}>
            {formatTotal(attempt)}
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
  card: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.md },
  compactCard: { paddingVertical: 6, paddingRight: 6, minHeight: 62, gap: SPACING.sm },
  counts: { flex: 1 },
});
