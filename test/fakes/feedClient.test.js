import { validateLessonList, validateVoiceList } from "@/services/feed/generated/validators";

import { createFakeFeedClient } from "./feedClient";

const FEED_UNAVAILABLE = { translationKey: "common.errors.feedUnavailable" };

test("the fixed content satisfies the contract", async () => {
  const client = createFakeFeedClient();

  expect(validateLessonList(await client.listLessons())).toBe(true);
  expect(validateVoiceList(await client.listVoices())).toBe(true);
});

test.each(["failure", "serverError"])("rejects in mode %s", async (mode) => {
  const client = createFakeFeedClient();
  client.setMode(mode);

  await expect(client.listLessons()).rejects.toMatchObject(FEED_UNAVAILABLE);
});

test("the next mode decides the result of a slow request", async () => {
  const client = createFakeFeedClient();
  client.setMode("slow");
  const result = client.listLessons();

  client.setMode("failure");

  await expect(result).rejects.toMatchObject(FEED_UNAVAILABLE);
});
