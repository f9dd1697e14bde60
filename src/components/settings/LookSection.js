import { SectionCard } from "@/components/ui/Card";
import { t } from "@/i18n";

import { KeyTrial } from "./KeyTrial";
import { ChoiceSetting, SwitchSetting } from "./SettingControls";

export function LookSection() {
  const letterCaseOptions = [
    { value: false, label: t("settings.sentenceCase.capitals") },
    { value: true, label: t("settings.sentenceCase.sentence") },
  ];
  return (
    <>
      <SectionCard title={t("settings.sections.look")}>
        <SwitchSetting name="highContrast" />
        <ChoiceSetting name="sentenceCase" options={letterCaseOptions} />
        <SwitchSetting name="showQuickWords" />
      </SectionCard>
      <KeyTrial />
    </>
  );
}
