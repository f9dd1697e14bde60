import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { audio } from "./audio";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const CLIP_URI = "file:///clips/a.wav";

function createPlayer() {
  const calls = [];
  const nativePlayer = {
    addListener(_eventName, listener) {
      nativePlayer.emitStatus = listener;
      return { remove: jest.fn() };
    },
  };
  for (const method of ["seekTo", "setPlaybackRate", "play", "pause", "remove", "release"]) {
    nativePlayer[method] = (...args) => calls.push(`${method}(${args})`);
  }
  createAudioPlayer.mockReturnValue(nativePlayer);
  return { player: audio.createPlayer(CLIP_URI), nativePlayer, calls };
}

describe("audio", () => {
  it("configures the session to play in Silent Mode", async () => {
    await audio.configureSession();
    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true }),
    );
  });

  it("keeps the session active after a clip", () => {
    createPlayer();
    expect(createAudioPlayer).toHaveBeenCalledWith(CLIP_URI, { keepAudioSessionActive: true });
  });

  it("resolves when the clip finishes", async () => {
    const { player, nativePlayer, calls } = createPlayer();
    const playback = player.play({ rate: 0.8 });
    expect(calls).toEqual(["setPlaybackRate(0.8)", "play()"]);

    nativePlayer.emitStatus({ didJustFinish: true });

    await expect(playback).resolves.toBeUndefined();
  });

  it("rewinds before it plays a clip again", async () => {
    const { player, calls } = createPlayer();
    const firstPlayback = player.play();

    player.play();
    await firstPlayback;

    expect(calls.slice(2)).toEqual(["pause()", "seekTo(0)", "setPlaybackRate(1)", "play()"]);
  });

  it("does not play when it is stopped during the rewind", async () => {
    const { player, calls } = createPlayer();
    player.play();
    const secondPlayback = player.play();

    player.stop();
    await secondPlayback;

    expect(calls.filter((call) => call === "play()")).toHaveLength(1);
  });

  it("rejects when the player fails during playback", async () => {
    const { player, nativePlayer } = createPlayer();
    const playback = player.play();

    nativePlayer.emitStatus({ error: "Source error" });

    await expect(playback).rejects.toThrow("Source error");
  });

  it("rejects when the source failed to load earlier", async () => {
    const { player, nativePlayer } = createPlayer();
    nativePlayer.emitStatus({ error: "Source error" });

    await expect(player.play()).rejects.toThrow("Source error");
  });

  it("pauses, unregisters and frees the native player once", () => {
    const { player, calls } = createPlayer();
    player.play();

    player.release();
    player.release();

    expect(calls.slice(2)).toEqual(["pause()", "remove()", "release()"]);
  });
});
