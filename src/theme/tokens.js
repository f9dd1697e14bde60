export const FONTS = {
  regular: "AtkinsonHyperlegibleNext_400Regular",
  semibold: "AtkinsonHyperlegibleNext_600SemiBold",
  bold: "AtkinsonHyperlegibleNext_700Bold",
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 38, lineHeight: 46 },
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 24 },
  strong: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24 },
  secondary: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  badge: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 18 },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { sheet: 24, card: 18, button: 14, input: 12, badge: 9 };

export const MIN_TARGET_SIZE = 48;

export const PRESSED_OPACITY = 0.7;

export const DISABLED_OPACITY = 0.45;

export const MAX_FONT_SCALE = 2;

/** Headers and footers have a fixed height so that keys never move; their text scales this far. */
export const MAX_BAR_FONT_SCALE = 1.2;
