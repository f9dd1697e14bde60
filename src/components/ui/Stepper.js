import { StyleSheet } from "react-native";

import { t } from "@/i18n";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Row } from "./Flex";

/** Changes `value` by `step` between `min` and `max`. */
export function Stepper({ label, value, min, max, step = 1, formatValue = String, onChange }) {
  function changeBy(difference) {
    const nextValue = Number((value + difference).toFixed(2));
    onChange(Math.min(max, Math.max(min, nextValue)));
  }

  return (
    <Row gap="xs">
      <Button
        isIconOnly
        icon="remove"
        label={t("common.decrease", { name: label })}
        isDisabled={value <= min}
        onPress={() => changeBy(-step)}
      />
      <AppText
        variant="strong"
        isCentered
        aria-live="polite"
        style={formatValue === String ? styles.number : styles.formattedValue}
      >
        {formatValue(value)}
      </AppText>
      <Button
        isIconOnly
        icon="add"
        label={t("common.increase", { name: label })}
        isDisabled={value >= max}
        onPress={() => changeBy(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 40 },
  formattedValue: { minWidth: 88 },
});
