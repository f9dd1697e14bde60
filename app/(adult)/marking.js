import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";

import { MarkingQueue } from "@/components/grading/MarkingQueue";
import { QueuedAttempt } from "@/components/grading/QueuedAttempt";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryResult } from "@/components/ui/QueryResult";
import { RecordScreen } from "@/components/ui/RecordScreen";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useMarkingQueue } from "@/hooks/useMarkingQueue";
import { useRouteLearner } from "@/hooks/useRouteLearner";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";
import { formatAttemptNumber } from "@/i18n/attemptText";

// Below this width the three marks do not fit on one line beside the queue.
const MIN_TWO_PANE_WIDTH = 960;

function EmptyQueue({ queue, onOpenGradebook }) {
  return (
    <EmptyState
      icon="checkmark-done"
      accent="worksheets"
      title={t("grading.marking.emptyTitle")}
      text={t("grading.marking.emptyText")}
    >
      {queue.allWaitingCount > 0 && (
        <Button
          label={t("grading.marking.showAll", { count: queue.allWaitingCount })}
          onPress={() => queue.setShowsAllLearners(true)}
        />
      )}
      <Button
        variant="primary"
        label={t("grading.marking.openGradebook")}
        onPress={onOpenGradebook}
      />
    </EmptyState>
  );
}

/** With one pane, an open attempt takes the header, and Back returns to the queue. */
function describeHeader(queue, learner, hasTwoPanes) {
  const { selectedAttempt, query, showsAllLearners, waitingCount } = queue;
  if (selectedAttempt && !hasTwoPanes) {
    return {
      title: selectedAttempt.title,
      subtitle: `${selectedAttempt.learnerName} · ${formatAttemptNumber(selectedAttempt)}`,
      onBack: () => queue.selectAttempt(null),
    };
  }
  const scope = showsAllLearners ? t("grading.marking.allLearners") : learner.name;
  const waiting = t("grading.marking.waiting", { count: waitingCount });
  return {
    title: t("grading.marking.title"),
    subtitle: query.data ? `${scope} · ${waiting}` : scope,
  };
}

function Marking({ learner }) {
  const router = useRouter();
  const { width, isShort, isNarrow } = useScreenSize();
  const hasTwoPanes = width >= MIN_TWO_PANE_WIDTH && !isShort;
  const queue = useMarkingQueue(learner.id, { selectsFirst: hasTwoPanes });
  const { selectedAttempt, nextAttempt } = queue;

  function openGradebook() {
    const learnerId = selectedAttempt?.learnerId ?? learner.id;
    router.push({ pathname: "/gradebook", params: { learnerId } });
  }

  function renderQueue() {
    if (queue.attempts.length === 0) {
      return <EmptyQueue queue={queue} onOpenGradebook={openGradebook} />;
    }
    return (
      <View style={styles.panes}>
        {(hasTwoPanes || !selectedAttempt) && (
          <MarkingQueue queue={queue} selectedId={selectedAttempt?.id} isPane={hasTwoPanes} />
        )}
        {selectedAttempt && (
          <Column fills>
            <QueuedAttempt
              attemptId={selectedAttempt.id}
              hasNext={Boolean(nextAttempt)}
              onChange={queue.query.reload}
              onContinue={nextAttempt ? () => queue.selectAttempt(nextAttempt.id) : openGradebook}
            />
          </Column>
        )}
      </View>
    );
  }

  const header = (
    <ScreenHeader
      icon="create"
      accent="worksheets"
      {...describeHeader(queue, learner, hasTwoPanes)}
    >
      <Button
        icon="stats-chart-outline"
        label={t("grading.gradebook.title")}
        isIconOnly={isNarrow}
        onPress={openGradebook}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <QueryResult query={queue.query}>{renderQueue}</QueryResult>
    </Screen>
  );
}

export default function MarkingScreen() {
  const query = useRouteLearner();
  return <RecordScreen query={query}>{(learner) => <Marking learner={learner} />}</RecordScreen>;
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
});
