import { useEffect, useId, useLayoutEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { useAppStore, useToast } from "@/hooks/useApp";
import { useScreenSize } from "@/hooks/useScreenSize";
import { useColors } from "@/hooks/useTheme";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";

const TONES = {
  success: { icon: "checkmark-circle", accent: "success" },
  info: { icon: "information-circle", accent: "settings" },
  error: { icon: "alert-circle", accent: "danger" },
};

/** Reads each toast to a screen reader. */
export function ToastAnnouncer() {
  const toast = useAppStore("toast", (state) => state.toast);
  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);
  return null;
}

/**
 * The current toast. It lies over the header, and touches pass through all but its action. A sheet
 * covers the app's instance, so each sheet mounts its own, and only the latest instance shows.
 */
export function Toast() {
  const colors = useColors();
  const { insets } = useScreenSize();
  const layerId = useId();
  const { addLayer, hideToast } = useToast();
  const toast = useAppStore("toast", (state) =>
    state.layerIds.at(-1) === layerId ? state.toast : null,
  );
  useLayoutEffect(() => addLayer(layerId), [addLayer, layerId]);

  if (!toast) return null;
  const { icon, accent } = TONES[toast.tone];
  const backgroundColor = colors.accents[accent].solid;

  function runAction() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <View style={[styles.layer, { top: insets.top + SPACING.xs }]}>
      <View role="alert" style={[styles.toast, { backgroundColor }]}>
        <View style={styles.message}>
          <Icon name={icon} color={colors.onSolid} />
          <AppText variant="strong" color={colors.onSolid} style={styles.text}>
            {toast.text}
          </AppText>
        </View>
        {toast.action && <Button label={toast.action.label} onPress={runAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    left: SPACING.md,
    right: SPACING.md,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    padding: SPACING.xs,
    borderRadius: RADII.card,
    boxShadow: "0 4px 16px rgba(18, 32, 46, 0.25)",
    pointerEvents: "box-none",
  },
  message: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    pointerEvents: "none",
  },
  text: { flexShrink: 1 },
});
