import { createFakeAdapters } from "../../../test/fakes";
import { createFakeSpeechPage, installFakeVoice } from "../../../test/fakes/voices";
import { createSpeechService } from "../speech.service";
import { MAX_PLAYER_COUNT } from "./clipPool";
import { LOAD_WAIT_MS, SYNTHESIS_TIMEOUT_MS } from "./synthesisClient";

const VOICE_DIRECTORY_URI = "file:///documents/voices/clara";

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startPremiumSpeech({ pageMode = "auto", adapters = createFakeAdapters() } = {}) {
  await installFakeVoice(adapters.files);
  const speechPage = Object.assign(createFakeSpeechPage(), { mode: pageMode });
  const pages = [];
  const webViews = {
    openPage(options) {
      const page = { ...options, isOpen: true };
      pages.push(page);
      return {
        postMessage: speechPage.start(options.onMessage),
        close: () => (page.isOpen = false),
      };
    },
  };
  const service = createSpeechService({ adapters, webViews });
  await service.start();
  service.configureVoice({ voiceId: "premium:clara" });
  await flushPromises();
  return {
    ...adapters,
    service,
    speechPage,
    pages,
    listSynthesizedTexts: () => speechPage.requests.map(({ text }) => text),
    listSystemTexts: () => adapters.speech.utterances.map(({ text }) => text),
    listCacheFiles: () => adapters.files.listNames("file:///cache/speech"),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, "warn").mockImplementation(() => {});
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe("the hidden page", () => {
  it("loads when the voice is selected, with read access to the voices only", async () => {
    const { pages } = await startPremiumSpeech();

    expect(pages).toMatchObject([
      {
        pageUri: "file:///documents/voices/speech-page.html",
        readAccessUri: "file:///documents/voices",
      },
    ]);
  });

  it("closes, with every player, when a system voice is selected", async () => {
    const { service, pages, audio } = await startPremiumSpeech();

    service.configureVoice({ voiceId: "" });
    await flushPromises();

    expect(pages[0].isOpen).toBe(false);
    expect(audio.players.filter((player) => !player.isReleased)).toEqual([]);
  });

  it("is not copied again on the next launch", async () => {
    const adapters = createFakeAdapters();
    await startPremiumSpeech({ adapters });
    const copyFile = jest.spyOn(adapters.files, "copy");

    await startPremiumSpeech({ adapters });

    expect(copyFile).not.toHaveBeenCalled();
  });

  it("is replaced after an app update", async () => {
    const adapters = createFakeAdapters();
    const { pages } = await startPremiumSpeech({ adapters });
    await adapters.files.writeBytes(pages[0].pageUri, new Uint8Array([1, 2, 3]));
    const copyFile = jest.spyOn(adapters.files, "copy");

    await startPremiumSpeech({ adapters });

    expect(copyFile).toHaveBeenCalledTimes(1);
  });
});

describe("clips", () => {
  it("speaks keys and quick words with no synthesis, even while the page loads", async () => {
    const { service, audio, speechPage } = await startPremiumSpeech({ pageMode: "loading" });

    service.speakCharacter("W");
    await flushPromises();
    service.speakQuickWord("Help");
    await flushPromises();

    expect(audio.playedSources).toEqual([
      `${VOICE_DIRECTORY_URI}/clips/w.wav`,
      `${VOICE_DIRECTORY_URI}/clips/help.wav`,
    ]);
    expect(speechPage.requests).toEqual([]);
  });

  it("plays only the last of twenty fast key presses, from a bounded pool", async () => {
    const { service, audio } = await startPremiumSpeech();
    audio.mode = "manual";

    for (const letter of "ABCDEFGHIJKLMNOPQRST") {
      service.speakCharacter(letter);
      await jest.advanceTimersByTimeAsync(50);
    }

    const playingSources = audio.players
      .filter((player) => player.isPlaying)
      .map(({ source }) => source);
    expect(playingSources).toEqual([`${VOICE_DIRECTORY_URI}/clips/t.wav`]);
    expect(audio.players.filter((player) => !player.isReleased)).toHaveLength(MAX_PLAYER_COUNT);
  });
});

describe("synthesis", () => {
  it("synthesizes one sentence ahead of playback", async () => {
    const { service, audio, listSynthesizedTexts } = await startPremiumSpeech();
    audio.mode = "manual";

    service.speakMessage("ONE CAT. TWO CATS. THREE CATS.");
    await jest.advanceTimersByTimeAsync(1000);

    expect(audio.playedSources).toHaveLength(1);
    expect(listSynthesizedTexts()).toEqual(["one cat.", "two cats."]);
  });

  it("plays at the configured rate", async () => {
    const { service, audio } = await startPremiumSpeech();
    service.configureVoice({ voiceId: "premium:clara", rate: 0.7 });

    await service.speakMessage("HELLO");

    expect(audio.playedRates).toEqual([0.7]);
  });

  it("leaves no audio file behind", async () => {
    const { service, audio, listCacheFiles } = await startPremiumSpeech();

    await service.speakMessage("ONE CAT. TWO CATS.");

    expect(audio.playedSources).toHaveLength(2);
    expect(await listCacheFiles()).toEqual([]);
  });

  it("stops mid-sentence and deletes the audio file", async () => {
    const { service, audio, listCacheFiles } = await startPremiumSpeech();
    audio.mode = "manual";
    const speaking = service.speakMessage("ONE CAT. TWO CATS.");
    await flushPromises();

    service.stopSpeech();
    await speaking;

    expect(audio.playedSources).toHaveLength(1);
    expect(audio.players.some((player) => player.isPlaying)).toBe(false);
    expect(await listCacheFiles()).toEqual([]);
  });

  it("deletes the audio file of a killed app on start", async () => {
    const adapters = createFakeAdapters();
    await adapters.files.writeBytes("file:///cache/speech/9.wav", new Uint8Array(1));

    const { listCacheFiles } = await startPremiumSpeech({ adapters });

    expect(await listCacheFiles()).toEqual([]);
  });

  it("skips synthesis of feedback that was replaced", async () => {
    const { service, listSynthesizedTexts } = await startPremiumSpeech();

    ["RED", "GREEN", "BLUE"].forEach((word) => service.speakFeedback(word));
    await flushPromises();

    expect(listSynthesizedTexts()).toEqual(["blue"]);
  });
});

describe("fallback to the system voice", () => {
  it("speaks while the page loads", async () => {
    const { service, listSystemTexts } = await startPremiumSpeech({ pageMode: "loading" });

    service.speakMessage("HELLO");
    await jest.advanceTimersByTimeAsync(LOAD_WAIT_MS);

    expect(listSystemTexts()).toEqual(["hello"]);
  });

  it("speaks when the page stalls, and reloads the page", async () => {
    const { service, pages, listSystemTexts } = await startPremiumSpeech({ pageMode: "stalled" });

    service.speakMessage("HELLO");
    await jest.advanceTimersByTimeAsync(SYNTHESIS_TIMEOUT_MS);

    expect(listSystemTexts()).toEqual(["hello"]);
    expect(pages.map((page) => page.isOpen)).toEqual([false, true]);
  });

  it("returns to the premium voice after the system terminates the page", async () => {
    const { service, pages, listSynthesizedTexts } = await startPremiumSpeech();

    pages[0].onTerminated();
    await service.speakMessage("HELLO");

    expect(pages).toHaveLength(2);
    expect(listSynthesizedTexts()).toEqual(["hello"]);
  });

  it("continues from the sentence that failed", async () => {
    const { service, speechPage, listSystemTexts } = await startPremiumSpeech();
    speechPage.unspeakableText = "two cats.";

    await service.speakMessage("ONE CAT. TWO CATS. THREE CATS.");

    expect(listSystemTexts()).toEqual(["two cats.", "three cats."]);
  });

  it("speaks when playback fails", async () => {
    const { service, audio, listSystemTexts, listCacheFiles } = await startPremiumSpeech();
    audio.mode = "error";

    await service.speakMessage("HELLO");

    expect(listSystemTexts()).toEqual(["hello"]);
    expect(await listCacheFiles()).toEqual([]);
  });

  it("speaks after the voice is removed, and says so in the status", async () => {
    const { service, files, listSystemTexts } = await startPremiumSpeech();
    await files.remove(VOICE_DIRECTORY_URI);
    await service.reloadVoice("clara");

    await service.speakMessage("HELLO");

    expect(listSystemTexts()).toEqual(["hello"]);
    expect(service.getStatus().isUsingFallback).toBe(true);
  });
});

describe("previewVoice", () => {
  it("speaks in another voice, then returns to the selected one", async () => {
    const { service, files, speechPage } = await startPremiumSpeech();
    await installFakeVoice(files, { id: "finn" });

    await service.previewVoice("Sample", { voiceId: "premium:finn", messageId: "preview" });
    await service.speakMessage("HELLO");

    expect(speechPage.requests).toEqual([
      { premiumId: "finn", text: "sample" },
      { premiumId: "clara", text: "hello" },
    ]);
  });

  it("reports a voice that cannot speak, instead of falling back", async () => {
    const { service, listSystemTexts } = await startPremiumSpeech();

    const wasSpoken = await service.previewVoice("Sample", { voiceId: "premium:missing" });

    expect(wasSpoken).toBe(false);
    expect(listSystemTexts()).toEqual([]);
  });
});
