import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";

import { Key } from "./Key";
import { KeyText } from "./KeyText";

function SpaceGlyph({ size, color }) {
  const glyphStyle = { width: size * 1.7, height: size * 0.45, marginVertical: size * 0.275 };
  return <View style={[styles.spaceGlyph, glyphStyle, { borderColor: color }]} />;
}

/** A key with an icon above its label. `icon` is an Ionicons name, or "space". */
export function ActionKey({ icon, tone = "action", ...keyProps }) {
  const { rect, label } = keyProps;
  const isSmall = rect.height < 76 || rect.width < 90;
  const iconSize = isSmall ? 20 : 28;
  return (
    <Key tone={tone} scanGroup="actions" {...keyProps}>
      {(color) => (
        <>
          {icon === "space" ? (
            <SpaceGlyph size={iconSize} color={color} />
          ) : (
            <Icon name={icon} size={iconSize} color={color} />
          )}
          <KeyText
            fontSize={isSmall ? 14 : 17}
            color={color}
            lineCount={isSmall ? 1 : 2}
            style={!isSmall && styles.label}
          >
            {label}
          </KeyText>
        </>
      )}
    </Key>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 8 },
  spaceGlyph: {
    borderWidth: 2,
    borderTopWidth: 0,
    borderBottomLeftRadius: 5,
    borderBottomRightRadius: 5,
  },
});
