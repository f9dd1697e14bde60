import { printAsync } from "expo-print";

const MARGIN_POINTS = 36;
const IOS_CANCEL_CODE = "ERR_PRINT_INCOMPLETE";

// iOS prints to the paper's edge without these; Android uses the document's @page rule.
const MARGINS = {
  left: MARGIN_POINTS,
  top: MARGIN_POINTS,
  right: MARGIN_POINTS,
  bottom: MARGIN_POINTS,
};

export const printer = {
  async printHtml(html, { orientation = "portrait" } = {}) {
    try {
      await printAsync({ html, orientation, margins: MARGINS });
    } catch (error) {
      if (error.code !== IOS_CANCEL_CODE) throw error;
    }
  },
};
