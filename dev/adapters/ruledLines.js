const DARK_THRESHOLD = 200;
const MIN_RULE_FRACTION = 0.3;
const MAX_RULE_THICKNESS_PX = 12;

/**
 * Calls `onRulePixel` with the offset of each pixel in a long dark run along one axis. A run inside
 * a dark area, such as a shadow or a colored cell, is not a rule.
 */
function findRules(pixels, { lineCount, lineStride, lineLength, pixelStride }, onRulePixel) {
  const isDark = (offset) => pixels[offset + 1] < DARK_THRESHOLD;
  const sideDistance = MAX_RULE_THICKNESS_PX * lineStride;

  function reportRun(startOffset, runLength) {
    const offsets = Array.from(
      { length: runLength },
      (_, index) => startOffset + index * pixelStride,
    );
    const thickOffsets = offsets.filter(
      (offset) => isDark(offset - sideDistance) || isDark(offset + sideDistance),
    );
    if (thickOffsets.length < runLength / 2) offsets.forEach(onRulePixel);
  }

  for (let line = 0; line < lineCount; line += 1) {
    let runLength = 0;
    for (let index = 0; index <= lineLength; index += 1) {
      const offset = line * lineStride + index * pixelStride;
      if (index < lineLength && isDark(offset)) {
        runLength += 1;
        continue;
      }
      if (runLength > lineLength * MIN_RULE_FRACTION) {
        reportRun(offset - runLength * pixelStride, runLength);
      }
      runLength = 0;
    }
  }
}

/** Returns `blob` as a canvas without table borders, which Tesseract reads as characters. */
export async function eraseRuledLines(blob) {
  const bitmap = await createImageBitmap(blob);
  const { width, height } = bitmap;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  context.drawImage(bitmap, 0, 0);
  bitmap.close();

  const { data: sourcePixels } = context.getImageData(0, 0, width, height);
  const output = new ImageData(sourcePixels.slice(), width, height);
  const erasePixel = (offset) => output.data.fill(255, offset, offset + 4);
  const rows = { lineCount: height, lineStride: width * 4, lineLength: width, pixelStride: 4 };
  const columns = { lineCount: width, lineStride: 4, lineLength: height, pixelStride: width * 4 };
  findRules(sourcePixels, rows, erasePixel);
  findRules(sourcePixels, columns, erasePixel);
  context.putImageData(output, 0, 0);
  return canvas;
}
