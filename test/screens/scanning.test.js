import { fireEvent, screen } from "@testing-library/react-native";

import {
  advanceTime,
  getKey,
  getMessageText,
  listSpokenTexts,
  PHONE,
  pressHardwareKey,
  startAsLearner,
  tapKeyNow,
  tapKeys,
} from "../support";

const OUTLINE = { outlineStyle: "solid" };
const LOOP_DURATION_MS = 8500;

async function startScanning(settings, options) {
  const app = await startAsLearner({
    settings: { scanMode: "one_switch", ...settings },
    ...options,
  });
  await advanceTime(1);
  return app;
}

async function pressSwitches(adapters, ...keys) {
  for (const key of keys) {
    await pressHardwareKey(adapters, key);
    await advanceTime(350);
  }
}

test("one switch picks a row and then a key", async () => {
  const { adapters } = await startScanning();

  await advanceTime(1500);
  await pressHardwareKey(adapters, " ");
  await advanceTime(1500 + 1000);
  await pressHardwareKey(adapters, "Enter");

  expect(getMessageText()).toBe("H");
});

test("a bouncing switch does not pick the row's first key", async () => {
  const { adapters } = await startScanning();

  await pressHardwareKey(adapters, " ");
  await advanceTime(80);
  await pressHardwareKey(adapters, " ");

  expect(getMessageText()).toBe("");
});

test("a touch anywhere is the switch", async () => {
  await startScanning();

  await tapKeys("Z", "Q");

  expect(getMessageText()).toBe("A");
});

test("keys still take touches when the screen is not the switch", async () => {
  await startScanning({ scanUsesScreen: false });

  await tapKeyNow("Z");

  expect(getMessageText()).toBe("Z");
});

test("pauses after three loops, and the next press only resumes", async () => {
  const { adapters } = await startScanning();

  await advanceTime(3 * LOOP_DURATION_MS + 500);
  expect(getKey("A")).not.toHaveStyle(OUTLINE);

  await pressHardwareKey(adapters, " ");
  expect(getKey("B")).toHaveStyle(OUTLINE);
});

test("with two switches Space steps and Enter selects", async () => {
  const { adapters } = await startScanning({ scanMode: "two_switches" });

  await pressSwitches(adapters, " ", " ", "Enter", " ", "Enter");

  expect(getMessageText()).toBe("L");
});

test("reaches the quick words", async () => {
  const { adapters } = await startScanning({ scanMode: "two_switches" });

  await pressSwitches(adapters, ...Array(6).fill(" "), "Enter", "Enter");

  expect(listSpokenTexts(adapters)).toEqual(["yes"]);
});

test("scans the buttons of a sheet that the learner opens", async () => {
  const { adapters } = await startScanning({ scanMode: "two_switches" }, { size: PHONE });

  await pressSwitches(adapters, ...Array(7).fill(" "), "Enter");

  expect(screen.getByRole("radio", { name: "QWERTY" })).toHaveStyle(OUTLINE);
});

test("speaks a cue for each step when cues are on", async () => {
  const { adapters } = await startScanning({ scanSpeaksCues: true });

  await advanceTime(1500 + 4 * 1000 + 10);

  expect(listSpokenTexts(adapters)).toHaveLength(6);
  expect(listSpokenTexts(adapters).at(-1)).toBe("actions");
});

test("a tap on a tab is a switch press and not navigation", async () => {
  await startScanning();

  fireEvent.press(screen.getByRole("tab", { name: "Scrapbook" }), { nativeEvent: { pageX: 0 } });

  expect(screen.getByRole("tab", { name: "Board" })).toBeSelected();
});

test("an adult leaves by holding a tab", async () => {
  await startScanning();

  fireEvent(screen.getByRole("tab", { name: "Scrapbook" }), "longPress");

  expect(await screen.findByText("Keep what matters")).toBeOnTheScreen();
});
