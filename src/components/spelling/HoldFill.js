import { useEffect, useState } from "react";
import { Animated, Easing, StyleSheet } from "react-native";

import { useSettings } from "@/hooks/useApp";
import { useColors } from "@/hooks/useTheme";

/** Fills its key from the bottom over the learner's hold time. */
export function HoldFill() {
  const { holdMs } = useSettings();
  const backgroundColor = useColors().acceptedKey;
  const [scaleY] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const timing = { toValue: 1, duration: holdMs, easing: Easing.linear, useNativeDriver: true };
    const animation = Animated.timing(scaleY, timing);
    animation.start();
    return () => animation.stop();
  }, [scaleY, holdMs]);

  return (
    <Animated.View
      testID="hold-fill"
      style={[styles.fill, { backgroundColor, transform: [{ scaleY }] }]}
    />
  );
}

const styles = StyleSheet.create({
  fill: {
    position: "absolute",
    inset: 0,
    opacity: 0.5,
    transformOrigin: "bottom",
    pointerEvents: "none",
  },
});
