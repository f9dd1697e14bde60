import { useMemo } from "react";
import { useWindowDimensions } from "react-native";

import { getReadSegments } from "@/domain/lessons/lesson";
import { joinSegments, sliceSegments } from "@/domain/lessons/markedText";
import { paginateText } from "@/domain/lessons/textPages";
import { calculatePanelGeometry } from "@/domain/panelGeometry";

import { useBoardGeometry } from "./useBoardGeometry";

const MAX_FONT_SCALE = 1.5;
const PAGE_NUMBER_HEIGHT = 24;

/**
 * Fits `segments`, which must be memoized, to the text panel. Null gives no pages.
 * @returns {{ fontSize?: number, pages: { text: string, isMarked: boolean }[][] }}
 */
export function useTextPages(segments) {
  const geometry = useBoardGeometry();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  return useMemo(() => {
    if (!segments) return { pages: [] };
    const { panel, padding } = calculatePanelGeometry(geometry);
    const box = {
      width: panel.width - 2 * padding,
      height: panel.height - 2 * padding - PAGE_NUMBER_HEIGHT,
    };
    const baseSizes = geometry.isCompact ? [30, 26, 22] : [48, 42, 36];
    const fontSizes = baseSizes.map((size) => size * fontScale);
    const { fontSize, pages } = paginateText(joinSegments(segments), box, fontSizes);
    return {
      fontSize,
      pages: pages.map(({ startIndex, endIndex }) => sliceSegments(segments, startIndex, endIndex)),
    };
  }, [segments, geometry, fontScale]);
}

/** The `useTextPages` of a read step. Any other step has no pages. */
export function useReadingPages(lesson, step) {
  const segments = useMemo(
    () => (step?.kind === "read" ? getReadSegments(lesson, step) : null),
    [lesson, step],
  );
  return useTextPages(segments);
}
