import { requireNativeModule } from "expo";
import { Keyboard, Platform, TextInput } from "react-native";

import { letterlarkDevice } from "../../modules/letterlark-device";

// expo-key-event exports only hooks, so this adapter subscribes to the module that they wrap.
const keyEventModule = requireNativeModule("ExpoKeyEvent");

// USB HID usage ids on iOS, and KeyEvent codes on Android.
const NAMED_KEY_BY_CODE = {
  ios: { 40: "Enter", 88: "Enter", 41: "Escape", 42: "Backspace", 44: " " },
  android: { 66: "Enter", 160: "Enter", 111: "Escape", 67: "Backspace", 62: " " },
};
const PRINTABLE_CHARACTER_PATTERN = /^[^\p{C}]$/u;

let subscriberCount = 0;

function getKey({ key: keyCode, character, ctrlKey, altKey, metaKey }) {
  if (ctrlKey || altKey || metaKey) return null;
  const namedKey = NAMED_KEY_BY_CODE[Platform.OS][keyCode];
  if (namedKey) return namedKey;
  return PRINTABLE_CHARACTER_PATTERN.test(character ?? "") ? character.toLowerCase() : null;
}

/** The module receives keys only while its hidden view has the focus, which text inputs take. */
function restartListening() {
  if (TextInput.State.currentlyFocusedInput()) return;
  keyEventModule.stopListening();
  keyEventModule.startListening();
}

/** With `hasSwitches`, Space and Enter are also reported from Android's dialogs, without a release. */
function subscribe(listener, { hasSwitches } = {}) {
  // A release reports the key of its press, although Shift may have changed in between.
  const pressedKeyByCode = new Map();

  function handlePress(event) {
    const key = getKey(event);
    if (!key || event.repeat) return;
    pressedKeyByCode.set(event.key, key);
    listener({ key, phase: "down" });
  }

  function handleRelease(event) {
    const key = pressedKeyByCode.get(event.key);
    pressedKeyByCode.delete(event.key);
    if (key) listener({ key, phase: "up" });
  }

  const subscriptions = [
    keyEventModule.addListener("onKeyPress", handlePress),
    keyEventModule.addListener("onKeyRelease", handleRelease),
    Keyboard.addListener("keyboardDidHide", restartListening),
  ];
  if (hasSwitches && Platform.OS === "android") {
    subscriptions.push(letterlarkDevice.addListener("onDialogSwitchPress", handlePress));
  }
  subscriberCount += 1;
  restartListening();

  return function unsubscribe() {
    subscriptions.forEach((subscription) => subscription.remove());
    subscriberCount -= 1;
    if (subscriberCount === 0) keyEventModule.stopListening();
  };
}

export const keyboard = { subscribe };
