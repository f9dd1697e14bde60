import { screen } from "@testing-library/react-native";

import {
  advanceTime,
  getMessageText,
  startAsLearner,
  touchDown,
  touchMove,
  touchUp,
} from "../support";

const startWithHold = (settings) => startAsLearner({ settings: { holdMs: 500, ...settings } });

test("a brushed key types nothing", async () => {
  await startWithHold();

  await touchDown("A");
  await advanceTime(499);
  await touchUp("A");
  await advanceTime(1000);

  expect(getMessageText()).toBe("");
});

test("a key types once after holdMs, however long the hold lasts", async () => {
  await startWithHold();

  await touchDown("A");
  await advanceTime(500);
  expect(getMessageText()).toBe("A");

  await advanceTime(3000);
  await touchUp("A");
  expect(getMessageText()).toBe("A");
});

test("shows a fill only while the hold is incomplete", async () => {
  await startWithHold();

  await touchDown("A");
  expect(screen.getByTestId("hold-fill")).toBeOnTheScreen();

  await advanceTime(500);
  expect(screen.queryByTestId("hold-fill")).toBeNull();
});

test("sliding from a neighbor starts the hold again on the new key", async () => {
  await startWithHold();
  await touchDown("A");
  await advanceTime(400);

  await touchMove("B");
  await advanceTime(400);
  expect(getMessageText()).toBe("");

  await advanceTime(100);
  expect(getMessageText()).toBe("B");
});

test("sliding on after a key has typed types no second key", async () => {
  await startWithHold();
  await touchDown("A");
  await advanceTime(500);

  await touchMove("B");
  await advanceTime(1000);

  expect(getMessageText()).toBe("A");
});

test("with On Touch off, a completed hold types on the lift", async () => {
  await startWithHold({ onTouch: false });
  await touchDown("A");
  await advanceTime(600);
  expect(getMessageText()).toBe("");

  await touchUp("A");

  expect(getMessageText()).toBe("A");
});
