import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";

import { useLatestCallback } from "./useLatestCallback";

/**
 * Runs `load` whenever the screen gains focus or `queryKey` changes. `data` is undefined until the
 * first result for this key, and stays visible during a reload.
 * @param {() => Promise<*>} load
 * @param {string} [queryKey] Identifies the parameters of `load`.
 * @returns {{ data: *, error: ?Error, reload: () => Promise<void> }}
 */
export function useQuery(load, queryKey = "") {
  const [result, setResult] = useState({ queryKey, data: undefined, error: null });
  const latestRequestId = useRef(0);
  const loadLatest = useLatestCallback(load);

  const reload = useCallback(async () => {
    const requestId = ++latestRequestId.current;
    const [outcome] = await Promise.allSettled([loadLatest()]);
    if (requestId !== latestRequestId.current) return;
    setResult({ queryKey, data: outcome.value, error: outcome.reason ?? null });
  }, [loadLatest, queryKey]);

  useFocusEffect(
    useCallback(() => {
      reload();
    }, [reload]),
  );

  if (result.queryKey !== queryKey) return { data: undefined, error: null, reload };
  return { data: result.data, error: result.error, reload };
}
