import { memo } from "react";

import { BoardIcon } from "@/components/boards/BoardIcon";
import { StoredPhoto } from "@/components/photos/StoredPhoto";
import { calculateCellContent } from "@/domain/boards/cellContent";
import { useColors } from "@/hooks/useTheme";
import { HIGH_CONTRAST_COLORS } from "@/theme/colors";

import { KeyText } from "./KeyText";

/** What a cell shows inside a key of the size of `rect`: its photo or icon, above its label. */
export const CellFace = memo(function CellFace({ cell, rect, color }) {
  const isHighContrast = useColors() === HIGH_CONTRAST_COLORS;
  const { pictureSize, spacing, fontSize, lines } = calculateCellContent(cell, rect);
  const pictureStyle = { width: pictureSize, height: pictureSize, marginBottom: spacing };
  return (
    <>
      {cell.photoUri && (
        <StoredPhoto path={cell.photoUri} resizeMode="contain" style={pictureStyle} />
      )}
      {cell.iconKey && !cell.photoUri && (
        <BoardIcon
          iconKey={cell.iconKey}
          color={isHighContrast ? color : null}
          style={pictureStyle}
        />
      )}
      {lines.length > 0 && (
        <KeyText fontSize={fontSize} color={color} lineCount={lines.length}>
          {lines.join("\n")}
        </KeyText>
      )}
    </>
  );
});
