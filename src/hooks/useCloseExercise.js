import { useRouter } from "expo-router";

import { useSettings } from "./useApp";
import { useGoBack } from "./useGoBack";

/** Returns to the tab `href`, or for a switch user to the Board, because lists are not scanned. */
export function useCloseExercise(href) {
  const router = useRouter();
  const goBack = useGoBack(href);
  const { scanMode } = useSettings();
  return scanMode === "off" ? goBack : () => router.dismissTo("/board");
}
