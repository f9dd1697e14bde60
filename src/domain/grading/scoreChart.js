import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

export const CHART_FONT_SIZE = 14;

const PADDING = { top: 14, right: 4, bottom: 30, left: 48 };
const GRID_PERCENTS = [0, 50, 100];
const MIN_MARKER_SPACING = 18;
const ATTEMPTS_PER_TREND_RADIUS = 16;
const DATE_FORMATS = {
  withinYear: { pattern: "MMM d", width: 56 },
  acrossYears: { pattern: "MMM d, yyyy", width: 92 },
};

const roundCoordinate = (value) => Math.round(value * 10) / 10;

/** A centered moving average, whose window is cut off at both ends. */
function smoothScores(scores, radius) {
  return scores.map((_, index) => {
    const neighbors = scores.slice(Math.max(0, index - radius), index + radius + 1);
    return neighbors.reduce((sum, score) => sum + score, 0) / neighbors.length;
  });
}

/** One path for all the markers: a phone creates a native view for each SVG element. */
function createCirclesPath(centers, radius) {
  const createArc = (deltaX) => `a${radius} ${radius} 0 1 0 ${deltaX} 0`;
  const circle = `m${-radius} 0${createArc(2 * radius)}${createArc(-2 * radius)}z`;
  return centers.map(({ x, y }) => `M${x} ${y}${circle}`).join("");
}

function chooseDateFormat(attempts) {
  if (attempts.length === 0) return DATE_FORMATS.withinYear;
  const [firstDate, lastDate] = [attempts[0], attempts.at(-1)].map(({ submittedAt }) =>
    parseISO(submittedAt),
  );
  const isWithinYear = differenceInCalendarMonths(lastDate, firstDate) < 12;
  return isWithinYear ? DATE_FORMATS.withinYear : DATE_FORMATS.acrossYears;
}

/** Labels every nth marker, counted from the newest, and leaves out a repeated date. */
function createDateLabels(attempts, markers, { pattern, width }, spacing) {
  const step = Math.ceil((width * 1.3) / spacing);
  const labels = [];
  for (let index = attempts.length - 1; index >= 0; index -= step) {
    const text = format(parseISO(attempts[index].submittedAt), pattern);
    if (text !== labels[0]?.text) labels.unshift({ x: markers[index].x, text });
  }
  return labels;
}

/**
 * Lays out the score chart of the screen and of the report. Attempts are evenly spaced, so that
 * several on one day stay apart. When they are too dense to join, the line is their trend.
 * @param {{ submittedAt: string, scorePct: number }[]} attempts Oldest first.
 * @param {{ width: number, height: number }} size In SVG units.
 */
export function calculateScoreChart(attempts, { width, height }) {
  const [left, right, bottom] = [PADDING.left, width - PADDING.right, height - PADDING.bottom];
  const dateFormat = chooseDateFormat(attempts);
  const plotWidth = Math.max(1, right - left - dateFormat.width);
  const spacing = plotWidth / Math.max(1, attempts.length - 1);
  const isTrend = spacing < MIN_MARKER_SPACING;

  const getY = (percent) => roundCoordinate(bottom - (percent / 100) * (bottom - PADDING.top));
  const toPoint = (percent, index) => ({
    x: roundCoordinate((left + right) / 2 + (index - (attempts.length - 1) / 2) * spacing),
    y: getY(percent),
  });

  const scores = attempts.map(({ scorePct }) => scorePct);
  const markers = scores.map(toPoint);
  const trendRadius = Math.ceil(scores.length / ATTEMPTS_PER_TREND_RADIUS);
  const linePoints = isTrend ? smoothScores(scores, trendRadius).map(toPoint) : markers;
  const linePath =
    markers.length > 1 ? `M${linePoints.map(({ x, y }) => `${x} ${y}`).join("L")}` : null;

  return {
    isTrend,
    trendWindowSize: 2 * trendRadius + 1,
    markers,
    markerPath: createCirclesPath(markers, isTrend ? 2.5 : 6),
    linePath,
    areaPath: linePath && `${linePath}V${bottom}H${markers[0].x}Z`,
    gridLines: GRID_PERCENTS.map((percent) => ({ x1: left, x2: right, y: getY(percent) })),
    labels: [
      ...GRID_PERCENTS.map((percent) => ({
        x: left - 8,
        y: getY(percent) + 5,
        anchor: "end",
        text: `${percent}%`,
      })),
      ...createDateLabels(attempts, markers, dateFormat, spacing).map((label) => ({
        ...label,
        y: height - 6,
        anchor: "middle",
      })),
    ],
  };
}
