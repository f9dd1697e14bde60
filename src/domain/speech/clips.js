import { getCharacterName, SYMBOL_NAMES } from "./characterNames";

export const QUICK_WORD_UTTERANCES = ["yes", "no", "stop", "break", "help"];

// Flite reads a capital followed by a period as the letter's name.
const createLetterClip = (letter) => ({
  fileName: `${letter}.wav`,
  utterance: getCharacterName(letter),
  prompt: `${letter.toUpperCase()}.`,
});

const createWordClip = (utterance) => ({
  fileName: `${utterance.replaceAll(" ", "-")}.wav`,
  utterance,
  prompt: `${utterance}.`,
});

/**
 * The clips of a voice file. Each is synthesized from `prompt`, and played in place of `utterance`.
 * @type {{ fileName: string, utterance: string, prompt: string }[]}
 */
export const CLIPS = [
  ...[..."abcdefghijklmnopqrstuvwxyz"].map(createLetterClip),
  ...[..."0123456789", ...Object.values(SYMBOL_NAMES), ...QUICK_WORD_UTTERANCES].map(
    createWordClip,
  ),
];
