import { getSupportLabel } from "@/components/lessons/SupportControl";
import { StatCard } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { t } from "@/i18n";
import { formatCount } from "@/i18n/numbers";

import { WeeklyChart } from "./WeeklyChart";

const TOTALS = [
  { name: "lessonCount", icon: "book", accent: "lessons" },
  { name: "roundCount", icon: "barbell", accent: "practice" },
  { name: "correctCount", icon: "text", accent: "board" },
];

/** @param {{ overview: object }} props The result of `progress.getOverview`. */
export function ProgressOverview({ overview }) {
  const supportParts = [
    { key: "none", fill: "solid", label: getSupportLabel("none") },
    { key: "low", fill: "half", label: getSupportLabel("low") },
    { key: "high", fill: "outline", label: getSupportLabel("high") },
  ];
  const hintParts = [
    { key: "unhinted", fill: "solid", label: t("lessons.progress.unhinted") },
    { key: "hinted", fill: "outline", label: t("lessons.progress.hinted") },
  ];
  return (
    <Column gap="lg">
      <Row wraps gap="lg">
        {TOTALS.map(({ name, ...appearance }) => (
          <StatCard
            key={name}
            {...appearance}
            value={formatCount(overview[name])}
            label={t(`lessons.progress.${name}`)}
          />
        ))}
      </Row>
      <Row wraps gap="lg">
        <WeeklyChart
          accent="lessons"
          title={t("lessons.progress.supportTitle")}
          description={t("lessons.progress.supportText")}
          weeks={overview.weeks}
          parts={supportParts}
        />
        <WeeklyChart
          accent="practice"
          title={t("lessons.progress.hintTitle")}
          description={t("lessons.progress.hintText")}
          weeks={overview.weeks}
          parts={hintParts}
        />
      </Row>
    </Column>
  );
}
