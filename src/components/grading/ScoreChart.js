import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Path, Text } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { SectionCard } from "@/components/ui/Card";
import { calculateScoreChart, CHART_FONT_SIZE } from "@/domain/grading/scoreChart";
import { useColors } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { describeScoreChart } from "@/i18n/attemptText";
import { FONTS } from "@/theme/tokens";

const HEIGHT = 216;

function ChartDrawing({ chart, width }) {
  const colors = useColors();
  const lineColor = colors.accents.board.line;
  const markerPaint = chart.isTrend
    ? { fill: lineColor, fillOpacity: 0.45 }
    : { fill: colors.surface, stroke: lineColor, strokeWidth: 3 };
  return (
    <Svg aria-hidden width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
      {chart.gridLines.map(({ x1, x2, y }) => (
        <Line key={y} x1={x1} x2={x2} y1={y} y2={y} stroke={colors.hairline} />
      ))}
      {chart.labels.map(({ x, y, anchor, text }, index) => (
        <Text
          key={index}
          x={x}
          y={y}
          textAnchor={anchor}
          fill={colors.secondaryText}
          fontFamily={FONTS.regular}
          fontSize={CHART_FONT_SIZE}
        >
          {text}
        </Text>
      ))}
      {chart.linePath && (
        <>
          <Path d={chart.areaPath} fill={lineColor} fillOpacity={0.08} />
          <Path
            d={chart.linePath}
            fill="none"
            stroke={lineColor}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </>
      )}
      <Path d={chart.markerPath} {...markerPaint} />
    </Svg>
  );
}

/** The card with the scores of `markedAttempts`, which are oldest first. */
export function ScoreChart({ markedAttempts }) {
  const [width, setWidth] = useState(0);
  const chart = width > 0 && calculateScoreChart(markedAttempts, { width, height: HEIGHT });
  return (
    <SectionCard title={t("grading.chart.title")} style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={describeScoreChart(markedAttempts)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.plot}
      >
        {chart && <ChartDrawing chart={chart} width={width} />}
        {markedAttempts.length === 0 && (
          <AppText variant="secondary" isCentered style={styles.emptyText}>
            {t("grading.chart.empty")}
          </AppText>
        )}
      </View>
      {chart.isTrend && (
        <AppText variant="secondary">
          {t("grading.chart.trend", { count: chart.trendWindowSize })}
        </AppText>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: 12 },
  plot: { height: HEIGHT },
  emptyText: { marginTop: 46, marginLeft: 48 },
});
