import { pressButton } from "../../../test/e2e/support/controls";
import { openLearner } from "../../../test/e2e/support/navigation";
import {
  buildVoiceFiles,
  downloadAndChooseVoice,
  getVoiceDirectory,
  openVoiceSettings,
} from "../../../test/e2e/support/voices";

const voiceDirectory = getVoiceDirectory("screenshots");
let voiceBuild;

async function connectVoiceFeed(connectFeed) {
  voiceBuild ??= buildVoiceFiles(voiceDirectory, ["clara", "finn", "marcus", "walter"]);
  await voiceBuild;
  return connectFeed({ voiceDirectory });
}

const scrollToHeading = (page, name) =>
  page.getByRole("heading", { name }).evaluate((heading) => {
    heading.style.scrollMarginTop = "40px";
    heading.scrollIntoView();
  });

export default {
  async downloads({ page, capture, connectFeed }) {
    await connectVoiceFeed(connectFeed);
    await page.route("**/feed/voices/finn/file", (route) => route.fulfill({ status: 500 }));
    await openLearner(page, "Sam");
    await openVoiceSettings(page);
    await downloadAndChooseVoice(page, "Clara");
    await scrollToHeading(page, "Sam’s voice");
    await capture("voice-settings");

    // A request that gets no answer keeps its download in progress.
    await page.route("**/feed/voices/marcus/file", () => {});
    await pressButton(page, "Download Finn");
    await pressButton(page, "Download Marcus");
    await scrollToHeading(page, "Premium voices");
    await capture("voice-downloads");
    await pressButton(page, "Remove Clara");
    await page.getByText("Remove Clara?").waitFor();
    await capture("voice-remove");
    await pressButton(page, "Remove");
    await page.getByText("Clara isn’t downloaded").waitFor();
    await scrollToHeading(page, "Sam’s voice");
    await capture("voice-missing");
  },

  async offline({ page, capture }) {
    await openLearner(page, "Noor");
    await page.evaluate(() => {
      window.preview.faults.personalVoiceStatus = "undetermined";
      window.preview.adapters.speech.listVoices = async () =>
        ["Aaron", "Allison", "Ava", "Evan", "Joelle", "Nathan", "Samantha", "Tom"].map((name) => ({
          id: name.toLowerCase(),
          name,
          locale: "en-US",
        }));
    });
    await openVoiceSettings(page);
    await page.getByText("Downloaded voices still work").waitFor();
    await capture("voice-offline-high-contrast");
    await scrollToHeading(page, "Personal Voice");
    await capture("voice-device-high-contrast");
    await pressButton(page, "Show all 9 voices");
    await capture("voice-all-high-contrast");
  },

  async pronunciations({ page, capture }) {
    await openLearner(page, "Sam");
    await openVoiceSettings(page);
    await pressButton(page, "Edit pronunciations");
    await pressButton(page, "Add a word");
    await page.getByLabel("Word or name").fill("Llanfairpwllgwyngyllgogerychwyrndrobwll");
    await pressButton(page, "Save");
    await page.getByText("Type how to say it.").waitFor();
    await capture("pronunciation-editor");
    await page.getByLabel("Say it as").fill("clan vire pull gwin gill go ger ich wern drob ull");
    await pressButton(page, "Save");
    await page.getByLabel("Say it as").waitFor({ state: "hidden" });
    await capture("pronunciations");
  },

  async "pronunciations-empty"({ page, capture }) {
    await openLearner(page, "Jun");
    await openVoiceSettings(page);
    await pressButton(page, "Edit pronunciations");
    await page.getByText("Does a name sound wrong?").waitFor();
    await capture();
  },
};
