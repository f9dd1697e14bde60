import { createContext, useContext } from "react";
import { Text } from "react-native";

import { useColors } from "@/hooks/useTheme";
import { MAX_FONT_SCALE, TYPOGRAPHY } from "@/theme/tokens";

/** How far the system's text size may enlarge the text below it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Text in one of the `TYPOGRAPHY` variants. */
export function AppText({ variant = "body", color, isCentered, style, ...textProps }) {
  const colors = useColors();
  const maxFontScale = useContext(MaxFontScaleContext);
  const defaultColor = variant === "secondary" ? colors.secondaryText : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: color ?? defaultColor },
        isCentered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
