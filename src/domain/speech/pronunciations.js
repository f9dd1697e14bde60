import { normalizeForSearch } from "../text";

const COMBINING_MARK = "[\\u0300-\\u036f]";
const WORD_CHARACTER = "[a-z0-9\\u0300-\\u036f]";

export const PRONUNCIATION_LIMITS = { maxWordLength: 60, maxSpokenLength: 120, maxEntryCount: 500 };

/**
 * @param {{ word: string, spokenAs: string }} entry With trimmed fields.
 * @param {{ word: string }[]} otherEntries The learner's other entries.
 * @returns {{ field: "word" | "spokenAs", code: string } | null}
 */
export function findPronunciationProblem({ word, spokenAs }, otherEntries) {
  const { maxWordLength, maxSpokenLength, maxEntryCount } = PRONUNCIATION_LIMITS;
  const normalizedWord = normalizeForSearch(word);
  if (normalizedWord === "") return { field: "word", code: "wordMissing" };
  if ([...word].length > maxWordLength) return { field: "word", code: "wordTooLong" };
  if (otherEntries.some((other) => normalizeForSearch(other.word) === normalizedWord)) {
    return { field: "word", code: "wordTaken" };
  }
  if (otherEntries.length >= maxEntryCount) return { field: "word", code: "listFull" };
  if (spokenAs === "") return { field: "spokenAs", code: "spokenMissing" };
  if ([...spokenAs].length > maxSpokenLength) return { field: "spokenAs", code: "spokenTooLong" };
  return null;
}

function buildCharacterPattern(character) {
  if (character === " ") return "\\s+";
  if (character === "'") return "['‘’]";
  return `${character.replace(/[.*+?^${}()|[\]\\]/, "\\$&")}${COMBINING_MARK}*`;
}

/**
 * Returns a function that replaces each listed word or phrase, ignoring case and accents. The
 * longest entry wins, and a replacement is not replaced again.
 * @param {{ word: string, spokenAs: string }[]} pronunciations
 * @returns {(text: string) => string}
 */
export function compilePronunciations(pronunciations) {
  const spokenAsByWord = new Map(
    pronunciations.map(({ word, spokenAs }) => [normalizeForSearch(word), spokenAs]),
  );
  spokenAsByWord.delete("");
  if (spokenAsByWord.size === 0) return (text) => text;

  const alternatives = [...spokenAsByWord.keys()]
    .sort((first, second) => second.length - first.length)
    .map((word) => [...word].map(buildCharacterPattern).join(""))
    .join("|");
  // The second lookahead keeps "Don" out of "don't", while a possessive still matches.
  const wordPattern = new RegExp(
    `(?<!${WORD_CHARACTER}['’]?)(?:${alternatives})(?!${WORD_CHARACTER})(?!['’]t\\b)`,
    "gi",
  );
  return (text) =>
    text
      .normalize("NFD")
      .replace(wordPattern, (match) => spokenAsByWord.get(normalizeForSearch(match)) ?? match)
      .normalize("NFC");
}
