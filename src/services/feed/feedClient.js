import { create as createHttpClient } from "axios";

import { BYTES_PER_MEGABYTE } from "@/domain/bytes";
import { createAppError } from "@/utils/appError";

import { validateLessonList, validateVoiceList } from "./generated/validators";

/** @typedef {import("./generated/types").components["schemas"]["Lesson"]} FeedLesson */
/** @typedef {import("./generated/types").components["schemas"]["Voice"]} FeedVoice */

const TIMEOUT_MS = 15_000;
const MAX_BODY_BYTES = 5 * BYTES_PER_MEGABYTE;

/**
 * Creates the error with which every failed feed request rejects.
 * @param {string} path
 * @param {Error} cause
 */
export function createFeedError(path, cause) {
  const message = `GET ${path} failed: ${cause.message}`;
  return createAppError("common.errors.feedUnavailable", message, { cause });
}

function parseBody(text, validate) {
  const sizeBytes = new TextEncoder().encode(text).length;
  if (sizeBytes > MAX_BODY_BYTES) {
    throw new RangeError(`body must be at most ${MAX_BODY_BYTES} bytes, received ${sizeBytes}`);
  }
  const body = JSON.parse(text);
  if (!validate(body)) {
    const [{ instancePath, message }] = validate.errors;
    throw new TypeError(`body${instancePath} ${message}`);
  }
  return body;
}

/**
 * Creates the client of the public feed. It sends plain GET requests with no cookie or identifier.
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {string | null} [options.userAgent] Replaces the system's value, which can describe the
 *   device. Pass null in a browser, which forbids setting the header.
 */
export function createFeedClient({ baseUrl, userAgent = "Letterlark" }) {
  const httpClient = createHttpClient({
    baseURL: baseUrl,
    headers: { Accept: "application/json", "User-Agent": userAgent },
    responseType: "text",
    validateStatus: (status) => status === 200,
    withCredentials: false,
    withXSRFToken: false,
  });

  async function getJson(path, { params, signal, validate }) {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    // The `timeout` option of axios limits only idle time on iOS.
    const timer = setTimeout(abortRequest, TIMEOUT_MS);
    signal?.addEventListener("abort", abortRequest);
    if (signal?.aborted) abortRequest();

    try {
      const response = await httpClient.get(path, {
        params,
        signal: controller.signal,
        // The XMLHttpRequest adapter ignores `maxContentLength`.
        onDownloadProgress: ({ loaded }) => {
          if (loaded > MAX_BODY_BYTES) abortRequest();
        },
      });
      return parseBody(response.data, validate);
    } catch (error) {
      throw createFeedError(path, error);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener("abort", abortRequest);
    }
  }

  return {
    /**
     * @param {{ since?: string, signal?: AbortSignal }} [options] `since` is YYYY-MM-DD, inclusive.
     * @returns {Promise<FeedLesson[]>}
     */
    listLessons: ({ since, signal } = {}) =>
      getJson("/lessons", { params: { since }, signal, validate: validateLessonList }),

    /**
     * @param {{ signal?: AbortSignal }} [options]
     * @returns {Promise<FeedVoice[]>}
     */
    listVoices: ({ signal } = {}) => getJson("/voices", { signal, validate: validateVoiceList }),

    /** @param {string} voiceId */
    getVoiceFileUrl: (voiceId) =>
      httpClient.getUri({ url: `/voices/${encodeURIComponent(voiceId)}/file` }),
  };
}
