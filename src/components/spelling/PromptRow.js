import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { useBoardGeometry } from "@/hooks/useBoardGeometry";
import { useKeyTarget } from "@/hooks/useKeyTarget";
import { t } from "@/i18n";
import { SPACING } from "@/theme/tokens";

import { FullTextSheet } from "./FullTextSheet";

// Average glyph width of the bold font, as a fraction of its size, with room for word wrapping.
const GLYPH_WIDTH_RATIO = 0.56;
const LINE_HEIGHT_RATIO = 1.2;

/** Picks the largest of `fontSizes` at which `text` is expected to fit the box. */
function fitText(text, { width, height }, fontSizes) {
  const candidates = fontSizes.map((fontSize) => {
    const lineCount = Math.floor(height / (fontSize * LINE_HEIGHT_RATIO));
    const fits = text.length * fontSize * GLYPH_WIDTH_RATIO <= width * lineCount;
    return { fontSize, lineCount, fits };
  });
  return candidates.find(({ fits }) => fits) ?? candidates.at(-1);
}

/**
 * The question above the message bar. Selecting it opens it in full, so it never shrinks the keys.
 * `children` are `KeyButton`s, icon-only when `useBoardGeometry().isCompact`.
 */
export function PromptRow({ text, passage, color, children }) {
  const { topRow, isCompact } = useBoardGeometry();
  const [isOpen, setIsOpen] = useState(false);
  const [width, setWidth] = useState(topRow.width);
  const { viewProps, scanStyle } = useKeyTarget({
    id: "prompt",
    label: text,
    onSelect: () => setIsOpen(true),
  });
  // A no-break space keeps a choice's letter, as in "a) seal", with its first word.
  const singleLineText = text.replace(/\s+/g, " ").replace(/ ([a-z]\)) /gi, " $1\u00a0");
  const { fontSize, lineCount, fits } = fitText(
    singleLineText,
    { width, height: topRow.height },
    isCompact ? [20, 16] : [27, 22, 19],
  );

  return (
    <Row fills gap="sm">
      <View
        {...viewProps}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.prompt, scanStyle]}
      >
        <AppText
          variant="title"
          color={color}
          allowFontScaling={false}
          numberOfLines={lineCount}
          style={[styles.text, { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }]}
        >
          {singleLineText}
        </AppText>
        {!fits && <Icon name="expand-outline" size={20} />}
      </View>
      {children}
      {isOpen && (
        <FullTextSheet
          title={t("board.question")}
          passage={passage}
          text={text}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
  },
  text: { flex: 1, textAlign: "left", userSelect: "none" },
});
