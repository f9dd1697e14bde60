import { StyleSheet, Text } from "react-native";

import { FONTS } from "@/theme/tokens";

/** Text on a key. Its size comes from the key's rectangle, not from the system's text size. */
export function KeyText({ fontSize, color, lineCount = 1, style, children }) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={lineCount}
      style={[styles.text, { fontSize, lineHeight: fontSize * 1.25, color }, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONTS.bold, textAlign: "center" },
});
