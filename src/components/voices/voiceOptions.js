import { BYTES_PER_MEGABYTE } from "@/domain/bytes";
import { formatPremiumVoiceId } from "@/domain/speech/voiceIds";
import { t } from "@/i18n";

/**
 * A voice as Settings shows it. `voiceId` is the value stored on the learner.
 * @typedef {{ voiceId: string, name: string, description: string }} VoiceOption
 */

function describeLocale(locale) {
  const tag = locale.replace("_", "-");
  const fallbackKey = tag.startsWith("en") ? "otherEnglish" : "otherLanguage";
  const defaultValue = t(`voices.system.${fallbackKey}`, { tag });
  return t(`voices.system.locales.${tag}`, { defaultValue });
}

export function createDefaultOption() {
  const description = t("voices.system.defaultDescription");
  return { voiceId: "", name: t("voices.system.default"), description };
}

export function createDeviceOption({ id, name, locale }, index) {
  // Android uses the id, such as "en-us-x-iom-local", as the name.
  const displayName = name === id ? t("voices.system.numberedName", { number: index + 1 }) : name;
  return { voiceId: id, name: displayName, description: describeLocale(locale) };
}

export function createPremiumOption({ id, name, description, sizeBytes }) {
  const megabytes = (sizeBytes / BYTES_PER_MEGABYTE).toFixed(1);
  const summary = t("voices.premium.summary", { description, megabytes });
  return { voiceId: formatPremiumVoiceId(id), name, description: summary };
}
