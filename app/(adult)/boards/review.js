import { Redirect } from "expo-router";
import { useEffect, useState } from "react";

import { BoardEditor } from "@/components/boards/BoardEditor";
import { useStores } from "@/hooks/useApp";

export default function ReviewBoardScreen() {
  const { boardReview } = useStores();
  const [review] = useState(boardReview.getState().review);
  useEffect(() => boardReview.setState({ review: null }), [boardReview]);
  return review ? <BoardEditor {...review} origin="review" /> : <Redirect href="/boards" />;
}
