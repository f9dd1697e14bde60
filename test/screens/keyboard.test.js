import {
  advanceTime,
  getMessageText,
  listSpokenTexts,
  pressControl,
  pressHardwareKey,
  startAsLearner,
} from "../support";

const startWithKeyboard = (options) =>
  startAsLearner({ settings: { hardwareKeyboard: true }, ...options });

test("a keyboard types nothing by default", async () => {
  const { adapters } = await startAsLearner();

  await pressHardwareKey(adapters, "a");

  expect(getMessageText()).toBe("");
});

test("types letters, spaces, and digits that the layout lacks", async () => {
  const { adapters } = await startWithKeyboard();

  for (const key of ["a", " ", "7", "x", "Backspace"]) await pressHardwareKey(adapters, key);

  expect(getMessageText()).toBe("A 7");
});

test("Tap Guard drops a repeated key", async () => {
  const { adapters } = await startWithKeyboard();

  await pressHardwareKey(adapters, "a");
  await advanceTime(100);
  await pressHardwareKey(adapters, "a");

  expect(getMessageText()).toBe("A");
});

test("Enter speaks the message", async () => {
  const { adapters } = await startWithKeyboard({ draft: { text: "HELLO" } });

  await pressHardwareKey(adapters, "Enter");

  expect(listSpokenTexts(adapters)).toEqual(["hello"]);
});

test("stops listening on a screen that has text fields", async () => {
  const { adapters } = await startWithKeyboard();

  await pressControl("Scrapbook", "tab");

  expect(adapters.keyboard.listeners.size).toBe(0);
});
