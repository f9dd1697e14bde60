/** @typedef {import("./keyAcceptance").Rect} Rect */

/**
 * Divides `length` among `sizes`. A number is a fixed size, and `{ weight }` shares the remainder.
 * @returns {{ offset: number, size: number }[]}
 */
function divideLength(length, sizes, gap) {
  const fixedSizes = sizes.filter((size) => typeof size === "number");
  const remainder = length - gap * (sizes.length - 1) - fixedSizes.reduce((a, b) => a + b, 0);
  const totalWeight = sizes.reduce((sum, size) => sum + (size.weight ?? 0), 0);
  let nextOffset = 0;
  return sizes.map((requestedSize) => {
    const isFixed = typeof requestedSize === "number";
    const size = isFixed ? requestedSize : (remainder * requestedSize.weight) / totalWeight;
    const offset = nextOffset;
    nextOffset += size + gap;
    return { offset, size };
  });
}

/** Splits `rect` from left to right. See `divideLength` for `sizes`. @returns {Rect[]} */
export function splitIntoColumns(rect, sizes, gap) {
  return divideLength(rect.width, sizes, gap).map(({ offset, size }) => ({
    ...rect,
    left: rect.left + offset,
    width: size,
  }));
}

/** Splits `rect` from top to bottom. See `divideLength` for `sizes`. @returns {Rect[]} */
export function splitIntoRows(rect, sizes, gap) {
  return divideLength(rect.height, sizes, gap).map(({ offset, size }) => ({
    ...rect,
    top: rect.top + offset,
    height: size,
  }));
}

/** Returns `count` equal shares for `splitIntoColumns` and `splitIntoRows`. */
export function createEqualShares(count) {
  return Array.from({ length: count }, () => ({ weight: 1 }));
}

/** Returns `rect` grown by `margin` on every side. */
export function expandRect({ left, top, width, height }, margin) {
  return {
    left: left - margin,
    top: top - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}

/** Returns the smallest rectangle that contains both arguments. */
export function mergeRects(first, second) {
  const left = Math.min(first.left, second.left);
  const top = Math.min(first.top, second.top);
  const right = Math.max(first.left + first.width, second.left + second.width);
  const bottom = Math.max(first.top + first.height, second.top + second.height);
  return { left, top, width: right - left, height: bottom - top };
}

/** Returns the rectangle of the cell at `row`, `col` when `area` holds `rows` × `cols` cells. */
export function getCellRect(area, { rows, cols }, { row, col }, gap) {
  const width = (area.width - gap * (cols - 1)) / cols;
  const height = (area.height - gap * (rows - 1)) / rows;
  return {
    left: area.left + col * (width + gap),
    top: area.top + row * (height + gap),
    width,
    height,
  };
}
