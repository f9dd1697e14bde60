import { Util } from "pdfjs-dist/legacy/build/pdf.mjs";

const ROTATIONS = [0, 90, 180, 270];

// getTextContent() iterates the stream with for-await, which Safari does not support.
async function readTextItems(page) {
  const reader = page.streamTextContent().getReader();
  const items = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    items.push(...chunk.value.items);
  }
  return items.filter((item) => item.str.trim() !== "");
}

function listUprightFragments(items, viewport) {
  return items.flatMap((item) => {
    const transform = Util.transform(viewport.transform, item.transform);
    const [scaleX, skewY, skewX, scaleY, left, baseline] = transform;
    if (Math.abs(skewY) >= scaleX / 4) return [];
    const height = Math.hypot(skewX, scaleY);
    const middle = baseline - height / 3;
    return [{ text: item.str, left, right: left + item.width, middle, height }];
  });
}

function countCharacters({ fragments }) {
  return fragments.reduce((count, { text }) => count + text.length, 0);
}

/**
 * Reads the text layer in the rotation that makes most of it upright. Text at another angle is a
 * watermark or a margin note, and is left out.
 * @returns {Promise<{ fragments: object[], viewport: object }>} Fragments as in readingOrder.js.
 */
export async function readFragments(page) {
  const items = await readTextItems(page);
  const candidates = ROTATIONS.map((rotation) => {
    const viewport = page.getViewport({ scale: 1, rotation });
    return { viewport, fragments: listUprightFragments(items, viewport) };
  });
  return candidates.sort((a, b) => countCharacters(b) - countCharacters(a))[0];
}
