import { useRef } from "react";

import { useQuery } from "./useQuery";

/**
 * `useQuery` for a screen that owns its record once loaded. Returning to it loads nothing again,
 * because a failed reload would unmount the screen and its unsaved text.
 */
export function useInitialQuery(load, queryKey) {
  const loadedRef = useRef(null);

  return useQuery(async () => {
    const isLoaded = loadedRef.current?.record && loadedRef.current.queryKey === queryKey;
    if (!isLoaded) loadedRef.current = { queryKey, record: await load() };
    return loadedRef.current.record;
  }, queryKey);
}
