import { createEqualShares, mergeRects, splitIntoRows } from "./rectangles";

function arrangePanel(geometry) {
  const { grid, speak, topRow, gap, primary, clear, space, backspace } = geometry;
  const hasSideColumns = speak.left >= grid.left + grid.width;
  if (hasSideColumns) {
    return { panel: mergeRects(topRow, grid), secondary: primary, main: mergeRects(speak, clear) };
  }
  const isGridBesideMessage = grid.left >= speak.left + speak.width;
  if (isGridBesideMessage) {
    const keyArea = mergeRects(topRow, backspace);
    const [secondary, main] = splitIntoRows(keyArea, createEqualShares(2), gap);
    return { panel: grid, secondary, main };
  }
  return {
    panel: mergeRects(topRow, grid),
    secondary: mergeRects(clear, primary),
    main: mergeRects(space, backspace),
  };
}

/**
 * Divides a spelling screen that shows a text panel in place of the letters. The quick words keep
 * their rectangles, and two large keys take the space of the action keys.
 * @param {object} geometry From `calculateBoardGeometry`.
 */
export function calculatePanelGeometry(geometry) {
  return { ...arrangePanel(geometry), padding: geometry.isCompact ? 16 : 44 };
}
