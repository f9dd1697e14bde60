import { normalizeForSearch } from "../text";

const NO_MATCH = 0;

const splitWords = (text) => normalizeForSearch(text).split(" ").filter(Boolean);

function scoreWord(queryWord, nameWords, keywords) {
  const singular = queryWord.replace(/(..)s$/, "$1");
  const isEqual = (word) => word === queryWord || word === singular;
  const hasPrefix = (word) => word.startsWith(queryWord);
  if (nameWords.some(isEqual)) return 4 + 1 / nameWords.length;
  if (keywords.some(isEqual)) return 3;
  if (nameWords.some(hasPrefix)) return 2;
  return keywords.some(hasPrefix) ? 1 : NO_MATCH;
}

/**
 * Returns the icons that match any word of `query`, best match first; all icons for a blank query.
 * @param {{ name: string, keywords: string }[]} icons
 * @param {string} query
 */
export function searchIcons(icons, query) {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return icons;

  function scoreIcon(icon) {
    const [nameWords, keywords] = [splitWords(icon.name), splitWords(icon.keywords)];
    return queryWords.reduce((total, word) => total + scoreWord(word, nameWords, keywords), 0);
  }
  return icons
    .map((icon) => ({ icon, score: scoreIcon(icon) }))
    .filter(({ score }) => score > NO_MATCH)
    .sort((first, second) => second.score - first.score)
    .map(({ icon }) => icon);
}
