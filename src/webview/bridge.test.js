import { startBridgePage } from "../../test/fakes/bridgePage";
import { openBridge } from "./bridge";
import { MAX_CHUNK_LENGTH } from "./messageChunks";

const HANDLERS = {
  echoText: ({ text }) => text,
  neverRespond: () => new Promise(() => {}),
  throwTypeError: () => {
    throw new TypeError("bad input");
  },
};

function openTestBridge({ onTerminated } = {}) {
  const page = { chunks: [], close: jest.fn() };
  const webViews = {
    openPage(options) {
      const deliverChunk = startBridgePage(HANDLERS, options.onMessage);
      page.terminate = options.onTerminated;
      return {
        close: page.close,
        postMessage(chunk) {
          page.chunks.push(chunk);
          deliverChunk(chunk);
        },
      };
    },
  };
  return { page, bridge: openBridge(webViews, { pageUri: "file:///page.html", onTerminated }) };
}

test("holds a request until the page is ready", async () => {
  const { bridge, page } = openTestBridge();
  const response = bridge.request("echoText", { text: "first" });
  expect(page.chunks).toEqual([]);
  await expect(response).resolves.toBe("first");
});

test("matches concurrent responses to their requests", async () => {
  const { bridge } = openTestBridge();
  const responses = ["a", "b", "c"].map((text) => bridge.request("echoText", { text }));
  await expect(Promise.all(responses)).resolves.toEqual(["a", "b", "c"]);
});

test.each(["", "x"])("chunks a large message between code points (prefix %p)", async (prefix) => {
  const { bridge, page } = openTestBridge();
  const text = prefix + "🐦".repeat(MAX_CHUNK_LENGTH);
  await expect(bridge.request("echoText", { text })).resolves.toBe(text);
  expect(page.chunks).toHaveLength(3);
  expect(page.chunks.every((chunk) => chunk.isWellFormed())).toBe(true);
});

test("rejects with the name and message of the handler's error", async () => {
  const { bridge } = openTestBridge();
  await expect(bridge.request("throwTypeError")).rejects.toMatchObject({
    name: "TypeError",
    message: "bad input",
  });
});

test("rejects a method that the page does not serve", async () => {
  const { bridge } = openTestBridge();
  await expect(bridge.request("toString")).rejects.toThrow("Unknown method toString");
});

test("rejects a request after timeoutMs and still serves the next one", async () => {
  const { bridge } = openTestBridge();
  await expect(bridge.request("neverRespond", {}, { timeoutMs: 1 })).rejects.toMatchObject({
    name: "TimeoutError",
  });
  await expect(bridge.request("echoText", { text: "next" })).resolves.toBe("next");
});

test("rejects pending and later requests when the page terminates", async () => {
  const onTerminated = jest.fn();
  const { bridge, page } = openTestBridge({ onTerminated });
  const response = bridge.request("neverRespond");
  page.terminate();
  await expect(response).rejects.toMatchObject({ name: "TerminatedError" });
  await expect(bridge.request("echoText")).rejects.toMatchObject({ name: "TerminatedError" });
  expect(onTerminated).toHaveBeenCalledTimes(1);
});

test("close aborts pending requests and unmounts the page once", async () => {
  const { bridge, page } = openTestBridge();
  const response = bridge.request("neverRespond");
  bridge.close();
  bridge.close();
  await expect(response).rejects.toMatchObject({ name: "AbortError" });
  expect(page.close).toHaveBeenCalledTimes(1);
});
