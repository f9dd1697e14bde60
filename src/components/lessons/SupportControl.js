import { useState } from "react";

import { KeyButton } from "@/components/spelling/KeyButton";
import { AppText } from "@/components/ui/AppText";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SUPPORT_LEVELS } from "@/domain/liveCheck";
import { useSettings, useUpdateSettings } from "@/hooks/useApp";
import { t } from "@/i18n";

export const getSupportLabel = (support) => t(`lessons.support.levels.${support}`);

export function listSupportOptions() {
  return SUPPORT_LEVELS.map((value) => ({ value, label: getSupportLabel(value) }));
}

/** The three support levels side by side, for a wide header. */
export function SupportSegments() {
  const updateSettings = useUpdateSettings();
  return (
    <>
      <AppText variant="secondary" aria-hidden>
        {t("lessons.support.title")}
      </AppText>
      <SegmentedControl
        label={t("lessons.support.title")}
        options={listSupportOptions()}
        value={useSettings().support}
        onChange={(support) => updateSettings({ support })}
      />
    </>
  );
}

/** One key that opens the support levels, for a narrow footer. */
export function SupportMenuKey() {
  const { support } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  const items = listSupportOptions().map(({ value, label }) => ({
    label,
    description: t(`lessons.support.descriptions.${value}`),
    role: "radio",
    isSelected: value === support,
    trailingIcon: value === support ? "checkmark" : undefined,
    onPress: () => updateSettings({ support: value }),
  }));
  return (
    <>
      <KeyButton
        id="support"
        icon="options-outline"
        label={getSupportLabel(support)}
        accessibilityLabel={t("lessons.support.change", { level: getSupportLabel(support) })}
        onSelect={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t("lessons.support.title")}
          items={items}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
