import { listSupportOptions } from "@/components/lessons/SupportControl";
import { listPromptModeOptions } from "@/components/practice/PracticeHeader";
import { AppText } from "@/components/ui/AppText";
import { SectionCard } from "@/components/ui/Card";
import { useSettings } from "@/hooks/useApp";
import { t } from "@/i18n";

import { ChoiceSetting, SwitchSetting } from "./SettingControls";

export function LessonHelpSection() {
  const { support } = useSettings();
  return (
    <>
      <SectionCard title={t("settings.sections.lessonHelp")}>
        <ChoiceSetting name="support" textKey="lessons.support" options={listSupportOptions()} />
        <AppText aria-live="polite">{t(`lessons.support.descriptions.${support}`)}</AppText>
        <SwitchSetting name="autoSwap" textKey="lessons.autoSwap" />
        <SwitchSetting name="autoReset" textKey="lessons.autoReset" />
      </SectionCard>
      <SectionCard title={t("common.tabs.practice")} description={t("practice.helpRule")}>
        <ChoiceSetting
          name="practiceShowsWord"
          textKey="practice.mode"
          options={listPromptModeOptions()}
        />
      </SectionCard>
    </>
  );
}
