import { memo, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { TextField } from "@/components/ui/TextField";
import { findAnswerProblem } from "@/domain/answerCheck";
import { t } from "@/i18n";
import { SPACING, TYPOGRAPHY } from "@/theme/tokens";

function PromptField(fieldProps) {
  const [rowCount, setRowCount] = useState(1);

  // The content height includes the field's padding, which is just under one row.
  function fitContent({ nativeEvent }) {
    const { height } = nativeEvent.contentSize;
    setRowCount(Math.max(1, Math.ceil(height / TYPOGRAPHY.body.lineHeight) - 1));
  }

  return (
    <TextField multiline rowCount={rowCount} onContentSizeChange={fitContent} {...fieldProps} />
  );
}

/** One question of the review. It is memoized, so that a keystroke renders only its own card. */
export const QuestionCard = memo(function QuestionCard(props) {
  const { question, index, isPractice, promptError, expectedError, needsFocus } = props;
  const { onChange, onOpenMenu, onFocused } = props;
  const number = index + 1;
  const label = t("worksheets.review.question", { number });
  const character = isPractice && findAnswerProblem(question.expected)?.character;
  const promptRef = useRef(null);

  useEffect(() => {
    if (!needsFocus) return;
    promptRef.current.focus();
    onFocused();
  }, [needsFocus, onFocused]);

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Badge accent="worksheets" label={label} />
        <Button
          isIconOnly
          variant="plain"
          icon="ellipsis-horizontal"
          label={t("worksheets.review.actionsFor", { number })}
          onPress={() => onOpenMenu(index)}
        />
      </Row>
      <PromptField
        isLabelHidden
        label={label}
        placeholder={t("worksheets.review.promptPlaceholder")}
        value={question.prompt}
        error={promptError}
        ref={promptRef}
        onChangeText={(prompt) => onChange(index, { prompt })}
      />
      <TextField
        isLabelHidden
        icon="checkmark-circle-outline"
        label={t("worksheets.review.answerLabel", { number })}
        placeholder={t("worksheets.review.answerPlaceholder")}
        value={question.expected}
        error={expectedError}
        hint={character ? t("worksheets.review.untypeable", { character }) : undefined}
        autoCapitalize="none"
        onChangeText={(expected) => onChange(index, { expected })}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.sm },
  header: { justifyContent: "space-between", marginRight: -SPACING.sm, marginBottom: -SPACING.xs },
});
