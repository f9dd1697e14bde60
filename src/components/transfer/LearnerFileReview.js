import { StyleSheet } from "react-native";

import { Avatar } from "@/components/learners/Avatar";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Card, SectionCard } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { IconSquare } from "@/components/ui/Icon";
import { t } from "@/i18n";
import { formatFullDate } from "@/i18n/dates";
import { formatCount } from "@/i18n/numbers";

function listContents({ records, photosByPath }) {
  const createCount = (id, icon, accent, count) => ({ id, icon, accent, count });
  return [
    createCount("boards", "grid", "board", records.boards.length),
    createCount("photos", "image", "board", photosByPath.size),
    createCount("lessons", "book", "lessons", records.lessons.length),
    createCount("entries", "bookmark", "scrapbook", records.scrap_entries.length),
    createCount("promptSets", "list", "practice", records.prompt_sets.length),
    createCount("practiceRounds", "barbell", "practice", records.practice_rounds.length),
    createCount("worksheets", "document-text", "worksheets", records.worksheets.length),
    createCount("attempts", "ribbon", "worksheets", records.attempts.length),
  ];
}

function ContentCount({ id, icon, accent, count }) {
  const label = t(`transfer.import.counts.${id}`, { count });
  return (
    <Row accessible style={styles.count}>
      <IconSquare icon={icon} accent={accent} size={32} />
      <AppText style={styles.label}>
        <AppText variant="strong">{`${formatCount(count)} `}</AppText>
        {label}
      </AppText>
    </Row>
  );
}

/** Shows who and what a validated learner file holds. */
export function LearnerFileReview({ learnerFile }) {
  const { records, availableName, exportedAt, fileName } = learnerFile;
  const [learner] = records.learners;
  const tier = t("common.tier", { tier: learner.tier });
  const date = formatFullDate(exportedAt);
  return (
    <>
      <Card>
        <Row gap="lg">
          <Avatar learner={{ ...learner, avatarUri: null }} size={64} />
          <Column fills gap={null}>
            <AppText variant="title" role="heading">
              {learner.name}
            </AppText>
            <AppText variant="secondary">{t("transfer.import.exported", { tier, date })}</AppText>
          </Column>
        </Row>
        {availableName !== learner.name && (
          <Banner
            icon="people-outline"
            text={t("transfer.import.nameTaken", { name: availableName })}
          />
        )}
      </Card>
      <SectionCard title={t("transfer.import.contents")} description={fileName}>
        <Row wraps>
          {listContents(learnerFile).map((content) => (
            <ContentCount key={content.id} {...content} />
          ))}
        </Row>
      </SectionCard>
      <AppText variant="secondary">{t("transfer.import.voiceNote")}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, flexBasis: 260 },
  label: { flex: 1 },
});
