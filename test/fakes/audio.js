/** Audio players that record what they play. */
export function createFakeAudio() {
  function createPlayer(source) {
    let resolvePlayback = null;

    const player = {
      source,
      isPlaying: false,
      isReleased: false,

      async play({ rate } = {}) {
        if (player.isReleased) throw new Error(`Player is released: ${source}`);
        if (audio.mode === "error") throw new Error(`Playback failed: ${source}`);
        player.stop();
        audio.playedSources.push(source);
        audio.playedRates.push(rate);
        if (audio.mode === "auto") return;
        player.isPlaying = true;
        await new Promise((resolve) => {
          resolvePlayback = resolve;
        });
      },

      stop() {
        player.isPlaying = false;
        resolvePlayback?.();
      },

      release() {
        player.stop();
        player.isReleased = true;
      },
    };
    audio.players.push(player);
    return player;
  }

  const audio = {
    /** "auto" finishes at once, "manual" waits for `finishPlayback()`, and "error" rejects. */
    mode: "auto",
    isSessionConfigured: false,
    players: [],
    playedSources: [],
    playedRates: [],

    createPlayer,
    async configureSession() {
      audio.isSessionConfigured = true;
    },
    /** Finishes everything that is playing. */
    finishPlayback: () => audio.players.forEach((player) => player.stop()),
  };
  return audio;
}
