import { createFeedError } from "./feedClient";

function throwUnavailable(path) {
  throw createFeedError(path, new Error("EXPO_PUBLIC_FEED_URL has no usable value in this build"));
}

/** Creates the feedClient of a build without a feed address. Each call fails as if offline. */
export function createUnavailableFeedClient() {
  return {
    listLessons: async () => throwUnavailable("/lessons"),
    listVoices: async () => throwUnavailable("/voices"),
    getVoiceFileUrl: (voiceId) => throwUnavailable(`/voices/${voiceId}/file`),
  };
}
