import { createServices } from "@/services";

import { createFakeAdapters } from "../fakes";

/** Creates the fake adapters of one device, and services on them for arranging and asserting. */
export function createTestDevice(adapterOverrides) {
  const adapters = createFakeAdapters(adapterOverrides);
  return { adapters, services: createServices(adapters) };
}

/** Stores a learner, by default Sam. `settings` and `draft` replace those defaults. */
export async function addLearner(services, { settings, draft, ...profile } = {}) {
  const { learners } = services;
  const learner = await learners.createLearner({
    name: "Sam",
    tier: 1,
    avatarColor: "indigo",
    ...profile,
  });
  if (settings) await learners.saveSettings(learner.id, settings);
  if (draft) await learners.saveDraft(learner.id, draft);
  return learner;
}

/** Makes every SQL statement that matches `pattern` fail with `message`. */
export function failStatements({ sqlite }, pattern, message = "disk I/O error") {
  sqlite.beforeStatement = (sql) => {
    if (pattern.test(sql)) throw new Error(message);
  };
}
