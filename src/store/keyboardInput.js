import { isTypeable } from "@/domain/layouts";

import { isLearnerScopeActive } from "./keyScope";

// The first of these targets that the screen has is the one that the key selects.
const TARGET_IDS_BY_KEY = {
  " ": ["space"],
  Backspace: ["backspace"],
  Enter: ["done", "next", "speak"],
};

function findKeyboardTarget(scope, key) {
  if (Object.hasOwn(TARGET_IDS_BY_KEY, key)) {
    return TARGET_IDS_BY_KEY[key].map(scope.findTarget).find(Boolean);
  }
  return isTypeable(key) ? scope.createCharacterTarget(key.toUpperCase()) : undefined;
}

/** Sends hardware keys, and switches that act as Space and Enter, to the active spelling screen. */
export function connectKeyboard({ adapters }, { session, keyInput, scanner }) {
  let unsubscribe = null;

  function findTarget(key) {
    const { isScanning, getSwitchTarget } = scanner.getState();
    if (isScanning() && (key === " " || key === "Enter")) {
      return getSwitchTarget({ isFirst: key === " " });
    }
    if (!session.getState().settings.hardwareKeyboard) return undefined;
    return findKeyboardTarget(keyInput.getState().getActiveScope(), key);
  }

  function handleKey({ key, phase }) {
    const target = phase === "down" && findTarget(key);
    if (target) keyInput.getState().activateTarget(target);
  }

  // Listening takes the keyboard focus from text fields, so it lasts only while a board is active.
  function updateSubscription() {
    const { hardwareKeyboard, scanMode } = session.getState().settings;
    const isEnabled = hardwareKeyboard || scanMode !== "off";
    if (isEnabled && isLearnerScopeActive(keyInput.getState().scopes)) {
      unsubscribe ??= adapters.keyboard.subscribe(handleKey, { hasSwitches: scanMode !== "off" });
    } else {
      unsubscribe?.();
      unsubscribe = null;
    }
  }

  keyInput.subscribe(updateSubscription);
  session.subscribe(updateSubscription);
}
