import { act, fireEvent, screen } from "@testing-library/react-native";
import { getMockContext, renderRouter } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import { AppProvider, useServices, useStores } from "@/hooks/useApp";

import { createFakeAdapters } from "../fakes";
import { addLearner, createTestDevice } from "./device";

export const TABLET = { width: 1180, height: 820 };
export const PHONE = { width: 390, height: 844 };

// On a phone +native-intent opens every link at the picker. Tests leave it out to reach the guards.
function loadRoutes() {
  const context = getMockContext("./app");
  const fileNames = context.keys().filter((fileName) => !fileName.includes("+native-intent"));
  return Object.fromEntries(
    fileNames.map((fileName) => [fileName.slice("./".length, -".js".length), context(fileName)]),
  );
}

/** Advances the fake clock, and lets every pending promise and render finish. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Starts the whole app, with fake timers. Calling it again with the same `adapters` is a restart.
 * @returns {Promise<{ adapters: object, services: object, stores: object }>} The app's own.
 */
export async function startApp({ adapters = createFakeAdapters(), url = "/", size = TABLET } = {}) {
  const app = { adapters };

  function AppProbe() {
    Object.assign(app, { services: useServices(), stores: useStores() });
    return null;
  }

  const wrapper = ({ children }) => (
    <AppProvider adapters={adapters}>
      <AppProbe />
      {children}
    </AppProvider>
  );

  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });
  renderRouter(loadRoutes(), { initialUrl: url, wrapper });
  await screen.findByTestId("touch-surface");
  await advanceTime();
  return app;
}

/** Closes the running app, as the system would, and starts it again on the same device. */
export function restartApp({ adapters }, url = "/board") {
  screen.unmount();
  return startApp({ adapters, url });
}

/**
 * Starts the app with the learner Sam open.
 * @param {object} [options] `settings`, `draft` and profile fields go to `addLearner`.
 * @param {string | ((arranged: *) => string)} [options.url]
 * @param {(device: { adapters, services, learner }) => Promise<*>} [options.arrange] Stores more
 *   data before the start. Its result is returned as `arranged`.
 */
export async function startAsLearner(options = {}) {
  const { url = "/board", size, arrange, adapterOverrides, ...learnerOptions } = options;
  const { adapters, services } = createTestDevice(adapterOverrides);
  const learner = await addLearner(services, learnerOptions);
  await services.learners.saveActiveLearnerId(learner.id);
  const arranged = await arrange?.({ adapters, services, learner });
  const initialUrl = typeof url === "function" ? url(arranged) : url;
  return { ...(await startApp({ adapters, url: initialUrl, size })), learner, arranged };
}

/** Like `startAsLearner`, on the adult route `url`, with the gate passed. */
export async function startAsAdult(options) {
  const app = await startAsLearner(options);
  await passGate("Press and hold to unlock");
  return app;
}

/** Presses the control with this accessible `name`, and waits for what follows. */
export async function pressControl(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Types `total`, by default the correct one, into the open gate and submits it. */
export async function answerGateSum(total) {
  const [left, right] = screen.getByTestId("gate-sum").props.children.match(/\d+/g).map(Number);
  for (const digit of String(total ?? left + right)) {
    fireEvent.press(screen.getByTestId(`gate-digit-${digit}`));
  }
  await pressControl("Check answer");
}

/** Activates the gated button `name` as a screen reader does, and solves the sum. */
export async function passGate(name) {
  await pressControl(name);
  await answerGateSum();
}
