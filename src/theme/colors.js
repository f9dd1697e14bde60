// colors.test.js measures the contrast of each text color on its background.

/** One accent per kind of content. `text` is readable on `tint`, `surface` and `page`. */
const ACCENTS = {
  board: { solid: "#0B6B73", tint: "#E6F4F4", text: "#08484E", line: "#0B6B73" },
  lessons: { solid: "#4740C4", tint: "#EEEEFD", text: "#2F2A8C", line: "#4740C4" },
  practice: { solid: "#18753C", tint: "#E9F7EE", text: "#11522B", line: "#18753C" },
  worksheets: { solid: "#A24F06", tint: "#FFF5E3", text: "#753803", line: "#A24F06" },
  scrapbook: { solid: "#96307E", tint: "#FBEDF7", text: "#6B1F59", line: "#96307E" },
  settings: { solid: "#46566B", tint: "#EEF2F6", text: "#243244", line: "#46566B" },
  danger: { solid: "#B42323", tint: "#FDEEEE", text: "#861818", line: "#B42323" },
};

const HIGH_CONTRAST_ACCENTS = {
  board: { solid: "#0B6B73", tint: "#15333A", text: "#B5F0F2", line: "#6FD3D8" },
  lessons: { solid: "#4740C4", tint: "#24254D", text: "#D6D4FF", line: "#A9A5FF" },
  practice: { solid: "#18753C", tint: "#143324", text: "#B4F2C9", line: "#6FDC96" },
  worksheets: { solid: "#A24F06", tint: "#3A2912", text: "#FFDFAE", line: "#FFB757" },
  scrapbook: { solid: "#96307E", tint: "#3A1D36", text: "#FBCDF0", line: "#F096DB" },
  settings: { solid: "#46566B", tint: "#26323F", text: "#E3EAF2", line: "#A9B8C9" },
  danger: { solid: "#B42323", tint: "#401B1E", text: "#FFCFCF", line: "#FF9090" },
};

function addStatusAccents(accents) {
  return { ...accents, success: accents.practice, warning: accents.worksheets };
}

export const LIGHT_COLORS = {
  statusBarStyle: "dark",
  page: "#F4F7F8",
  surface: "#FFFFFF",
  hairline: "#DCE4E8",
  buttonBorder: "#C3CED6",
  controlBorder: "#7D8E9B",
  track: "#E8EEF1",
  selectedSegment: "#FFFFFF",
  scrim: "rgba(18, 32, 46, 0.6)",
  text: "#12202E",
  secondaryText: "#4C5C6E",
  onSolid: "#FFFFFF",
  key: "#FFFFFF",
  keyText: "#12202E",
  actionKey: "#E2EAEE",
  acceptedKey: "#FFC940",
  acceptedKeyBorder: "#12202E",
  acceptedKeyText: "#12202E",
  scanOutline: "#D1118F",
  accents: addStatusAccents(ACCENTS),
};

export const HIGH_CONTRAST_COLORS = {
  statusBarStyle: "light",
  page: "#0B1118",
  surface: "#141C26",
  hairline: "#2E3B4A",
  buttonBorder: "#55657A",
  controlBorder: "#8798A8",
  track: "#1F2A37",
  selectedSegment: "#3C4C60",
  scrim: "rgba(0, 0, 0, 0.75)",
  text: "#FFFFFF",
  secondaryText: "#C9D4DF",
  onSolid: "#FFFFFF",
  key: "#000000",
  keyText: "#FFE14D",
  actionKey: "#1E2936",
  acceptedKey: "#FFE14D",
  acceptedKeyBorder: "#FFFFFF",
  acceptedKeyText: "#000000",
  scanOutline: "#FF7AD9",
  accents: addStatusAccents(HIGH_CONTRAST_ACCENTS),
};

/** Accent name for each value of `learner.avatarColor`. */
export const AVATAR_ACCENTS = {
  indigo: "lessons",
  teal: "board",
  green: "practice",
  amber: "worksheets",
  plum: "scrapbook",
  slate: "settings",
};
