import { FlatList, StyleSheet } from "react-native";

import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { getAttemptStatus } from "@/domain/grading/scoring";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";
import { formatAttemptDay, formatAttemptNumber } from "@/i18n/attemptText";
import { SPACING } from "@/theme/tokens";

import { AttemptCard } from "./AttemptCard";

/** The attempts to mark. `queue` is from `useMarkingQueue`; `isPane` sets it beside the answers. */
export function MarkingQueue({ queue, selectedId, isPane }) {
  const { pagePadding } = useScreenSize();
  const scopeControl = (
    <SegmentedControl
      label={t("grading.marking.scope")}
      options={[
        { value: false, label: t("grading.marking.oneLearner") },
        { value: true, label: t("grading.marking.allLearners") },
      ]}
      value={queue.showsAllLearners}
      onChange={queue.setShowsAllLearners}
    />
  );
  const renderAttempt = ({ item: attempt }) => (
    <AttemptCard
      attempt={attempt}
      title={queue.showsAllLearners ? attempt.learnerName : attempt.title}
      details={[
        queue.showsAllLearners && attempt.title,
        formatAttemptDay(attempt),
        formatAttemptNumber(attempt),
      ]}
      isResultHidden={getAttemptStatus(attempt) === "submitted"}
      isSelected={attempt.id === selectedId}
      hasChevron={!isPane}
      onPress={() => queue.selectAttempt(attempt.id)}
    />
  );
  return (
    <FlatList
      data={queue.attempts}
      renderItem={renderAttempt}
      windowSize={5}
      ListHeaderComponent={scopeControl}
      style={isPane && styles.pane}
      contentContainerStyle={[
        styles.list,
        { paddingLeft: pagePadding, paddingRight: isPane ? 0 : pagePadding },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pane: { flexGrow: 0, flexShrink: 0, width: 296 },
  list: { gap: SPACING.md, paddingVertical: SPACING.md },
});
