import { SectionCard } from "@/components/ui/Card";
import { t } from "@/i18n";

import { KeyTrial } from "./KeyTrial";
import { ChoiceSetting, StepperSetting, SwitchSetting } from "./SettingControls";

export function KeyResponseSection() {
  const responseOptions = [
    { value: true, label: t("settings.onTouch.onTouch") },
    { value: false, label: t("settings.onTouch.onLift") },
  ];
  return (
    <>
      <SectionCard title={t("settings.sections.keys")}>
        <ChoiceSetting name="onTouch" options={responseOptions} />
        <StepperSetting name="tapGuardMs" />
        <StepperSetting name="holdMs" textKey="access.holdMs" />
        <StepperSetting name="confirmMs" />
      </SectionCard>
      <KeyTrial />
      <SectionCard title={t("settings.feedback")}>
        <SwitchSetting name="speakFeedback" />
        <SwitchSetting name="speakWords" />
        <SwitchSetting name="speakSentences" />
        <SwitchSetting name="hapticFeedback" />
        <SwitchSetting name="clickFeedback" />
      </SectionCard>
    </>
  );
}
