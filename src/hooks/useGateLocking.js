import { usePathname, useSegments } from "expo-router";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useStores } from "./useApp";

/** Locks the parent gate whenever a screen outside the adult area opens, and in the background. */
export function useGateLocking() {
  const { gate } = useStores();
  const pathname = usePathname();
  const isAdultRoute = useSegments()[0] === "(adult)";

  useEffect(() => {
    gate.getState().handleRouteChange(isAdultRoute);
  }, [gate, isAdultRoute, pathname]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", gate.getState().handleAppStateChange);
    return () => subscription.remove();
  }, [gate]);
}
