import { useRef, useState } from "react";

import { useToast } from "./useApp";
import { useLatestCallback } from "./useLatestCallback";

/**
 * Wraps an asynchronous `action`. A call made while it runs is ignored, so a double tap acts once.
 * @param {Function} action
 * @param {(error: Error) => void} [onError] By default the error is shown as a failed save.
 * @returns {[Function, boolean]} The wrapped action, and whether it is running.
 */
export function useAction(action, onError) {
  const { showSaveError } = useToast();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  const runAction = useLatestCallback(async (...parameters) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      (onError ?? showSaveError)(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  });

  return [runAction, isRunning];
}
