import { OPS, Util } from "pdfjs-dist/legacy/build/pdf.mjs";

const IMAGE_OPERATORS = [
  OPS.paintImageXObject,
  OPS.paintImageMaskXObject,
  OPS.paintInlineImageXObject,
];
const MAX_RULE_THICKNESS_PT = 2;
const MAX_RULE_COUNT = 1000;

/** Calls `visit(operator, args, transform)` with the transform in effect at each operator. */
function visitOperators({ fnArray, argsArray }, initialTransform, visit) {
  const savedTransforms = [];
  let transform = initialTransform;
  fnArray.forEach((operator, index) => {
    const args = argsArray[index];
    if (operator === OPS.save) {
      savedTransforms.push(transform);
    } else if (operator === OPS.paintFormXObjectBegin) {
      savedTransforms.push(transform);
      if (args[0]) transform = Util.transform(transform, args[0]);
    } else if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) {
      transform = savedTransforms.pop() ?? initialTransform;
    } else if (operator === OPS.transform) {
      transform = Util.transform(transform, args);
    } else {
      visit(operator, args, transform);
    }
  });
}

function transformBox(box, transform) {
  const bounds = [Infinity, Infinity, -Infinity, -Infinity];
  Util.axialAlignedBoundingBox(box, transform, bounds);
  const [left, top, right, bottom] = bounds;
  return { left, right, y: (top + bottom) / 2, width: right - left, height: bottom - top };
}

/**
 * Reads what a page draws besides text.
 * @returns {Promise<{ imageCoverage: number, rules: { left, right, y }[] }>} The share of the page
 *   that images cover (overlaps count twice), and its horizontal lines.
 */
export async function readGraphics(page, viewport) {
  const rules = [];
  let imageArea = 0;
  visitOperators(await page.getOperatorList(), viewport.transform, (operator, args, transform) => {
    if (IMAGE_OPERATORS.includes(operator)) {
      // An image fills the unit square of the current transform.
      const { width, height } = transformBox([0, 0, 1, 1], transform);
      imageArea += width * height;
    } else if (operator === OPS.constructPath) {
      const [paintOperator, , pathBox] = args;
      if (!pathBox || paintOperator === OPS.endPath) return;
      const { left, right, y, height } = transformBox(pathBox, transform);
      if (height <= MAX_RULE_THICKNESS_PT) rules.push({ left, right, y });
    }
  });
  return {
    imageCoverage: imageArea / (viewport.width * viewport.height),
    rules: rules.slice(0, MAX_RULE_COUNT),
  };
}
