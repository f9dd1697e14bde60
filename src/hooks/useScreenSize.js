import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/theme/tokens";

/**
 * Describes the window inside its safe area. `isNarrow` is a phone in portrait, `isShort` a phone
 * in landscape, `isPhone` either, and `isWide` has room for two panes. `barHeight` is that of
 * headers and footers.
 */
export function useScreenSize() {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const isNarrow = width < 600;
  const isShort = height < 500;
  const isPhone = isNarrow || isShort;
  return {
    width,
    height,
    insets,
    isNarrow,
    isShort,
    isPhone,
    isWide: width >= 760,
    barHeight: isShort ? 52 : 64,
    pagePadding: isPhone ? SPACING.lg : SPACING.xl,
  };
}
