import { screen } from "@testing-library/react-native";

import {
  advanceTime,
  getMessageText,
  listSpokenTexts,
  PHONE,
  pressControl,
  spellText,
  tapKeyNow,
  tapKeys,
} from "../support";
import { buildQuestion, startInLesson, tapStepKeys, waitForAutoReset } from "../support/lessons";

const CAT_AND_DOG = [buildQuestion("cat"), buildQuestion("dog")];
const hasKey = (id) => screen.queryByTestId(`key-${id}`) !== null;

async function chooseLayout(name) {
  await tapKeys("layout");
  await pressControl(name, "radio");
  await advanceTime(350);
}

test("acceptance check 5: high support rejects x, and auto reset clears the correct answer", async () => {
  await startInLesson(CAT_AND_DOG, { settings: { support: "high" } });

  await spellText("cx");
  expect(getMessageText()).toBe("C");

  await spellText("at");
  expect(getMessageText()).toBe("CAT");
  expect(screen.getByText("Correct!")).toBeOnTheScreen();

  await waitForAutoReset();
  expect(getMessageText()).toBe("");
  expect(screen.getByText(/Step 2 of 2/)).toBeOnTheScreen();
});

test("low support keeps a wrong letter, struck through", async () => {
  const { getProgress } = await startInLesson(CAT_AND_DOG);

  await spellText("cx");

  const [correctPart, wrongPart] = screen.getByTestId("message-text").children;
  expect(correctPart.props.style.textDecorationLine).toBe("underline");
  expect(wrongPart.props.style.textDecorationLine).toBe("line-through");
  expect(await getProgress()).toMatchObject({ errors: 1, support: "low" });
});

test("without support only Done checks the answer", async () => {
  await startInLesson(CAT_AND_DOG, { settings: { support: "none" } });

  await spellText("ca");
  await tapStepKeys("done");
  expect(screen.getByText(/^Not yet/)).toBeOnTheScreen();

  await spellText("t");
  expect(screen.queryByText("Correct!")).toBeNull();

  await tapKeys("done");
  expect(screen.getByText("Correct!")).toBeOnTheScreen();
});

describe.each(["none", "low", "high"])("at support %s", (support) => {
  test("answers with spaces, punctuation and accents can be completed", async () => {
    const typedByAnswer = { "New York": "new york", "don't": "don't", 3.5: "3.5", café: "cafe" };
    const steps = Object.keys(typedByAnswer).map((answer) => buildQuestion(answer));
    await startInLesson(steps, { settings: { support } });

    for (const typedText of Object.values(typedByAnswer)) {
      await spellText(typedText);
      if (support === "none") await tapKeys("done");
      await waitForAutoReset();
    }

    expect(screen.getByText("4 of 4")).toBeOnTheScreen();
  });

  test("Done accepts an answer that a longer one begins with", async () => {
    await startInLesson([buildQuestion("Red", "Red Sea")], { settings: { support } });

    await spellText("red");
    expect(screen.queryByText("Correct!")).toBeNull();
    await tapKeys("done");

    expect(screen.getByText("Correct!")).toBeOnTheScreen();
  });
});

test("a correct answer is spoken, and a stray key then changes nothing", async () => {
  const { adapters, getProgress } = await startInLesson(CAT_AND_DOG);

  await spellText("catz");

  expect(listSpokenTexts(adapters)).toContain("cat");
  expect(getMessageText()).toBe("CAT");
  expect((await getProgress()).errors).toBe(0);
});

test("without auto reset a correct answer stays until Next", async () => {
  await startInLesson(CAT_AND_DOG, { settings: { autoReset: false } });

  await spellText("cat");
  await advanceTime(10_000);
  expect(getMessageText()).toBe("CAT");

  await tapStepKeys("done");
  expect(getMessageText()).toBe("");
});

test("a touch dropped by Tap Guard is not an error", async () => {
  const { getProgress } = await startInLesson(CAT_AND_DOG, { settings: { support: "high" } });

  await tapKeyNow("C");
  await advanceTime(100);
  await tapKeyNow("C");

  expect(getMessageText()).toBe("C");
  expect((await getProgress()).errors).toBe(0);
});

test("Undo does not count the restored letters again", async () => {
  const { getProgress } = await startInLesson(CAT_AND_DOG);

  await tapKeys("X", "clear", "clear");

  expect(getMessageText()).toBe("X");
  expect((await getProgress()).errors).toBe(1);
});

test("on a phone the support level changes from the footer", async () => {
  await startInLesson(CAT_AND_DOG, { size: PHONE });

  await tapKeys("support");
  await pressControl("High", "radio");
  await spellText("x");

  expect(getMessageText()).toBe("");
});

describe("auto swap", () => {
  test("shows numbers for a number, then the learner's own layout", async () => {
    await startInLesson([buildQuestion("6"), buildQuestion("cat")], {
      draft: { layoutId: "stencil" },
    });

    await spellText("6");
    await waitForAutoReset();

    expect(hasKey("page-1")).toBe(true);
  });

  test("lets the learner switch back and spell the number", async () => {
    await startInLesson([buildQuestion("6", "six")]);

    await chooseLayout("A–Z");
    await tapKeys("S", "backspace");
    await spellText("six");

    expect(screen.getByText("Correct!")).toBeOnTheScreen();
  });

  test("follows an answer that mixes letters and digits", async () => {
    await startInLesson([buildQuestion("H2O")]);

    await spellText("h2o");

    expect(screen.getByText("Correct!")).toBeOnTheScreen();
  });

  test("without support leaves a mixed answer to the layout menu", async () => {
    await startInLesson([buildQuestion("B12")], { settings: { support: "none" } });

    await spellText("b");
    expect(hasKey("1")).toBe(false);
    await chooseLayout("123");
    await tapKeys("1", "2", "done");

    expect(screen.getByText("Correct!")).toBeOnTheScreen();
  });

  test("does nothing when it is off", async () => {
    await startInLesson([buildQuestion("6")], { settings: { autoSwap: false } });

    expect(hasKey("6")).toBe(false);
  });

  test.each([
    ["high", true],
    ["low", false],
  ])("at support %s, turning the stencil page is %s", async (support, isTurned) => {
    await startInLesson([buildQuestion("at")], {
      settings: { support },
      draft: { layoutId: "stencil" },
    });

    await spellText("a");

    expect(hasKey("T")).toBe(isTurned);
  });
});
