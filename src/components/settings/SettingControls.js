import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SettingRow, SwitchRow } from "@/components/ui/SettingRow";
import { Stepper } from "@/components/ui/Stepper";
import { SETTING_RANGES } from "@/domain/boardSettings";
import { useLearner, useSettings, useUpdateSettings } from "@/hooks/useApp";
import { t } from "@/i18n";

// Each row edits the setting `name`. Its text is `<textKey>.title` and `<textKey>.description`,
// in which %{name} is the learner's name.
function useSetting(name, textKey = `settings.${name}`) {
  const learner = useLearner();
  const updateSettings = useUpdateSettings();
  return {
    title: t(`${textKey}.title`),
    description: t(`${textKey}.description`, { name: learner.name }),
    value: useSettings()[name],
    onChange: (value) => updateSettings({ [name]: value }),
  };
}

function formatMilliseconds(value) {
  return value === 0 ? t("common.off") : t("common.milliseconds", { value });
}

export function SwitchSetting({ name, textKey }) {
  return <SwitchRow {...useSetting(name, textKey)} />;
}

export function StepperSetting({ name, textKey, formatValue = formatMilliseconds }) {
  const { title, description, ...control } = useSetting(name, textKey);
  return (
    <SettingRow title={title} description={description}>
      <Stepper label={title} formatValue={formatValue} {...SETTING_RANGES[name]} {...control} />
    </SettingRow>
  );
}

export function ChoiceSetting({ name, textKey, options }) {
  const { title, description, ...control } = useSetting(name, textKey);
  return (
    <SettingRow title={title} description={description}>
      <SegmentedControl label={title} options={options} {...control} />
    </SettingRow>
  );
}
