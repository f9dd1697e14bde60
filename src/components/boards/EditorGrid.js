import { memo, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { CellFace } from "@/components/spelling/CellFace";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { findCell, isSamePosition, listPositions } from "@/domain/boards/grid";
import { getCellRect } from "@/domain/rectangles";
import { useColors, useStyles } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { MIN_TARGET_SIZE, RADII } from "@/theme/tokens";

import { describePosition } from "./boardText";

const MIN_GRID_HEIGHT = 220;
// Used until the first layout.
const INITIAL_SIZE = { width: 320, height: MIN_GRID_HEIGHT };

function describeSlot(position, cell) {
  const values = { position: describePosition(position) };
  if (!cell) return t("boards.editor.emptyCell", values);
  return t("boards.editor.filledCell", {
    ...values,
    label: cell.label || t("boards.editor.noLabel"),
  });
}

const Slot = memo(function Slot({ position, rect, cell, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const colors = useColors();
  const shortSide = Math.min(rect.width, rect.height);
  const borderRadius = Math.min(RADII.card, shortSide / 4);
  return (
    <Touchable
      role="radio"
      label={describeSlot(position, cell)}
      aria-checked={isSelected}
      testID={`key-slot-${position.row}-${position.col}`}
      onPress={() => onPress(position)}
      style={[
        styles.slot,
        rect,
        { borderRadius },
        !cell && styles.gap,
        isSelected && styles.selected,
      ]}
    >
      {cell ? (
        <CellFace cell={cell} rect={rect} color={colors.keyText} />
      ) : (
        <Icon name="add" size={Math.min(32, shortSide / 2)} color={colors.secondaryText} />
      )}
    </Touchable>
  );
});

/** Every position of `board` as a button, filling the space that its parent leaves. */
export function EditorGrid({ board, selectedPosition, onPressPosition }) {
  const styles = useStyles(createStyles);
  const [{ width, height }, setSize] = useState(INITIAL_SIZE);
  const { rows, cols } = board;
  const gap = Math.min(width / cols, height / rows) < 90 ? 4 : 12;
  const slots = useMemo(() => {
    const area = { left: 0, top: 0, width, height };
    return listPositions({ rows, cols }).map((position) => ({
      position,
      rect: getCellRect(area, { rows, cols }, position, gap),
    }));
  }, [rows, cols, width, height, gap]);
  const minHeight = Math.max(MIN_GRID_HEIGHT, rows * (MIN_TARGET_SIZE + 4));

  return (
    <View
      role="radiogroup"
      aria-label={t("boards.editor.cells")}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      style={[styles.grid, { minHeight }]}
    >
      {slots.map((slot) => (
        <Slot
          key={`${slot.position.row}-${slot.position.col}`}
          {...slot}
          cell={findCell(board, slot.position)}
          isSelected={isSamePosition(slot.position, selectedPosition)}
          onPress={onPressPosition}
        />
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    grid: { flexGrow: 2, flexBasis: 0 },
    slot: {
      position: "absolute",
      alignItems: "center",
      justifyContent: "center",
      overflow: "hidden",
      borderWidth: 1.5,
      borderColor: colors.controlBorder,
      backgroundColor: colors.key,
    },
    gap: { borderStyle: "dashed", backgroundColor: "transparent" },
    selected: { borderWidth: 4, borderStyle: "solid", borderColor: colors.accents.board.line },
  });
