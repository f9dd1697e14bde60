import { memo, useState } from "react";

import { calculateGridAreas } from "@/domain/boardGeometry";
import { findPageIndex } from "@/domain/layouts";
import { getCellRect } from "@/domain/rectangles";
import { t } from "@/i18n";

import { CellFace } from "./CellFace";
import { Key } from "./Key";
import { KeyText } from "./KeyText";

const LETTER_OR_DIGIT = /^[A-Z0-9]$/;

function describeCell(layout, cell) {
  const { label, speakText, row, col } = cell;
  if (layout.kind === "custom") {
    return { id: `cell-${row}-${col}`, label: label || speakText, tone: "letter" };
  }
  if (LETTER_OR_DIGIT.test(label)) return { id: label, label, tone: "letter" };
  return { id: label, label: t("board.symbolNames")[label], tone: "action" };
}

/** The stencil page on show: the learner's choice, until the layout or `pageRequest` changes. */
function usePageIndex(layout, pageRequest) {
  const [page, setPage] = useState({ index: 0, layoutId: layout.id, request: undefined });
  if (page.layoutId !== layout.id || page.request !== pageRequest) {
    const requestedIndex = pageRequest ? findPageIndex(layout, pageRequest.character) : -1;
    const keptIndex = page.layoutId === layout.id ? page.index : 0;
    const index = requestedIndex >= 0 ? requestedIndex : keptIndex;
    setPage({ index, layoutId: layout.id, request: pageRequest });
    return [index, null];
  }
  return [page.index, (index) => setPage({ ...page, index })];
}

/** The cells of `layout`, and its page keys if it has several pages. */
export const KeyGrid = memo(function KeyGrid(props) {
  const { layout, geometry, hintCharacter, pageRequest, onSelectCell } = props;
  const [pageIndex, setPageIndex] = usePageIndex(layout, pageRequest);
  const areas = calculateGridAreas(geometry, layout.pages.length);
  const gap = layout.cols > 6 ? geometry.gap * 0.6 : geometry.gap;
  const hintPageIndex = hintCharacter ? findPageIndex(layout, hintCharacter) : -1;

  return (
    <>
      {layout.pages[pageIndex].cells.map((cell) => {
        const rect = getCellRect(areas.cells, layout, cell, gap);
        return (
          <Key
            // Keyed by position, so the view under a resting finger survives a page change.
            key={`${cell.row}-${cell.col}`}
            {...describeCell(layout, cell)}
            rect={rect}
            scanGroup="cells"
            isHinted={cell.label.toUpperCase() === hintCharacter?.toUpperCase()}
            onSelect={() => onSelectCell(cell)}
          >
            {(color) => <CellFace cell={cell} rect={rect} color={color} />}
          </Key>
        );
      })}
      {areas.pageKeys.map((rect, index) => (
        <Key
          key={index}
          id={`page-${index + 1}`}
          label={t("board.keys.page", { letters: layout.pages[index].label })}
          rect={rect}
          scanGroup="pages"
          tone={index === pageIndex ? "current" : "action"}
          isHinted={index === hintPageIndex && index !== pageIndex}
          onSelect={() => setPageIndex(index)}
        >
          {(color) => (
            <KeyText fontSize={Math.min(28, rect.width / 3.2)} color={color}>
              {layout.pages[index].label}
            </KeyText>
          )}
        </Key>
      ))}
    </>
  );
});
