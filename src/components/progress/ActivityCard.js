import { StyleSheet } from "react-native";

import { getSupportLabel } from "@/components/lessons/SupportControl";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { IconSquare } from "@/components/ui/Icon";
import { ROUND_LENGTH } from "@/domain/practice/round";
import { t } from "@/i18n";
import { formatRelativeDay } from "@/i18n/dates";

function describeLesson({ title, support, errors, answeredCount, questionCount }) {
  const details = [
    t("lessons.progress.answered", { answeredCount, questionCount }),
    t("lessons.progress.errors", { count: errors }),
    t("lessons.progress.support", { level: getSupportLabel(support) }),
  ];
  return { icon: "book", accent: "lessons", title, details };
}

function describeRound({ title, correct, helped }) {
  const details = [
    t("lessons.progress.spelled", { correct, total: ROUND_LENGTH }),
    t("lessons.progress.helped", { count: helped }),
  ];
  const roundTitle = title ?? t("lessons.progress.round");
  return { icon: "barbell", accent: "practice", title: roundTitle, details };
}

/** One finished lesson or round, from `progress.listActivities`. */
export function ActivityCard({ activity }) {
  const describeActivity = activity.kind === "lesson" ? describeLesson : describeRound;
  const { icon, accent, title, details } = describeActivity(activity);
  return (
    <Card accessible style={styles.card}>
      <IconSquare icon={icon} accent={accent} size={40} />
      <Column fills gap={null}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary">{formatRelativeDay(activity.finishedAt)}</AppText>
        <AppText variant="secondary">{details.join(" · ")}</AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: "row", alignItems: "center", paddingVertical: 12 },
});
