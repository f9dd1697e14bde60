import { useEffect, useState } from "react";
import { Animated, StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { formatMessage, getRenderedStartIndex } from "@/domain/message";
import { useSettings } from "@/hooks/useApp";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useStyles } from "@/hooks/useTheme";
import { FONTS, RADII } from "@/theme/tokens";

const BORDER_WIDTH = 2;
const LINE_HEIGHT_RATIO = 1.25;
const REJECTION_DURATION_MS = 320;

/** Shakes, and reports `isRejecting`, for a moment after the composer rejects an edit. */
function useRejectionFeedback(composer) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [isRejecting, setIsRejecting] = useState(false);

  useEffect(() => {
    const timing = { toValue: 1, duration: REJECTION_DURATION_MS, useNativeDriver: true };
    return composer.subscribe((state, previous) => {
      if (state.rejectionCount === previous.rejectionCount) return;
      setIsRejecting(true);
      progress.setValue(0);
      Animated.timing(progress, timing).start(({ finished }) => setIsRejecting(!finished));
    });
  }, [composer, progress]);

  const translateX = progress.interpolate({
    inputRange: [0, 0.2, 0.4, 0.6, 0.8, 1],
    outputRange: isMotionReduced ? [0, 0, 0, 0, 0, 0] : [0, -9, 9, -6, 6, 0],
  });
  return { isRejecting, shakeStyle: { transform: [{ translateX }] } };
}

function MessageText({ composer, getSegments, placeholder, fontSize }) {
  const styles = useStyles(createStyles);
  const settings = useSettings();
  const text = useStore(composer, (state) => state.text);
  const startIndex = getRenderedStartIndex(text);
  const shownText = formatMessage(text.slice(startIndex), settings);
  const sizeStyle = { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };

  const renderSegment = (segment, index) => (
    <Text key={index} style={styles[segment.tone]}>
      {segment.text}
    </Text>
  );

  return (
    <Text allowFontScaling={false} style={[styles.text, sizeStyle]}>
      <Text testID="message-text">
        {getSegments && startIndex === 0 ? getSegments(shownText).map(renderSegment) : shownText}
      </Text>
      <View style={[styles.caret, { height: fontSize, top: fontSize * 0.16 }]} />
      {text === "" && placeholder && <Text style={styles.placeholder}>{placeholder}</Text>}
    </Text>
  );
}

/**
 * Shows the composer's text, keeping its end in view.
 * @param {object} props
 * @param {(text: string) => { text: string, tone?: "correct" | "wrong" }[]} [props.getSegments]
 *   Divides the shown text for live checking.
 */
export function MessageBar({ composer, rect, isCompact, getSegments, placeholder }) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const { isRejecting, shakeStyle } = useRejectionFeedback(composer);
  const innerHeight = rect.height - 2 * BORDER_WIDTH;
  const fontSize = Math.min((isCompact ? 26 : 38) * fontScale, innerHeight / LINE_HEIGHT_RATIO);
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  const viewportHeight = Math.max(1, Math.floor(innerHeight / lineHeight)) * lineHeight;

  return (
    <Animated.View style={[styles.bar, rect, shakeStyle, isRejecting && styles.rejectingBar]}>
      <View
        testID="message-viewport"
        style={[styles.viewport, { height: viewportHeight, marginHorizontal: fontSize / 2 }]}
      >
        <View style={[styles.lines, { minHeight: viewportHeight }]}>
          <MessageText
            composer={composer}
            getSegments={getSegments}
            placeholder={placeholder}
            fontSize={fontSize}
          />
        </View>
      </View>
    </Animated.View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      position: "absolute",
      justifyContent: "center",
      borderWidth: BORDER_WIDTH,
      borderRadius: RADII.card,
      borderColor: colors.accents.board.line,
      backgroundColor: colors.key,
    },
    rejectingBar: {
      borderColor: colors.accents.danger.line,
      backgroundColor: colors.accents.danger.tint,
    },
    viewport: { overflow: "hidden" },
    lines: { position: "absolute", left: 0, right: 0, bottom: 0, justifyContent: "center" },
    text: { fontFamily: FONTS.semibold, color: colors.text, userSelect: "none" },
    caret: { width: 5, borderRightWidth: 3, borderColor: colors.accents.board.line },
    placeholder: { fontFamily: FONTS.regular, color: colors.secondaryText },
    correct: { color: colors.accents.success.line, textDecorationLine: "underline" },
    wrong: { color: colors.accents.danger.line, textDecorationLine: "line-through" },
  });
