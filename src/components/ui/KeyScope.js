import { useLayoutEffect, useMemo } from "react";

import { useStores } from "@/hooks/useApp";
import { KeyScopeContext } from "@/hooks/useKeyTarget";
import { createKeyScope } from "@/store/keyScope";

/**
 * Groups the keys of a screen or sheet. While `isActive`, it suspends the scopes activated before.
 * See `createKeyScope` for `kind`.
 */
export function KeyScope({ kind = "adult", isActive = true, children }) {
  const { keyInput } = useStores();
  const scope = useMemo(() => createKeyScope(kind), [kind]);

  useLayoutEffect(() => {
    if (isActive) return keyInput.getState().activateScope(scope);
  }, [keyInput, scope, isActive]);

  return <KeyScopeContext value={scope}>{children}</KeyScopeContext>;
}
