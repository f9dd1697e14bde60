/**
 * jsdom supplies XMLHttpRequest, so axios uses the same adapter as on a phone.
 * @jest-environment ./test/xhrEnvironment.js
 */
import { once } from "node:events";
import { createServer } from "node:http";
import { gzipSync } from "node:zlib";

import { buildFeedLessons, FAKE_FEED_VOICES } from "../../../test/fakes/feedClient";
import { createFeedClient } from "./feedClient";

const FEED_UNAVAILABLE = { translationKey: "common.errors.feedUnavailable" };
const LESSONS = buildFeedLessons("2025-03-02");
const MAX_BODY_BYTES = 5 * 1024 * 1024;

let server;
let baseUrl;
let client;

beforeEach(async () => {
  server = createServer((request, response) => {
    response.setHeader("Access-Control-Allow-Origin", "*");
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  baseUrl = `http://127.0.0.1:${server.address().port}`;
  client = createFeedClient({ baseUrl, userAgent: null });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  server.closeAllConnections();
  server.close();
});

/** Answers every request, and returns the array that records the requests. */
function stubResponse(body, { status = 200, headers } = {}) {
  const requests = [];
  server.on("request", (request, response) => {
    requests.push(request);
    response.writeHead(status, headers);
    const isEncoded = typeof body === "string" || ArrayBuffer.isView(body);
    response.end(isEncoded ? body : JSON.stringify(body));
  });
  return requests;
}

test("listLessons sends a GET with since and returns the lessons", async () => {
  const requests = stubResponse(LESSONS);

  await expect(client.listLessons({ since: "2025-03-01" })).resolves.toEqual(LESSONS);
  expect(requests).toMatchObject([{ method: "GET", url: "/lessons?since=2025-03-01" }]);
});

test("listLessons sends no query when since is omitted", async () => {
  const requests = stubResponse([]);

  await client.listLessons();

  expect(requests[0].url).toBe("/lessons");
});

test("listVoices returns the voices", async () => {
  const requests = stubResponse(FAKE_FEED_VOICES);

  await expect(client.listVoices()).resolves.toEqual(FAKE_FEED_VOICES);
  expect(requests[0].url).toBe("/voices");
});

test("getVoiceFileUrl keeps the base path and encodes the id", () => {
  const prefixedClient = createFeedClient({ baseUrl: "https://feed.test/v1/" });

  expect(prefixedClient.getVoiceFileUrl("a/b")).toBe("https://feed.test/v1/voices/a%2Fb/file");
});

test("sends only fixed headers, and no credentials", async () => {
  const setRequestHeader = jest.spyOn(XMLHttpRequest.prototype, "setRequestHeader");
  setRequestHeader.mockImplementation(); // jsdom, like a browser, restricts User-Agent.
  const setWithCredentials = jest.spyOn(XMLHttpRequest.prototype, "withCredentials", "set");
  stubResponse([]);

  await createFeedClient({ baseUrl }).listLessons();

  expect(Object.fromEntries(setRequestHeader.mock.calls)).toEqual({
    Accept: "application/json",
    "User-Agent": "Letterlark",
  });
  expect(setWithCredentials).toHaveBeenCalledWith(false);
});

test("sets no User-Agent header when userAgent is null", async () => {
  const setRequestHeader = jest.spyOn(XMLHttpRequest.prototype, "setRequestHeader");
  stubResponse([]);

  await createFeedClient({ baseUrl, userAgent: null }).listLessons();

  expect(setRequestHeader.mock.calls).toEqual([["Accept", "application/json"]]);
});

test("accepts unknown fields from a newer server", async () => {
  const steps = [{ ...LESSONS[0].steps[0], hint: "purrs" }];
  stubResponse([{ ...LESSONS[0], topic: "animals", steps }]);

  await expect(client.listLessons()).resolves.toHaveLength(1);
});

test.each([204, 404, 500, 503])("rejects status %i", async (status) => {
  stubResponse(LESSONS, { status });

  await expect(client.listLessons()).rejects.toMatchObject(FEED_UNAVAILABLE);
});

test.each([
  ["a Wi-Fi sign-in page", "<!doctype html><title>Sign in</title>"],
  ["an empty body", ""],
  ["truncated JSON", JSON.stringify(LESSONS).slice(0, -5)],
  ["an object instead of an array", { lessons: LESSONS }],
  ["a lesson without steps", [{ ...LESSONS[0], steps: [] }]],
  ["a tier of 4", [{ ...LESSONS[0], tier: 4 }]],
  ["an impossible date", [{ ...LESSONS[0], date: "2025-02-30" }]],
])("rejects %s with status 200", async (_, body) => {
  stubResponse(body);

  await expect(client.listLessons()).rejects.toMatchObject(FEED_UNAVAILABLE);
});

test("rejects a voice id that is not a safe file name", async () => {
  stubResponse([{ ...FAKE_FEED_VOICES[0], id: "../clara" }]);

  await expect(client.listVoices()).rejects.toMatchObject(FEED_UNAVAILABLE);
});

test("accepts a body of exactly 5 MB", async () => {
  stubResponse("[]".padEnd(MAX_BODY_BYTES));

  await expect(client.listLessons()).resolves.toEqual([]);
});

test("aborts an unfinished body when it passes 5 MB", async () => {
  server.on("request", (request, response) => response.write("[".padEnd(2 * MAX_BODY_BYTES)));

  await expect(client.listLessons()).rejects.toMatchObject(FEED_UNAVAILABLE);
});

test("rejects a compressed body that inflates past 5 MB", async () => {
  stubResponse(gzipSync("[]".padEnd(MAX_BODY_BYTES + 1)), {
    headers: { "Content-Encoding": "gzip" },
  });

  await expect(client.listLessons()).rejects.toMatchObject(FEED_UNAVAILABLE);
});

test("rejects when the connection is reset", async () => {
  jest.spyOn(console, "error").mockImplementation(); // jsdom logs network errors.
  server.on("request", (request) => request.socket.destroy());

  await expect(client.listLessons()).rejects.toMatchObject(FEED_UNAVAILABLE);
});

test("times out after 15 s and not before", async () => {
  jest.useFakeTimers();
  const abortRequest = jest.spyOn(XMLHttpRequest.prototype, "abort");
  const result = client.listLessons();
  await once(server, "request");

  jest.advanceTimersByTime(14_999);
  expect(abortRequest).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);

  await expect(result).rejects.toMatchObject(FEED_UNAVAILABLE);
});

test("rejects when the caller's signal aborts", async () => {
  const controller = new AbortController();
  const result = client.listLessons({ signal: controller.signal });
  await once(server, "request");

  controller.abort();

  await expect(result).rejects.toMatchObject(FEED_UNAVAILABLE);
});
