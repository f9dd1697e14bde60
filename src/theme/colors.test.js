import { HIGH_CONTRAST_COLORS, LIGHT_COLORS } from "./colors";

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(colorPair) {
  const luminances = colorPair.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextColorPairs(colors) {
  const backgrounds = [colors.page, colors.surface, colors.track, colors.actionKey];
  return [
    ...backgrounds.map((background) => [colors.text, background]),
    ...backgrounds.map((background) => [colors.secondaryText, background]),
    [colors.keyText, colors.key],
    [colors.acceptedKeyText, colors.acceptedKey],
    ...Object.values(colors.accents).flatMap((accent) => [
      [colors.onSolid, accent.solid],
      [colors.secondaryText, accent.tint],
      [accent.text, accent.tint],
      [accent.text, colors.page],
      [accent.line, colors.key],
    ]),
  ];
}

test.each([
  ["light", LIGHT_COLORS],
  ["high-contrast", HIGH_CONTRAST_COLORS],
])("all text in the %s theme has a contrast ratio of at least 4.5", (_name, colors) => {
  const failingPairs = listTextColorPairs(colors).filter(
    (pair) => calculateContrastRatio(pair) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
