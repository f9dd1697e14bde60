import { useRouter } from "expo-router";
import { StyleSheet } from "react-native";

import { GatedTouchable } from "@/components/gate/GatedButton";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useColors, useStyles } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { RADII, SPACING } from "@/theme/tokens";

import { Avatar } from "./Avatar";

// At the title size, a longer name breaks inside a word or stretches its row of tiles.
const MAX_TITLE_SIZE_LENGTH = 20;

export function LearnerTile({ learner, onPress }) {
  const styles = useStyles(createStyles);
  const { isPhone } = useScreenSize();
  const hasSmallName = isPhone || learner.name.length > MAX_TITLE_SIZE_LENGTH;
  return (
    <Card
      label={learner.name}
      testID={`learner-${learner.name}`}
      onPress={onPress}
      style={[styles.tile, !isPhone && styles.largeTile]}
    >
      <Avatar learner={learner} size={isPhone ? 80 : 112} />
      <AppText variant={hasSmallName ? "heading" : "title"} isCentered style={styles.name}>
        {learner.name}
      </AppText>
    </Card>
  );
}

export function AddLearnerTile() {
  const styles = useStyles(createStyles);
  const router = useRouter();
  const { text } = useColors().accents.settings;
  const { isPhone } = useScreenSize();
  return (
    <GatedTouchable
      label={t("learners.add")}
      onPress={() => router.push("/add-learner")}
      style={[styles.tile, styles.addTile, !isPhone && styles.largeTile]}
    >
      <Icon name="add" size={44} color={text} />
      <AppText variant="heading" color={text} isCentered>
        {t("learners.add")}
      </AppText>
      <Badge icon="lock-closed" accent="settings" label={t("gate.adults")} />
    </GatedTouchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tile: { flexGrow: 1, alignItems: "center", justifyContent: "center", minHeight: 156 },
    largeTile: { minHeight: 224 },
    name: { maxWidth: "100%" },
    addTile: {
      gap: SPACING.sm,
      padding: SPACING.md,
      borderWidth: 2,
      borderStyle: "dashed",
      borderRadius: RADII.card,
      borderColor: colors.controlBorder,
    },
  });
