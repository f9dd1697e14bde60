import { useRef } from "react";

import { useQuery } from "./useQuery";

const PAGE_SIZE = 60;

/**
 * `useQuery` for a list that grows without bound. Pass `loadMore` to the list's `onEndReached`.
 * @param {(limit: number) => Promise<object[]>} load
 */
export function usePagedQuery(load, queryKey) {
  const limitRef = useRef(PAGE_SIZE);
  const query = useQuery(() => load(limitRef.current), queryKey);

  function loadMore() {
    if (!query.data || query.data.length < limitRef.current) return;
    limitRef.current *= 2;
    query.reload();
  }

  return { ...query, loadMore };
}
