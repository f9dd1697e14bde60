import { screen } from "@testing-library/react-native";

import { createFakeWebViewHost } from "../fakes";
import { createFakeFeedClient } from "../fakes/feedClient";
import { createFakeSpeechPage, installFakeVoice, publishFakeVoice } from "../fakes/voices";
import {
  addLearner,
  advanceTime,
  listSpokenTexts,
  passGate,
  pressControl,
  restartApp,
  spellText,
  startAsAdult,
  tapKeys,
} from "../support";

const VOICE_SETTINGS_URL = "/settings?section=voice";

async function openVoiceSettings({ arrange, ...options } = {}) {
  const speechPage = createFakeSpeechPage();
  const WebViewHost = createFakeWebViewHost({
    onPageLoad: (page) => (page.onReceive = speechPage.start(page.emitMessage)),
  });
  // JSZip schedules its work with setImmediate, so the fixture is built on real timers.
  jest.useRealTimers();
  const app = await startAsAdult({
    ...options,
    url: VOICE_SETTINGS_URL,
    adapterOverrides: { WebViewHost, feedClient: createFakeFeedClient({ voices: [] }) },
    async arrange(device) {
      await publishFakeVoice(device.adapters);
      await arrange?.(device);
    },
  });
  return { ...app, speechPage };
}

const arrangeClara = ({ adapters, services, learner }) =>
  Promise.all([
    installFakeVoice(adapters.files),
    services.learners.updateLearner(learner.id, { voiceId: "premium:clara" }),
  ]);

async function downloadClara() {
  await pressControl("Download Clara");
  // JSZip reads each entry on a timer.
  await advanceTime(1000);
}

const getDownloadButton = () => screen.getByRole("button", { name: "Download Clara" });

describe("premium voices", () => {
  test("acceptance check 10: a downloaded voice speaks offline", async () => {
    const app = await openVoiceSettings();
    await downloadClara();
    await pressControl("Clara", "radio");
    app.adapters.feedClient.setMode("failure");
    app.adapters.files.remoteBytesByUrl.clear();
    await restartApp(app, "/board");

    await spellText("hi");
    await tapKeys("speak");

    expect(app.speechPage.requests).toEqual([{ premiumId: "clara", text: "hi" }]);
    expect(app.adapters.audio.playedSources.at(-1)).toMatch(/^file:\/\/\/cache\/speech\//);
    expect(listSpokenTexts(app.adapters)).toEqual([]);
  });

  test("shows progress, and Cancel makes the voice available again", async () => {
    const { adapters } = await openVoiceSettings();
    adapters.files.downloadMode = "stalled";
    await downloadClara();
    expect(screen.getByRole("progressbar", { name: "Downloading Clara" })).toBeOnTheScreen();

    await pressControl("Cancel downloading Clara");

    expect(getDownloadButton()).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("an app killed mid-download starts with the voice available and no partial file", async () => {
    const app = await openVoiceSettings();
    app.adapters.files.downloadMode = "stalled";
    await downloadClara();

    await restartApp(app, VOICE_SETTINGS_URL);
    await passGate("Press and hold to unlock");

    expect(getDownloadButton()).toBeOnTheScreen();
    expect(await app.adapters.files.listNames("file:///cache/voice-downloads")).toEqual([]);
  });

  test.each([
    ["a full disk", (files) => (files.freeBytes = 0), /^Not enough space/],
    ["a lost connection", (files) => (files.downloadMode = "error"), /didn’t finish/],
    [
      "a corrupt file",
      (files) => files.remoteBytesByUrl.forEach((bytes) => bytes.fill(0)),
      /damaged/,
    ],
  ])("%s ends in a message and an available voice", async (_name, injectFault, expected) => {
    const { adapters } = await openVoiceSettings();
    injectFault(adapters.files);

    await downloadClara();

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(getDownloadButton()).toBeOnTheScreen();
  });

  test("offline, lists the installed voices under a banner", async () => {
    await openVoiceSettings({
      async arrange(device) {
        await arrangeClara(device);
        device.adapters.feedClient.setMode("failure");
      },
    });

    expect(await screen.findByText(/Downloaded voices still work/)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Clara" })).toBeChecked();
  });

  test("removal names every learner who uses the voice", async () => {
    await openVoiceSettings({
      async arrange(device) {
        await arrangeClara(device);
        const learner = await addLearner(device.services, { name: "Noor" });
        await arrangeClara({ ...device, learner });
      },
    });

    await pressControl("Remove Clara");

    expect(screen.getByText(/^Noor, Sam will speak in the default voice/)).toBeOnTheScreen();
  });

  test("after removal the choice is kept, Settings says so, and speech still works", async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    const { adapters, stores } = await openVoiceSettings({ arrange: arrangeClara });
    await pressControl("Remove Clara");
    await pressControl("Remove");

    await pressControl("Listen");

    expect(screen.getByText(/^Clara isn’t downloaded/)).toBeOnTheScreen();
    expect(stores.session.getState().learner.voiceId).toBe("premium:clara");
    expect(listSpokenTexts(adapters)).toEqual(["hello, i'm sam.", "this is my voice."]);
  });

  test("a preview does not change the learner's voice", async () => {
    const { speechPage } = await openVoiceSettings({
      arrange: ({ adapters }) => installFakeVoice(adapters.files),
    });

    await pressControl("Listen to Clara");
    await advanceTime();

    expect(speechPage.requests[0]).toEqual({ premiumId: "clara", text: "hello, i'm sam." });
    expect(screen.getByRole("radio", { name: "Default voice" })).toBeChecked();
  });
});

describe("system voices", () => {
  test("the chosen voice and speed survive a restart", async () => {
    const app = await openVoiceSettings({ draft: { text: "HI" } });
    await pressControl("Daniel", "radio");
    await pressControl("Decrease Speed");
    await restartApp(app, "/board");

    await tapKeys("speak");

    expect(app.adapters.speech.utterances).toEqual([
      { text: "hi", voiceId: "en-gb-daniel", rate: 0.9 },
    ]);
  });

  test("a long list opens in full on demand", async () => {
    await openVoiceSettings({
      arrange({ adapters }) {
        adapters.speech.voices = [..."abcdefgh"].map((letter) => {
          const id = `en-us-x-${letter}-local`;
          return { id, name: id, locale: "en-US", requiresNetwork: false };
        });
      },
    });
    expect(screen.queryByRole("radio", { name: "Voice 8" })).toBeNull();

    await pressControl("Show all 9 voices");

    expect(screen.getByRole("radio", { name: "Voice 8" })).toBeOnTheScreen();
  });
});

describe("Personal Voice", () => {
  const openWithAnswer = (nextStatus) =>
    openVoiceSettings({
      arrange({ adapters: { personalVoice, speech } }) {
        Object.assign(personalVoice, { status: "undetermined", nextStatus, voiceIds: ["mine"] });
        const recordedVoice = { id: "mine", name: "My Voice", locale: "en-US" };
        speech.listVoices = async () =>
          personalVoice.status === "granted" ? [...speech.voices, recordedVoice] : speech.voices;
      },
    });

  test("is listed and speaks once permission is granted", async () => {
    const { adapters } = await openWithAnswer("granted");
    await pressControl("Allow Personal Voice");

    await pressControl("My Voice", "radio");
    await pressControl("Listen");

    expect(adapters.speech.utterances[0].voiceId).toBe("mine");
  });

  test("is hidden with a note when permission is denied", async () => {
    await openWithAnswer("denied");

    await pressControl("Allow Personal Voice");

    expect(screen.getByText(/^Personal Voice is hidden/)).toBeOnTheScreen();
    expect(screen.queryByRole("radio", { name: "My Voice" })).toBeNull();
  });

  test("has a note on a device that lacks it", async () => {
    await openVoiceSettings();

    expect(screen.getByText(/doesn’t have Personal Voice/)).toBeOnTheScreen();
  });
});
