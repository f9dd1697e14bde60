import { createFakeAdapters } from "../../test/fakes";
import { createSpeechService } from "./speech.service";
import { START_TIMEOUT_MS } from "./speech/systemEngine";

const OFFLINE_VOICE_ID = "en-us-samantha";

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startSpeech({ mode = "auto", voices } = {}) {
  const adapters = createFakeAdapters();
  adapters.speech.mode = mode;
  if (voices) adapters.speech.voices = voices;
  const service = createSpeechService({ adapters });
  await service.start();
  const listSpokenTexts = () => adapters.speech.utterances.map(({ text }) => text);
  return { service, adapters, engine: adapters.speech, listSpokenTexts };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, "warn").mockImplementation(() => {});
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe("messages", () => {
  it("configures the audio session on start, so that silent mode does not mute speech", async () => {
    const { adapters } = await startSpeech();

    expect(adapters.audio.isSessionConfigured).toBe(true);
  });

  it("speaks each sentence in the configured voice, rate and pronunciation", async () => {
    const { service, engine } = await startSpeech();
    const pronunciations = [{ word: "Siobhan", spokenAs: "shivawn" }];
    service.configureVoice({ voiceId: "en-gb-daniel", rate: 0.8, pronunciations });

    await service.speakMessage("IT IS US. HI SIOBHAN");

    expect(engine.utterances).toEqual([
      { text: "it is us.", voiceId: "en-gb-daniel", rate: 0.8 },
      { text: "hi shivawn", voiceId: "en-gb-daniel", rate: 0.8 },
    ]);
  });

  it("publishes the messageId while it speaks", async () => {
    const { service } = await startSpeech();
    const messageIds = [];
    service.subscribe(() => messageIds.push(service.getStatus().speakingMessageId));

    await service.speakMessage("HI", { messageId: "draft" });

    expect(messageIds).toEqual(["draft", null]);
  });

  it("stops mid-sentence and drops the remaining sentences", async () => {
    const { service, engine, listSpokenTexts } = await startSpeech({ mode: "manual" });
    const speaking = service.speakMessage("ONE. TWO.");
    await flushPromises();

    service.stopSpeech();
    await speaking;

    expect(engine.stopCount).toBe(1);
    expect(listSpokenTexts()).toEqual(["one."]);
    expect(service.getStatus().speakingMessageId).toBeNull();
  });

  it("replaces the message that is speaking", async () => {
    const { service, listSpokenTexts } = await startSpeech({ mode: "manual" });
    service.speakMessage("ONE. TWO.", { messageId: "first" });
    await flushPromises();

    service.speakMessage("THREE", { messageId: "second" });
    await flushPromises();

    expect(listSpokenTexts()).toEqual(["one.", "three"]);
    expect(service.getStatus().speakingMessageId).toBe("second");
  });

  it("lets a quick word interrupt a message", async () => {
    const { service, listSpokenTexts } = await startSpeech({ mode: "manual" });
    service.speakMessage("A LONG STORY");
    await flushPromises();

    service.speakQuickWord("Stop");
    await flushPromises();

    expect(listSpokenTexts()).toEqual(["a long story", "stop"]);
    expect(service.getStatus().speakingMessageId).toBeNull();
  });
});

describe("key feedback", () => {
  it.each([
    ["B", "bee"],
    ["7", "7"],
    ["?", "question mark"],
    ["÷", "divided by"],
    [" ", "space"],
  ])("speaks %s by name", async (character, expected) => {
    const { service, listSpokenTexts } = await startSpeech();

    service.speakCharacter(character);
    await flushPromises();

    expect(listSpokenTexts()).toEqual([expected]);
  });

  it("applies an entry for a letter, but not one that is spelled like a letter's name", async () => {
    const { service, listSpokenTexts } = await startSpeech();
    const pronunciations = [
      { word: "Z", spokenAs: "zed" },
      { word: "Jay", spokenAs: "jai" },
    ];
    service.configureVoice({ pronunciations });

    for (const letter of "ZJ") {
      service.speakCharacter(letter);
      await flushPromises();
    }

    expect(listSpokenTexts()).toEqual(["zed", "jay"]);
  });

  it.each(["speakMessage", "speakQuickWord"])("does not interrupt %s", async (method) => {
    const { service, engine, listSpokenTexts } = await startSpeech({ mode: "manual" });
    service[method]("HELP");
    await flushPromises();

    service.speakCharacter("B");
    engine.finishUtterance();
    await flushPromises();

    expect(listSpokenTexts()).toEqual(["help"]);
  });

  it("leaves no backlog after twenty fast key presses", async () => {
    const { service, engine } = await startSpeech({ mode: "manual" });

    for (const letter of "ABCDEFGHIJKLMNOPQRST") {
      service.speakCharacter(letter);
      await jest.advanceTimersByTimeAsync(50);
    }

    expect(engine.stopCount).toBe(19);
    expect(engine.utterances.at(-1).text).toBe("tee");
  });

  it("does not notify subscribers", async () => {
    const { service } = await startSpeech();
    const listener = jest.fn();
    service.subscribe(listener);

    service.speakCharacter("A");
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });

  it("reuses one player for the click", async () => {
    const { service, adapters } = await startSpeech();

    service.playClick();
    service.playClick();

    expect(adapters.audio.players).toHaveLength(1);
    expect(adapters.audio.playedSources).toHaveLength(2);
  });
});

describe("fallback", () => {
  it.each(["deleted-voice", "en-us-network"])("replaces %s with an offline voice", async (id) => {
    const { service, engine } = await startSpeech();
    service.configureVoice({ voiceId: id });

    await service.speakMessage("HI");

    expect(engine.utterances).toEqual([{ text: "hi", voiceId: OFFLINE_VOICE_ID, rate: 1 }]);
    expect(service.getStatus().isUsingFallback).toBe(true);
  });

  it("lets the system choose the default voice when none uses the network", async () => {
    const voices = [{ id: "karen", name: "Karen", locale: "en-AU", requiresNetwork: false }];
    const { service, engine } = await startSpeech({ voices });

    await service.speakMessage("HI");

    expect(engine.utterances).toEqual([{ text: "hi", voiceId: undefined, rate: 1 }]);
  });

  it("sends no text to a device whose voices all use the network", async () => {
    const voices = [{ id: "a-network", name: "A", locale: "en-US", requiresNetwork: true }];
    const { service, engine } = await startSpeech({ voices });

    await service.speakMessage("HI");

    expect(engine.utterances).toEqual([]);
    expect(service.getStatus().hasFailed).toBe(true);
  });

  it("repeats the utterance in the default voice when the engine stalls", async () => {
    const { service, engine } = await startSpeech({ mode: "stalled" });
    service.configureVoice({ voiceId: "en-gb-daniel" });
    service.speakMessage("HI");
    await flushPromises();
    engine.mode = "auto";

    await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);

    expect(engine.utterances.at(-1)).toEqual({ text: "hi", voiceId: OFFLINE_VOICE_ID, rate: 1 });
    expect(service.getStatus()).toMatchObject({ isUsingFallback: true, hasFailed: false });
  });

  it("ends a message whose utterance starts and never finishes", async () => {
    const { service } = await startSpeech({ mode: "manual" });
    service.speakMessage("HI");

    await jest.runAllTimersAsync();

    expect(service.getStatus().speakingMessageId).toBeNull();
  });

  it("reports hasFailed until speech works again", async () => {
    const { service, engine } = await startSpeech({ mode: "error" });

    await service.speakMessage("HI");
    expect(service.getStatus().hasFailed).toBe(true);

    engine.mode = "auto";
    await service.speakMessage("HI");
    expect(service.getStatus().hasFailed).toBe(false);
  });
});
