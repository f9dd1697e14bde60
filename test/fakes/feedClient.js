import { format } from "date-fns";

import { createFeedError } from "@/services/feed/feedClient";

const LESSON_CONTENT = [
  {
    tier: 1,
    title: "The Cat",
    steps: [
      { kind: "read", text: "A cat sat." },
      { kind: "spell", text: "Spell the animal", answer: "cat" },
    ],
  },
  {
    tier: 2,
    title: "Why Bees Dance",
    steps: [
      { kind: "read", text: "A honeybee that finds flowers flies home and dances." },
      { kind: "spell", text: 'Spell "dance".', answer: "dance" },
      { kind: "spell", text: "How many legs has a bee?", answer: "6", acceptedAnswers: ["six"] },
      { kind: "spell", text: "What would you like to tell someone without words?" },
    ],
  },
  {
    tier: 3,
    title: "A Statue in the Harbor",
    steps: [
      { kind: "read", text: "The Statue of Liberty stands in the harbor of New York." },
      { kind: "spell", text: "In which city does the statue stand?", answer: "New York" },
    ],
  },
];

export const FAKE_FEED_VOICES = [
  { id: "clara", name: "Clara", locale: "en-US", description: "US woman", sizeBytes: 3_200_000 },
  { id: "ewan", name: "Ewan", locale: "en-GB", description: "Scottish man", sizeBytes: 3_400_000 },
];

const FAILURE_MESSAGES = {
  failure: "Network Error",
  serverError: "Request failed with status code 500",
};

/** Builds the fixed lessons of tiers 1-3 for a YYYY-MM-DD date, by default the local date. */
export function buildFeedLessons(date = format(new Date(), "yyyy-MM-dd")) {
  return LESSON_CONTENT.map(({ tier, title, steps }) => ({
    feedId: `${date}-t${tier}`,
    date,
    tier,
    title,
    steps: steps.map((step, index) => ({ order: index + 1, ...step })),
  }));
}

/**
 * Creates a fake feedClient. Assign `lessons` or `voices` to change its content. `setMode` takes
 * "ok", "failure", "serverError" or "slow"; a slow request stays pending until the next `setMode`
 * call decides its result, or its signal aborts.
 */
export function createFakeFeedClient({
  lessons = buildFeedLessons(),
  voices = FAKE_FEED_VOICES,
} = {}) {
  let mode = "ok";
  const pendingResolvers = [];

  async function simulateRequest(path, { since, signal }) {
    client.requests.push({ path, since });
    while (mode === "slow" && !signal?.aborted) {
      await new Promise((resolve) => {
        pendingResolvers.push(resolve);
        signal?.addEventListener("abort", resolve);
      });
    }
    if (signal?.aborted) throw createFeedError(path, new Error("canceled"));
    if (mode !== "ok") throw createFeedError(path, new Error(FAILURE_MESSAGES[mode]));
  }

  const client = {
    lessons,
    voices,
    requests: [],
    setMode(nextMode) {
      if (!["ok", "slow", ...Object.keys(FAILURE_MESSAGES)].includes(nextMode)) {
        throw new RangeError(`mode must be ok, slow, failure or serverError, received ${nextMode}`);
      }
      mode = nextMode;
      pendingResolvers.splice(0).forEach((resolve) => resolve());
    },
    async listLessons({ since, signal } = {}) {
      await simulateRequest("/lessons", { since, signal });
      return client.lessons.filter((lesson) => !since || lesson.date >= since);
    },
    async listVoices({ signal } = {}) {
      await simulateRequest("/voices", { signal });
      return client.voices;
    },
    getVoiceFileUrl: (voiceId) => `https://feed.test/voices/${encodeURIComponent(voiceId)}/file`,
  };
  return client;
}
