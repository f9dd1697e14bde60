import { useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";
import { useStore } from "zustand";

import { useLatestCallback } from "./useLatestCallback";
import { useSpeechStatus } from "./useSpeech";

const MIN_STEP_INTERVAL_MS = 500;
const AUTO_RESET_DELAY_MS = 1000;

/**
 * Returns a function that wraps the actions that leave a step. A wrapped action is dropped just
 * after another, so that a double tap skips no step even when Tap Guard is off.
 */
export function useStepThrottle() {
  const lastActionMsRef = useRef(-Infinity);
  const runThrottled = useLatestCallback((action) => {
    if (performance.now() - lastActionMsRef.current < MIN_STEP_INTERVAL_MS) return;
    lastActionMsRef.current = performance.now();
    action();
  });
  return (action) => () => runThrottled(action);
}

/** Calls `goToNext` shortly after a correct answer has been spoken. It waits while Talk is open. */
export function useAutoReset(question, goToNext) {
  const isResetPending = useStore(question, (state) => state.isResetPending);
  const isSpeaking = useSpeechStatus(
    (status) => isResetPending && status.speakingMessageId !== null,
  );
  const isFocused = useIsFocused();
  const goToLatestNext = useLatestCallback(goToNext);

  useEffect(() => {
    if (!isResetPending || isSpeaking || !isFocused) return undefined;
    const timer = setTimeout(goToLatestNext, AUTO_RESET_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isResetPending, isSpeaking, isFocused, goToLatestNext]);
}
