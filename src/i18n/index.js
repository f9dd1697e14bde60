import { I18n } from "i18n-js";

import about from "./en/about.json";
import access from "./en/access.json";
import board from "./en/board.json";
import boards from "./en/boards.json";
import common from "./en/common.json";
import gate from "./en/gate.json";
import grading from "./en/grading.json";
import icons from "./en/icons.json";
import learners from "./en/learners.json";
import lessons from "./en/lessons.json";
import practice from "./en/practice.json";
import prediction from "./en/prediction.json";
import scrapbook from "./en/scrapbook.json";
import settings from "./en/settings.json";
import transfer from "./en/transfer.json";
import voices from "./en/voices.json";
import worksheets from "./en/worksheets.json";

const i18n = new I18n({
  en: {
    about,
    access,
    board,
    boards,
    common,
    gate,
    grading,
    icons,
    learners,
    lessons,
    practice,
    prediction,
    scrapbook,
    settings,
    transfer,
    voices,
    worksheets,
  },
});

// The default interpolation makes one pass per placeholder, and so also expands those in a value.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(
    i18n.placeholder,
    (placeholder, name) => values[name] ?? i18n.missingPlaceholder(i18n, placeholder),
  );

/**
 * Returns the user text for `translationKey`, whose first segment is the name of a file in en/.
 * @param {string} translationKey
 * @param {object} [values] Replacements for `%{name}` placeholders; `count` selects the plural.
 */
export function t(translationKey, values) {
  return i18n.t(translationKey, values);
}
