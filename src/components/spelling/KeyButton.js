import { View } from "react-native";

import { ButtonFace } from "@/components/ui/Button";
import { useKeyTarget } from "@/hooks/useKeyTarget";
import { DISABLED_OPACITY } from "@/theme/tokens";

/** A learner's control with the look of a `Button` and the touch handling of a key. */
export function KeyButton({ id, onSelect, isDisabled, accessibilityLabel, style, ...faceProps }) {
  const label = accessibilityLabel ?? faceProps.label;
  const { isHighlighted, viewProps } = useKeyTarget({ id, label, onSelect, isDisabled });
  return (
    <View {...viewProps} style={[isDisabled && { opacity: DISABLED_OPACITY }, style]}>
      <ButtonFace {...faceProps} variant={isHighlighted ? "accepted" : faceProps.variant} />
    </View>
  );
}
