import { useRouter } from "expo-router";
import { useEffect, useState, useSyncExternalStore } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { KeyScope } from "@/components/ui/KeyScope";
import { Screen } from "@/components/ui/Screen";
import { SheetsHiddenContext } from "@/components/ui/Sheet";
import { useAppStore, useLearner, useServices, useStores } from "@/hooks/useApp";
import { useLeaveAdultArea } from "@/hooks/useLeaveAdultArea";
import { t } from "@/i18n";

import { GatedButton } from "./GatedButton";

function GateCover({ hasOpenScreen }) {
  const router = useRouter();
  const learner = useLearner();
  const leaveAdultArea = useLeaveAdultArea();
  useEffect(() => Keyboard.dismiss(), []);

  // An open editor may hold unsaved work, so the learner's board opens above it instead.
  const openBoard = learner && hasOpenScreen ? () => router.push("/talk") : leaveAdultArea;
  return (
    <View style={StyleSheet.absoluteFill}>
      <KeyScope>
        <Screen>
          <EmptyState
            icon="lock-closed"
            accent="settings"
            title={t("gate.title")}
            text={t(hasOpenScreen ? "gate.relockedText" : "gate.lockedText")}
          >
            <GatedButton
              variant="primary"
              icon="lock-open-outline"
              label={t("gate.holdToUnlock")}
              testID="gate-hold"
              onPress={() => undefined}
            />
            <Button
              label={t(learner ? "common.goToBoard" : "learners.picker.goTo")}
              onPress={openBoard}
            />
          </EmptyState>
        </Screen>
      </KeyScope>
    </View>
  );
}

/** When the last adult screen closes, applies board changes and removes discarded photos. */
function useAdultAreaCleanup() {
  const { photos } = useServices();
  const { session, toast } = useStores();
  useEffect(
    () => () => {
      session.getState().reloadLayouts();
      photos.deleteUnreferencedPhotos().catch(toast.getState().showError);
    },
    [photos, session, toast],
  );
}

/**
 * Guards every adult route. They mount only after the gate is unlocked; when it locks again they
 * stay mounted under its cover, so that unsaved edits survive.
 */
export function AdultArea({ children }) {
  const isUnlocked = useAppStore("gate", (gate) => gate.isUnlocked);
  const [wasUnlocked, setWasUnlocked] = useState(false);
  if (isUnlocked && !wasUnlocked) setWasUnlocked(true);
  useAdultAreaCleanup();
  // Dismissing an iOS modal that is below a share or print sheet closes only that sheet, and leaves
  // an empty modal that blocks every touch.
  const { systemSheets } = useServices();
  const isSystemSheetOpen = useSyncExternalStore(systemSheets.subscribe, systemSheets.isOpen);
  const areSheetsHidden = !isUnlocked && !isSystemSheetOpen;

  return (
    <View style={styles.fill}>
      {wasUnlocked && (
        <View style={[styles.fill, !isUnlocked && styles.hidden]}>
          <SheetsHiddenContext value={areSheetsHidden}>{children}</SheetsHiddenContext>
        </View>
      )}
      {!isUnlocked && <GateCover hasOpenScreen={wasUnlocked} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: "none" },
});
