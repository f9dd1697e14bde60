import { screen } from "@testing-library/react-native";

import { buildRecognition, getLabelRows } from "../boards/grids";
import { buildObf, buildObz, encodeJson } from "../boards/obfFiles";
import { advanceTime, fillField, pressControl, startAsAdult } from "../support";

const listBoards = ({ services, learner }) => services.boards.listBoards(learner.id);

describe("photo to board", () => {
  async function scanPhoto(rows) {
    const app = await startAsAdult({ url: "/boards" });
    app.adapters.photos.nextPhoto = {};
    app.adapters.textRecognition.recognizeText = async () => buildRecognition(rows);
    await pressControl("From a photo");
    await pressControl("Take photo");
    return app;
  }

  test("the proposal is merged and split beside the photo, and stored only on save", async () => {
    const app = await scanPhoto([["ice", "cream", "yes no"]]);
    expect(screen.getByRole("button", { name: "Enlarge your photo" })).toBeOnTheScreen();
    await pressControl("Merge");
    await pressControl("Row 1, column 2: cream", "radio");
    await pressControl("Row 1, column 3: yes no", "radio");
    await pressControl("Split");
    expect(await listBoards(app)).toEqual([]);

    await pressControl("Save");
    await fillField("Board name", "Paper");
    await pressControl("Save board");

    expect(getLabelRows((await listBoards(app))[0])).toEqual([["ice cream", "", "yes", "no"]]);
  });

  test("discarding the proposal deletes the photo", async () => {
    const { adapters } = await scanPhoto([["yes"]]);
    await pressControl("Go back");
    await pressControl("Discard changes");
    expect([...adapters.files.bytesByUri.keys()].filter((uri) => uri.endsWith(".jpg"))).toEqual([]);
  });

  test("a photo with no text opens an empty grid with a message", async () => {
    await scanPhoto([]);
    expect(screen.getByText("No text found — add cells by hand.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Label")).toBeEnabled();
  });

  test("a result wider than 10 columns is explained", async () => {
    await scanPhoto(["ABCDEFGHIJKLM"]);
    expect(screen.getByText(/has 13 columns and a board can have 10/)).toBeOnTheScreen();
  });

  test("a denied camera shows the Settings link and typed entry", async () => {
    const { adapters } = await startAsAdult({ url: "/boards/scan" });
    adapters.photos.isCameraPermitted = false;
    await pressControl("Take photo");
    expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
    await pressControl("Add cells by hand");
    expect(screen.getByLabelText("Label")).toBeEnabled();
  });
});

describe("Open Board Format", () => {
  async function chooseFile(bytes) {
    const app = await startAsAdult({ url: "/boards/import" });
    app.adapters.documents.nextDocument = { name: "board", bytes };
    await pressControl("Choose a file");
    await advanceTime(100);
    return app;
  }

  test("an .obf file opens in the review, which says what was not carried over", async () => {
    const app = await chooseFile(encodeJson(buildObf([{ label: "food", load_board: {} }])));
    expect(screen.getByText(/Links to other boards aren’t kept.*“food”/)).toBeOnTheScreen();
    expect(await listBoards(app)).toEqual([]);
  });

  test("one board of an .obz file is saved, and the list marks it", async () => {
    // jszip schedules its work with timers, which the previous test left fake.
    jest.useRealTimers();
    const app = await chooseFile(
      await buildObz({
        "a.obf": buildObf([{ label: "yes" }], { name: "Home" }),
        "b.obf": buildObf([{ label: "apple" }], { name: "Food" }),
      }),
    );
    await pressControl("Food");
    await pressControl("Save");
    expect(screen.getByText("Saved")).toBeOnTheScreen();
    expect(await listBoards(app)).toMatchObject([{ name: "Food" }]);
  });

  test("another kind of file gets a message", async () => {
    await chooseFile(Buffer.from("%PDF-1.7"));
    expect(screen.getByText(/This file can't be read/)).toBeOnTheScreen();
  });
});
