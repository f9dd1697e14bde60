import { useState } from "react";
import { StyleSheet } from "react-native";

import { StoredPhoto } from "@/components/photos/StoredPhoto";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Sheet } from "@/components/ui/Sheet";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";
import { SPACING } from "@/theme/tokens";

/** The photo of a paper board, for comparison with the proposed cells. A tap enlarges it. */
export function SourcePhoto({ path, style }) {
  const { width, height } = useScreenSize();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const title = t("boards.editor.sourcePhoto");
  return (
    <>
      <Card
        label={t("boards.editor.enlargePhoto")}
        onPress={() => setIsEnlarged(true)}
        style={[styles.card, style]}
      >
        <Row style={styles.caption}>
          <AppText variant="secondary">{title}</AppText>
          <Icon name="expand-outline" size={18} />
        </Row>
        <StoredPhoto path={path} resizeMode="contain" style={styles.photo} />
      </Card>
      {isEnlarged && (
        <Sheet title={title} maxWidth={width} onClose={() => setIsEnlarged(false)}>
          <StoredPhoto path={path} resizeMode="contain" style={{ height: height * 0.94 - 110 }} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md },
  caption: { justifyContent: "space-between" },
  photo: { flex: 1, minHeight: 140 },
});
