const MAX_LOOP_COUNT = 3;
const FIRST_ITEM_TIME_RATIO = 1.5;

// Groups in scan order. "cells" and targets without a group are split into rows by position.
const GROUP_ORDER = ["suggestions", "cells", "pages", "actions", "quickWords", undefined];
const POSITIONAL_GROUPS = ["cells", undefined];

/**
 * `itemIndex` is null while whole rows are scanned.
 * @typedef {{ rowIndex: number, itemIndex: ?number, loopCount: number, isPaused: boolean }} ScanPosition
 */

/** @type {ScanPosition} */
export const FIRST_SCAN_POSITION = { rowIndex: 0, itemIndex: null, loopCount: 0, isPaused: false };

const getCenterY = ({ rect }) => rect.top + rect.height / 2;

function splitByPosition(items) {
  const rows = [];
  for (const item of [...items].sort((a, b) => getCenterY(a) - getCenterY(b))) {
    const rowRect = rows.at(-1)?.[0].rect;
    if (rowRect && getCenterY(item) < rowRect.top + rowRect.height) rows.at(-1).push(item);
    else rows.push([item]);
  }
  return rows;
}

/**
 * Arranges a screen's controls into scan rows, each ordered from left to right, then downward.
 * @param {{ scanGroup?: string, rect: import("./keyAcceptance").Rect }[]} items
 */
export function groupIntoScanRows(items) {
  return GROUP_ORDER.flatMap((scanGroup) => {
    const groupItems = items.filter((item) => item.scanGroup === scanGroup);
    if (groupItems.length === 0) return [];
    return POSITIONAL_GROUPS.includes(scanGroup) ? splitByPosition(groupItems) : [groupItems];
  }).map((row) => row.sort((a, b) => a.rect.left - b.rect.left || a.rect.top - b.rect.top));
}

/** Returns the items that are outlined at `position`. */
export function getScannedItems({ rowIndex, itemIndex, isPaused }, rows) {
  const row = isPaused ? [] : (rows[rowIndex] ?? []);
  return itemIndex === null ? row : row.slice(itemIndex, itemIndex + 1);
}

/**
 * Moves to the next row or item. Passing a row's last item returns to that row, which is how a
 * learner leaves a wrong one. Automatic scanning pauses after three loops over the rows.
 */
export function advanceScan(position, rows, { isAutomatic }) {
  const { rowIndex, itemIndex } = position;
  if (itemIndex !== null) {
    const hasNextItem = itemIndex + 1 < (rows[rowIndex]?.length ?? 0);
    return { ...position, itemIndex: hasNextItem ? itemIndex + 1 : null };
  }
  if (rowIndex + 1 < rows.length) return { ...position, rowIndex: rowIndex + 1 };
  const loopCount = position.loopCount + 1;
  return {
    ...FIRST_SCAN_POSITION,
    loopCount,
    isPaused: isAutomatic && loopCount >= MAX_LOOP_COUNT,
  };
}

/** Applies the select switch: it resumes a pause, enters a row, or yields the `selectedItem`. */
export function selectInScan(position, rows) {
  const items = getScannedItems(position, rows);
  if (items.length > 1) return { position: { ...position, itemIndex: 0, loopCount: 0 } };
  return { position: FIRST_SCAN_POSITION, selectedItem: items[0] };
}

/** Returns how long automatic scanning stays at `position`. A first row or item gets longer. */
export function getScanDelayMs({ rowIndex, itemIndex }, scanIntervalMs) {
  const isFirst = (itemIndex ?? rowIndex) === 0;
  return isFirst ? scanIntervalMs * FIRST_ITEM_TIME_RATIO : scanIntervalMs;
}
