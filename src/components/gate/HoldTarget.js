import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Touchable } from "@/components/ui/Touchable";
import { GATE_HOLD_MS } from "@/domain/gateChallenge";
import { useToast } from "@/hooks/useApp";
import { useColors } from "@/hooks/useTheme";
import { t } from "@/i18n";

const RING_SIZE = 72;
const RING_RADIUS = 31;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_FRAME_MS = 40;

// The ring is larger than a fingertip, so that it shows around the finger.
function HoldRing() {
  const colors = useColors();
  const [fraction, setFraction] = useState(0);

  useEffect(() => {
    const startedAtMs = Date.now();
    const updateFraction = () =>
      setFraction(Math.min(1, (Date.now() - startedAtMs) / GATE_HOLD_MS));
    const timer = setInterval(updateFraction, RING_FRAME_MS);
    return () => clearInterval(timer);
  }, []);

  const circle = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: RING_RADIUS, fill: "none" };
  return (
    <View testID="hold-ring" style={styles.ringLayer}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={styles.ring}>
        <Circle {...circle} stroke={colors.hairline} strokeWidth={8} />
        <Circle
          {...circle}
          stroke={colors.accents.board.line}
          strokeWidth={6}
          strokeLinecap="round"
          strokeDasharray={[RING_LENGTH * fraction, RING_LENGTH]}
        />
      </Svg>
    </View>
  );
}

/**
 * Calls `onHold({ isTouch })` after a 2 s hold, or at once when a screen reader or keyboard
 * activates it.
 */
export function HoldTarget({ onHold, children, ...touchableProps }) {
  const { showToast } = useToast();
  const [isHolding, setIsHolding] = useState(false);
  const isTouchPress = useRef(false);

  function startHold({ nativeEvent }) {
    isTouchPress.current = nativeEvent.pageX !== undefined;
    setIsHolding(isTouchPress.current);
  }

  function completeHold() {
    const isTouch = isTouchPress.current;
    isTouchPress.current = false;
    setIsHolding(false);
    onHold({ isTouch });
  }

  function endHold(event) {
    // After a completed hold, the sum under the finger must not receive the lift as a press.
    if (event.nativeEvent?.pageX !== undefined && !isTouchPress.current) event.preventDefault();
    setIsHolding(false);
  }

  function handleShortPress() {
    if (isTouchPress.current) showToast(t("gate.holdHint"), { tone: "info" });
    else onHold({ isTouch: false });
    isTouchPress.current = false;
  }

  return (
    <Touchable
      {...touchableProps}
      accessibilityHint={t("gate.accessibilityHint")}
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={completeHold}
      onAccessibilityTap={completeHold}
      delayLongPress={GATE_HOLD_MS}
      onPressIn={startHold}
      onPressOut={endHold}
      onLongPress={completeHold}
      onPress={handleShortPress}
    >
      {children}
      {isHolding && <HoldRing />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ringLayer: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  ring: { flexShrink: 0, transform: [{ rotate: "-90deg" }] },
});
