import { StyleSheet, View } from "react-native";
import Svg, { G, Image, Path, Rect, Text } from "react-native-svg";

import { usePhotoUri } from "@/hooks/usePhotoUri";
import { CELL_BORDER_WIDTH, PAGE_SIZE, TITLE_FONT_SIZE } from "@/print/boardPage";
import { LIGHT_COLORS } from "@/theme/colors";
import { FONTS, SPACING } from "@/theme/tokens";

const TEXT_PROPS = { fill: LIGHT_COLORS.text, fontFamily: FONTS.bold };

function CellPhoto({ path, x, y, size }) {
  const { uri } = usePhotoUri(path);
  return uri && <Image href={{ uri }} x={x} y={y} width={size} height={size} />;
}

function PaperCell({ rect, cornerRadius, photo, icon, fontSize, lines }) {
  return (
    <G>
      <Rect
        x={rect.left}
        y={rect.top}
        width={rect.width}
        height={rect.height}
        rx={cornerRadius}
        fill="none"
        stroke={LIGHT_COLORS.text}
        strokeWidth={CELL_BORDER_WIDTH}
      />
      {photo && <CellPhoto {...photo} />}
      {icon && <Path d={icon.path} fill={icon.color} transform={icon.transform} />}
      {lines.map(({ text, x, y }) => (
        <Text key={y} x={x} y={y} fontSize={fontSize} textAnchor="middle" {...TEXT_PROPS}>
          {text}
        </Text>
      ))}
    </G>
  );
}

/** Draws a page that `boardPage.js` describes. It is paper, so it is white in every theme. */
export function PaperPage({ title, cells }) {
  return (
    <View aria-hidden testID="key-paper-page" style={styles.paper}>
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${PAGE_SIZE.width} ${PAGE_SIZE.height}`}>
          {title && (
            <Text x={1} y={TITLE_FONT_SIZE} fontSize={TITLE_FONT_SIZE} {...TEXT_PROPS}>
              {title}
            </Text>
          )}
          {cells.map((cell, index) => (
            <PaperCell key={index} {...cell} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: SPACING.sm,
    borderColor: LIGHT_COLORS.hairline,
    backgroundColor: LIGHT_COLORS.surface,
  },
  drawing: { aspectRatio: PAGE_SIZE.width / PAGE_SIZE.height },
});
