import { useEffect, useRef, useState } from "react";

import { useLatestCallback } from "./useLatestCallback";

/**
 * Runs one worksheet import at a time. Cancelling takes effect at once: recognition cannot be
 * interrupted, so the outcome of a cancelled import is ignored.
 * @param {(result: object) => void} onImport Receives the `ImportResult`.
 */
export function useWorksheetImport(onImport) {
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);
  const controllerRef = useRef(null);
  const handleImport = useLatestCallback(onImport);

  const cancelImport = useLatestCallback(() => {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setProgress(null);
  });

  /** @param {(options: { signal: AbortSignal, onProgress: Function }) => *} runImporter */
  const startImport = useLatestCallback(async (runImporter) => {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (nextProgress) => signal.aborted || setProgress(nextProgress);
    setError(null);
    try {
      const result = await runImporter({ signal, onProgress });
      if (result && !signal.aborted) handleImport(result);
    } catch (importError) {
      if (!signal.aborted) setError(importError);
    }
    if (!signal.aborted) cancelImport();
  });

  useEffect(() => cancelImport, [cancelImport]);

  return { progress, error, startImport, cancelImport };
}
