import { StyleSheet, View } from "react-native";

import { useScreenSize } from "@/hooks/useScreenSize";
import { useStyles } from "@/hooks/useTheme";
import { MAX_BAR_FONT_SCALE, SPACING } from "@/theme/tokens";

import { MaxFontScaleContext } from "./AppText";

/**
 * A header (`edge` "top") or footer ("bottom") of fixed height that extends under the safe area.
 * `isActionBar` aligns a form's buttons to the right.
 */
export function Bar({ edge, gap = "md", isActionBar, children, ...viewProps }) {
  const styles = useStyles(createStyles);
  const { insets, barHeight, isNarrow } = useScreenSize();
  const paddingX = isNarrow ? 10 : SPACING.lg;
  const sizeStyle = {
    justifyContent: isActionBar ? "flex-end" : "flex-start",
    height: barHeight + insets[edge],
    gap: Math.min(SPACING[gap], isNarrow ? SPACING.sm : Infinity),
    paddingTop: edge === "top" ? insets.top : 0,
    paddingBottom: edge === "bottom" ? insets.bottom : 0,
    paddingLeft: insets.left + paddingX,
    paddingRight: insets.right + paddingX,
  };
  return (
    <View testID={`${edge}-bar`} {...viewProps} style={[styles.bar, styles[edge], sizeStyle]}>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      alignItems: "center",
      borderColor: colors.hairline,
      backgroundColor: colors.surface,
    },
    top: { borderBottomWidth: 1 },
    bottom: { borderTopWidth: 1 },
  });
