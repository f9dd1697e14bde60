import { useEffect, useRef, useState } from "react";

import { useAction } from "./useAction";
import { useLearner, useServices, useStores, useToast } from "./useApp";

const NO_OUTCOME = { result: null, error: null };

/** Exports the open learner. `progress` is 0-1, and `result` or `error` is the latest outcome. */
export function useLearnerExport() {
  const { transfer } = useServices();
  const { gate, session } = useStores();
  const { showSaveError } = useToast();
  const learnerId = useLearner().id;
  const [progress, setProgress] = useState(0);
  const [outcome, setOutcome] = useState(NO_OUTCOME);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  // The share sheet must not open once the adult has left, when a learner may hold the device.
  const isCancelled = () => !isMountedRef.current || !gate.getState().isUnlocked;

  const [exportLearner, isExporting] = useAction(
    async ({ includesPhotos = true } = {}) => {
      setOutcome(NO_OUTCOME);
      setProgress(0);
      const result = await transfer.exportLearner(learnerId, {
        includesPhotos,
        onProgress: setProgress,
        isCancelled,
      });
      if (!result) return;
      setOutcome({ result: { ...result, includesPhotos }, error: null });

      const { learner, updateLearner } = session.getState();
      if (learner?.id !== learnerId) return;
      await updateLearner({ lastExportedAt: result.exportedAt }).catch(showSaveError);
    },
    (error) => setOutcome({ result: null, error }),
  );

  return { ...outcome, exportLearner, isExporting, progress };
}
