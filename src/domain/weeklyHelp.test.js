import { summarizeWeeks } from "./weeklyHelp";

test("counts each activity in its local week, which begins on Monday", () => {
  const getTimestamp = (day, hour) => new Date(2027, 0, day, hour).toISOString();
  const activities = [
    { kind: "lesson", finishedAt: getTimestamp(10, 23), support: "high" },
    { kind: "round", finishedAt: getTimestamp(11, 0), correct: 5, helped: 2 },
    { kind: "lesson", finishedAt: getTimestamp(25, 0), support: "low" },
  ];

  const weeks = summarizeWeeks(activities, new Date(2027, 0, 13));

  expect(weeks.slice(-2).map((week) => week.counts)).toEqual([
    { none: 0, low: 0, high: 1, unhinted: 0, hinted: 0 },
    { none: 0, low: 0, high: 0, unhinted: 3, hinted: 2 },
  ]);
});

test("a lesson with every question skipped does not count as done without support", () => {
  const now = new Date(2027, 0, 13);
  const lesson = { kind: "lesson", finishedAt: now.toISOString(), support: "none" };

  const weeks = summarizeWeeks([{ ...lesson, answeredCount: 0 }], now);

  expect(weeks.at(-1).counts.none).toBe(0);
});

test("a round with every item skipped does not count as practiced without hints", () => {
  const now = new Date(2027, 0, 13);
  const round = { kind: "round", finishedAt: now.toISOString(), correct: 0, helped: 0 };

  expect(summarizeWeeks([round], now).at(-1).counts.unhinted).toBe(0);
});
