import { measureWav } from "../measureWav";
import { expect, getKey, openLearner, spellText, tapKey, test } from "./support";
import { downloadAndChooseVoice, openVoiceSettings, waitForAudio } from "./support/voices";

test.use({ feedVoiceId: "zoe" });

const listCacheFiles = (page) =>
  page.evaluate(() => window.preview.files.listNames("file:///cache"));

/** Presses Speak and returns what was heard, or null if the system voice spoke. */
async function speakMessage(page) {
  await page.evaluate(() => {
    window.preview.playedAudio.length = 0;
    window.preview.spokenTexts.length = 0;
  });
  await tapKey(page, "speak");
  await page.waitForFunction(
    () => window.preview.playedAudio.length + window.preview.spokenTexts.length > 0,
  );
  await expect(getKey(page, "speak")).toHaveAccessibleName("Speak");
  const spokenTexts = await page.evaluate(() => window.preview.spokenTexts);
  return spokenTexts.length > 0 ? null : measureWav(await waitForAudio(page, "/cache/speech/"));
}

// The system voice speaks until the engine has loaded.
async function waitForPremiumSpeech(page) {
  let wav;
  await expect
    .poll(async () => (wav = await speakMessage(page)), { timeout: 45_000 })
    .not.toBeNull();
  return wav;
}

test("acceptance check 10: a downloaded voice speaks any text offline", async ({
  page,
  feedServer,
}) => {
  await openLearner(page, "Sam");
  await openVoiceSettings(page);
  await downloadAndChooseVoice(page, "Zoe");

  feedServer.disconnect();
  await page.goto("/board");
  await getKey(page, "speak").waitFor();
  // The reload stands for a restart of the installed app, whose assets need no network.
  await page.waitForFunction(() => window.preview.webViews.size === 1);
  await page.context().setOffline(true);
  await spellText(page, "my friend is Tobias");
  const clip = measureWav(await waitForAudio(page, "/zoe/clips/s.wav"));
  const sentence = await waitForPremiumSpeech(page);

  expect(clip.rootMeanSquare).toBeGreaterThan(0.02);
  expect(sentence.rootMeanSquare).toBeGreaterThan(0.05);
  expect(sentence.durationMs).toBeGreaterThan(1000);
  await expect.poll(() => listCacheFiles(page)).toEqual([]);

  await test.step("and again after the system terminates the engine", async () => {
    await page.evaluate(() => [...window.preview.webViews][0].terminate());
    expect(await waitForPremiumSpeech(page)).toEqual(sentence);
  });
});

test("a 500 from the server ends in a message, and a second try works", async ({
  page,
  feedServer,
}) => {
  await page.route("**/feed/voices/zoe/file", (route) => route.fulfill({ status: 500 }), {
    times: 1,
  });
  await openLearner(page, "Sam");
  await openVoiceSettings(page);

  await page.getByRole("button", { name: "Download Zoe" }).click();

  await expect(page.getByText("The download didn’t finish.")).toBeVisible();
  expect(await listCacheFiles(page)).toEqual([]);
  await downloadAndChooseVoice(page, "Zoe");
  expect(feedServer.requests.at(-1).url()).toContain("/voices/zoe/file");
});
