import { useRouter } from "expo-router";

/** Returns a function that goes back, or to `fallbackHref` when the screen was opened directly. */
export function useGoBack(fallbackHref = "/board") {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallbackHref));
}
