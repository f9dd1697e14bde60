import { calculateScoreChart, CHART_FONT_SIZE } from "@/domain/grading/scoreChart";
import { t } from "@/i18n";
import { describeScoreChart } from "@/i18n/attemptText";
import { LIGHT_COLORS } from "@/theme/colors";

import { html } from "./html";

const SIZE = { width: 800, height: 220 };
const { hairline, secondaryText, surface, accents } = LIGHT_COLORS;
const LINE_COLOR = accents.board.line;

function renderLine({ linePath, areaPath }) {
  return html`<path d="${areaPath}" fill="${LINE_COLOR}" fill-opacity="0.08" />
    <path
      d="${linePath}"
      fill="none"
      stroke="${LINE_COLOR}"
      stroke-width="3"
      stroke-linejoin="round"
    />`;
}

function renderMarkers({ markerPath, isTrend }) {
  const paint = isTrend
    ? html`fill="${LINE_COLOR}" fill-opacity="0.45"`
    : html`fill="${surface}" stroke="${LINE_COLOR}" stroke-width="3"`;
  return html`<path d="${markerPath}" ${paint} />`;
}

/** Returns the score chart as inline SVG that fills the width of the page. */
export function renderScoreChart(markedAttempts) {
  const chart = calculateScoreChart(markedAttempts, SIZE);
  const gridLines = chart.gridLines.map(({ x1, x2, y }) => html`<path d="M${x1} ${y}H${x2}" />`);
  const labels = chart.labels.map(
    ({ x, y, anchor, text }) =>
      html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`,
  );
  return html`<svg
      role="img"
      aria-label="${describeScoreChart(markedAttempts)}"
      width="${SIZE.width}"
      height="${SIZE.height}"
      viewBox="0 0 ${SIZE.width} ${SIZE.height}"
    >
      <g stroke="${hairline}">${gridLines}</g>
      <g fill="${secondaryText}" font-size="${CHART_FONT_SIZE}">${labels}</g>
      ${chart.linePath && renderLine(chart)} ${renderMarkers(chart)}
    </svg>
    ${markedAttempts.length === 0 && html`<p class="note">${t("grading.chart.empty")}</p>`}
    ${chart.isTrend && html`<p class="note">${t("grading.chart.trend", { count: chart.trendWindowSize })}</p>`}`;
}
