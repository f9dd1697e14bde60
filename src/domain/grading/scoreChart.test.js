import fc from "fast-check";

import { buildMarkedAttempts } from "../../../test/support/attempts";
import { calculateScoreChart } from "./scoreChart";

const SIZE = { width: 800, height: 220 };

const listDateLabels = ({ labels }) => labels.filter(({ anchor }) => anchor === "middle");

test("no attempts give the axes alone", () => {
  const chart = calculateScoreChart([], SIZE);

  expect(chart).toMatchObject({ markers: [], linePath: null, areaPath: null });
  expect(chart.labels.map(({ text }) => text)).toEqual(["0%", "50%", "100%"]);
});

test("one attempt is a centered marker with its date and no line", () => {
  const chart = calculateScoreChart(buildMarkedAttempts(1), SIZE);
  const [{ x1, x2 }] = chart.gridLines;

  expect(chart.linePath).toBeNull();
  expect(listDateLabels(chart)).toMatchObject([{ x: (x1 + x2) / 2, text: "Jan 1" }]);
});

test("scores of 0, 50 and 100 lie on the grid lines", () => {
  const attempts = buildMarkedAttempts(3).map((attempt, index) => ({
    ...attempt,
    scorePct: index * 50,
  }));

  const { markers, gridLines } = calculateScoreChart(attempts, SIZE);

  expect(markers.map(({ y }) => y)).toEqual(gridLines.map(({ y }) => y));
});

test("200 attempts keep every marker and get a trend line", () => {
  const chart = calculateScoreChart(buildMarkedAttempts(200), SIZE);

  expect(chart.isTrend).toBe(true);
  expect(chart.markers).toHaveLength(200);
});

test("attempts of one day share one date label", () => {
  const [attempt] = buildMarkedAttempts(1);

  expect(listDateLabels(calculateScoreChart([attempt, attempt, attempt], SIZE))).toHaveLength(1);
});

test("dates more than a year apart include the year", () => {
  const labels = listDateLabels(calculateScoreChart(buildMarkedAttempts(400), SIZE));

  expect(labels.at(-1).text).toBe("Feb 4, 2027");
});

test("markers stay inside the chart and date labels never overlap", () => {
  const counts = fc.integer({ min: 1, max: 500 });
  const widths = fc.integer({ min: 280, max: 1200 });
  const property = fc.property(counts, widths, (count, width) => {
    const chart = calculateScoreChart(buildMarkedAttempts(count), { width, height: 220 });
    const labels = listDateLabels(chart);
    const gaps = labels.slice(1).map(({ x }, index) => x - labels[index].x);

    expect(chart.markers.every(({ x, y }) => x > 0 && x < width && y > 0 && y < 220)).toBe(true);
    expect(Math.min(...gaps)).toBeGreaterThan(labels[0].text.length * 8);
  });
  fc.assert(property, { seed: 200, numRuns: 50 });
});
