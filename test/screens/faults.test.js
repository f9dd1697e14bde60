import { act, screen } from "@testing-library/react-native";

import {
  addLearner,
  createTestDevice,
  failStatements,
  getMessageText,
  listSpokenTexts,
  pressControl,
  spellText,
  startApp,
  startAsLearner,
  tapKeys,
} from "../support";

async function startWithUnreadableDatabase() {
  const { adapters, services } = createTestDevice();
  await addLearner(services);
  adapters.sqlite.openError = new Error("unable to open database file");
  return startApp({ adapters });
}

test("the board speaks when the database cannot be opened", async () => {
  const { adapters } = await startWithUnreadableDatabase();

  await spellText("hi");
  await tapKeys("speak");

  expect(listSpokenTexts(adapters).at(-1)).toBe("hi");
});

test("Try again finds the saved learner once the database opens", async () => {
  const { adapters } = await startWithUnreadableDatabase();
  adapters.sqlite.openError = null;

  await pressControl("Try again");

  expect(await screen.findByRole("button", { name: "Sam" })).toBeOnTheScreen();
});

test("a failing migration shows the recovery board", async () => {
  const { adapters } = createTestDevice();
  failStatements(adapters, /PRAGMA user_version = /, "disk I/O error");

  await startApp({ adapters });

  expect(screen.getByText("Saved work can’t be opened")).toBeOnTheScreen();
});

test("on a full disk the message stays on the board, and the cause is named", async () => {
  const { adapters } = await startAsLearner();
  failStatements(adapters, /^UPDATE/, "database or disk is full");

  await spellText("hi");

  expect(getMessageText()).toBe("HI");
  expect(screen.getByText(/This tablet is full/)).toBeOnTheScreen();
});

test("the next key stores the whole message once the disk has space", async () => {
  const { adapters, services, learner } = await startAsLearner();
  failStatements(adapters, /^UPDATE/, "database or disk is full");
  await spellText("hi");
  adapters.sqlite.beforeStatement = null;

  await spellText("t");

  expect((await services.learners.loadSession(learner.id)).draft.text).toBe("HIT");
});

test("a screen that fails to render leaves the learner's message on a working board", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const { stores, learner } = await startAsLearner({ draft: { text: "HI" } });

  act(() => stores.session.setState({ learner: { ...learner, avatarColor: "unknown" } }));
  await spellText("t");

  expect(screen.getByText("That screen didn’t open")).toBeOnTheScreen();
  expect(getMessageText()).toBe("HIT");
});

test("shows the initial when an avatar's file is missing", async () => {
  await startAsLearner({
    avatarUri: "photos/missing.jpg",
    async arrange({ adapters }) {
      adapters.files.getDisplayUri = () => Promise.reject(new Error("file does not exist"));
    },
  });

  expect(screen.getAllByText("S", { includeHiddenElements: true })).toHaveLength(2);
});
