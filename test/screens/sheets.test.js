import { act, screen, within } from "@testing-library/react-native";
import { Modal } from "react-native";

import { GATE_IDLE_TIMEOUT_MS } from "@/domain/gateChallenge";

import { advanceTime, fillField, pressControl, startAsAdult } from "../support";

async function openDiscardDialog() {
  const app = await startAsAdult({ url: "/add-learner" });
  await fillField("Name", "Noor");
  await pressControl("Go back");
  return app;
}

test("a toast shows above an open sheet, and stays when the sheet closes", async () => {
  const { stores } = await openDiscardDialog();

  act(() => stores.toast.getState().showToast("Not saved", { tone: "error" }));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText("Not saved")).toBeOnTheScreen();
  await pressControl("Keep editing");
  expect(screen.getByText("Not saved")).toBeOnTheScreen();
});

test("an idle lock unmounts a sheet only after the system sheet above it has closed", async () => {
  const { services, stores } = await openDiscardDialog();
  let closeSystemSheet;
  act(() => {
    services.systemSheets.present(() => new Promise((resolve) => (closeSystemSheet = resolve)));
  });

  await advanceTime(GATE_IDLE_TIMEOUT_MS);
  expect(stores.gate.getState().isUnlocked).toBe(false);
  expect(screen.UNSAFE_queryByType(Modal)).not.toBeNull();

  await act(async () => closeSystemSheet());
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});
