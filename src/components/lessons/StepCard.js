import { memo, useState } from "react";
import { StyleSheet } from "react-native";

import { getProblemText } from "@/components/exercise/problemText";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Column, Row } from "@/components/ui/Flex";
import { TextField } from "@/components/ui/TextField";
import { findStepProblems } from "@/domain/lessons/customLesson";
import { listMarkedPhrases, splitMarkedText } from "@/domain/lessons/markedText";
import { useColors } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { RADII, SPACING } from "@/theme/tokens";

import { MarkedText } from "./MarkedText";

function StepPreview({ text }) {
  const colors = useColors();
  const phrases = listMarkedPhrases(text);
  return (
    <Column gap="xs" style={[styles.preview, { backgroundColor: colors.page }]}>
      <AppText variant="secondary">{t("lessons.editor.preview")}</AppText>
      <MarkedText segments={splitMarkedText(text)} style={styles.previewText} />
      {phrases.length > 0 && (
        <AppText variant="secondary">
          {t("lessons.editor.thenSpell", { phrases: phrases.join(", ") })}
        </AppText>
      )}
    </Column>
  );
}

function StepFields({ step, number, showsMissing, onChange }) {
  const problems = findStepProblems(step);

  function getFieldProps(name, labelKey = name) {
    const value = step[name] ?? "";
    const label = t(`lessons.editor.fields.${labelKey}`);
    return {
      label,
      "aria-label": t("lessons.editor.fieldOfStep", { label, number }),
      value,
      error: showsMissing || value !== "" ? getProblemText(problems[name]) : undefined,
      hint: t(`lessons.editor.hints.${labelKey}`, { defaultValue: "" }) || undefined,
      onChangeText: (text) => onChange({ [name]: text }),
    };
  }

  if (step.kind === "read") {
    return (
      <>
        <TextField {...getFieldProps("text")} rowCount={3} />
        {step.text.trim() !== "" && <StepPreview text={step.text} />}
      </>
    );
  }
  const answerProps = { autoCapitalize: "none", autoCorrect: false };
  return (
    <>
      <TextField {...getFieldProps("text", "question")} rowCount={2} />
      <TextField {...getFieldProps("answer")} {...answerProps} />
      {Boolean(step.answer || step.otherAnswers) && (
        <TextField {...getFieldProps("otherAnswers")} {...answerProps} rowCount={2} />
      )}
    </>
  );
}

/** One step in the lesson editor. `showsMissing` also reports its empty required fields. */
export const StepCard = memo(function StepCard({ step, index, isLast, showsMissing, actions }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const number = index + 1;
  const hasText = [step.text, step.answer, step.otherAnswers].some((text) => text?.trim());
  const removeStep = () => actions.removeStep(step.key);

  const renderButton = (name, icon, buttonProps) => (
    <Button
      isIconOnly
      icon={icon}
      label={t(`lessons.editor.${name}`, { number })}
      {...buttonProps}
    />
  );

  return (
    <Card>
      <Row wraps gap="xs">
        <Row style={styles.title}>
          <Badge
            accent={step.kind === "read" ? "lessons" : "board"}
            label={t(`lessons.editor.kinds.${step.kind}`, { number })}
          />
        </Row>
        <Row gap="xs">
          {renderButton("moveUp", "arrow-up", {
            isDisabled: index === 0,
            onPress: () => actions.moveStep(index, -1),
          })}
          {renderButton("moveDown", "arrow-down", {
            isDisabled: isLast,
            onPress: () => actions.moveStep(index, 1),
          })}
          {renderButton("removeStep", "trash-outline", {
            onPress: hasText ? () => setIsConfirming(true) : removeStep,
          })}
        </Row>
      </Row>
      <StepFields
        step={step}
        number={number}
        showsMissing={showsMissing}
        onChange={(changes) => actions.updateStep(step.key, changes)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t("lessons.editor.removeStepTitle", { number })}
          text={t("lessons.editor.removeStepText")}
          confirmLabel={t("common.delete")}
          onConfirm={removeStep}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  title: { flexGrow: 1 },
  preview: { padding: SPACING.md, borderRadius: RADII.input },
  previewText: { fontSize: 22, lineHeight: 31 },
});
