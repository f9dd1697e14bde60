import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";

import { GatedButton } from "@/components/gate/GatedButton";
import { Avatar } from "@/components/learners/Avatar";
import { AppText } from "@/components/ui/AppText";
import { Bar } from "@/components/ui/Bar";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useLearner } from "@/hooks/useApp";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";
import { MIN_TARGET_SIZE } from "@/theme/tokens";

/** The learner's name, which returns to the picker, then `children`, then the gated gear. */
export function HomeHeader({ children }) {
  const router = useRouter();
  const learner = useLearner();
  const { width } = useScreenSize();
  return (
    <Bar edge="top">
      <View style={styles.side}>
        <Touchable
          label={t("learners.switch", { name: learner.name })}
          onPress={() => router.dismissTo("/")}
          style={styles.learner}
        >
          <Avatar learner={learner} />
          <AppText variant="heading" numberOfLines={1} style={styles.name}>
            {learner.name}
          </AppText>
          <Icon name="chevron-down" size={18} />
        </Touchable>
      </View>
      {children}
      <View style={width >= 1000 && [styles.side, styles.trailingSide]}>
        <GatedButton
          isIconOnly
          icon="settings-outline"
          label={t("settings.title")}
          href="/settings"
        />
      </View>
    </Bar>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, minWidth: 0, flexDirection: "row" },
  trailingSide: { justifyContent: "flex-end" },
  learner: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
  },
  name: { flexShrink: 1 },
});
