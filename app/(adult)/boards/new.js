import { useState } from "react";

import { BoardEditor } from "@/components/boards/BoardEditor";
import { useServices } from "@/hooks/useApp";

export default function NewBoardScreen() {
  const { boards } = useServices();
  const [board] = useState(() => boards.createBoard());
  return <BoardEditor board={board} origin="new" />;
}
