import { useRouter } from "expo-router";

import { Column } from "@/components/ui/Flex";
import { ListRow } from "@/components/ui/ListRow";
import { t } from "@/i18n";

import { SETTINGS_SECTIONS } from "./sections";

/** Lists the sections. Without a `selectedId` each one opens as its own screen. */
export function SettingsMenu({ selectedId }) {
  const router = useRouter();

  function openSection({ id, href }) {
    if (href) router.push(href);
    else if (selectedId) router.setParams({ section: id });
    else router.push({ pathname: "/settings", params: { section: id } });
  }

  return (
    <Column gap="xs">
      {SETTINGS_SECTIONS.map((section) => (
        <ListRow
          key={section.id}
          icon={section.icon}
          label={t(`settings.sections.${section.id}`)}
          isSelected={section.id === selectedId}
          trailingIcon={section.href || !selectedId ? "chevron-forward" : undefined}
          onPress={() => openSection(section)}
        />
      ))}
    </Column>
  );
}
