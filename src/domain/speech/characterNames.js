// Spelled out because system voices read a bare "a" as the article and "A" as "capital A".
// prettier-ignore
const LETTER_NAMES = {
  a: "eigh", b: "bee", c: "see", d: "dee", e: "ee", f: "eff", g: "gee", h: "aitch", i: "eye",
  j: "jay", k: "kay", l: "el", m: "em", n: "en", o: "oh", p: "pee", q: "cue", r: "are", s: "ess",
  t: "tee", u: "you", v: "vee", w: "double you", x: "ex", y: "why", z: "zee",
};

export const SYMBOL_NAMES = {
  " ": "space",
  ".": "period",
  ",": "comma",
  "?": "question mark",
  "!": "exclamation mark",
  "'": "apostrophe",
  ":": "colon",
  "+": "plus",
  "-": "minus",
  "×": "times",
  "÷": "divided by",
  "=": "equals",
  "/": "slash",
  "%": "percent",
  $: "dollar",
  "<": "less than",
  ">": "greater than",
  "&": "and",
  "@": "at",
};

const CHARACTER_NAMES = new Map(Object.entries({ ...LETTER_NAMES, ...SYMBOL_NAMES }));

/**
 * Returns the spoken name of a letter or symbol. Any other character is returned in lowercase.
 * @param {string} character
 */
export function getCharacterName(character) {
  const lowercaseCharacter = character.toLowerCase();
  return CHARACTER_NAMES.get(lowercaseCharacter) ?? lowercaseCharacter;
}
