import { calculateBoardGeometry } from "./boardGeometry";

const SIZES = [
  { width: 1180, height: 692 },
  { width: 820, height: 1052 },
  { width: 390, height: 716 },
  { width: 844, height: 286 },
];

function listControlRects({ speak, primary, backspace, space, clear, quickWords }) {
  return [speak, primary, backspace, space, clear, ...quickWords];
}

function doRectsOverlap(a, b) {
  const overlapsX = a.left < b.left + b.width && b.left < a.left + a.width;
  return overlapsX && a.top < b.top + b.height && b.top < a.top + a.height;
}

describe.each(SIZES)("at $width × $height", (size) => {
  const geometry = calculateBoardGeometry(size, { showQuickWords: true });

  test("no two parts overlap", () => {
    const rects = [...listControlRects(geometry), geometry.grid, geometry.expandedMessage];

    expect(rects.filter((a) => rects.some((b) => a !== b && doRectsOverlap(a, b)))).toEqual([]);
  });

  test("every control is at least 48 × 48", () => {
    const sides = listControlRects(geometry).flatMap(({ width, height }) => [width, height]);

    expect(Math.min(...sides)).toBeGreaterThanOrEqual(48);
  });

  test("hiding the quick words does not move the letters", () => {
    expect(calculateBoardGeometry(size, { showQuickWords: false }).grid).toEqual(geometry.grid);
  });
});
