import { useRef } from "react";

import { useQuery } from "./useQuery";

/** `useQuery` for a screen that owns its record once loaded: returning to it loads nothing again. */
export function useInitialQuery(load) {
  const recordRef = useRef(null);
  return useQuery(async () => (recordRef.current ??= await load()));
}
