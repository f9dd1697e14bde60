import { screen } from "@testing-library/react-native";

import { ARCHIVE_LIMITS } from "@/services/archive/zipReader";

import {
  addLearner,
  advanceTime,
  createTestDevice,
  fillField,
  passGate,
  pressControl,
  startApp,
  startAsAdult,
} from "../support";
import { exportToBytes, readStateWithoutIds } from "../transfer/devices";
import { addSampleLearner } from "../transfer/sampleLearner";

const SECTION_URL = "/settings?section=transfer";
const CONFIRMATION_LABEL = "Type the learner’s name to confirm";

/** Opens Export, import, delete for a Sam who has work in every table. */
async function openTransferSettings(learnerOptions) {
  const device = createTestDevice();
  const learner = await addSampleLearner(device, learnerOptions);
  await device.services.learners.saveActiveLearnerId(learner.id);
  const app = await startApp({ adapters: device.adapters, url: SECTION_URL });
  await passGate("Press and hold to unlock");
  return app;
}

/** Presses a control whose work runs on timers, as jszip's does. */
async function pressAndFinish(name) {
  await pressControl(name);
  await advanceTime(500);
}

async function chooseFile({ adapters }, bytes) {
  adapters.documents.nextDocument = { name: "Sam.zip", bytes };
  await pressAndFinish("Choose file");
}

async function listLearnerNames({ services }) {
  return (await services.learners.listLearners()).map((learner) => learner.name);
}

let sampleBytes;
beforeAll(async () => {
  const device = createTestDevice();
  sampleBytes = await exportToBytes(device, (await addSampleLearner(device)).id);
});

test("acceptance check 11: exporting Sam and importing the file on a second device creates a learner with identical boards and attempts", async () => {
  const firstDevice = await openTransferSettings();
  const expectedState = await readStateWithoutIds(firstDevice);
  await pressAndFinish("Export");
  screen.unmount();

  const secondDevice = await startApp();
  await passGate("Import a learner");
  await chooseFile(secondDevice, firstDevice.adapters.sharing.sharedFiles[0].bytes);
  await pressAndFinish("Add learner");
  await pressControl("Back to learners");

  expect(await screen.findByTestId("learner-Sam")).toBeOnTheScreen();
  expect(expectedState.tables.attempts).toHaveLength(2);
  expect(await readStateWithoutIds(secondDevice)).toEqual(expectedState);
});

describe("export", () => {
  test("says that the file is not encrypted", async () => {
    await startAsAdult({ url: SECTION_URL });

    expect(screen.getByText(/The file is not encrypted/)).toBeOnTheScreen();
  });

  test("shows when the learner was last exported", async () => {
    await startAsAdult({ url: SECTION_URL });
    expect(screen.getByText("Not exported yet")).toBeOnTheScreen();

    await pressAndFinish("Export");

    expect(screen.getByText(/^Last export: Today at /)).toBeOnTheScreen();
  });

  test("reports a missing photo", async () => {
    await startAsAdult({ url: SECTION_URL, avatarUri: "photos/absent.jpg" });

    await pressAndFinish("Export");

    expect(screen.getByText(/1 photo is no longer on this tablet/)).toBeOnTheScreen();
  });

  test("offers an export without photos above the limit", async () => {
    const { adapters } = await openTransferSettings();
    adapters.files.getSize = async () => ARCHIVE_LIMITS.maxInflatedBytes;
    await pressAndFinish("Export");
    expect(screen.getByText(/over the limit of 100 MB/)).toBeOnTheScreen();

    await pressAndFinish("Export without photos");

    expect(adapters.sharing.sharedFiles).toHaveLength(1);
    expect(screen.getByText(/This file has no photos/)).toBeOnTheScreen();
  });

  test("opens no share sheet after the adult has locked Settings", async () => {
    const { adapters } = await openTransferSettings();
    const { readBytes } = adapters.files;
    const readDelay = new Promise((resolve) => setTimeout(resolve, 1000));
    adapters.files.readBytes = (uri) => readDelay.then(() => readBytes(uri));
    await pressControl("Export");

    await pressControl("Lock");
    await advanceTime(2000);

    expect(adapters.sharing.sharedFiles).toEqual([]);
  });

  test("shows a full disk, and records no export", async () => {
    const { adapters } = await startAsAdult({ url: SECTION_URL });
    adapters.files.beforeWrite = () => {
      throw new Error("ENOSPC");
    };

    await pressAndFinish("Export");

    expect(screen.getByText(/This tablet is full/)).toBeOnTheScreen();
    expect(screen.getByText("Not exported yet")).toBeOnTheScreen();
  });
});

describe("import", () => {
  test("shows the contents and the new name before it adds the learner", async () => {
    const app = await startAsAdult({ url: SECTION_URL });
    await pressControl("Import a learner");

    await chooseFile(app, sampleBytes);

    expect(screen.getByText(/will be added as “Sam \(2\)”/)).toBeOnTheScreen();
    expect(screen.getByText("2 attempts")).toBeOnTheScreen();
    expect(await listLearnerNames(app)).toEqual(["Sam"]);
  });

  test("says that a corrupt file can't be read", async () => {
    const app = await startAsAdult({ url: "/import-learner" });

    await chooseFile(app, sampleBytes.slice(0, 100));

    expect(screen.getByText("This file can't be read")).toBeOnTheScreen();
  });

  test("stays open until the learner is added", async () => {
    const app = await startAsAdult({ url: SECTION_URL });
    await pressControl("Import a learner");
    await chooseFile(app, sampleBytes);
    app.adapters.files.writeBytes = () => new Promise((resolve) => setTimeout(resolve, 1000));
    await pressControl("Add learner");

    await pressControl("Go back");
    await advanceTime(3000);

    expect(screen.getByText("Sam (2) is on this tablet")).toBeOnTheScreen();
  });

  test("can be tried again after a failed save", async () => {
    const app = await startAsAdult({ url: "/import-learner" });
    await chooseFile(app, sampleBytes);
    app.adapters.files.beforeWrite = () => {
      throw new Error("ENOSPC");
    };
    await pressAndFinish("Add learner");
    expect(screen.getByText(/This tablet is full/)).toBeOnTheScreen();

    app.adapters.files.beforeWrite = null;
    await pressAndFinish("Add learner");

    expect(screen.getByText("Sam (2) is on this tablet")).toBeOnTheScreen();
  });
});

describe("delete", () => {
  async function openConfirmation() {
    const arrange = ({ services }) => addLearner(services, { name: "Noor" });
    const app = await startAsAdult({ url: SECTION_URL, arrange });
    await pressControl("Delete learner");
    return app;
  }

  test("keeps the learner until their name is typed", async () => {
    const app = await openConfirmation();
    await fillField(CONFIRMATION_LABEL, "Noor");

    await pressControl("Delete forever");

    expect(screen.getByText("Type “Sam” to delete this learner.")).toBeOnTheScreen();
    expect(await listLearnerNames(app)).toEqual(["Noor", "Sam"]);
  });

  test("offers an export first", async () => {
    const { adapters } = await openConfirmation();

    await pressAndFinish("Export first");

    expect(adapters.sharing.sharedFiles).toHaveLength(1);
  });

  test("returns to a locked picker without the learner", async () => {
    const { stores } = await openConfirmation();
    await fillField(CONFIRMATION_LABEL, "sam ");

    await pressControl("Delete forever");

    expect(await screen.findByTestId("learner-Noor")).toBeOnTheScreen();
    expect(screen.queryByTestId("learner-Sam")).toBeNull();
    expect(stores.session.getState().learner).toBeNull();
    expect(stores.gate.getState().isUnlocked).toBe(false);
  });
});
