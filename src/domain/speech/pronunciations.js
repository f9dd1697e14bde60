const COMBINING_MARK = "[\\u0300-\\u036f]";
const WORD_CHARACTER = "[a-z0-9\\u0300-\\u036f]";

/**
 * Returns `text` in lowercase, without accents, with straight apostrophes and single spaces.
 * @param {string} text
 */
export function foldText(text) {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(new RegExp(COMBINING_MARK, "g"), "")
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, " ")
    .trim();
}

function buildCharacterPattern(character) {
  if (character === " ") return "\\s+";
  if (character === "'") return "['‘’]";
  return `${character.replace(/[.*+?^${}()|[\]\\]/, "\\$&")}${COMBINING_MARK}*`;
}

/**
 * Replaces each listed word or phrase, ignoring case and accents. The longest entry wins, and a
 * replacement is not replaced again.
 * @param {string} text
 * @param {{ word: string, spokenAs: string }[]} pronunciations
 */
export function applyPronunciations(text, pronunciations) {
  const spokenAsByWord = new Map(
    pronunciations.map(({ word, spokenAs }) => [foldText(word), spokenAs]),
  );
  spokenAsByWord.delete("");
  if (spokenAsByWord.size === 0) return text;

  const alternatives = [...spokenAsByWord.keys()]
    .sort((first, second) => second.length - first.length)
    .map((word) => [...word].map(buildCharacterPattern).join(""))
    .join("|");
  // The second lookahead keeps "Don" out of "don't", while a possessive still matches.
  const wordPattern = new RegExp(
    `(?<!${WORD_CHARACTER}['’]?)(?:${alternatives})(?!${WORD_CHARACTER})(?!['’]t\\b)`,
    "gi",
  );
  return text
    .normalize("NFD")
    .replace(wordPattern, (match) => spokenAsByWord.get(foldText(match)) ?? match)
    .normalize("NFC");
}
