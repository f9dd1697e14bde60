import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";

import { GatedButton } from "@/components/gate/GatedButton";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { IconSquare } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { t } from "@/i18n";
import { formatRelativeDay } from "@/i18n/dates";
import { MIN_TARGET_SIZE, SPACING } from "@/theme/tokens";

const MODE_BADGES = {
  graded: { accent: "worksheets", icon: "ribbon-outline" },
  practice: { accent: "practice", icon: "refresh" },
};

function getStatus({ attemptState, attemptMode, attemptQuestionIndex, attemptQuestionCount }) {
  if (!attemptState) return { label: t("worksheets.list.status.new"), accent: "board" };
  if (attemptState === "in_progress") {
    const values = { number: attemptQuestionIndex + 1, total: attemptQuestionCount };
    const fraction = values.number / values.total;
    return { label: t("worksheets.list.status.inProgress", values), fraction };
  }
  const statusName = attemptMode === "practice" ? "finished" : attemptState;
  return { label: t(`worksheets.list.status.${statusName}`), accent: "success", icon: "checkmark" };
}

function Status({ fraction, ...badgeProps }) {
  if (fraction === undefined) return <Badge {...badgeProps} />;
  const { label } = badgeProps;
  return (
    <>
      <ProgressBar accent="worksheets" fraction={fraction} label={label} style={styles.progress} />
      <AppText variant="secondary">{label}</AppText>
    </>
  );
}

/** Opens the worksheet for the learner. `onManage` is the adult's menu, behind the gate. */
export function WorksheetCard({ worksheet, onManage }) {
  const router = useRouter();
  const { id, title, mode, questionCount, createdAt } = worksheet;
  const modeLabel = t(`worksheets.modes.${mode}`);
  const countLabel = t("worksheets.list.questionCount", { count: questionCount });
  const status = getStatus(worksheet);

  return (
    <View style={styles.fill}>
      <Card
        accent="worksheets"
        label={[title, modeLabel, countLabel, status.label].join(", ")}
        onPress={() => router.push(`/worksheet/${id}`)}
        style={styles.fill}
      >
        <Row style={styles.top}>
          <IconSquare icon="document-text" accent="worksheets" />
          <Row fills>
            <Badge label={modeLabel} {...MODE_BADGES[mode]} />
          </Row>
        </Row>
        <Column gap="xs" style={styles.fill}>
          <AppText variant="heading" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="secondary">{`${countLabel} · ${formatRelativeDay(createdAt)}`}</AppText>
        </Column>
        <Row wraps style={styles.status}>
          <Status {...status} />
        </Row>
      </Card>
      <View style={styles.menu}>
        <GatedButton
          isIconOnly
          variant="plain"
          icon="ellipsis-horizontal"
          label={t("worksheets.list.actionsFor", { title })}
          onPress={onManage}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  top: { paddingRight: MIN_TARGET_SIZE - SPACING.sm },
  status: { minHeight: 26 },
  progress: { flexGrow: 1, minWidth: 80 },
  menu: { position: "absolute", top: 18, right: SPACING.sm },
});
