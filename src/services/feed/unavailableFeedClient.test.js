import { createUnavailableFeedClient } from "./unavailableFeedClient";

describe("createUnavailableFeedClient", () => {
  it.each(["listLessons", "listVoices"])("rejects %s with the offline message", async (method) => {
    await expect(createUnavailableFeedClient()[method]()).rejects.toMatchObject({
      translationKey: "common.errors.feedUnavailable",
    });
  });
});
