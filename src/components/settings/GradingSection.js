import { useRouter } from "expo-router";

import { SectionCard } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { ListRow } from "@/components/ui/ListRow";
import { t } from "@/i18n";

const LINKS = [
  { id: "marking", icon: "create-outline", href: "/marking" },
  { id: "gradebook", icon: "stats-chart-outline", href: "/gradebook" },
  { id: "practiceAnswers", icon: "reader-outline", href: "/practice-answers" },
];

/** The Settings section that leads to marking, the gradebook and practice answers. */
export function GradingSection() {
  const router = useRouter();
  return (
    <SectionCard title={t("settings.sections.grading")}>
      <Column gap="xs">
        {LINKS.map(({ id, icon, href }) => (
          <ListRow
            key={id}
            icon={icon}
            label={t(`grading.${id}.title`)}
            description={t(`grading.settings.${id}`)}
            trailingIcon="chevron-forward"
            onPress={() => router.push(href)}
          />
        ))}
      </Column>
    </SectionCard>
  );
}
