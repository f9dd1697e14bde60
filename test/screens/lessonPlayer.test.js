import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import {
  advanceTime,
  getMessageText,
  listSpokenTexts,
  PHONE,
  pressControl,
  restartApp,
  spellText,
  startAsLearner,
  tapKeyNow,
  tapKeys,
} from "../support";
import {
  buildQuestion,
  buildReadStep,
  startInLesson,
  tapStepKeys,
  waitForAutoReset,
} from "../support/lessons";
import { selectWithSwitches } from "../support/switches";

const CAT_LESSON = [buildReadStep("A cat sat."), buildQuestion("cat")];

test("Read aloud speaks a read step without its asterisks", async () => {
  const { adapters } = await startInLesson([buildReadStep("A *cat* sat.")]);

  await tapKeys("read-aloud");

  expect(listSpokenTexts(adapters)).toEqual(["a cat sat."]);
});

test("a long read step has pages, and Next turns them", async () => {
  await startInLesson([buildReadStep("A cat sat on the mat. ".repeat(40))], { size: PHONE });

  await tapStepKeys("continue");

  expect(screen.getByText(/^Page 2 of/)).toBeOnTheScreen();
});

test("large system text divides a read step that otherwise fits", async () => {
  await startInLesson([buildReadStep("A cat sat on the mat. ".repeat(12))], { size: PHONE });
  expect(screen.queryByText(/^Page 1 of/)).toBeNull();

  act(() => Dimensions.set({ window: { ...PHONE, scale: 2, fontScale: 2 } }));

  expect(screen.getByText(/^Page 1 of/)).toBeOnTheScreen();
});

test("a double tap on Next moves one step, even with Tap Guard off", async () => {
  const steps = ["One.", "Two.", "Three."].map(buildReadStep);
  await startInLesson(steps, { settings: { tapGuardMs: 0 } });

  await tapKeyNow("next");
  await advanceTime(200);
  await tapKeyNow("next");

  expect(screen.getByText("Two.")).toBeOnTheScreen();
});

test("at high support Stop speaks, and is neither typed nor an error", async () => {
  const { adapters, getProgress } = await startInLesson([buildQuestion("cat")], {
    settings: { support: "high" },
  });

  await tapKeys("C", "quick-stop");

  expect(listSpokenTexts(adapters).at(-1)).toMatch(/^stop/i);
  expect(getMessageText()).toBe("C");
  expect((await getProgress()).errors).toBe(0);
});

test("Talk returns to the same half-typed answer", async () => {
  await startInLesson([buildQuestion("cat")], { settings: { support: "high" } });

  await tapKeys("C", "A", "talk");
  await spellText("no");
  expect(getMessageText()).toBe("NO");
  await tapKeys("return");

  expect(getMessageText()).toBe("CA");
});

test("the step and the half-typed answer survive a killed app", async () => {
  const app = await startInLesson(CAT_LESSON);
  await tapStepKeys("next");
  await spellText("ca");

  await restartApp(app, app.url);

  expect(screen.getByText(/Step 2 of 2/)).toBeOnTheScreen();
  expect(getMessageText()).toBe("CA");
});

test("Skip keeps the typed text for Back", async () => {
  await startInLesson([buildQuestion("cat"), buildQuestion("dog")]);

  await spellText("ca");
  await tapStepKeys("next", "back");

  expect(getMessageText()).toBe("CA");
});

test("an open question is unchecked, and its answer can go to the Scrapbook", async () => {
  const { services, learner, getProgress } = await startInLesson([buildQuestion("")], {
    settings: { support: "high" },
  });

  await spellText("hi");
  await tapStepKeys("done", "save", "next");

  expect(await services.scrapbook.listEntries(learner.id)).toMatchObject([{ text: "HI" }]);
  expect(await getProgress()).toMatchObject({ completed: true, errors: 0, support: "none" });
});

test("a lesson that used high support for one key is finished with help", async () => {
  const app = await startInLesson([buildQuestion("cat")], { settings: { support: "high" } });

  await spellText("c");
  await pressControl("None", "radio");
  await tapKeys("A", "T", "done");
  await waitForAutoReset();
  await restartApp(app, "/lessons");
  await pressControl("Custom", "radio");

  expect(screen.getByText("Finished with help")).toBeOnTheScreen();
});

test("going back from the summary adds no second result, and starting again does", async () => {
  const { services, learner } = await startInLesson([buildQuestion("cat")]);
  const countResults = async () => (await services.progress.getOverview(learner.id)).lessonCount;

  await tapStepKeys("next", "back", "next");
  expect(await countResults()).toBe(1);

  await tapStepKeys("repeat");
  await pressControl("Clear and start");
  await tapStepKeys("next");
  expect(await countResults()).toBe(2);
});

test("a failed save is shown, and the next key stores the whole answer", async () => {
  const { services, getProgress } = await startInLesson([buildQuestion("cat")]);

  await services.database.exec("PRAGMA query_only = ON");
  await spellText("c");
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  await services.database.exec("PRAGMA query_only = OFF");
  await spellText("a");

  expect((await getProgress()).answersByStep[0].text).toBe("CA");
});

test("a switch user finishes a lesson and returns to the Board", async () => {
  const app = await startInLesson([buildReadStep("An ad."), buildQuestion("ad")], {
    settings: { scanMode: "two_switches" },
  });

  await selectWithSwitches(app, "continue", "A", "D");
  await waitForAutoReset();
  await selectWithSwitches(app, "close");

  expect((await app.getProgress()).completed).toBe(true);
  expect(screen).toHavePathname("/board");
});

test("an unknown lesson says that it is not here", async () => {
  await startAsLearner({ url: "/lesson/missing" });

  expect(await screen.findByText("This isn’t here")).toBeOnTheScreen();
});
