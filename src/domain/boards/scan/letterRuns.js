// Text recognition reads a row of letter keys as one word: "ABCDE" or, with ruled lines, "A|B/C".

const KEY_SEQUENCES = [
  "ABCDEFGHIJKLMNOPQRSTUVWXYZ",
  "QWERTYUIOP",
  "ASDFGHJKL",
  "ZXCVBNM",
  "01234567890",
];
const MIN_RUN_LENGTH = 3;
const LETTER_ASPECT_RATIO = 0.8;
const MAX_LETTER_ASPECT_RATIO = 1.25;
const SEPARATOR_PATTERN = /[|/\\{}[\]]/;
// A sans-serif capital I and O have the same shapes as these characters.
const LETTERS_BY_LOOKALIKE = { "|": "I", l: "I", 1: "I", 0: "O" };

const isInSequence = (text) => KEY_SEQUENCES.some((keys) => keys.includes(text.toUpperCase()));
const isRun = (text) => text.length >= MIN_RUN_LENGTH && isInSequence(text);
const isCasePair = (text) => /^([a-z])\1$/i.test(text) && text[0] !== text[1];
const isKeyText = (text) => text.length === 1 || isRun(text) || isCasePair(text);
const isWidelySpaced = (box) => box.width / box.text.length > box.height * MAX_LETTER_ASPECT_RATIO;

/** Between two consecutive keys, as in "NIO", an I or l is also a ruled line. */
function splitAtSeparators(text) {
  if (text.length === 1) return [text];
  const markSeparator = (match, previous, next) =>
    isInSequence(previous + next) && !isInSequence(`${previous}I`) ? `${previous}|` : match;
  return text
    .replace(/(.)[Il](?=(.))/g, markSeparator)
    .split(SEPARATOR_PATTERN)
    .filter(Boolean);
}

/** A short or misread run has consecutive keys, of which most are not elsewhere on the board. */
function isPartialRun(text, knownCharacters) {
  const characters = [...text.toUpperCase()];
  const hasSuccessor = (character, index) =>
    characters.slice(index + 1, index + 3).some((next) => isInSequence(character + next));
  const newCharacters = characters.filter((character) => !knownCharacters.has(character));
  return (
    characters.filter(hasSuccessor).length >= (characters.length - 1) / 2 &&
    newCharacters.length > characters.length / 2
  );
}

/** Spreads `texts` evenly over `box`, the first and the last at its edges. */
function splitBox(box, texts) {
  if (texts.length === 1) return { ...box, text: texts[0] };
  const width = Math.min(box.width / texts.length, box.height * LETTER_ASPECT_RATIO);
  const pitch = (box.width - width) / (texts.length - 1);
  const firstX = box.x - (box.width - width) / 2;
  return texts.map((text, index) => ({ ...box, text, width, x: firstX + index * pitch }));
}

function correctLetter(box, index, boxes) {
  if (box.text.length > 1) return box;
  const followsSequence = (text) =>
    (index > 0 && isInSequence(boxes[index - 1].text + text)) ||
    (index + 1 < boxes.length && isInSequence(text + boxes[index + 1].text));
  const letter = LETTERS_BY_LOOKALIKE[box.text];
  const isMisread =
    letter &&
    followsSequence(letter) &&
    !followsSequence(box.text) &&
    !boxes.some((other) => other.text.toUpperCase() === letter);
  return { ...box, text: isMisread ? letter : box.text.toUpperCase() };
}

/**
 * Replaces each box that holds several letter keys with one box per key. On a board of mostly
 * letters, "Aa" and "a" become "A".
 * @param {import("./textBoxes").TextBox[]} boxes In reading order.
 */
export function splitLetterRuns(boxes) {
  const allTexts = boxes.flatMap((box) => splitAtSeparators(box.text));
  const keyTexts = allTexts.filter(isKeyText);
  if (keyTexts.length < allTexts.length / 2) {
    return boxes.flatMap((box) => (isRun(box.text) ? splitBox(box, [...box.text]) : box));
  }

  const knownCharacters = new Set(keyTexts.join("").toUpperCase());
  function listKeys(box) {
    return splitAtSeparators(box.text).flatMap((text) => {
      if (isCasePair(text)) return text[0];
      const isSeveralKeys =
        isRun(text) || isPartialRun(text, knownCharacters) || isWidelySpaced(box);
      return isSeveralKeys ? [...text] : text;
    });
  }
  return boxes.flatMap((box) => splitBox(box, listKeys(box))).map(correctLetter);
}
