import { Pressable, StyleSheet } from "react-native";

import { useFilteredPress } from "@/hooks/useFilteredPress";
import { useScanTarget } from "@/hooks/useKeyTarget";
import { useSwitchAwarePress } from "@/hooks/useSwitchAwarePress";
import { DISABLED_OPACITY, PRESSED_OPACITY } from "@/theme/tokens";

/** The base of every control that is not a key: it has a role, a label and a pressed state. */
export function Touchable({ label, role = "button", isDisabled, style, ...pressableProps }) {
  const onSelect = pressableProps.onPress;
  const { viewRef, scanStyle } = useScanTarget({ label, role, isDisabled, onSelect });
  const pressProps = useSwitchAwarePress(pressableProps);
  const onPress = useFilteredPress(pressProps.onPress, viewRef);
  return (
    <Pressable
      ref={viewRef}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      {...pressableProps}
      {...pressProps}
      onPress={onPress}
      style={({ pressed }) => [
        style,
        scanStyle,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
