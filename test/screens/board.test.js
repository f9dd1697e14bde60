import { screen } from "@testing-library/react-native";

import { LIGHT_COLORS } from "@/theme/colors";

import {
  advanceTime,
  getKey,
  getMessageText,
  pressControl,
  restartApp,
  spellText,
  startAsLearner,
  tapKeyNow,
  tapKeys,
  touchDown,
  touchUp,
} from "../support";

const HIGHLIGHT_STYLE = { backgroundColor: LIGHT_COLORS.acceptedKey };

describe("key response", () => {
  test("acceptance check 2: Tap Guard drops a repeat at 150 ms and accepts one at 400 ms", async () => {
    await startAsLearner();

    await tapKeyNow("A");
    await advanceTime(150);
    await tapKeyNow("A");
    expect(getMessageText()).toBe("A");

    await advanceTime(250);
    await tapKeyNow("A");
    expect(getMessageText()).toBe("AA");
  });

  test("acceptance check 3: a touch-down highlights and vibrates before the lift", async () => {
    const { adapters } = await startAsLearner({ settings: { hapticFeedback: true } });

    await touchDown("B");

    expect(getKey("B")).toHaveStyle(HIGHLIGHT_STYLE);
    expect(adapters.haptics.pulseCount).toBe(1);
  });

  test("ends the highlight after confirmMs", async () => {
    await startAsLearner();

    await tapKeyNow("B");
    await advanceTime(400);

    expect(getKey("B")).not.toHaveStyle(HIGHLIGHT_STYLE);
  });

  test("restarts the highlight visibly for a double letter", async () => {
    await startAsLearner();
    await tapKeys("L");

    await tapKeyNow("L");
    expect(getKey("L")).not.toHaveStyle(HIGHLIGHT_STYLE);

    await advanceTime(100);
    expect(getKey("L")).toHaveStyle(HIGHLIGHT_STYLE);
  });

  test("with On Touch off, types on the lift", async () => {
    await startAsLearner({ settings: { onTouch: false } });

    await touchDown("A");
    expect(getMessageText()).toBe("");

    await touchUp("A");
    expect(getMessageText()).toBe("A");
  });

  test("with On Touch off, types nothing when the finger lifts on another key", async () => {
    await startAsLearner({ settings: { onTouch: false } });

    await touchDown("A");
    await touchUp("B");

    expect(getMessageText()).toBe("");
  });

  test("types once for a touch that is reported twice", async () => {
    await startAsLearner({ settings: { tapGuardMs: 0 } });

    await touchDown("A");
    await touchDown("A");

    expect(getMessageText()).toBe("A");
  });

  test("a key press renders no other letter key", async () => {
    await startAsLearner();
    const propsBefore = getKey("Z").props;

    await spellText("hi");

    expect(getKey("Z").props).toBe(propsBefore);
  });

  test("ignores the keys while a sheet is open", async () => {
    await startAsLearner();
    await pressControl("My boards", "radio");

    await tapKeys("A");

    expect(getMessageText()).toBe("");
  });
});

describe("editing", () => {
  test("a double tap on Backspace deletes one character", async () => {
    await startAsLearner({ draft: { text: "CAT" } });

    await tapKeyNow("backspace");
    await advanceTime(120);
    await tapKeyNow("backspace");

    expect(getMessageText()).toBe("CA");
  });

  test("a double tap on Clear does not undo", async () => {
    await startAsLearner({ draft: { text: "CAT" } });

    await tapKeyNow("clear");
    await advanceTime(120);
    await tapKeyNow("clear");

    expect(getMessageText()).toBe("");
  });

  test("Undo restores the cleared message", async () => {
    await startAsLearner({ draft: { text: "CAT" } });

    await tapKeys("clear", "clear");

    expect(getMessageText()).toBe("CAT");
  });

  test("Undo becomes Clear again after the next letter", async () => {
    await startAsLearner({ draft: { text: "CAT" } });

    await tapKeys("clear", "A");

    expect(getKey("clear")).toHaveAccessibleName("Clear");
  });

  test("names the limit when the message is full", async () => {
    await startAsLearner({ draft: { text: "A".repeat(10000) } });

    await tapKeys("B");

    expect(screen.getByText(/up to 10,000 characters/)).toBeOnTheScreen();
  });

  test("a stencil page key shows that page's letters", async () => {
    await startAsLearner({ draft: { layoutId: "stencil" } });

    await tapKeys("page-3", "S", "page-1", "A");

    expect(getMessageText()).toBe("SA");
  });

  test("shows the message in sentence case when the learner prefers it", async () => {
    await startAsLearner({ settings: { sentenceCase: true }, draft: { text: "YES. I SEE" } });

    expect(getMessageText()).toBe("Yes. I see");
  });
});

describe("persistence", () => {
  test("keeps the message and layout across a restart", async () => {
    const app = await startAsLearner();
    await pressControl("QWERTY", "radio");
    await spellText("hel");

    await restartApp(app);

    expect(getMessageText()).toBe("HEL");
    expect(screen.getByRole("radio", { name: "QWERTY" })).toBeChecked();
  });

  test("keeps Undo across a restart", async () => {
    const app = await startAsLearner({ draft: { text: "CAT" } });
    await tapKeys("clear");
    await restartApp(app);

    await tapKeys("clear");

    expect(getMessageText()).toBe("CAT");
  });

  test("keeps the screen awake only on the Board", async () => {
    const { adapters } = await startAsLearner();
    expect(adapters.system.isScreenKeptAwake).toBe(true);

    await pressControl("Scrapbook", "tab");

    expect(adapters.system.isScreenKeptAwake).toBe(false);
  });
});
