import { t } from "@/i18n";

import { useAction } from "./useAction";
import { useLearner, useServices, useStores, useToast } from "./useApp";

/** The actions on one of the open learner's saved boards. Each reports its outcome in a toast. */
export function useStoredBoardActions(board, { onDuplicated, onDeleted }) {
  const { boards } = useServices();
  const { session } = useStores();
  const learner = useLearner();
  const { showToast, showError } = useToast();
  const { name } = board;

  const [selectBoard] = useAction(() => {
    showToast(t("boards.actions.used", { name, learnerName: learner.name }));
    return session.getState().selectLayout(board.id);
  });

  const [duplicateBoard] = useAction(async () => {
    await boards.copyBoard(board, [learner.id]);
    showToast(t("boards.actions.duplicated"));
    onDuplicated?.();
  });

  const [exportBoard, isExporting] = useAction(async () => {
    const { missingPhotoCount: count } = await boards.shareObf(board);
    if (count > 0) showToast(t("boards.actions.missingPhotos", { count }), { tone: "error" });
  }, showError);

  const [deleteBoard] = useAction(async () => {
    await boards.deleteBoard(learner.id, board.id);
    await session.getState().reloadLayouts();
    showToast(t("boards.actions.deleted", { name }));
    onDeleted();
  }, showError);

  return { selectBoard, duplicateBoard, exportBoard, isExporting, deleteBoard };
}
