import { screen } from "@testing-library/react-native";
import { StyleSheet, Text } from "react-native";

import { addLearner, fillField, pressControl, startAsAdult } from "../support";
import { addLesson, buildQuestion, buildReadStep } from "../support/lessons";

const STEPS = [buildReadStep("A *cat* sat."), buildQuestion("mat", "rug")];

function startEditing(arrangeMore) {
  return startAsAdult({
    url: ({ lessonId }) => `/edit-lesson?lessonId=${lessonId}`,
    async arrange(device) {
      const lessonId = await addLesson(device, STEPS);
      return { lessonId, more: await arrangeMore?.(device, lessonId) };
    },
  });
}

const listCustomLessons = (services, learner) =>
  services.lessons.listLessons(learner.id, { source: "custom", limit: 10 });

async function listAnswers({ services, learner }) {
  const [{ id }] = await listCustomLessons(services, learner);
  const { lesson } = await services.lessons.openLesson(learner.id, id);
  return lesson.steps.map((step) => step.answer);
}

test("acceptance check 6: only the marked word is underlined in the preview", async () => {
  await startAsAdult({ url: "/edit-lesson" });

  await fillField("Text to read, step 1", "NASA saw *orbit*");

  const underlinedTexts = screen
    .UNSAFE_getAllByType(Text)
    .filter(({ props }) => StyleSheet.flatten(props.style)?.textDecorationLine === "underline")
    .map(({ props }) => props.children);
  expect(screen.getByText("NASA saw orbit")).toBeOnTheScreen();
  expect(underlinedTexts).toEqual(["orbit"]);
});

test("each marked phrase is saved as a spell step after its text", async () => {
  const app = await startAsAdult({ url: "/edit-lesson" });

  await fillField("Title", "Space");
  await fillField("Text to read, step 1", "*Mars* is in the *solar system*.");
  await pressControl("Save");

  expect(await listAnswers(app)).toEqual([null, "Mars", "solar system"]);
});

test("an answer that no board can type is refused with the reason", async () => {
  const app = await startEditing();

  await fillField("Answer, step 2", "2π");
  await pressControl("Save");

  expect(screen.getByText("No board can type “π” in “2π”.")).toBeOnTheScreen();
  expect(await listAnswers(app)).toEqual([null, "cat", "mat"]);
});

test("steps can be reordered", async () => {
  const app = await startEditing();

  await pressControl("Move step 2 up");
  await pressControl("Save");

  expect(await listAnswers(app)).toEqual(["mat", null, "cat"]);
});

describe("a started lesson", () => {
  const startLesson = ({ services, learner }, lessonId) =>
    services.lessons.openLesson(learner.id, lessonId);

  test("keeps its progress when only the title changes", async () => {
    const { services, learner } = await startEditing(startLesson);

    await fillField("Title", "Pets");
    await pressControl("Save");

    const lessons = await listCustomLessons(services, learner);
    expect(lessons).toMatchObject([{ title: "Pets", stepIndex: 0 }]);
  });

  test("restarts, after a question, when its steps change", async () => {
    const { services, learner } = await startEditing(startLesson);

    await fillField("Answer, step 2", "hat");
    await pressControl("Save");
    await pressControl("Save and restart");

    expect(await listCustomLessons(services, learner)).toMatchObject([{ stepIndex: null }]);
  });
});

test("leaving with unsaved text asks first", async () => {
  await startAsAdult({ url: "/edit-lesson" });

  await fillField("Title", "Space");
  await pressControl("Cancel");

  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
});

test("a lesson is copied to another learner", async () => {
  const { services, arranged } = await startEditing((device) =>
    addLearner(device.services, { name: "Noor" }),
  );

  await pressControl("More actions");
  await pressControl("Copy to other learners");
  await pressControl("Noor", "checkbox");
  await pressControl(/^Copy/);

  expect(await listAnswers({ services, learner: arranged.more })).toEqual([null, "cat", "mat"]);
});

test("a lesson is deleted after a question", async () => {
  const { services, learner } = await startEditing();

  await pressControl("More actions");
  await pressControl("Delete");
  await pressControl("Delete");

  expect(await listCustomLessons(services, learner)).toEqual([]);
});
