import { createChunkReceiver, postInChunks } from "./messageChunks";

/**
 * Runs inside a hidden page: answers the requests of `openBridge` and reports the page as ready.
 * @param {Record<string, (params: object) => any>} handlers By method name; a handler may be async.
 *   Parameters and results travel as JSON, so binary data is passed as base64.
 * @param {Window} [pageWindow]
 */
export function serveRequests(handlers, pageWindow = window) {
  function postToApp(message) {
    postInChunks(message, (chunk) => pageWindow.ReactNativeWebView.postMessage(chunk));
  }

  async function handleRequest({ id, method, params }) {
    try {
      if (!Object.hasOwn(handlers, method)) throw new RangeError(`Unknown method ${method}`);
      postToApp({ id, result: await handlers[method](params) });
    } catch (error) {
      postToApp({ id, error: { name: error.name, message: error.message } });
    }
  }

  const receiveChunk = createChunkReceiver(handleRequest);
  // iOS dispatches on window and Android on document; a capturing listener receives both.
  pageWindow.addEventListener("message", (event) => receiveChunk(event.data), { capture: true });
  postToApp({ isReady: true });
}
