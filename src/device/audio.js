import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

function createPlayer(source) {
  // By default the end of a clip deactivates the iOS audio session, which cuts off system speech.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  let activePlayback = null;
  let playerError = null;
  let hasPlayed = false;
  let isReleased = false;

  const subscription = player.addListener("playbackStatusUpdate", ({ didJustFinish, error }) => {
    if (error) {
      playerError = new Error(`Cannot play ${source}: ${error}`);
      activePlayback?.reject(playerError);
    }
    if (didJustFinish) stop();
  });

  async function startPlayback(playback, rate) {
    if (playerError) throw playerError;
    if (hasPlayed) await player.seekTo(0);
    if (activePlayback !== playback) return;
    hasPlayed = true;
    player.setPlaybackRate(rate);
    player.play();
  }

  function play({ rate = 1 } = {}) {
    stop();
    return new Promise((resolve, reject) => {
      activePlayback = { resolve, reject };
      startPlayback(activePlayback, rate).catch(reject);
    });
  }

  function stop() {
    if (!activePlayback) return;
    activePlayback.resolve();
    activePlayback = null;
    player.pause();
  }

  function release() {
    if (isReleased) return;
    isReleased = true;
    stop();
    subscription.remove();
    player.remove();
    player.release();
  }

  return { play, stop, release };
}

export const audio = {
  createPlayer,
  /** The session is shared with expo-speech, so this also keeps speech audible in Silent Mode. */
  configureSession: () =>
    setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: "mixWithOthers",
      shouldPlayInBackground: false,
    }),
};
