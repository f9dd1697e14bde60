import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { EditorScreen } from "@/components/exercise/EditorScreen";
import { getProblemText } from "@/components/exercise/problemText";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TextField } from "@/components/ui/TextField";
import { areStepsEqual, findDraftProblem, findTitleProblem } from "@/domain/lessons/customLesson";
import { useLearner, useServices, useToast } from "@/hooks/useApp";
import { useDraftSteps } from "@/hooks/useDraftSteps";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";
import { SPACING } from "@/theme/tokens";

import { listTierOptions } from "./LessonListHeader";
import { StepCard } from "./StepCard";

function LessonFields({ fields, showsMissing, onChange }) {
  const { title, tier } = fields;
  return (
    <Card>
      <Row wraps style={styles.fields}>
        <TextField
          label={t("lessons.editor.fields.title")}
          value={title}
          error={showsMissing || title ? getProblemText(findTitleProblem(title)) : undefined}
          onChangeText={(text) => onChange({ tier, title: text })}
          style={styles.titleField}
        />
        <Column style={styles.tierField}>
          <AppText variant="secondary">{t("lessons.tier")}</AppText>
          <SegmentedControl
            label={t("lessons.tier")}
            options={listTierOptions()}
            value={tier}
            onChange={(value) => onChange({ title, tier: value })}
          />
        </Column>
      </Row>
    </Card>
  );
}

function AddStepButtons({ onAdd }) {
  return (
    <Row wraps>
      {["read", "spell"].map((kind) => (
        <Button
          key={kind}
          icon="add"
          label={t(`lessons.editor.add.${kind}`)}
          onPress={() => onAdd(kind)}
          style={styles.addButton}
        />
      ))}
    </Row>
  );
}

/** @param {{ lesson: object }} props From `customLessons.findDraft`; a new lesson has no `id`. */
export function LessonEditor({ lesson }) {
  const { customLessons } = useServices();
  const { showToast } = useToast();
  const learner = useLearner();
  const { pagePadding } = useScreenSize();
  const [fields, setFields] = useState({ title: lesson.title, tier: lesson.tier });
  const [steps, stepActions] = useDraftSteps(lesson.steps);
  const [showsMissing, setShowsMissing] = useState(false);
  const draft = { ...fields, steps };
  const hasChangedSteps = !areStepsEqual(steps, lesson.steps);

  function validateDraft() {
    const problem = findDraftProblem(draft);
    setShowsMissing(true);
    if (problem) showToast(getProblemText(problem), { tone: "error" });
    return !problem;
  }

  const createLessons = (learnerIds) => customLessons.createLessons(learnerIds, draft);
  const saveLesson = () =>
    lesson.id
      ? customLessons.updateLesson(learner.id, lesson.id, draft)
      : createLessons([learner.id]);
  const restartWarning = {
    title: t("lessons.editor.restartTitle"),
    text: t("lessons.editor.restartText", { name: learner.name }),
    confirmLabel: t("lessons.editor.restartConfirm"),
  };

  return (
    <EditorScreen
      feature="lessons"
      icon="book"
      storedName={lesson.id && lesson.title}
      hasChanges={hasChangedSteps || fields.title !== lesson.title || fields.tier !== lesson.tier}
      validate={validateDraft}
      saveWarning={lesson.isStarted && hasChangedSteps ? restartWarning : undefined}
      onSave={saveLesson}
      onCopy={createLessons}
      onDelete={() => customLessons.deleteLesson(learner.id, lesson.id)}
    >
      <FlatList
        data={steps}
        renderItem={({ item, index }) => (
          <StepCard
            step={item}
            index={index}
            isLast={index === steps.length - 1}
            showsMissing={showsMissing}
            actions={stepActions}
          />
        )}
        ListHeaderComponent={
          <LessonFields fields={fields} showsMissing={showsMissing} onChange={setFields} />
        }
        ListFooterComponent={<AddStepButtons onAdd={stepActions.addStep} />}
        keyboardShouldPersistTaps="handled"
        removeClippedSubviews={false}
        windowSize={7}
        contentContainerStyle={[styles.content, { padding: pagePadding }]}
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: "center", width: "100%", maxWidth: 820, gap: SPACING.lg },
  fields: { alignItems: "flex-start" },
  titleField: { flexGrow: 4, flexShrink: 1, flexBasis: 300 },
  tierField: { flexGrow: 1, gap: 6 },
  addButton: { flexGrow: 1 },
});
