import { isSingleCharacter } from "@/domain/message";

import { KeyText } from "./KeyText";

/** What a cell shows inside a key of the size of `rect`. */
export function CellFace({ cell, rect, color }) {
  if (isSingleCharacter(cell.label)) {
    return (
      <KeyText fontSize={Math.min(rect.height * 0.6, rect.width * 0.66)} color={color}>
        {cell.label === "'" ? "’" : cell.label.toUpperCase()}
      </KeyText>
    );
  }
  return (
    <KeyText fontSize={Math.min(rect.height / 4, rect.width / 6)} color={color} lineCount={2}>
      {cell.label}
    </KeyText>
  );
}
