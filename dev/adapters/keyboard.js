import { isTextInput } from "./page";

const NAMED_KEYS = new Set(["Enter", "Backspace", "Escape"]);
const ACTIVATION_KEYS = new Set(["Enter", " "]);

function getKey(event) {
  if (event.ctrlKey || event.metaKey || event.altKey) return null;
  if (NAMED_KEYS.has(event.key)) return event.key;
  return event.key?.length === 1 ? event.key.toLowerCase() : null;
}

export function createKeyboard() {
  const listeners = new Set();
  const pressedKeyByCode = new Map();
  let pointerTarget = null;

  function emitEvent(event, key, phase) {
    if (key !== "Escape") event.preventDefault();
    if (ACTIVATION_KEYS.has(key)) event.stopPropagation();
    if (!event.repeat) [...listeners].forEach((listener) => listener({ key, phase }));
  }

  // A click also focuses a control, but only one reached by keyboard keeps Enter and Space.
  function hasKeyboardFocus(element) {
    return element.tabIndex >= 0 && !element.contains(pointerTarget);
  }

  function handleKeyDown(event) {
    if (event.key === "Tab") pointerTarget = null;
    const key = getKey(event);
    if (!key || listeners.size === 0 || isTextInput(event.target)) return;
    if (ACTIVATION_KEYS.has(key) && hasKeyboardFocus(event.target)) return;
    pressedKeyByCode.set(event.code, key);
    emitEvent(event, key, "down");
  }

  function handleKeyUp(event) {
    const key = pressedKeyByCode.get(event.code);
    pressedKeyByCode.delete(event.code);
    if (key) emitEvent(event, key, "up");
  }

  function handlePointerDown(event) {
    pointerTarget = event.target;
  }

  window.addEventListener("keydown", handleKeyDown, { capture: true });
  window.addEventListener("keyup", handleKeyUp, { capture: true });
  window.addEventListener("pointerdown", handlePointerDown, { capture: true });

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
