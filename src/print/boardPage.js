import { QUICK_WORD_IDS } from "@/domain/boardGeometry";
import { LABEL_LINE_HEIGHT, calculateCellContent } from "@/domain/boards/cellContent";
import {
  createEqualShares,
  getCellRect,
  mergeRects,
  splitIntoColumns,
  splitIntoRows,
} from "@/domain/rectangles";
import { t } from "@/i18n";
import { getIcon } from "@/theme/icons";

/** At full width, a page of this ratio fits landscape A4 and Letter with 12 mm margins. */
export const PAGE_SIZE = { width: 1000, height: 670 };
export const TITLE_FONT_SIZE = 20;
export const CELL_BORDER_WIDTH = 1.5;

const EDITING_KEY_IDS = ["backspace", "space", "clear"];
const SIDE_KEY_WIDTH = 90;
const SIDE_KEY_GAP = 10;
const KEY_AREA = { left: 1, top: 34, width: 998, height: 635 };
const ICON_SOURCE_SIZE = 24;
// From the middle of a line to its baseline, in em.
const BASELINE_OFFSET = 0.35;

function describeCell(cell, rect) {
  const { pictureSize, spacing, fontSize, lines } = calculateCellContent(cell, rect);
  const lineHeight = fontSize * LABEL_LINE_HEIGHT;
  const centerX = rect.left + rect.width / 2;
  const top = rect.top + (rect.height - pictureSize - spacing - lines.length * lineHeight) / 2;
  const picture = { x: centerX - pictureSize / 2, y: top, size: pictureSize };
  const icon = getIcon(cell.iconKey);
  const transform = `translate(${picture.x} ${picture.y}) scale(${pictureSize / ICON_SOURCE_SIZE})`;
  const firstBaseline = top + pictureSize + spacing + lineHeight / 2 + fontSize * BASELINE_OFFSET;
  return {
    rect,
    cornerRadius: Math.min(rect.width, rect.height) * 0.1,
    photo: cell.photoUri ? { ...picture, path: cell.photoUri } : null,
    icon: icon && !cell.photoUri ? { ...icon, transform } : null,
    fontSize,
    lines: lines.map((text, index) => ({
      text,
      x: centerX,
      y: firstBaseline + index * lineHeight,
    })),
  };
}

function describeSideKeys(labels, column) {
  const rects = splitIntoRows(column, createEqualShares(labels.length), SIDE_KEY_GAP);
  return labels.map((label, index) => describeCell({ label }, rects[index]));
}

function describeCells(layout, cells, area) {
  const gap = Math.max(layout.rows, layout.cols) > 6 ? 6 : 10;
  return cells.map((cell) => describeCell(cell, getCellRect(area, layout, cell, gap)));
}

/** Returns the cells of the first page of `layout`, filling a page that has nothing else on it. */
export function describeThumbnail(layout) {
  const area = { left: 1, top: 1, width: PAGE_SIZE.width - 2, height: PAGE_SIZE.height - 2 };
  return describeCells(layout, layout.pages[0].cells, area);
}

/**
 * Returns what to draw on each printed page of `layout`, in PAGE_SIZE units. The print preview and
 * the printed document both draw this description. As on a tablet in landscape, the quick words are
 * left of the cells and the editing keys right of them.
 * @param {import("@/domain/layouts").Layout} layout
 * @param {{ title: string, showQuickWords: boolean }} options
 */
export function describeBoardPages(layout, { title, showQuickWords }) {
  const columnSizes = [SIDE_KEY_WIDTH, { weight: 1 }, SIDE_KEY_WIDTH];
  const [leftColumn, center, rightColumn] = splitIntoColumns(KEY_AREA, columnSizes, 18);
  const gridArea = showQuickWords ? center : mergeRects(leftColumn, center);
  const quickWords = showQuickWords ? QUICK_WORD_IDS.map((id) => t(`board.quickWords.${id}`)) : [];
  const editingKeys = EDITING_KEY_IDS.map((id) => t(`board.keys.${id}`));
  const sideKeys = [
    ...describeSideKeys(quickWords, leftColumn),
    ...describeSideKeys(editingKeys, rightColumn),
  ];
  return layout.pages.map((page) => ({
    title: page.label ? `${title} · ${page.label}` : title,
    cells: [...sideKeys, ...describeCells(layout, page.cells, gridArea)],
  }));
}
