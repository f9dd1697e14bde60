import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Logo } from "@/components/ui/Logo";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useColors } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { SPACING } from "@/theme/tokens";

export function PickerHeader({ hasLearners }) {
  const colors = useColors();
  const { isPhone, isShort } = useScreenSize();
  return (
    <Column gap={isShort ? "sm" : "xl"} style={!isPhone && styles.spacious}>
      <Row>
        <Logo size={isPhone ? 40 : 48} />
        <AppText variant="title">{t("common.appName")}</AppText>
      </Row>
      {hasLearners && (
        <Column gap="xs">
          <AppText variant={isPhone ? "title" : "display"} role="heading">
            {t("learners.picker.title")}
          </AppText>
          <AppText color={colors.secondaryText}>{t("learners.picker.subtitle")}</AppText>
        </Column>
      )}
    </Column>
  );
}

export function PrivacyNote() {
  const colors = useColors();
  return (
    <Row gap="sm" style={styles.note}>
      <Icon name="shield-checkmark-outline" size={20} color={colors.secondaryText} />
      <AppText variant="secondary" style={styles.noteText}>
        {t("learners.picker.privacy")}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  spacious: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  note: { paddingVertical: SPACING.sm },
  noteText: { flex: 1 },
});
