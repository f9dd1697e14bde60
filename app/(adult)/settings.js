import { useLocalSearchParams } from "expo-router";
import { ScrollView, StyleSheet, View } from "react-native";

import { SETTINGS_SECTIONS } from "@/components/settings/sections";
import { SettingsMenu } from "@/components/settings/SettingsMenu";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Screen, ScrollBody } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useLearner } from "@/hooks/useApp";
import { useLeaveAdultArea } from "@/hooks/useLeaveAdultArea";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";
import { SPACING } from "@/theme/tokens";

export default function SettingsScreen() {
  const { section: sectionId } = useLocalSearchParams();
  const learner = useLearner();
  const leaveAdultArea = useLeaveAdultArea();
  const { isWide, pagePadding } = useScreenSize();
  const chosenSection = SETTINGS_SECTIONS.find(
    ({ id, Component }) => id === sectionId && Component,
  );
  const section = chosenSection ?? (isWide ? SETTINGS_SECTIONS[0] : null);

  const header = (
    <ScreenHeader
      icon="settings"
      accent="settings"
      title={t("settings.title")}
      subtitle={learner.name}
    >
      <Button icon="lock-closed-outline" label={t("gate.lock")} onPress={leaveAdultArea} />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <View style={styles.panes}>
        {isWide && (
          <ScrollView
            style={styles.menuPane}
            contentContainerStyle={{ padding: pagePadding, paddingRight: 0 }}
          >
            <SettingsMenu selectedId={section.id} />
          </ScrollView>
        )}
        <ScrollBody key={section?.id} maxWidth={1000} style={styles.contentPane}>
          {section ? (
            <section.Component />
          ) : (
            <Card style={styles.menuCard}>
              <SettingsMenu />
            </Card>
          )}
        </ScrollBody>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  menuPane: { flexGrow: 0, flexShrink: 0, width: 290 },
  contentPane: { flex: 1 },
  menuCard: { padding: SPACING.sm },
});
