import { advanceTime, startAsLearner } from "./app";
import { tapKeyNow } from "./keys";

const PAST_AUTO_RESET_MS = 1100;

export const buildReadStep = (text) => ({ kind: "read", text });

export function buildQuestion(answer, ...otherAnswers) {
  return { kind: "spell", text: "What is it?", answer, otherAnswers: otherAnswers.join("\n") };
}

/** Stores a custom lesson with `steps` for `learner`, and returns its id. */
export async function addLesson({ services, learner }, steps, title = "Animals") {
  const [lessonId] = await services.customLessons.createLessons([learner.id], {
    title,
    tier: 1,
    steps,
  });
  return lessonId;
}

/** Starts the app in a lesson with `steps`. `options` go to `startAsLearner`. */
export async function startInLesson(steps, options) {
  const app = await startAsLearner({
    arrange: (device) => addLesson(device, steps),
    url: (lessonId) => `/lesson/${lessonId}`,
    ...options,
  });
  const getProgress = async () =>
    (await app.services.lessons.openLesson(app.learner.id, app.arranged)).progress;
  return { ...app, url: `/lesson/${app.arranged}`, getProgress };
}

export const waitForAutoReset = () => advanceTime(PAST_AUTO_RESET_MS);

/** Taps each key that leaves a step, far enough apart not to be a double tap. */
export async function tapStepKeys(...keys) {
  for (const key of keys) {
    await advanceTime(550);
    await tapKeyNow(key);
  }
  await advanceTime(550);
}
