import { StyleSheet, View } from "react-native";

import { GatedButton } from "@/components/gate/GatedButton";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { IconSquare } from "@/components/ui/Icon";
import { t } from "@/i18n";
import { MIN_TARGET_SIZE, SPACING } from "@/theme/tokens";

function getAdultButtonProps({ title, editHref, previewHref }) {
  if (editHref) {
    return { icon: "create-outline", label: t("lessons.editItem", { title }), href: editHref };
  }
  if (previewHref) {
    return { icon: "eye-outline", label: t("lessons.preview.open", { title }), href: previewHref };
  }
  return null;
}

/**
 * A lesson or round in a `CardGrid`. `editHref` or `previewHref` adds a gated button; `children`
 * show the status, which `statusText` gives to screen readers.
 */
export function ExerciseCard(props) {
  const { icon, accent, title, description, badge, statusText, onPress } = props;
  const adultButton = getAdultButtonProps(props);
  const label = [title, statusText].filter(Boolean).join(". ");
  return (
    <View style={styles.fill}>
      <Card
        accent={accent}
        label={label}
        accessibilityHint={description}
        onPress={onPress}
        style={styles.fill}
      >
        <Row style={[styles.top, adultButton && styles.topBesideButton]}>
          <IconSquare icon={icon} accent={accent} />
          {badge}
        </Row>
        <Column gap="xs" style={styles.fill}>
          <AppText variant="heading" style={styles.text}>
            {title}
          </AppText>
          <AppText variant="secondary" numberOfLines={3} style={styles.text}>
            {description}
          </AppText>
        </Column>
        <Row wraps>{props.children}</Row>
      </Card>
      {adultButton && (
        <View style={styles.adultButton}>
          <GatedButton isIconOnly {...adultButton} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  top: { justifyContent: "space-between" },
  topBesideButton: { paddingRight: MIN_TARGET_SIZE + SPACING.md },
  text: { textAlign: "left" },
  adultButton: { position: "absolute", top: 19, right: 19 },
});
