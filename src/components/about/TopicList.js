import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { useColors, useStyles } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { SPACING } from "@/theme/tokens";

/** Rows of a `SectionCard`, each with the `title` and `text` under `<textKey>.<topic>`. */
export function TopicList({ textKey, iconsByTopic }) {
  const styles = useStyles(createStyles);
  const iconColor = useColors().accents.board.text;
  return Object.entries(iconsByTopic).map(([topic, icon]) => (
    <Row key={topic} accessible style={styles.row}>
      <Icon name={icon} color={iconColor} />
      <Column fills gap={null}>
        <AppText variant="strong">{t(`${textKey}.${topic}.title`)}</AppText>
        <AppText variant="secondary">{t(`${textKey}.${topic}.text`)}</AppText>
      </Column>
    </Row>
  ));
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      alignItems: "flex-start",
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.hairline,
    },
  });
