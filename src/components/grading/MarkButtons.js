import { StyleSheet } from "react-native";

import { ButtonFace } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { Touchable } from "@/components/ui/Touchable";
import { MARKS } from "@/domain/grading/scoring";
import { t } from "@/i18n";

const APPEARANCES = {
  correct: { icon: "checkmark", accent: "success" },
  partial: { icon: "remove", accent: "warning" },
  incorrect: { icon: "close", accent: "danger" },
};

/** The three marks of question `number`. Pressing the chosen one again changes nothing. */
export function MarkButtons({ number, value, isCompact, onChange }) {
  return (
    <Row
      wraps
      gap="sm"
      role="radiogroup"
      aria-label={t("grading.marking.markGroup", { number })}
      style={isCompact ? styles.compactGroup : styles.group}
    >
      {MARKS.map((mark) => {
        const { icon, accent } = APPEARANCES[mark];
        const label = t(`grading.marks.${mark}`);
        return (
          <Touchable
            key={mark}
            role="radio"
            label={t("grading.marking.markLabel", { mark: label, number })}
            aria-checked={mark === value}
            onPress={() => onChange(mark)}
            style={styles.button}
          >
            <ButtonFace
              label={label}
              icon={isCompact ? undefined : icon}
              {...(mark === value && { variant: "primary", accent })}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1 },
  compactGroup: { width: "100%" },
  button: { flexGrow: 1 },
});
