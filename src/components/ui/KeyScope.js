import { useLayoutEffect, useMemo } from "react";

import { useStores } from "@/hooks/useApp";
import { KeyScopeContext } from "@/hooks/useKeyTarget";

/**
 * Groups the keys of a screen or sheet. While `isActive`, it suspends the scopes activated before.
 * With `capturesScreen` a touch anywhere is kept from scroll views, so a resting palm blocks no key.
 */
export function KeyScope({ isActive = true, capturesScreen = false, children }) {
  const { keyInput } = useStores();
  const scope = useMemo(() => ({ targets: new Map(), capturesScreen }), [capturesScreen]);

  useLayoutEffect(() => {
    if (isActive) return keyInput.getState().activateScope(scope);
  }, [keyInput, scope, isActive]);

  return <KeyScopeContext value={scope}>{children}</KeyScopeContext>;
}
