import { serveRequests } from "@/webview/pageBridge";

/**
 * Runs the page side of the bridge in the test process.
 * @param {Record<string, Function>} handlers As for `serveRequests`.
 * @param {(chunk: string) => void} onMessage Receives what the page posts to the app.
 * @returns {(chunk: string) => void} Delivers a chunk to the page.
 */
export function startBridgePage(handlers, onMessage) {
  let messageListener;
  serveRequests(handlers, {
    ReactNativeWebView: { postMessage: (chunk) => Promise.resolve(chunk).then(onMessage) },
    addEventListener: (_eventName, listener) => {
      messageListener = listener;
    },
  });
  return (chunk) => messageListener({ data: chunk });
}
