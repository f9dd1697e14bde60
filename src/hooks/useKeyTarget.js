import { createContext, useContext, useLayoutEffect, useMemo, useRef } from "react";

import { useAppStore, useStores } from "./useApp";
import { useLatestCallback } from "./useLatestCallback";

export const KeyScopeContext = createContext(null);

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

/**
 * Makes a View a key of the enclosing `KeyScope`. Spread `viewProps` on the View.
 * @param {{ id: string, label: string, onSelect: Function, isDisabled?: boolean }} options
 */
export function useKeyTarget({ id, label, onSelect, isDisabled = false }) {
  const scope = useContext(KeyScopeContext);
  const { keyInput } = useStores();
  const viewRef = useRef(null);
  const selectLatest = useLatestCallback(onSelect);
  const getRect = useLatestCallback(() => viewRef.current?.getBoundingClientRect());
  const isHighlighted = useAppStore("keyInput", (state) => state.highlightedKeyId === id);

  const target = useMemo(
    () => ({ id, label, getRect, onSelect: selectLatest }),
    [id, label, getRect, selectLatest],
  );

  useLayoutEffect(() => {
    if (isDisabled) return undefined;
    scope.targets.set(target.id, target);
    return () => scope.targets.delete(target.id);
  }, [scope, target, isDisabled]);

  const activate = isDisabled ? undefined : () => keyInput.getState().activateTarget(target);

  return {
    isHighlighted,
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
