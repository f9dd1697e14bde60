import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { KeyButton } from "@/components/spelling/KeyButton";
import { KeyText } from "@/components/spelling/KeyText";
import { PromptRow } from "@/components/spelling/PromptRow";
import { SpellingBoard } from "@/components/spelling/SpellingBoard";
import { Icon } from "@/components/ui/Icon";
import { useServices, useToast } from "@/hooks/useApp";
import { useBoardGeometry } from "@/hooks/useBoardGeometry";
import { useReadAloud } from "@/hooks/useReadAloud";
import { useColors } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/theme/tokens";

const FEEDBACK = {
  correct: { icon: "checkmark-circle", accent: "success", tone: "correct" },
  incorrect: { icon: "refresh-circle", accent: "danger", tone: "wrong" },
  saved: { icon: "checkmark-circle", accent: "board" },
};

function Feedback({ outcome, isCompact }) {
  const { icon, accent } = FEEDBACK[outcome];
  const { tint, text: color } = useColors().accents[accent];
  return (
    <View style={[styles.feedback, !isCompact && styles.wideFeedback, { backgroundColor: tint }]}>
      <Icon name={icon} size={isCompact ? 20 : 28} color={color} />
      <KeyText fontSize={isCompact ? 14 : 22} color={color}>
        {t(`grading.runner.feedback.${outcome}`)}
      </KeyText>
    </View>
  );
}

function ReadAloudKey({ text, isIconOnly }) {
  const { isSpeaking, toggleReading } = useReadAloud(text);
  return (
    <KeyButton
      id="read-aloud"
      icon={isSpeaking ? "stop" : "volume-high-outline"}
      label={t("board.readAloud")}
      accessibilityLabel={t(isSpeaking ? "board.stopReading" : "board.readAloud")}
      isIconOnly={isIconOnly}
      onSelect={toggleReading}
    />
  );
}

/** One question on the board. Only a practice answer is checked, and only when the learner asks. */
export function QuestionPage({ run, throttle, onNext }) {
  const { speech } = useServices();
  const { showToast } = useToast();
  const { isCompact } = useBoardGeometry();
  const { attempt, answers, questionIndex, composer, outcome } = run;
  const { prompt } = answers[questionIndex];
  const feedback = FEEDBACK[outcome];

  function checkAnswer() {
    const nextOutcome = run.checkAnswer();
    const feedbackText = t(`grading.runner.feedback.${nextOutcome}`);
    if (nextOutcome === "blank") showToast(feedbackText, { tone: "info" });
    else AccessibilityInfo.announceForAccessibility(feedbackText);
    if (nextOutcome === "correct") speech.speakMessage(composer.getState().text);
  }

  function describePrimaryKey() {
    if (attempt.mode === "graded") {
      return { label: t("board.keys.done"), icon: "checkmark", onSelect: onNext };
    }
    if (outcome === "correct" || outcome === "saved") {
      return { label: t("grading.runner.next"), icon: "arrow-forward", onSelect: onNext };
    }
    return { label: t("grading.runner.check"), icon: "checkmark", onSelect: throttle(checkAnswer) };
  }

  const topRow = (
    <PromptRow text={prompt}>
      {feedback && <Feedback outcome={outcome} isCompact={isCompact} />}
      {!(feedback && isCompact) && (
        <ReadAloudKey text={prompt} isIconOnly={isCompact || Boolean(feedback)} />
      )}
    </PromptRow>
  );
  return (
    <SpellingBoard
      composer={composer}
      topRow={topRow}
      primaryKey={{ id: "done", tone: "solid", accent: "worksheets", ...describePrimaryKey() }}
      getSegments={feedback && ((text) => [{ text, tone: feedback.tone }])}
    />
  );
}

const styles = StyleSheet.create({
  feedback: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button,
  },
  wideFeedback: { flexDirection: "row", gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
