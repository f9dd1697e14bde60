import { useRouter } from "expo-router";

import { useStores } from "./useApp";

/** Returns `openReview(review, method)`, which opens an unsaved board in the Board Builder. */
export function useOpenBoardReview() {
  const router = useRouter();
  const { boardReview } = useStores();
  return function openReview(review, method = "push") {
    boardReview.setState({ review });
    router[method]("/boards/review");
  };
}
