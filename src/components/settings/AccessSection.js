import { Banner } from "@/components/ui/Banner";
import { SectionCard } from "@/components/ui/Card";
import { useSettings } from "@/hooks/useApp";
import { t } from "@/i18n";

import { ChoiceSetting, StepperSetting, SwitchSetting } from "./SettingControls";

const SCAN_MODES = ["off", "one_switch", "two_switches"];

function ScanSettings() {
  const { scanMode, scanUsesScreen } = useSettings();
  return (
    <>
      <Banner
        icon="information-circle-outline"
        accent="board"
        text={t(`access.howTo.${scanMode}`)}
      />
      {scanMode === "one_switch" && (
        <StepperSetting name="scanIntervalMs" textKey="access.scanIntervalMs" />
      )}
      <SwitchSetting name="scanSpeaksCues" textKey="access.scanSpeaksCues" />
      <SwitchSetting name="scanUsesScreen" textKey={`access.scanUsesScreen.${scanMode}`} />
      {scanUsesScreen && (
        <Banner icon="hand-left-outline" accent="settings" text={t("access.holdButtonsHelp")} />
      )}
    </>
  );
}

export function AccessSection() {
  const { scanMode } = useSettings();
  const modeOptions = SCAN_MODES.map((value) => ({ value, label: t(`access.scanMode.${value}`) }));
  return (
    <>
      <SectionCard title={t("access.scanningTitle")}>
        <ChoiceSetting name="scanMode" textKey="access.scanMode" options={modeOptions} />
        {scanMode !== "off" && <ScanSettings />}
      </SectionCard>
      <SectionCard title={t("access.keyboardTitle")}>
        <SwitchSetting name="hardwareKeyboard" textKey="access.hardwareKeyboard" />
      </SectionCard>
    </>
  );
}
