import { DEFAULT_BOARD_SETTINGS } from "./boardSettings";
import { decideKeyAcceptance } from "./keyAcceptance";

const RECT = { left: 0, top: 0, width: 100, height: 100 };
const LAST_ACCEPTED = { keyId: "A", timestampMs: 1000, point: { x: 50, y: 50 } };

function decideTouch(key, timestampMs, settings) {
  const event = { phase: "down", key, timestampMs };
  return decideKeyAcceptance(event, LAST_ACCEPTED, { ...DEFAULT_BOARD_SETTINGS, ...settings });
}

test("drops a second touch on the same key within tapGuardMs", () => {
  expect(decideTouch({ id: "A" }, 1299)).toBe("repeat");
});

test("accepts the same key at exactly tapGuardMs", () => {
  expect(decideTouch({ id: "A" }, 1300)).toBe("accepted");
});

test("accepts a different key at once", () => {
  expect(decideTouch({ id: "B", rect: { ...RECT, left: 110 } }, 1001)).toBe("accepted");
});

test("treats a key that is now under the last accepted touch as the same key", () => {
  expect(decideTouch({ id: "1", rect: RECT }, 1100)).toBe("repeat");
});

test("accepts every repeat when tapGuardMs is 0", () => {
  expect(decideTouch({ id: "A" }, 1000, { tapGuardMs: 0 })).toBe("accepted");
});

test("accepts a timestamp that precedes the last one, which comes from another clock", () => {
  expect(decideTouch({ id: "A" }, 5)).toBe("accepted");
});
