import { LABEL_LINE_HEIGHT, calculateCellContent } from "@/domain/boards/cellContent";
import { getCellRect } from "@/domain/rectangles";
import { getIcon } from "@/theme/icons";

/** At full width, a page of this ratio fits landscape A4 and Letter with 12 mm margins. */
export const PAGE_SIZE = { width: 1000, height: 670 };
export const TITLE_FONT_SIZE = 20;
export const CELL_BORDER_WIDTH = 1.5;
export const INK_COLOR = "#12202E";

const GRID_AREA = { left: 1, top: 34, width: 998, height: 635 };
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

/**
 * Returns what to draw on each printed page of `layout`, in PAGE_SIZE units. The print preview and
 * the printed document both draw this description.
 * @param {import("@/domain/layouts").Layout} layout
 * @param {string} title
 */
export function describeBoardPages(layout, title) {
  const gap = Math.max(layout.rows, layout.cols) > 6 ? 6 : 10;
  return layout.pages.map((page) => ({
    title: page.label ? `${title} · ${page.label}` : title,
    cells: page.cells.map((cell) => describeCell(cell, getCellRect(GRID_AREA, layout, cell, gap))),
  }));
}
