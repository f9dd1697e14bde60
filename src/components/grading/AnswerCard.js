import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { isMatchingAnswer } from "@/domain/grading/answerMatch";
import { isBlankAnswer } from "@/domain/grading/scoring";
import { formatMessage } from "@/domain/message";
import { useSettings } from "@/hooks/useApp";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useColors } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { FONTS, SPACING } from "@/theme/tokens";

import { MarkButtons } from "./MarkButtons";

const MAX_TITLE_SIZE_LENGTH = 60;
// Larger text would break a word across lines on a phone, which hides how it was spelled.
const MAX_ANSWER_FONT_SCALE = 1.4;

function AnswerText({ answer }) {
  const settings = useSettings();
  const colors = useColors();
  const { text, expected, mark } = answer;
  return (
    <Column gap="xs" style={styles.answer}>
      {isBlankAnswer(answer) ? (
        <AppText color={colors.secondaryText}>{t("grading.marking.blank")}</AppText>
      ) : (
        <AppText
          variant={text.length > MAX_TITLE_SIZE_LENGTH ? "heading" : "title"}
          maxFontSizeMultiplier={MAX_ANSWER_FONT_SCALE}
        >
          {formatMessage(text, settings)}
        </AppText>
      )}
      <Row wraps gap="sm">
        <AppText variant="secondary" style={styles.shrinking}>
          {expected
            ? t("grading.marking.expected", { expected })
            : t("grading.marking.openQuestion")}
        </AppText>
        {mark === null && isMatchingAnswer(answer) && (
          <Badge accent="success" icon="checkmark" label={t("grading.marking.matches")} />
        )}
      </Row>
    </Column>
  );
}

/** One question with its answer. With `canMark` it has the marks and the comment button. */
export function AnswerCard({ answer, number, canMark, onMark, onEditComment }) {
  const { isNarrow } = useScreenSize();
  const colors = useColors();
  const marks = canMark && (
    <MarkButtons number={number} value={answer.mark} isCompact={isNarrow} onChange={onMark} />
  );
  const commentButton = canMark && (
    <Button
      isIconOnly
      icon={answer.comment ? "chatbox-ellipses" : "chatbox-outline"}
      label={t("grading.marking.commentOn", { number })}
      onPress={onEditComment}
    />
  );
  return (
    <Card style={styles.card}>
      <Row gap="sm" style={styles.question}>
        <AppText
          variant="secondary"
          color={colors.text}
          style={styles.number}
        >{`${number}.`}</AppText>
        <AppText variant="secondary" style={styles.shrinking}>
          {answer.prompt}
        </AppText>
      </Row>
      <Row wraps={!isNarrow} gap="sm">
        <AnswerText answer={answer} />
        <Row gap="sm" style={styles.controls}>
          {!isNarrow && marks}
          {commentButton}
        </Row>
      </Row>
      {isNarrow && marks}
      {answer.comment && (
        <Row gap="sm">
          <Icon name="chatbox-ellipses-outline" size={18} />
          <AppText style={styles.shrinking}>{answer.comment}</AppText>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  question: { alignItems: "flex-start" },
  number: { fontFamily: FONTS.bold },
  answer: { flexGrow: 1, flexShrink: 1, flexBasis: 240, minWidth: 0 },
  controls: { maxWidth: "100%" },
  shrinking: { flexShrink: 1 },
});
