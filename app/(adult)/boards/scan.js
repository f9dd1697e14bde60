import { useNavigation, useRouter } from "expo-router";
import { useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { PhotoSourceButtons } from "@/components/photos/PhotoSourceButtons";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column, Row } from "@/components/ui/Flex";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useLearner, useServices } from "@/hooks/useApp";
import { useOpenBoardReview } from "@/hooks/useOpenBoardReview";
import { useColors } from "@/hooks/useTheme";
import { t } from "@/i18n";

export default function ScanBoardScreen() {
  const router = useRouter();
  const navigation = useNavigation();
  const { boards, photos } = useServices();
  const learner = useLearner();
  const colors = useColors();
  const openReview = useOpenBoardReview();
  const [isReading, setIsReading] = useState(false);

  async function scanPhoto(source) {
    const uri = await boards.acquireBoardPhoto(source);
    if (!uri) return;
    setIsReading(true);
    const review = await boards.scanBoardPhoto(uri).finally(() => setIsReading(false));
    // Leaving the screen cancels the scan.
    if (navigation.isFocused()) openReview(review, "replace");
    else await photos.deleteUnreferencedPhotos([review.sourcePhotoPath]);
  }

  const header = (
    <ScreenHeader icon="camera" title={t("boards.scan.title")} subtitle={learner.name} />
  );
  return (
    <Screen header={header}>
      <EmptyState icon="scan" title={t("boards.scan.heading")} text={t("boards.scan.text")}>
        <Column style={styles.actions}>
          <PhotoSourceButtons onSelectSource={scanPhoto} />
          {isReading && (
            <Row role="status" style={styles.status}>
              <ActivityIndicator aria-hidden color={colors.accents.board.line} />
              <AppText>{t("boards.scan.reading")}</AppText>
            </Row>
          )}
          <Button
            variant="plain"
            accent="board"
            label={t("boards.scan.byHand")}
            onPress={() => router.replace("/boards/new")}
          />
        </Column>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexShrink: 1, maxWidth: 340 },
  status: { justifyContent: "center" },
});
