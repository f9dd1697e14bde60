import { GatedButton } from "@/components/gate/GatedButton";
import { PageTitle } from "@/components/ui/PageTitle";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useSettings, useUpdateSettings } from "@/hooks/useApp";
import { t } from "@/i18n";

/** The values of the `practiceShowsWord` setting. */
export function listPromptModeOptions() {
  return [
    { value: false, label: t("practice.mode.listen") },
    { value: true, label: t("practice.mode.copy") },
  ];
}

export function NewPromptSetButton(buttonProps) {
  return (
    <GatedButton icon="add" label={t("practice.newSet")} href="/edit-prompts" {...buttonProps} />
  );
}

export function PracticeHeader() {
  const updateSettings = useUpdateSettings();
  return (
    <PageTitle title={t("common.tabs.practice")}>
      <SegmentedControl
        label={t("practice.mode.title")}
        options={listPromptModeOptions()}
        value={useSettings().practiceShowsWord}
        onChange={(practiceShowsWord) => updateSettings({ practiceShowsWord })}
      />
    </PageTitle>
  );
}
