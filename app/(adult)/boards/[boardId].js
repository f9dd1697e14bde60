import { useLocalSearchParams } from "expo-router";

import { BoardEditor } from "@/components/boards/BoardEditor";
import { RecordScreen } from "@/components/ui/RecordScreen";
import { useLearner, useServices } from "@/hooks/useApp";
import { useInitialQuery } from "@/hooks/useInitialQuery";

export default function EditBoardScreen() {
  const { boardId } = useLocalSearchParams();
  const { boards } = useServices();
  const learner = useLearner();
  const query = useInitialQuery(() => boards.findBoard(learner.id, boardId), boardId);
  return (
    <RecordScreen query={query}>
      {(board) => <BoardEditor key={board.id} board={board} origin="stored" />}
    </RecordScreen>
  );
}
