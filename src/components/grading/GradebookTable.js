import { useRouter } from "expo-router";
import { FlatList, StyleSheet } from "react-native";

import { StatCard } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";
import { formatPercent } from "@/i18n/attemptText";

import { GradebookHeading, GradebookRow } from "./GradebookRow";
import { ScoreChart } from "./ScoreChart";

function Overview({ gradebook: { averagePercent, markedAttempts, waitingCount }, learnerId }) {
  const router = useRouter();
  const openMarking = () => router.push({ pathname: "/marking", params: { learnerId } });
  const waitingLabel = t("grading.gradebook.waitingCount");
  return (
    <Column>
      <Row wraps>
        <StatCard
          icon="trending-up"
          accent="board"
          value={formatPercent(averagePercent)}
          label={t("grading.gradebook.average")}
        />
        <StatCard
          icon="checkmark-done"
          accent="success"
          value={markedAttempts.length}
          label={t("grading.gradebook.markedCount")}
        />
        <StatCard
          icon="time"
          accent="warning"
          value={waitingCount}
          label={waitingLabel}
          onPress={waitingCount > 0 ? openMarking : undefined}
        />
      </Row>
      <ScoreChart markedAttempts={markedAttempts} />
      <GradebookHeading />
    </Column>
  );
}

/** The figures and the chart, above one row per worksheet. */
export function GradebookTable({ gradebook, learnerId }) {
  const { pagePadding } = useScreenSize();
  const { rows } = gradebook;
  return (
    <FlatList
      data={rows}
      keyExtractor={({ historyId }) => historyId}
      windowSize={5}
      ListHeaderComponent={<Overview learnerId={learnerId} gradebook={gradebook} />}
      renderItem={({ item, index }) => (
        <GradebookRow row={item} learnerId={learnerId} isLast={index === rows.length - 1} />
      )}
      contentContainerStyle={[styles.content, { padding: pagePadding }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: "center", width: "100%", maxWidth: 1180 },
});
