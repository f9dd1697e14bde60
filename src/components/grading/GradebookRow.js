import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Touchable } from "@/components/ui/Touchable";
import { getAttemptStatus } from "@/domain/grading/scoring";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useStyles } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { formatAttemptDay, formatAttemptResult } from "@/i18n/attemptText";
import { RADII, SPACING } from "@/theme/tokens";

import { AttemptResult } from "./AttemptResult";

/** The top of the table's card, with its column names. */
export function GradebookHeading() {
  const styles = useStyles(createStyles);
  const { isWide } = useScreenSize();
  const renderName = (key, style) => (
    <AppText variant="secondary" style={style}>
      {t(`grading.gradebook.${key}`)}
    </AppText>
  );
  return (
    <Row style={[styles.segment, styles.heading]}>
      {renderName("worksheet", styles.titleCell)}
      {isWide && renderName("attempts", styles.countCell)}
      {isWide && renderName("date", styles.dateCell)}
      {renderName("latestScore", isWide && styles.scoreCell)}
    </Row>
  );
}

function TitleCell({ row, isScored }) {
  const styles = useStyles(createStyles);
  return (
    <Row wraps gap="sm">
      <AppText variant="strong" numberOfLines={2} style={styles.title}>
        {row.title}
      </AppText>
      {isScored && row.waitingCount > 0 && (
        <Badge
          accent="warning"
          label={t("grading.gradebook.waitingBadge", { count: row.waitingCount })}
        />
      )}
      {row.isWorksheetRemoved && <Badge accent="settings" label={t("grading.removed")} />}
    </Row>
  );
}

/** One worksheet, which opens its attempt history. A narrow screen stacks the columns. */
export function GradebookRow({ row, learnerId, isLast }) {
  const styles = useStyles(createStyles);
  const router = useRouter();
  const { isWide } = useScreenSize();
  const { shownAttempt } = row;
  const isScored = getAttemptStatus(shownAttempt) === "marked";
  const day = formatAttemptDay(shownAttempt);
  const attemptCount = t("grading.gradebook.attemptCount", { count: row.attemptCount });
  const historyRoute = {
    pathname: "/attempt-history/[historyId]",
    params: { historyId: row.historyId, learnerId },
  };
  const result = <AttemptResult attempt={shownAttempt} />;

  return (
    <View style={[styles.segment, isLast && styles.lastSegment]}>
      <Touchable
        label={[row.title, attemptCount, day, formatAttemptResult(shownAttempt)].join(", ")}
        onPress={() => router.push(historyRoute)}
        style={styles.row}
      >
        <Column gap="xs" style={styles.titleCell}>
          <TitleCell row={row} isScored={isScored} />
          {!isWide && <AppText variant="secondary">{`${attemptCount} · ${day}`}</AppText>}
          {!isWide && !isScored && <Row>{result}</Row>}
        </Column>
        {isWide && <AppText style={styles.countCell}>{row.attemptCount}</AppText>}
        {isWide && <AppText style={styles.dateCell}>{day}</AppText>}
        <Row gap="sm" style={isWide && styles.scoreCell}>
          {isWide && isScored && (
            <View aria-hidden style={styles.bar}>
              <ProgressBar fraction={shownAttempt.scorePct / 100} />
            </View>
          )}
          {(isWide || isScored) && (
            <Row style={isScored ? styles.score : styles.status}>{result}</Row>
          )}
          <Icon name="chevron-forward" size={20} />
        </Row>
      </Touchable>
    </View>
  );
}

// The rows are items of a virtualized list, so each draws its own part of the card.
const createStyles = (colors) =>
  StyleSheet.create({
    segment: {
      paddingHorizontal: 18,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.surface,
    },
    heading: {
      paddingVertical: SPACING.md,
      borderTopWidth: 1,
      borderTopLeftRadius: RADII.card,
      borderTopRightRadius: RADII.card,
    },
    lastSegment: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADII.card,
      borderBottomRightRadius: RADII.card,
    },
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.md,
      minHeight: 52,
      paddingVertical: SPACING.sm,
      borderTopWidth: 1,
      borderColor: colors.hairline,
    },
    titleCell: { flex: 1, minWidth: 0 },
    title: { flexShrink: 1 },
    countCell: { width: "12%" },
    dateCell: { width: "16%" },
    scoreCell: { width: "26%" },
    bar: { flex: 1 },
    score: { minWidth: 52, justifyContent: "flex-end" },
    status: { flex: 1 },
  });
