import { createStore } from "zustand/vanilla";

/** Hands a scanned, imported or restored board to the review route; a URL is too small for it. */
export function createBoardReviewStore() {
  return createStore(() => ({ review: null }));
}
