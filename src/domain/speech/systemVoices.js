/** @typedef {{ id: string, name: string, locale: string, requiresNetwork: boolean }} SystemVoice */

const isEnglish = (locale) => /^en([-_]|$)/i.test(locale);

function scoreVoice({ id, locale }) {
  const isUsEnglish = /^en[-_]us/i.test(locale);
  return 4 * Number(isEnglish(locale)) + 2 * Number(id.endsWith("-local")) + Number(isUsEnglish);
}

/**
 * Returns the id of the voice that stands for "the default voice": `undefined` lets the system
 * choose, which is safe only if it has no network voice, and `null` means no voice is offline.
 * @param {SystemVoice[]} voices
 * @returns {string | undefined | null}
 */
export function selectDefaultVoiceId(voices) {
  if (!voices.some((voice) => voice.requiresNetwork)) return undefined;
  const [bestVoice] = voices
    .filter((voice) => !voice.requiresNetwork)
    .sort((first, second) => scoreVoice(second) - scoreVoice(first));
  return bestVoice?.id ?? null;
}

/**
 * Sorts voices for display: US English, other English, then other languages, each by name.
 * @param {SystemVoice[]} voices
 */
export function sortSystemVoices(voices) {
  return [...voices].sort(
    (first, second) =>
      scoreVoice(second) - scoreVoice(first) ||
      first.locale.localeCompare(second.locale) ||
      first.name.localeCompare(second.name),
  );
}
