import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { Touchable } from "@/components/ui/Touchable";
import { useStyles } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { RADII } from "@/theme/tokens";

const DIGIT_ROWS = ["123", "456", "789"];

export function NumberPad({ onDigit, onDelete, onSubmit, style }) {
  const styles = useStyles(createStyles);

  const renderDigit = (digit) => (
    <Touchable
      key={digit}
      label={digit}
      testID={`gate-digit-${digit}`}
      onPress={() => onDigit(digit)}
      style={[styles.key, styles.digit]}
    >
      <AppText variant="title">{digit}</AppText>
    </Touchable>
  );

  return (
    <Column gap="sm" style={style}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap="sm">
          {[...digits].map(renderDigit)}
        </Row>
      ))}
      <Row gap="sm">
        <Button
          isIconOnly
          icon="backspace-outline"
          label={t("gate.deleteDigit")}
          onPress={onDelete}
          style={styles.key}
        />
        {renderDigit("0")}
        <Button
          isIconOnly
          variant="primary"
          icon="checkmark"
          label={t("gate.submit")}
          testID="gate-submit"
          onPress={onSubmit}
          style={styles.key}
        />
      </Row>
    </Column>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    key: { flex: 1, alignSelf: "stretch", minHeight: 60 },
    digit: {
      alignItems: "center",
      justifyContent: "center",
      borderWidth: 1,
      borderRadius: RADII.button,
      borderColor: colors.buttonBorder,
    },
  });
