import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useColors } from "@/hooks/useTheme";
import { FONTS } from "@/theme/tokens";

/** Shows the segments of `splitMarkedText`, with the spelling words underlined. */
export function MarkedText({ segments, style, ...textProps }) {
  const { text: color } = useColors().accents.lessons;
  const renderSegment = ({ text, isMarked }, index) =>
    isMarked ? (
      <AppText key={index} {...textProps} color={color} style={[style, styles.marked]}>
        {text}
      </AppText>
    ) : (
      text
    );
  return (
    <AppText {...textProps} style={style}>
      {segments.map(renderSegment)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  marked: { fontFamily: FONTS.bold, textDecorationLine: "underline" },
});
