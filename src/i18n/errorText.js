import { t } from "./index";

// SQLite, iOS and Android each report a full disk in their own words.
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space/i;

/**
 * Returns the user text for a caught error. A technical message is never shown.
 * @param {Error} error
 * @param {string} [fallbackKey] Used when `error` has no `translationKey`.
 */
export function getErrorText(error, fallbackKey = "common.errors.unexpected") {
  if (error?.translationKey) return t(error.translationKey, error.values);
  if (DISK_FULL_PATTERN.test(error?.message)) return t("common.errors.diskFull");
  return t(fallbackKey);
}
