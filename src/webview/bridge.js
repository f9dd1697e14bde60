import { createChunkReceiver, postInChunks } from "./messageChunks";

const DEFAULT_TIMEOUT_MS = 30_000;

function createNamedError(name, message) {
  return Object.assign(new Error(message), { name });
}

/**
 * Mounts a hidden page that calls `serveRequests` (pageBridge.js) and returns its client.
 *
 * `request` may be called at once: requests wait until the page is ready, and `timeoutMs` includes
 * that wait. It rejects with the `name` and `message` of the handler's error, or with the name
 * "TimeoutError", "TerminatedError" (the system ended the page) or "AbortError" (`close`).
 * A terminated or closed bridge is unmounted and rejects every later request.
 *
 * @param {{ openPage: Function }} webViews
 * @param {{ pageUri: string, readAccessUri?: string, onTerminated?: () => void }} options
 * @returns {{
 *   request: (method: string, params?: object, options?: { timeoutMs?: number }) => Promise<any>,
 *   close: () => void,
 * }}
 */
export function openBridge(webViews, { pageUri, readAccessUri, onTerminated }) {
  const pendingRequests = new Map();
  let nextRequestId = 1;
  let isPageReady = false;
  let shutdownError = null;

  const page = webViews.openPage({
    pageUri,
    readAccessUri,
    onMessage: createChunkReceiver(handleMessage),
    onTerminated: handleTermination,
  });

  function postRequest({ message }) {
    postInChunks(message, (chunk) => page.postMessage(chunk));
  }

  function takeRequest(id) {
    const pendingRequest = pendingRequests.get(id);
    pendingRequests.delete(id);
    clearTimeout(pendingRequest?.timer);
    return pendingRequest;
  }

  function handleMessage({ isReady, id, result, error }) {
    if (isReady) {
      isPageReady = true;
      pendingRequests.forEach(postRequest);
      return;
    }
    // A response that arrives after its timeout has no pending request.
    const pendingRequest = takeRequest(id);
    if (error) pendingRequest?.reject(createNamedError(error.name, error.message));
    else pendingRequest?.resolve(result);
  }

  function shutDown(error) {
    if (shutdownError) return;
    shutdownError = error;
    for (const id of [...pendingRequests.keys()]) takeRequest(id).reject(error);
    page.close();
  }

  function handleTermination() {
    if (shutdownError) return;
    shutDown(createNamedError("TerminatedError", `WebView process of ${pageUri} terminated`));
    onTerminated?.();
  }

  function request(method, params, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
    if (shutdownError) return Promise.reject(shutdownError);
    return new Promise((resolve, reject) => {
      const id = nextRequestId++;
      const timer = setTimeout(() => {
        takeRequest(id);
        reject(createNamedError("TimeoutError", `${method} exceeded timeoutMs ${timeoutMs}`));
      }, timeoutMs);
      const pendingRequest = { message: { id, method, params }, resolve, reject, timer };
      pendingRequests.set(id, pendingRequest);
      if (isPageReady) postRequest(pendingRequest);
    });
  }

  function close() {
    shutDown(createNamedError("AbortError", `Bridge to ${pageUri} closed`));
  }

  return { request, close };
}
