import { StyleSheet, View } from "react-native";

import { useKeyTarget } from "@/hooks/useKeyTarget";
import { useColors } from "@/hooks/useTheme";
import { HIGH_CONTRAST_COLORS } from "@/theme/colors";
import { RADII } from "@/theme/tokens";

import { HoldFill } from "./HoldFill";

function getRestingColors(colors, tone, accentName) {
  const accent = colors.accents[accentName];
  const action = { background: colors.actionKey, border: colors.controlBorder, text: colors.text };
  const tinted = { background: accent.tint, border: accent.line, text: accent.text };
  return {
    letter: { background: colors.key, border: colors.controlBorder, text: colors.keyText },
    action,
    solid: { background: accent.solid, border: accent.solid, text: colors.onSolid },
    tinted: colors === HIGH_CONTRAST_COLORS ? action : tinted,
    current: { background: colors.text, border: colors.text, text: colors.page },
  }[tone];
}

function getKeyAppearance(colors, { tone, accent, isHighlighted, isHinted }) {
  if (isHighlighted) {
    const { acceptedKey, acceptedKeyBorder, acceptedKeyText } = colors;
    return { background: acceptedKey, border: acceptedKeyBorder, text: acceptedKeyText, width: 4 };
  }
  if (isHinted) {
    const { tint, line, text } = colors.accents.lessons;
    return { background: tint, border: line, text, width: 5 };
  }
  return { ...getRestingColors(colors, tone, accent), width: 1.5 };
}

/**
 * One key at a fixed rectangle. It subscribes to its own highlight, so a key press renders no other.
 * @param {object} props
 * @param {string} props.id Unique on the screen. The test id is `key-<id>`.
 * @param {import("@/domain/keyAcceptance").Rect} props.rect
 * @param {"letter" | "action" | "solid" | "tinted" | "current"} [props.tone]
 * @param {(color: string) => import("react").ReactNode} props.children Renders the face.
 */
export function Key(props) {
  const {
    id,
    label,
    rect,
    tone = "letter",
    accent = "board",
    isHinted,
    scanGroup,
    onSelect,
  } = props;
  const colors = useColors();
  const { isHighlighted, isHeld, scanStyle, viewProps } = useKeyTarget({
    id,
    label,
    scanGroup,
    onSelect,
  });
  const appearance = getKeyAppearance(colors, { tone, accent, isHighlighted, isHinted });
  const keyStyle = {
    backgroundColor: appearance.background,
    borderColor: appearance.border,
    borderWidth: appearance.width,
    borderRadius: Math.min(RADII.card, Math.min(rect.width, rect.height) / 4),
  };
  return (
    <View {...viewProps} style={[styles.key, rect, keyStyle, scanStyle]}>
      {isHeld && <HoldFill />}
      {props.children(appearance.text)}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    pointerEvents: "box-only",
    userSelect: "none",
  },
});
