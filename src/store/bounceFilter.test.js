import { createStore } from "zustand/vanilla";

import { createBounceFilter } from "./bounceFilter";

const POINT = { x: 95, y: 50 };
const RECT = { left: 0, top: 0, width: 100, height: 100 };
const PRESS_DURATION_MS = 40;

function createFilter({ tapGuardMs = 300, isUnlocked = false, scopeKind = "board" } = {}) {
  return createBounceFilter({
    session: createStore(() => ({ settings: { tapGuardMs } })),
    gate: createStore(() => ({ isUnlocked })),
    keyInput: createStore(() => ({ getActiveScope: () => ({ kind: scopeKind }) })),
  });
}

function pressButton(filter, startMs, overrides) {
  filter.recordTouchStart(startMs);
  const timestampMs = startMs + PRESS_DURATION_MS;
  const press = { buttonId: "first", point: POINT, rect: RECT, timestampMs };
  return filter.acceptButtonPress({ ...press, ...overrides });
}

test("accepts only the first press of a burst that outlasts Tap Guard", () => {
  const filter = createFilter();

  const results = [0, 290, 580, 1000].map((startMs) => pressButton(filter, startMs));

  expect(results).toEqual([true, false, false, true]);
});

test("drops a bounce on a button that has replaced the pressed one", () => {
  const filter = createFilter();
  pressButton(filter, 0);

  expect(pressButton(filter, 200, { buttonId: "second" })).toBe(false);
});

test("measures the interval from the lift of a long press", () => {
  const filter = createFilter();
  pressButton(filter, 0, { timestampMs: 3000 });

  expect(pressButton(filter, 3100, { buttonId: "second" })).toBe(false);
});

test("accepts a quick press on an adjacent button", () => {
  const filter = createFilter();
  pressButton(filter, 0);
  const adjacent = { buttonId: "second", point: { x: 105, y: 50 }, rect: { ...RECT, left: 100 } };

  expect(pressButton(filter, 60, adjacent)).toBe(true);
});

test("accepts a quick press on a distant point of a backdrop", () => {
  const filter = createFilter();
  pressButton(filter, 0);
  const backdrop = { buttonId: "backdrop", point: { x: 400, y: 50 }, rect: undefined };

  expect(pressButton(filter, 60, backdrop)).toBe(true);
});

test.each([
  ["first", false],
  ["second", true],
])("with tapGuardMs 1000, a press on the %s button at 600 ms returns %s", (buttonId, expected) => {
  const filter = createFilter({ tapGuardMs: 1000 });
  pressButton(filter, 0);

  expect(pressButton(filter, 600, { buttonId })).toBe(expected);
});

test.each([{ isUnlocked: true }, { scopeKind: "adult" }, { tapGuardMs: 0 }])(
  "accepts every press with %j",
  (options) => {
    const filter = createFilter(options);
    pressButton(filter, 0);

    expect(pressButton(filter, 60)).toBe(true);
  },
);

test("drops a bounce from a key onto a button", () => {
  const filter = createFilter();
  filter.recordKeyRelease(POINT, 0, false);

  expect(pressButton(filter, 100)).toBe(false);
});

test("leaves a bounce from a key onto a key to Tap Guard", () => {
  const filter = createFilter();
  filter.recordKeyRelease(POINT, 0, false);

  expect(filter.isButtonBounce(POINT, RECT, 100)).toBe(false);
});
