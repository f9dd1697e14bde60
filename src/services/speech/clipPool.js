import { CLIPS, QUICK_WORD_UTTERANCES } from "@/domain/speech/clips";
import { getCharacterName } from "@/domain/speech/characterNames";

// Each player holds a native decoder, and Android allows an app only a few dozen audio tracks.
export const MAX_PLAYER_COUNT = 12;
const PRELOADED_UTTERANCES = [...QUICK_WORD_UTTERANCES, ...[..."etaoins"].map(getCharacterName)];

/**
 * Keeps players for the most recently used clips of one voice.
 * @param {{ audio: object, fileNames: string[], getClipUri: (fileName: string) => string }} options
 *   `fileNames` are the clips that the voice has.
 */
export function createClipPool({ audio, fileNames, getClipUri }) {
  const availableClips = CLIPS.filter(({ fileName }) => fileNames.includes(fileName));
  const fileNameByUtterance = new Map(
    availableClips.map((clip) => [clip.utterance, clip.fileName]),
  );
  // Map order is use order, least recent first.
  const playerByUtterance = new Map();

  const hasClip = (utterance) => fileNameByUtterance.has(utterance);

  function releasePlayer(utterance) {
    playerByUtterance.get(utterance)?.release();
    playerByUtterance.delete(utterance);
  }

  function getPlayer(utterance) {
    const player =
      playerByUtterance.get(utterance) ??
      audio.createPlayer(getClipUri(fileNameByUtterance.get(utterance)));
    playerByUtterance.delete(utterance);
    playerByUtterance.set(utterance, player);
    if (playerByUtterance.size > MAX_PLAYER_COUNT) {
      releasePlayer(playerByUtterance.keys().next().value);
    }
    return player;
  }

  PRELOADED_UTTERANCES.filter(hasClip).forEach(getPlayer);

  return {
    hasClip,
    getPlayer,
    releasePlayer,
    releasePlayers: () => [...playerByUtterance.keys()].forEach(releasePlayer),
  };
}
