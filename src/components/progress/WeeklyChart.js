import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SectionCard } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { useColors } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { formatMonthAndDay } from "@/i18n/dates";

// More help is drawn with less fill, so that the parts differ without relying on hue.
const FILL_ALPHAS = { solid: "FF", half: "66", outline: "00" };

function getPartStyle(color, fill) {
  return { borderColor: color, backgroundColor: `${color}${FILL_ALPHAS[fill]}` };
}

const sumCounts = (week, parts) => parts.reduce((sum, { key }) => sum + week.counts[key], 0);

function WeekRow({ week, parts, maxTotal, color }) {
  const total = sumCounts(week, parts);
  const date = formatMonthAndDay(week.start);
  const counts = parts.map(({ key, label }) => `${label}: ${week.counts[key]}`).join(", ");
  return (
    <Row accessible role="img" aria-label={t("lessons.progress.week", { date, counts })}>
      <AppText variant="secondary" style={styles.date}>
        {date}
      </AppText>
      <View style={styles.bar}>
        {parts
          .filter(({ key }) => week.counts[key] > 0)
          .map(({ key, fill }) => (
            <View
              key={key}
              style={[styles.part, getPartStyle(color, fill), { flex: week.counts[key] }]}
            />
          ))}
        <View style={{ flex: maxTotal - total }} />
      </View>
      <AppText variant="secondary" style={styles.total}>
        {total}
      </AppText>
    </Row>
  );
}

/**
 * One stacked bar for each of `weeks`, from `summarizeWeeks`.
 * @param {object} props
 * @param {{ key: string, label: string, fill: "solid" | "half" | "outline" }[]} props.parts
 */
export function WeeklyChart({ title, description, accent, weeks, parts }) {
  const { line: color } = useColors().accents[accent];
  const maxTotal = Math.max(1, ...weeks.map((week) => sumCounts(week, parts)));
  return (
    <SectionCard title={title} description={description} style={styles.card}>
      <Column gap="sm">
        {weeks.map((week, index) => (
          <WeekRow key={index} week={week} parts={parts} maxTotal={maxTotal} color={color} />
        ))}
      </Column>
      <Row wraps aria-hidden>
        {parts.map(({ key, label, fill }) => (
          <Row key={key} gap="xs">
            <View style={[styles.part, styles.swatch, getPartStyle(color, fill)]} />
            <AppText variant="secondary">{label}</AppText>
          </Row>
        ))}
      </Row>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 340, alignSelf: "stretch" },
  date: { minWidth: 52 },
  total: { minWidth: 24, textAlign: "right" },
  bar: { flex: 1, flexDirection: "row", gap: 2, height: 20 },
  part: { borderWidth: 2, borderRadius: 5 },
  swatch: { width: 16, height: 16 },
});
