import { StyleSheet, View } from "react-native";

import { ButtonFace } from "@/components/ui/Button";
import { useKeyTarget } from "@/hooks/useKeyTarget";
import { DISABLED_OPACITY, RADII } from "@/theme/tokens";

import { HoldFill } from "./HoldFill";

/** A learner's control with the look of a `Button` and the touch handling of a key. */
export function KeyButton({ id, onSelect, isDisabled, accessibilityLabel, style, ...faceProps }) {
  const label = accessibilityLabel ?? faceProps.label;
  const { isHighlighted, isHeld, scanStyle, viewProps } = useKeyTarget({
    id,
    label,
    onSelect,
    isDisabled,
  });
  return (
    <View {...viewProps} style={[styles.key, isDisabled && styles.disabled, scanStyle, style]}>
      <ButtonFace {...faceProps} variant={isHighlighted ? "accepted" : faceProps.variant} />
      {isHeld && <HoldFill />}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { overflow: "hidden", borderRadius: RADII.button, pointerEvents: "box-only" },
  disabled: { opacity: DISABLED_OPACITY },
});
