import { createFakeFeedClient } from "../../test/fakes/feedClient";
import {
  buildVoiceEntries,
  buildVoiceFile,
  installFakeVoice,
  publishFakeVoice,
} from "../../test/fakes/voices";
import { createTestDevice } from "../../test/support/device";
import { FREE_SPACE_MARGIN_BYTES, IDLE_TIMEOUT_MS } from "./voices/voiceDownloader";

const CLARA_URL = "https://feed.test/voices/clara/file";

async function createVoicesFixture({ manifestFields, fileBytes } = {}) {
  const feedClient = createFakeFeedClient({ voices: [] });
  const { adapters, services } = createTestDevice({ feedClient });
  const feedVoice = await publishFakeVoice(adapters, manifestFields, fileBytes);
  const service = services.voices;
  const listStoredUris = () =>
    [...adapters.files.bytesByUri.keys()].filter((uri) => !uri.startsWith("file:///assets/"));
  return { ...adapters, adapters, service, feedVoice, listStoredUris };
}

async function expectCleanFailure({ service, feedVoice, listStoredUris }, errorName) {
  await expect(service.downloadVoice(feedVoice)).rejects.toMatchObject({
    translationKey: `voices.errors.${errorName}`,
  });
  expect(listStoredUris()).toEqual([]);
}

afterEach(() => jest.useRealTimers());

describe("downloadVoice", () => {
  it("installs a version 1 voice file and reports progress", async () => {
    const { service, feedVoice, files } = await createVoicesFixture();
    const onProgress = jest.fn();

    await service.downloadVoice(feedVoice, { onProgress });

    expect(await service.listPremiumVoices()).toMatchObject([feedVoice]);
    expect(onProgress).toHaveBeenLastCalledWith(1);
    expect(await files.listNames("file:///cache")).toEqual([]);
  });

  it("installs the diphone speaker, which has no speaker data", async () => {
    const { "voice.flitevox": _omitted, ...entries } = buildVoiceEntries({ speaker: "kal16" });
    const fixture = await createVoicesFixture({ fileBytes: await buildVoiceFile(entries) });

    await fixture.service.downloadVoice(fixture.feedVoice);

    expect(await fixture.service.listPremiumVoices()).toMatchObject([{ speaker: "kal16" }]);
  });

  it("writes no entry that is outside the format", async () => {
    const entries = { ...buildVoiceEntries(), "extra.html": "<script></script>" };
    const fixture = await createVoicesFixture({ fileBytes: await buildVoiceFile(entries) });

    await fixture.service.downloadVoice(fixture.feedVoice);

    expect(fixture.listStoredUris().join()).not.toContain("extra.html");
  });

  it("installs two voices at once", async () => {
    const { service, feedVoice, adapters } = await createVoicesFixture();
    const secondVoice = await publishFakeVoice(adapters, { id: "finn" });

    await Promise.all([service.downloadVoice(feedVoice), service.downloadVoice(secondVoice)]);

    expect(await service.listPremiumVoices()).toHaveLength(2);
  });

  it("starts when exactly the size plus 50 MB is free", async () => {
    const { service, feedVoice, files } = await createVoicesFixture();
    files.freeBytes = feedVoice.sizeBytes + FREE_SPACE_MARGIN_BYTES;

    await service.downloadVoice(feedVoice);

    expect(await service.listPremiumVoices()).toHaveLength(1);
  });

  it("refuses before any request when one byte less is free", async () => {
    const fixture = await createVoicesFixture();
    fixture.files.freeBytes = fixture.feedVoice.sizeBytes + FREE_SPACE_MARGIN_BYTES - 1;

    await expectCleanFailure(fixture, "notEnoughSpace");
    expect(fixture.files.downloadedUrls).toEqual([]);
  });

  it("refuses a voice file above 50 MB", async () => {
    const fixture = await createVoicesFixture();
    fixture.feedVoice.sizeBytes = 51 * 1024 * 1024;

    await expectCleanFailure(fixture, "tooLarge");
  });

  it("reports a disk that fills up during installation", async () => {
    const fixture = await createVoicesFixture();
    fixture.files.beforeWrite = (uri) => {
      if (!uri.endsWith("clips/m.wav")) return;
      fixture.files.freeBytes = 0;
      throw new Error("ENOSPC");
    };

    await expectCleanFailure(fixture, "notEnoughSpace");
  });

  it("reports a lost connection", async () => {
    const fixture = await createVoicesFixture();
    fixture.files.downloadMode = "error";

    await expectCleanFailure(fixture, "downloadFailed");
  });

  it("gives up on a download that receives nothing for IDLE_TIMEOUT_MS", async () => {
    const fixture = await createVoicesFixture();
    fixture.files.downloadMode = "stalled";
    jest.useFakeTimers();

    const assertion = expectCleanFailure(fixture, "downloadFailed");
    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);
    await assertion;
  });

  it("stops a response that exceeds the listed size", async () => {
    const fixture = await createVoicesFixture();
    fixture.feedVoice.sizeBytes = 10;

    await expectCleanFailure(fixture, "downloadFailed");
  });

  it("rejects a truncated file", async () => {
    const fixture = await createVoicesFixture();
    const { remoteBytesByUrl } = fixture.files;
    remoteBytesByUrl.set(CLARA_URL, remoteBytesByUrl.get(CLARA_URL).subarray(0, -100));

    await expectCleanFailure(fixture, "damaged");
  });

  it("rejects a file with one changed byte", async () => {
    const fixture = await createVoicesFixture();
    const bytes = fixture.files.remoteBytesByUrl.get(CLARA_URL);
    bytes[Buffer.from(bytes).indexOf("speaker data")] ^= 1;

    await expectCleanFailure(fixture, "damaged");
  });

  it.each([
    ["another voice's manifest", buildVoiceEntries({ id: "finn" })],
    ["an out-of-range pitchScale", buildVoiceEntries({ pitchScale: 0 })],
    ["speaker data in another format", { ...buildVoiceEntries(), "voice.flitevox": "text" }],
    ["no manifest", { "voice.flitevox": "text" }],
  ])("rejects a file with %s", async (_name, entries) => {
    const fixture = await createVoicesFixture({ fileBytes: await buildVoiceFile(entries) });

    await expectCleanFailure(fixture, "damaged");
  });

  it("asks for an app update when the format is newer", async () => {
    const fixture = await createVoicesFixture({ manifestFields: { formatVersion: 2 } });

    await expectCleanFailure(fixture, "newerFormat");
  });

  it.each([
    ["mid-download", 0.4],
    ["after the last byte", 1],
  ])("leaves nothing after an abort %s", async (_name, abortFraction) => {
    const { service, feedVoice, listStoredUris } = await createVoicesFixture();
    const controller = new AbortController();
    const onProgress = (fraction) => fraction >= abortFraction && controller.abort();

    await service.downloadVoice(feedVoice, { onProgress, signal: controller.signal });

    expect(listStoredUris()).toEqual([]);
  });
});

describe("listPremiumVoices", () => {
  it("keeps the feed's last list when the feed is unreachable", async () => {
    const { service, feedVoice, feedClient } = await createVoicesFixture();
    await service.refreshPremiumVoices();
    feedClient.setMode("serverError");

    await expect(service.refreshPremiumVoices()).rejects.toThrow("500");

    expect(await service.listPremiumVoices()).toEqual([{ ...feedVoice, state: "available" }]);
  });

  it("keeps an installed voice that the feed no longer lists", async () => {
    const { service, feedVoice, feedClient } = await createVoicesFixture();
    await service.downloadVoice(feedVoice);
    feedClient.voices = [];

    await service.refreshPremiumVoices();

    expect(await service.listPremiumVoices()).toMatchObject([{ id: "clara", state: "installed" }]);
  });
});

describe("removal", () => {
  it("removes the files of a killed download and keeps installed voices", async () => {
    const { service, files, listStoredUris } = await createVoicesFixture();
    await installFakeVoice(files);
    const installedUris = listStoredUris();
    await files.writeBytes("file:///cache/voice-downloads/finn.zip", new Uint8Array(1));
    await files.writeBytes("file:///documents/voices/finn/clips/a.wav", new Uint8Array(1));

    await service.removeLeftoverFiles();

    expect(listStoredUris()).toEqual(installedUris);
  });

  it("removes the engine with the last voice", async () => {
    const { service, feedVoice, listStoredUris } = await createVoicesFixture();
    await service.downloadVoice(feedVoice);

    await service.removeVoice("clara");

    expect(listStoredUris()).toEqual([]);
  });
});

describe("listDeviceVoices", () => {
  it("separates Personal Voices from system voices, and omits network voices", async () => {
    const { service, personalVoice } = await createVoicesFixture();
    Object.assign(personalVoice, { status: "granted", voiceIds: ["en-gb-daniel"] });

    expect(await service.listDeviceVoices()).toMatchObject({
      systemVoices: [{ name: "Samantha" }],
      personalVoices: [{ name: "Daniel" }],
      personalVoiceStatus: "granted",
    });
  });
});
