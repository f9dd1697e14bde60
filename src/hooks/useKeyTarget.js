import { createContext, useContext, useId, useLayoutEffect, useMemo, useRef } from "react";

import { useAppStore, useStores } from "./useApp";
import { useLatestCallback } from "./useLatestCallback";
import { useColors } from "./useTheme";

export const KeyScopeContext = createContext(null);

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

function useRegisteredTarget({ id, label, scanGroup, isScanOnly, isEnabled, onSelect }) {
  const scope = useContext(KeyScopeContext);
  const colors = useColors();
  const viewRef = useRef(null);
  const selectLatest = useLatestCallback(onSelect);
  const getRect = useLatestCallback(() => viewRef.current?.getBoundingClientRect());
  const isScanned = useAppStore("scanner", (scanner) => scanner.scannedKeyIds.includes(id));

  const target = useMemo(
    () => ({ id, label, scanGroup, isScanOnly, getRect, onSelect: selectLatest }),
    [id, label, scanGroup, isScanOnly, getRect, selectLatest],
  );

  useLayoutEffect(() => {
    if (isEnabled) return scope.addTarget(target);
  }, [scope, target, isEnabled]);

  const scanStyle = isScanned && {
    outlineStyle: "solid",
    outlineWidth: 6,
    outlineOffset: -2,
    outlineColor: colors.scanOutline,
    zIndex: 1,
  };
  return { target, viewRef, scanStyle };
}

/**
 * Makes a View a key of the enclosing `KeyScope`. Spread `viewProps` on the View, and add
 * `scanStyle` to its style.
 * @param {{ id: string, label: string, onSelect: Function, scanGroup?: string,
 *   isDisabled?: boolean }} options
 */
export function useKeyTarget({ isDisabled = false, ...options }) {
  const { id, label } = options;
  const { keyInput } = useStores();
  const { target, viewRef, scanStyle } = useRegisteredTarget({
    ...options,
    isEnabled: !isDisabled,
  });
  const scope = useContext(KeyScopeContext);
  // A covered screen may have a key with the same id, which must not render.
  const isHighlighted = useAppStore(
    "keyInput",
    (state) => state.highlightedKeyId === id && state.scopes.at(-1) === scope,
  );
  const isHeld = useAppStore("keyInput", (state) => state.heldKeyIds.includes(id));
  const activate = isDisabled ? undefined : () => keyInput.getState().activateTarget(target);

  return {
    isHighlighted,
    isHeld,
    scanStyle,
    viewProps: {
      ref: viewRef,
      testID: `key-${id}`,
      accessible: true,
      role: "button",
      "aria-label": label,
      "aria-disabled": isDisabled,
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      onAccessibilityAction: activate,
      onAccessibilityTap: activate,
    },
  };
}

/**
 * Lets scanning reach a button in a sheet, or a choice on a board. A board's other buttons lead to
 * screens that are not scanned, so they are left to an adult.
 */
export function useScanTarget({ label, role, isDisabled, onSelect }) {
  const kind = useContext(KeyScopeContext)?.kind;
  const isEnabled = !isDisabled && (kind === "sheet" || (kind === "board" && role === "radio"));
  return useRegisteredTarget({ id: useId(), label, isScanOnly: true, isEnabled, onSelect });
}

/** Sends the characters of a hardware keyboard to `typeCell`, whatever layout is on show. */
export function useKeyboardCharacters(typeCell) {
  const scope = useContext(KeyScopeContext);
  useLayoutEffect(
    () => scope.setCharacterHandler((label) => typeCell({ label })),
    [scope, typeCell],
  );
}
