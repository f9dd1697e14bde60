import { useLocalSearchParams } from "expo-router";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { RecordScreen } from "@/components/ui/RecordScreen";
import { Screen, ScrollBody } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { listStepAnswers } from "@/domain/lessons/lesson";
import { useLearner, useServices } from "@/hooks/useApp";
import { useQuery } from "@/hooks/useQuery";
import { t } from "@/i18n";

function formatAnswers(step) {
  const answers = listStepAnswers(step);
  if (answers.length === 0) return t("lessons.preview.openQuestion");
  return t("lessons.preview.answer", { answers: answers.join(" · ") });
}

function StepPreview({ step, number }) {
  const isQuestion = step.kind === "spell";
  return (
    <Card>
      <Row>
        <Badge
          accent={isQuestion ? "board" : "lessons"}
          label={t(`lessons.preview.${step.kind}`, { number })}
        />
      </Row>
      <AppText>{step.text}</AppText>
      {isQuestion && <AppText variant="strong">{formatAnswers(step)}</AppText>}
    </Card>
  );
}

function renderLesson({ title, steps }) {
  const subtitle = t("lessons.preview.subtitle");
  return (
    <Screen
      header={<ScreenHeader icon="book" accent="lessons" title={title} subtitle={subtitle} />}
    >
      <ScrollBody tabIndex={0}>
        {steps.map((step, index) => (
          <StepPreview key={step.id} step={step} number={index + 1} />
        ))}
      </ScrollBody>
    </Screen>
  );
}

/** Shows the texts and answers of the daily lesson `lessonId`, and leaves its progress unchanged. */
export default function PreviewLessonScreen() {
  const { lessonId } = useLocalSearchParams();
  const { lessons } = useServices();
  const learner = useLearner();
  const query = useQuery(() => lessons.findLesson(learner.id, lessonId), lessonId);
  return <RecordScreen query={query}>{renderLesson}</RecordScreen>;
}
