import { useMemo } from "react";

import { calculateBoardGeometry } from "@/domain/boardGeometry";

import { useSettings } from "./useApp";
import { useScreenSize } from "./useScreenSize";

/** The rectangles of a spelling screen's parts, relative to the space between its two bars. */
export function useBoardGeometry() {
  const { width, height, barHeight } = useScreenSize();
  const { showQuickWords } = useSettings();
  return useMemo(
    () => calculateBoardGeometry({ width, height: height - 2 * barHeight }, { showQuickWords }),
    [width, height, barHeight, showQuickWords],
  );
}
