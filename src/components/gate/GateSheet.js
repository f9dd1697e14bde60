import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { IconSquare } from "@/components/ui/Icon";
import { Sheet } from "@/components/ui/Sheet";
import { createGateChallenge, GATE_SUM_TIMEOUT_MS } from "@/domain/gateChallenge";
import { useLatestCallback } from "@/hooks/useLatestCallback";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useColors, useStyles } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { RADII, SPACING } from "@/theme/tokens";

import { NumberPad } from "./NumberPad";

const MAX_DIGIT_COUNT = 2;

/**
 * The sum of the parent gate. A wrong answer gives a new sum. `closesWhenIdle` cancels it after a
 * timeout without input, because a learner's resting hand can open it and scanning cannot close it.
 */
export function GateSheet({ closesWhenIdle, onSolve, onCancel }) {
  const styles = useStyles(createStyles);
  const colors = useColors();
  const { isShort } = useScreenSize();
  const [challenge, setChallenge] = useState(() => createGateChallenge());
  const [answer, setAnswer] = useState("");
  const [wasWrong, setWasWrong] = useState(false);
  const cancelLatest = useLatestCallback(onCancel);

  useEffect(() => {
    if (!closesWhenIdle) return undefined;
    const timer = setTimeout(cancelLatest, GATE_SUM_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [closesWhenIdle, cancelLatest, answer, challenge]);

  function submitAnswer() {
    if (Number(answer) === challenge.total) return onSolve();
    setChallenge(createGateChallenge(challenge));
    setAnswer("");
    setWasWrong(true);
  }

  const cancelButton = <Button variant="plain" label={t("common.cancel")} onPress={onCancel} />;
  return (
    <Sheet
      isTitleHidden
      isForAdults
      title={t("gate.title")}
      onClose={onCancel}
      maxWidth={isShort ? 660 : 420}
    >
      <View style={[styles.content, isShort && styles.shortContent]}>
        <Column fills={isShort} style={styles.question}>
          <IconSquare icon="lock-closed" accent="settings" size={52} />
          <AppText variant="title" role="heading">
            {t("gate.title")}
          </AppText>
          <Row wraps style={styles.sum}>
            <AppText variant="display" testID="gate-sum">
              {`${challenge.left} + ${challenge.right} =`}
            </AppText>
            <View style={styles.answerBox}>
              <AppText variant="display" isCentered aria-live="polite">
                {answer}
              </AppText>
            </View>
          </Row>
          {wasWrong && (
            <AppText variant="secondary" role="alert" color={colors.accents.danger.line}>
              {t("gate.wrongAnswer")}
            </AppText>
          )}
          {isShort && cancelButton}
        </Column>
        <NumberPad
          onDigit={(digit) => setAnswer((current) => (current + digit).slice(0, MAX_DIGIT_COUNT))}
          onDelete={() => setAnswer((current) => current.slice(0, -1))}
          onSubmit={submitAnswer}
          style={isShort && styles.sidePad}
        />
        {!isShort && cancelButton}
      </View>
    </Sheet>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    content: { gap: SPACING.lg, padding: SPACING.xs },
    shortContent: { flexDirection: "row", alignItems: "center" },
    question: { alignItems: "center" },
    sum: { justifyContent: "center" },
    answerBox: {
      justifyContent: "center",
      minWidth: 96,
      minHeight: 58,
      borderWidth: 2,
      borderRadius: RADII.input,
      borderColor: colors.accents.board.line,
    },
    sidePad: { flex: 1 },
  });
