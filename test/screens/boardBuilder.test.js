import { screen } from "@testing-library/react-native";

import { buildGrid, getLabelRows } from "../boards/grids";
import {
  addLearner,
  fillField,
  getMessageText,
  listSpokenTexts,
  passGate,
  pressControl,
  restartApp,
  startAsAdult,
  startAsLearner,
  tapKeyNow,
  tapKeys,
} from "../support";

const pressCell = (name) => pressControl(name, "radio");
const listPhotoNames = ({ adapters: { files } }) => files.listNames(files.getDocumentUri("photos"));
const listBoards = ({ services, learner }) => services.boards.listBoards(learner.id);

function arrangeActiveBoard(rows) {
  return async ({ services: { boards, learners }, learner }) => {
    const board = boards.createBoard({ name: "Lunch", ...buildGrid(rows) });
    await learners.saveDraft(learner.id, { layoutId: board.id });
    return boards.saveBoard(learner.id, board);
  };
}

const openEditor = (rows = [["yes", "no"]]) =>
  startAsAdult({ url: (board) => `/boards/${board.id}`, arrange: arrangeActiveBoard(rows) });

const openList = () => startAsAdult({ url: "/boards", arrange: arrangeActiveBoard([["yes"]]) });

async function saveAndGetLabelRows(app) {
  await pressControl("Save");
  return getLabelRows((await listBoards(app))[0]);
}

describe("editor", () => {
  test("a new board is named on save and appears in the list", async () => {
    const app = await startAsAdult({ url: "/boards" });
    await pressControl("New board");
    await fillField("Search icons", "thirsty");
    await pressControl("Water", "radio");
    await pressControl("Save");
    await fillField("Board name", "Drinks");
    await pressControl("Save board");

    expect(await screen.findByRole("button", { name: "Edit Drinks" })).toBeOnTheScreen();
    expect((await listBoards(app))[0].cells).toMatchObject([{ label: "Water", iconKey: "water" }]);
  });

  test("Move swaps two cells", async () => {
    const app = await openEditor();
    await pressControl("Move");
    await pressCell("Row 1, column 2: no");
    expect(await saveAndGetLabelRows(app)).toEqual([["no", "yes"]]);
  });

  test("Undo restores a removed cell", async () => {
    const app = await openEditor();
    await pressControl("Remove cell");
    await pressControl("Undo");
    expect(await saveAndGetLabelRows(app)).toEqual([["yes", "no"]]);
  });

  test("shrinking over a filled cell asks first", async () => {
    const app = await openEditor();
    await pressControl("Decrease Columns");
    expect(screen.getByText("The smaller board has no room for “no”.")).toBeOnTheScreen();
    await pressControl("Remove");
    expect(await saveAndGetLabelRows(app)).toEqual([["yes"]]);
  });

  test("leaving with unsaved changes asks first", async () => {
    await openList();
    await pressControl("Edit Lunch");
    await fillField("Label", "maybe");
    await pressControl("Go back");
    await pressControl("Keep editing");
    expect(screen.getByLabelText("Label")).toHaveDisplayValue("maybe");
  });

  test("Save selects a cell that has a picture and no label", async () => {
    await openEditor([["yes", { label: "no", iconKey: "no" }]]);
    await pressCell("Row 1, column 2: no");
    await fillField("Label", "");
    await pressCell("Row 1, column 1: yes");
    await pressControl("Save");
    expect(screen.getByText("Add a label. It is what this cell types.")).toBeOnTheScreen();
  });

  test("a failed save is shown, and the edits stay", async () => {
    const { services } = await openEditor();
    await fillField("Label", "maybe");
    await services.database.exec("PRAGMA query_only = ON");
    await pressControl("Save");
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Label")).toHaveDisplayValue("maybe");
  });
});

describe("cell photos", () => {
  async function openPhotoTab() {
    const app = await openList();
    app.adapters.photos.nextPhoto = {};
    await pressControl("Edit Lunch");
    await pressControl("Photo", "radio");
    return app;
  }

  test("only the last of two chosen photos is kept", async () => {
    const app = await openPhotoTab();
    await pressControl("Take photo");
    await pressControl("Choose photo");
    await pressControl("Save");
    const [{ cells }] = await listBoards(app);
    expect(await listPhotoNames(app)).toEqual([cells[0].photoUri.replace("photos/", "")]);
  });

  test("discarding changes deletes the added photo", async () => {
    const app = await openPhotoTab();
    await pressControl("Take photo");
    await pressControl("Go back");
    await pressControl("Discard changes");
    expect(await listPhotoNames(app)).toEqual([]);
  });

  test("a denied camera shows the Settings link and typed entry", async () => {
    const app = await openPhotoTab();
    app.adapters.photos.isCameraPermitted = false;
    await pressControl("Take photo");
    expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
    expect(screen.getByLabelText("Label")).toBeEnabled();
  });

  test("the edit and the photo survive the app being ended behind the camera", async () => {
    const app = await openPhotoTab();
    const { files, photos } = app.adapters;
    await fillField("Label", "Mom");
    photos.takePhoto = () => new Promise(() => {});
    await pressControl("Take photo");
    photos.pendingPhoto = {};

    const restartedApp = { ...app, ...(await restartApp(app, "/boards")) };
    await passGate("Press and hold to unlock");
    await pressControl("Save");

    const [{ cells }] = await listBoards(restartedApp);
    expect(cells[0].label).toBe("Mom");
    expect(await files.exists(files.getDocumentUri(cells[0].photoUri))).toBe(true);
  });
});

describe("list", () => {
  async function chooseAction(name) {
    await pressControl("More actions for Lunch");
    await pressControl(name);
  }

  test("Rename changes the name", async () => {
    await openList();
    await chooseAction("Rename");
    await fillField("Board name", "Snack");
    await pressControl("Rename");
    expect(screen.getByRole("button", { name: "Edit Snack" })).toBeOnTheScreen();
  });

  test("Duplicate adds a numbered copy", async () => {
    await openList();
    await chooseAction("Duplicate");
    expect(screen.getByRole("button", { name: "Edit Lunch (2)" })).toBeOnTheScreen();
  });

  test("a board is copied to another learner", async () => {
    const { services } = await openList();
    const other = await addLearner(services, { name: "Noor" });
    await chooseAction("Copy to other learners");
    await pressControl("Noor", "checkbox");
    await pressControl("Copy");
    expect(await services.boards.listBoards(other.id)).toMatchObject([{ name: "Lunch" }]);
  });

  test("Export shares an .obf file", async () => {
    const { adapters } = await openList();
    await chooseAction("Export for another app");
    await pressControl("Export");
    expect(adapters.sharing.sharedFiles[0].uri).toMatch(/Lunch\.obf$/);
  });

  test("deleting the active board returns to the alphabet", async () => {
    const { stores } = await openList();
    await chooseAction("Delete");
    await pressControl("Delete");
    expect(screen.getByText("No boards of Sam’s own yet")).toBeOnTheScreen();
    expect(stores.session.getState().layout.id).toBe("alphabet");
  });
});

describe("on the Board", () => {
  const startOnBoard = () =>
    startAsLearner({
      arrange: arrangeActiveBoard([
        [{ label: "water", iconKey: "water", speakText: "a drink" }, "", "b"],
      ]),
    });

  test("a word cell types its label and speaks its own text", async () => {
    const { adapters } = await startOnBoard();
    await tapKeys("cell-0-0");
    expect(getMessageText()).toBe("WATER ");
    expect(listSpokenTexts(adapters)).toContain("a drink");
  });

  test("Tap Guard drops a repeated touch on a cell", async () => {
    await startOnBoard();
    await tapKeyNow("cell-0-2");
    await tapKeyNow("cell-0-2");
    expect(getMessageText()).toBe("B");
  });
});
