import { screen } from "@testing-library/react-native";

import {
  addLearner,
  fillField,
  getMessageText,
  passGate,
  pressControl,
  spellText,
  startApp,
  startAsAdult,
  startAsLearner,
  tapKeys,
} from "../support";

const addNoor = ({ services }) => addLearner(services, { name: "Noor" });

test("acceptance check 1: a fresh install asks for a learner, and Sam's board opens empty", async () => {
  await startApp();
  expect(await screen.findByText("Add your first learner")).toBeOnTheScreen();

  await passGate("Add learner");
  await fillField("Name", "Sam");
  await pressControl("Save and open the board");

  expect(screen.getByRole("button", { name: "Sam. Change learner" })).toBeOnTheScreen();
  expect(getMessageText()).toBe("");
});

test("refuses a second learner with the same name", async () => {
  await startAsAdult({ url: "/add-learner" });

  await fillField("Name", " sam ");
  await pressControl("Save and open the board");

  expect(screen.getByText(/Another learner has this name/)).toBeOnTheScreen();
});

test("a new learner's default color differs from the other learner's", async () => {
  const { services, learner } = await startAsAdult({ url: "/add-learner" });
  await fillField("Name", "Noor");

  await pressControl("Save and open the board");

  const [noor] = await services.learners.listLearners();
  expect(noor.avatarColor).not.toBe(learner.avatarColor);
});

test("asks before discarding a typed name", async () => {
  await startApp();
  await passGate("Add learner");
  await fillField("Name", "Noor");

  await pressControl("Go back");

  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
});

test("offers the system's Settings when the camera is denied", async () => {
  const { adapters } = await startAsAdult({ url: "/add-learner" });
  adapters.photos.isCameraPermitted = false;

  await pressControl("Take photo");
  await pressControl("Open Settings");

  expect(adapters.system.openSettingsCount).toBe(1);
});

test("each learner has their own message", async () => {
  await startAsLearner({ arrange: addNoor });
  await spellText("hi");

  await pressControl("Sam. Change learner");
  await pressControl("Noor");
  expect(getMessageText()).toBe("");

  await pressControl("Noor. Change learner");
  await pressControl("Sam");
  expect(getMessageText()).toBe("HI");
});

test("a learner does not see another's Scrapbook", async () => {
  await startAsLearner({ arrange: addNoor, draft: { text: "MY SECRET" } });
  await tapKeys("save");
  await pressControl("Scrapbook", "tab");

  await pressControl("Sam. Change learner");
  await pressControl("Noor");
  await pressControl("Scrapbook", "tab");

  expect(screen.getByText("Keep what matters")).toBeOnTheScreen();
});

test("Settings stores a new name", async () => {
  const { services } = await startAsAdult({ url: "/settings" });

  await fillField("Name", "Samira");

  expect(await services.learners.listLearners()).toMatchObject([{ name: "Samira" }]);
});

test("Settings stores a changed Tap Guard", async () => {
  const { services, learner } = await startAsAdult({ url: "/settings?section=keys" });

  await pressControl("Increase Tap Guard");

  expect((await services.learners.loadSession(learner.id)).settings.tapGuardMs).toBe(350);
});

test("typing a taken name in Settings, key by key, keeps the learner's own name", async () => {
  const { services } = await startAsAdult({ url: "/settings", arrange: addNoor });

  for (const name of ["N", "No", "Noo", "Noor"]) await fillField("Name", name);

  expect(await services.learners.listLearners()).toMatchObject([{ name: "Noor" }, { name: "Sam" }]);
});
