import { getAssetUrl } from "./files";

const TEXT_INPUT_SELECTOR = "input, textarea, [contenteditable]";

const PAGE_STYLES = `
  html, body { overscroll-behavior: none; }
  body { -webkit-user-select: none; user-select: none; -webkit-touch-callout: none; }
  * { touch-action: manipulation; -webkit-tap-highlight-color: transparent; }
  ${TEXT_INPUT_SELECTOR} { -webkit-user-select: text; user-select: text; }
  img { -webkit-user-drag: none; }
`;

export const isTextInput = (element) => element.matches?.(TEXT_INPUT_SELECTOR) ?? false;

/** Turns off the gestures that a native app lacks: selection, double-tap zoom, long-press menu. */
export function disableBrowserGestures() {
  const style = Object.assign(document.createElement("style"), { textContent: PAGE_STYLES });
  document.head.append(style);
  window.addEventListener("contextmenu", (event) => {
    if (event.pointerType !== "mouse" && !isTextInput(event.target)) event.preventDefault();
  });
}

export function setTabIcon() {
  const href = getAssetUrl(require("../../assets/images/icon.png"));
  document.head.append(Object.assign(document.createElement("link"), { rel: "icon", href }));
}

/** Creates an invisible iframe. It is laid out, because `display: none` can stop its rendering. */
export function createHiddenFrame(title) {
  const frame = Object.assign(document.createElement("iframe"), { title, tabIndex: -1 });
  frame.setAttribute("aria-hidden", "true");
  frame.style.cssText =
    "position: fixed; top: 0; left: 0; width: 1px; height: 1px; border: 0; opacity: 0; pointer-events: none";
  return frame;
}
