import { Pressable, StyleSheet } from "react-native";

import { DISABLED_OPACITY, PRESSED_OPACITY } from "@/theme/tokens";

/** The base of every control that is not a key: it has a role, a label and a pressed state. */
export function Touchable({ label, role = "button", isDisabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
