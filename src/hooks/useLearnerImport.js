import { useState } from "react";

import { ARCHIVE_ERROR_KEYS } from "@/services/archive/zipReader";

import { useAction } from "./useAction";
import { useServices } from "./useApp";

/**
 * The steps of an import. `state.step` is "choose" (with an optional `error`), "checking",
 * "review" (with `learnerFile` and an optional `error`), "adding" or "done" (with `learner`).
 */
export function useLearnerImport() {
  const { transfer } = useServices();
  const [state, setState] = useState({ step: "choose" });

  const [chooseFile] = useAction(
    async () => {
      const onProgress = (progress) => setState({ step: "checking", progress });
      const learnerFile = await transfer.pickLearnerFile({ onProgress });
      if (learnerFile) setState({ step: "review", learnerFile });
    },
    (error) => setState({ step: "choose", error }),
  );

  const [addLearner] = useAction(async () => {
    const { learnerFile } = state;
    const onProgress = (progress) => setState({ step: "adding", learnerFile, progress });
    onProgress(0);
    try {
      const learner = await transfer.importLearner(learnerFile, { onProgress });
      setState({ step: "done", learner });
    } catch (error) {
      const canRetry = error.translationKey !== ARCHIVE_ERROR_KEYS.unreadable;
      setState(canRetry ? { step: "review", learnerFile, error } : { step: "choose", error });
    }
  });

  return { state, chooseFile, addLearner };
}
