import { act, screen, userEvent } from "@testing-library/react-native";

import {
  advanceTime,
  answerGateSum,
  fillField,
  getMessageText,
  passGate,
  pressControl,
  spellText,
  startAsAdult,
  startAsLearner,
  tapKeyNow,
} from "../support";

const FIVE_MINUTES_MS = 5 * 60 * 1000;
const queryGateCover = () => screen.queryByRole("button", { name: "Press and hold to unlock" });
const sendToBackground = ({ gate }) =>
  act(() => gate.getState().handleAppStateChange("background"));

function holdSettingsButton(duration) {
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  return user.longPress(screen.getByRole("button", { name: "Settings" }), { duration });
}

test("a direct link to Settings meets the gate", async () => {
  await startAsLearner({ url: "/settings" });

  expect(queryGateCover()).toBeOnTheScreen();
  expect(screen.queryByText("Profile", { includeHiddenElements: true })).toBeNull();
});

test("a 2 s hold opens the sum", async () => {
  await startAsLearner();

  await holdSettingsButton(2100);

  expect(screen.getByTestId("gate-sum")).toBeOnTheScreen();
});

test("a wrong answer gives a new sum", async () => {
  await startAsLearner();
  await pressControl("Settings");
  const firstSum = screen.getByTestId("gate-sum").props.children;

  await answerGateSum(1);

  expect(screen.getByTestId("gate-sum").props.children).not.toBe(firstSum);
});

test("returning to the board locks the gate", async () => {
  await startAsLearner();
  await passGate("Settings");

  await pressControl("Go back");
  await pressControl("Settings");

  expect(screen.getByTestId("gate-sum")).toBeOnTheScreen();
});

test("Lock returns to the board", async () => {
  await startAsLearner({ draft: { text: "HI" } });
  await passGate("Settings");

  await pressControl("Lock");

  expect(getMessageText()).toBe("HI");
});

test("five idle minutes cover the screen", async () => {
  await startAsAdult({ url: "/settings" });

  await advanceTime(FIVE_MINUTES_MS);

  expect(queryGateCover()).toBeOnTheScreen();
});

test("an unsaved edit survives the lock that backgrounding causes", async () => {
  const { stores } = await startAsAdult({ url: "/add-learner" });
  await fillField("Name", "Noor");

  sendToBackground(stores);
  await passGate("Press and hold to unlock");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Noor");
});

test("the learner can speak from the cover without closing the adult's edit", async () => {
  const { stores } = await startAsAdult({ url: "/add-learner" });
  await fillField("Name", "Noor");
  sendToBackground(stores);

  await pressControl("Go to my board");
  await spellText("hi");
  expect(getMessageText()).toBe("HI");

  await tapKeyNow("return");
  await passGate("Press and hold to unlock");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Noor");
});

test("a system sheet does not lock the gate", async () => {
  const { stores, services } = await startAsAdult({ url: "/settings" });

  await act(() => services.systemSheets.present(async () => sendToBackground(stores)));

  expect(queryGateCover()).toBeNull();
});

test("the Settings trial counts a dropped repeat", async () => {
  await startAsAdult({ url: "/settings?section=keys" });

  await tapKeyNow("A");
  await advanceTime(100);
  await tapKeyNow("A");

  expect(screen.getByText("1 repeat touch ignored")).toBeOnTheScreen();
});
