import { requireNativeModule } from "expo";
import { DeviceEventEmitter, Platform } from "react-native";

import { keyboard } from "./keyboard";

jest.mock("expo", () => {
  const { EventEmitter } = jest.requireActual("expo-modules-core");
  const nativeModule = Object.assign(new EventEmitter(), {
    startListening: jest.fn(),
    stopListening: jest.fn(),
  });
  return { requireNativeModule: () => nativeModule };
});

const keyEventModule = requireNativeModule("ExpoKeyEvent");
const pressKey = (event) => keyEventModule.emit("onKeyPress", event);

describe("keyboard", () => {
  let events;
  let unsubscribe;

  beforeEach(() => {
    events = [];
    unsubscribe = keyboard.subscribe((event) => events.push(event));
    jest.clearAllMocks();
  });
  afterEach(() => unsubscribe());

  it("reports a release with the key of its press", () => {
    pressKey({ key: "56", character: "?", shiftKey: true });
    keyEventModule.emit("onKeyRelease", { key: "56", character: "/" });

    expect(events).toEqual([
      { key: "?", phase: "down" },
      { key: "?", phase: "up" },
    ]);
  });

  it.each([
    ["ios", { key: "4", character: "A" }, "a"],
    ["ios", { key: "42", character: "\b" }, "Backspace"],
    ["ios", { key: "41", character: "UIKeyInputEscape" }, "Escape"],
    ["android", { key: "66", character: "\n" }, "Enter"],
    ["android", { key: "67", character: "" }, "Backspace"],
  ])("on %s reports %j as %p", (platformName, event, key) => {
    jest.replaceProperty(Platform, "OS", platformName);
    pressKey(event);
    expect(events).toEqual([{ key, phase: "down" }]);
  });

  it.each([
    ["a repeat", { key: "4", character: "a", repeat: true }],
    ["a shortcut", { key: "4", character: "a", metaKey: true }],
    ["an arrow key", { key: "82", character: "UIKeyInputUpArrow" }],
    ["Tab", { key: "43", character: "\t" }],
  ])("drops %s", (_description, event) => {
    pressKey(event);
    expect(events).toEqual([]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])("with hasSwitches %p reports %i presses from an Android dialog", (hasSwitches, callCount) => {
    jest.replaceProperty(Platform, "OS", "android");
    const listener = jest.fn();
    const unsubscribeSecond = keyboard.subscribe(listener, { hasSwitches });

    requireNativeModule("LetterlarkDevice").emit("onDialogSwitchPress", { key: "62" });
    unsubscribeSecond();

    expect(listener).toHaveBeenCalledTimes(callCount);
  });

  it("takes the focus back after text entry", () => {
    DeviceEventEmitter.emit("keyboardDidHide", {});
    expect(keyEventModule.startListening).toHaveBeenCalledTimes(1);
  });

  it("keeps listening while another subscriber remains", () => {
    const unsubscribeSecond = keyboard.subscribe(jest.fn());
    keyEventModule.stopListening.mockClear();

    unsubscribeSecond();

    expect(keyEventModule.stopListening).not.toHaveBeenCalled();
  });
});
