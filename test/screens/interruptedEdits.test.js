import { screen } from "@testing-library/react-native";

import { addLearner } from "../support/device";
import { fillField, passGate, pressControl, restartApp, startAsAdult } from "../support";
import { buildRecognitionResult } from "../worksheets/fakePdfPage";

const ORIGINAL_PATH = "ImagePicker/original.jpg";

/** Opens a camera whose promise never settles, as when Android destroys the activity. */
async function interruptCamera({ adapters }, { buttonName = "Take photo", hasPhoto = true } = {}) {
  const { files, photos } = adapters;
  photos.takePhoto = () => new Promise(() => {});
  await pressControl(buttonName);
  photos.pendingPhoto = hasPhoto ? { uri: files.getCacheUri(ORIGINAL_PATH) } : null;
}

async function reopenScreen(app, url) {
  const restartedApp = await restartApp(app, url);
  await passGate("Press and hold to unlock");
  return restartedApp;
}

async function startEditedWorksheet() {
  const app = await startAsAdult({ url: "/new-worksheet" });
  const { photos, textRecognition } = app.adapters;
  photos.nextPhoto = {};
  textRecognition.nextResult = buildRecognitionResult("1. Who gives wool?");
  await pressControl("Choose a photo");
  await fillField("Title", "Farm animals");
  textRecognition.nextResult = buildRecognitionResult("2. Who lays eggs?");
  return app;
}

test("the add-learner form returns with its name and the new photo", async () => {
  const app = await startAsAdult({ url: "/add-learner" });
  await fillField("Name", "Noor");
  await interruptCamera(app);

  await reopenScreen(app, "/add-learner");

  expect(screen.getByDisplayValue("Noor")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Remove photo" })).toBeOnTheScreen();
});

test("a worksheet's first photo opens in the review", async () => {
  const app = await startAsAdult({ url: "/new-worksheet" });
  app.adapters.textRecognition.nextResult = buildRecognitionResult("1. Who gives wool?");
  await interruptCamera(app, { buttonName: "Take a photo" });

  await reopenScreen(app, "/new-worksheet");

  expect(await screen.findByDisplayValue("Who gives wool?")).toBeOnTheScreen();
});

test("the worksheet review returns with its edits and the new page", async () => {
  const app = await startEditedWorksheet();
  await interruptCamera(app);

  await reopenScreen(app, "/new-worksheet");

  expect(await screen.findByDisplayValue("Farm animals")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Who gives wool?")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Who lays eggs?")).toBeOnTheScreen();
});

test.each([
  ["is missing", false],
  ["has no text", true],
])("the worksheet review returns with its edits when the photo %s", async (_, hasPhoto) => {
  const app = await startEditedWorksheet();
  app.adapters.textRecognition.nextResult = { lines: [] };
  await interruptCamera(app, { hasPhoto });

  await reopenScreen(app, "/new-worksheet");

  expect(await screen.findByDisplayValue("Farm animals")).toBeOnTheScreen();
  expect(screen.getByText(/please add it again/)).toBeOnTheScreen();
});

test("one learner's edit is not restored for another", async () => {
  const app = await startEditedWorksheet();
  await interruptCamera(app);
  const otherLearner = await addLearner(app.services, { name: "Noor" });
  await app.services.learners.saveActiveLearnerId(otherLearner.id);

  await reopenScreen(app, "/new-worksheet");

  expect(screen.getByRole("button", { name: "Take a photo" })).toBeOnTheScreen();
});

test.each(["/add-learner", "/settings?section=profile"])(
  "a launch deletes the original photo of a pick interrupted on %s",
  async (url) => {
    const app = await startAsAdult({ url });
    const { files } = app.adapters;
    await interruptCamera(app);

    await restartApp(app);

    expect(app.adapters.photos.pendingPhoto).toBeNull();
    expect(await files.exists(files.getCacheUri(ORIGINAL_PATH))).toBe(false);
  },
);
