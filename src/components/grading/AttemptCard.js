import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { formatAttemptResult } from "@/i18n/attemptText";

import { AttemptResult } from "./AttemptResult";

/** One attempt in a list. `details` are the parts of its second line; empty ones are left out. */
export function AttemptCard(props) {
  const { attempt, title, details, isResultHidden, isSelected, hasChevron, onPress } = props;
  const detailText = details.filter(Boolean).join(" · ");
  return (
    <Card
      label={[title, detailText, formatAttemptResult(attempt)].join(", ")}
      aria-current={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <Row wraps fills gap="sm">
        <Column gap={null} style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="secondary">{detailText}</AppText>
        </Column>
        {!isResultHidden && <AttemptResult attempt={attempt} />}
      </Row>
      {hasChevron && <Icon name="chevron-forward" size={20} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
