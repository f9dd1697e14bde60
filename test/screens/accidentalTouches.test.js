import { screen, userEvent } from "@testing-library/react-native";

import { GATE_HOLD_MS, GATE_SUM_TIMEOUT_MS } from "@/domain/gateChallenge";

import { advanceTime, getMessageText, pressControl, startAsLearner, tapKeys } from "../support";

describe("Undo after a stray key", () => {
  test.each(["backspace", "clear"])("restores the message once %s removes it", async (key) => {
    await startAsLearner({ draft: { text: "MY EAR HURTS" } });

    await tapKeys("clear", "U", key, "clear");

    expect(getMessageText()).toBe("MY EAR HURTS");
  });

  test("restores the new message once it has two characters", async () => {
    await startAsLearner({ draft: { text: "MY EAR HURTS" } });

    await tapKeys("clear", "H", "I", "clear", "clear");

    expect(getMessageText()).toBe("HI");
  });
});

describe("the gate's sum", () => {
  function holdSettingsButton() {
    const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
    const button = screen.getByRole("button", { name: "Settings" });
    return user.longPress(button, { duration: GATE_HOLD_MS + 100 });
  }

  test("closes after the timeout when a touch opened it", async () => {
    await startAsLearner();
    await holdSettingsButton();

    await advanceTime(GATE_SUM_TIMEOUT_MS);
    await tapKeys("A");

    expect(getMessageText()).toBe("A");
  });

  test("restarts the timeout with each digit", async () => {
    await startAsLearner();
    await holdSettingsButton();

    await advanceTime(GATE_SUM_TIMEOUT_MS - 2000);
    await pressControl("1");
    await advanceTime(GATE_SUM_TIMEOUT_MS - 2000);

    expect(screen.getByTestId("gate-sum")).toBeOnTheScreen();
  });

  test("has no timeout when a keyboard or screen reader opened it", async () => {
    await startAsLearner();
    await pressControl("Settings");

    await advanceTime(GATE_SUM_TIMEOUT_MS * 2);

    expect(screen.getByTestId("gate-sum")).toBeOnTheScreen();
  });
});
