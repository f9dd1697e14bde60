import { AxeBuilder } from "@axe-core/playwright";

import { MAX_BAR_FONT_SCALE } from "@/theme/tokens";

const FAILING_IMPACTS = ["serious", "critical"];
const MAX_ATTEMPT_COUNT = 6;
const MAX_REPORTED_NODE_COUNT = 3;

// Runs in the page. Returns a function that restores the styles.
function scaleText({ textScale, barTextScale }) {
  const textElements = [...document.body.querySelectorAll("*")].filter((element) => {
    const hasText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    const isIcon = /^\p{Private_Use}$/u.test(element.textContent);
    const isScalable = element.matches("input, textarea") || (hasText && !isIcon);
    return (
      isScalable && !element.closest('svg, [data-testid^="key-"], [data-testid="message-viewport"]')
    );
  });
  // Read every size before writing one, or nested text would be scaled twice.
  const originals = textElements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const inlineStyle = { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight };
    return { element, fontSize, lineHeight, inlineStyle };
  });
  for (const { element, fontSize, lineHeight } of originals) {
    const scale = element.closest('[data-testid$="-bar"], [data-testid="exercise-panel"]')
      ? barTextScale
      : textScale;
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    if (lineHeight !== "normal") element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
  return () =>
    originals.forEach(({ element, inlineStyle }) => Object.assign(element.style, inlineStyle));
}

// Two equal frames in a row mean that a JavaScript-driven transition has ended.
async function saveStableScreenshot(page, filePath) {
  let previousImage = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const image = await page.screenshot({ path: filePath, animations: "disabled" });
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

/** Saves a PNG of `page`. `textScale` imitates the system text size, which a browser lacks. */
export async function saveScreenshot(page, filePath, textScale) {
  await page.evaluate(() => document.fonts.ready.then(() => undefined));
  if (textScale === 1) return saveStableScreenshot(page, filePath);
  const barTextScale = Math.min(textScale, MAX_BAR_FONT_SCALE);
  const restoreHandle = await page.evaluateHandle(scaleText, { textScale, barTextScale });
  await saveStableScreenshot(page, filePath);
  await restoreHandle.evaluate((restoreText) => restoreText());
}

/** Describes each serious or critical axe-core violation on `page`. */
export async function findAxeViolations(page) {
  // The only frames are the stand-ins' hidden pages.
  const { violations } = await new AxeBuilder({ page }).exclude("iframe").analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .map(({ id, help, nodes }) => {
      const examples = nodes
        .slice(0, MAX_REPORTED_NODE_COUNT)
        .map((node) => `${node.html}\n${node.failureSummary}`);
      return [`axe ${id} on ${nodes.length} element(s): ${help}`, ...examples].join("\n");
    });
}
