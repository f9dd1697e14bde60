import { StyleSheet, View } from "react-native";

import { GatedButton } from "@/components/gate/GatedButton";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { IconSquare } from "@/components/ui/Icon";
import { t } from "@/i18n";
import { MIN_TARGET_SIZE, SPACING } from "@/theme/tokens";

/**
 * A lesson or round in a `CardGrid`. `editHref` adds a gated Edit button; `children` show the
 * status, which `statusText` gives to screen readers.
 */
export function ExerciseCard(props) {
  const { icon, accent, title, description, badge, statusText, editHref, onPress } = props;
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
        <Row style={[styles.top, editHref && styles.topBesideButton]}>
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
      {editHref && (
        <View style={styles.editButton}>
          <GatedButton
            isIconOnly
            icon="create-outline"
            label={t("lessons.editItem", { title })}
            href={editHref}
          />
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
  editButton: { position: "absolute", top: 19, right: 19 },
});
