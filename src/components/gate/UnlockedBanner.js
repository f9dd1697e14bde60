import { Banner } from "@/components/ui/Banner";
import { useAppStore } from "@/hooks/useApp";
import { t } from "@/i18n";

/** Shows, with a Lock button, that an adult has unlocked the gate on a learner's screen. */
export function UnlockedBanner() {
  const { isUnlocked, lock } = useAppStore("gate", (gate) => gate);
  if (!isUnlocked) return null;
  return (
    <Banner
      icon="lock-open-outline"
      accent="settings"
      text={t("gate.unlockedHere")}
      action={{ label: t("gate.lock"), onPress: lock }}
    />
  );
}
