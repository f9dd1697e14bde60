import { getButton, pressTab } from "../../../test/e2e/support/controls";
import { getCard, openCustomLesson, tapStepKey } from "../../../test/e2e/support/lessons";
import { openLearner, passGate } from "../../../test/e2e/support/navigation";
import { getKey, spellText, tapKey } from "../../../test/e2e/support/touch";

const LONG_TEXT =
  "The *solar system* has 8 planets, and WATER ON MARS was big news when a rover found signs of it. ";

export default {
  async list({ page, capture, connectFeed }) {
    const feed = await connectFeed();
    await openLearner(page, "Sam");
    await pressTab(page, "Lessons");
    await getButton(page, "Get today’s lessons").waitFor();
    await capture("lessons-empty");
    await getButton(page, "Refresh").click();
    await passGate(page, page.getByRole("button", { name: /^Preview / }).first());
    await page.getByText("Nothing is recorded.").waitFor();
    await capture("lesson-preview");
    await getButton(page, "Go back").click();
    await getCard(page, ".*Tier 2").first().click();
    await getKey(page, "read-aloud").waitFor();
    await capture("lesson-daily-read");
    await tapStepKey(page, "next");
    await getButton(page, "Go back").click();
    feed.disconnect();
    await getButton(page, "Refresh").click();
    await page.getByText("You’re offline.").waitFor();
    await capture("lessons-offline");
    await page.getByRole("radio", { name: "Custom" }).click();
    await getCard(page, "Inside a Volcano").waitFor();
    await capture("lessons-custom");
  },

  async player({ page, capture }) {
    await openLearner(page, "Sam");
    await openCustomLesson(page, "Inside a Volcano");
    await capture("lesson-read");
    await tapStepKey(page, "next");
    await spellText(page, "magx");
    await capture("lesson-spell");
    await tapStepKey(page, "next", 3);
    await capture("lesson-numbers");
    await tapStepKey(page, "next", 2);
    await spellText(page, "yes");
    await capture("lesson-open-question");
    await tapStepKey(page, "done");
    await capture("lesson-answered");
    await tapStepKey(page, "next");
    await capture("lesson-summary");
  },

  async "player-high-contrast"({ page, capture }) {
    await openLearner(page, "Noor");
    await openCustomLesson(page, "Our Trip");
    await capture("lesson-read-high-contrast");
    await tapStepKey(page, "next");
    await spellText(page, "ba");
    await capture("lesson-spell-high-contrast");
    if (await getKey(page, "support").isVisible()) await tapKey(page, "support");
    await capture("lesson-support");
    await page.getByRole("radio", { name: "High" }).click();
    await tapStepKey(page, "next", 3);
    await capture("lesson-summary-high-contrast");
  },

  async editor({ page, capture }) {
    await openLearner(page, "Jun");
    await pressTab(page, "Lessons");
    await page.getByRole("radio", { name: "Custom" }).click();
    await getButton(page, "Write a lesson").waitFor();
    await capture("lessons-custom-empty");
    await passGate(page, getButton(page, "Write a lesson"));
    await page.getByLabel("Title").fill("Space, from the Moon to the edge of the solar system");
    await page.getByLabel("Text to read, step 1").fill("NASA saw *orbit*");
    await capture("lesson-editor");
    await page.getByLabel("Text to read, step 1").fill(LONG_TEXT.repeat(5));
    await getButton(page, "Add a question").click();
    await page.getByLabel("Answer, step 2").fill("π");
    await getButton(page, "Save").click();
    await getButton(page, "Add a question").scrollIntoViewIfNeeded();
    await capture("lesson-editor-errors");
    await page.getByLabel("Question, step 2").fill("Which letter names a circle’s number?");
    await page.getByLabel("Answer, step 2").fill("pi");
    await getButton(page, "Save").click();
    await getCard(page, "Space").click();
    await page.getByText(/^Page 1/).waitFor();
    await capture("lesson-read-long");
  },

  async practice({ page, capture }) {
    await openLearner(page, "Sam");
    await pressTab(page, "Practice");
    await getCard(page, "My Family").waitFor();
    await capture("practice");
    await getCard(page, "My Family").click();
    await getKey(page, "replay").waitFor();
    await tapStepKey(page, "next");
    await spellText(page, "zx");
    await capture("practice-letter-hint");
    await spellText(page, "zx");
    await capture("practice-word-hint");
    await tapStepKey(page, "next", 4);
    await capture("practice-summary");
    await tapStepKey(page, "close");
    await passGate(page, getButton(page, "Edit Places I Like"));
    await page.getByLabel("Words", { exact: true }).waitFor();
    await capture("prompt-set-editor");
  },

  async progress({ page, capture }) {
    for (const [name, suffix] of [
      ["Sam", ""],
      ["Noor", "-high-contrast"],
      ["Jun", "-empty"],
    ]) {
      await openLearner(page, name);
      await passGate(page, getButton(page, "Settings"));
      await getButton(page, "Progress").click();
      await page.getByText(/^(Lessons finished|Nothing finished yet)$/).waitFor();
      await capture(`progress${suffix}`);
    }
    await getButton(page, "Go back").last().click();
    await getButton(page, "Lesson help").click();
    await capture("settings-lesson-help");
  },
};
