import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";

import { useAction } from "./useAction";
import { useServices, useToast } from "./useApp";
import { useLatestCallback } from "./useLatestCallback";

/**
 * Syncs the feed on request, when the open tab finds that the last sync was on another day, and
 * when the connection returns. `onSync` runs after each successful sync.
 */
export function useLessonSync(onSync) {
  const { adapters, lessonSync } = useServices();
  const { showError, showSaveError } = useToast();
  const [isOffline, setIsOffline] = useState(false);

  function handleSyncError(error) {
    if (error.translationKey === "common.errors.feedUnavailable") setIsOffline(true);
    else showSaveError(error);
  }

  const [syncLessons, isSyncing] = useAction(async () => {
    await lessonSync.syncLessons();
    setIsOffline(false);
    await onSync();
  }, handleSyncError);

  const handleConnectionChange = useLatestCallback((isConnected) => {
    if (!isConnected) setIsOffline(true);
    else if (isOffline) syncLessons();
  });

  useEffect(
    () => adapters.network.subscribe(handleConnectionChange),
    [adapters, handleConnectionChange],
  );

  useFocusEffect(
    useCallback(() => {
      const syncIfDue = () =>
        lessonSync.isSyncDue().then((isDue) => isDue && syncLessons(), showError);
      syncIfDue();
      // A tablet can stay on this tab overnight.
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "active") syncIfDue();
      });
      return () => subscription.remove();
    }, [lessonSync, syncLessons, showError]),
  );

  return { syncLessons, isSyncing, isOffline };
}
