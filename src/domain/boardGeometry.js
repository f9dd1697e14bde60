import { createEqualShares, mergeRects, splitIntoColumns, splitIntoRows } from "./rectangles";

export const QUICK_WORD_IDS = ["yes", "no", "stop", "break", "help"];

const FILL = { weight: 1 };
const QUICK_WORD_SHARES = createEqualShares(QUICK_WORD_IDS.length);
const ACTION_KEY_SHARES = [{ weight: 1 }, { weight: 1 }, { weight: 1.9 }, { weight: 1.5 }];

/** Tablet in landscape: a column of action keys on each side of the letters. */
function arrangeWide(area, showQuickWords) {
  const gap = 10;
  const [leftColumn, center, rightColumn] = splitIntoColumns(area, [104, FILL, 136], 22);
  const [topRow, message, grid] = splitIntoRows(center, [60, 84, FILL], 12);
  const [primary, leftKeys] = splitIntoRows(leftColumn, [156, FILL], 12);
  const [speak, rightKeys] = splitIntoRows(rightColumn, [156, FILL], 12);
  const rightRows = splitIntoRows(rightKeys, createEqualShares(5), gap);
  return {
    gap,
    topRow,
    message,
    grid,
    speak,
    primary: showQuickWords ? primary : leftColumn,
    backspace: mergeRects(rightRows[0], rightRows[1]),
    space: mergeRects(rightRows[2], rightRows[3]),
    clear: rightRows[4],
    quickWords: showQuickWords ? splitIntoRows(leftKeys, QUICK_WORD_SHARES, gap) : [],
  };
}

/** The action keys above the quick words, or in the space of both rows. */
function arrangeControlRows(area, gap, showQuickWords) {
  const [actionRow, quickWordRow] = splitIntoRows(area, [{ weight: 1.1 }, FILL], gap);
  const actionArea = showQuickWords ? actionRow : area;
  const [clear, primary, space, backspace] = splitIntoColumns(actionArea, ACTION_KEY_SHARES, gap);
  const quickWords = showQuickWords ? splitIntoColumns(quickWordRow, QUICK_WORD_SHARES, gap) : [];
  return { clear, primary, space, backspace, quickWords };
}

/** Portrait: message, letters and controls from top to bottom. */
function arrangeTall(area, isCompact, showQuickWords) {
  const gap = isCompact ? 6 : 10;
  const rowSizes = isCompact ? [140, FILL, 118] : [200, FILL, 182];
  const [panel, grid, controls] = splitIntoRows(area, rowSizes, isCompact ? 12 : 22);
  const [textColumn, speak] = splitIntoColumns(panel, [FILL, isCompact ? 68 : 136], gap + 2);
  const [topRow, message] = splitIntoRows(textColumn, [isCompact ? 60 : 72, FILL], gap + 2);
  return {
    gap,
    topRow,
    message,
    speak,
    grid,
    ...arrangeControlRows(controls, gap, showQuickWords),
  };
}

/** Phone in landscape: the letters get the full height, beside everything else. */
function arrangeShort(area, showQuickWords) {
  const gap = 6;
  const [panel, grid] = splitIntoColumns(area, [{ weight: 0.8 }, FILL], 14);
  const [messagePanel, controls] = splitIntoRows(panel, [FILL, 112], gap);
  const [textColumn, speak] = splitIntoColumns(messagePanel, [FILL, 68], gap);
  const [topRow, message] = splitIntoRows(textColumn, [60, FILL], gap);
  return {
    gap,
    topRow,
    message,
    speak,
    grid,
    ...arrangeControlRows(controls, gap, showQuickWords),
  };
}

/**
 * Computes the rectangle of every part of a spelling screen. The result depends on nothing that is
 * typed or asked, which is why keys never move.
 * @param {{ width: number, height: number }} size The space between the header and the footer.
 * @param {{ showQuickWords: boolean }} settings
 */
export function calculateBoardGeometry({ width, height }, { showQuickWords }) {
  const isLandscape = width > height;
  const isCompact = isLandscape ? height < 440 : width < 600;
  const [paddingX, paddingY] = isCompact ? [10, 8] : [16, 12];
  const area = {
    left: paddingX,
    top: paddingY,
    width: width - 2 * paddingX,
    height: height - 2 * paddingY,
  };
  const arrangeLandscape = isCompact ? arrangeShort : arrangeWide;
  const parts = isLandscape
    ? arrangeLandscape(area, showQuickWords)
    : arrangeTall(area, isCompact, showQuickWords);
  const expandedMessage = mergeRects(parts.topRow, parts.message);
  return { ...parts, isCompact, area, expandedMessage };
}

/** Divides the grid area between the cells and, for a layout with several pages, the page keys. */
export function calculateGridAreas({ grid, gap }, pageCount) {
  if (pageCount === 1) return { cells: grid, pageKeys: [] };
  const pageShares = createEqualShares(pageCount);
  if (grid.width > grid.height * 1.25) {
    const [cells, column] = splitIntoColumns(grid, [{ weight: 5.5 }, FILL], gap * 2);
    return { cells, pageKeys: splitIntoRows(column, pageShares, gap) };
  }
  const [cells, row] = splitIntoRows(grid, [{ weight: 5 }, FILL], gap * 2);
  return { cells, pageKeys: splitIntoColumns(row, pageShares, gap) };
}
