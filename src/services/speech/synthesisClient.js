import { fromBase64 } from "@exodus/bytes/base64.js";

import { createSerialQueue } from "@/utils/createSerialQueue";
import { openBridge } from "@/webview/bridge";

import { withTimeout } from "./timeouts";

export const LOAD_WAIT_MS = 500;
export const SYNTHESIS_TIMEOUT_MS = 4000;
const LOAD_TIMEOUT_MS = 30_000;

/**
 * Synthesizes speech for one voice in the hidden page, and reloads the page when it stalls or the
 * system terminates it.
 * @param {{ webViews: object, storage: object, manifest: object, onError: Function }} dependencies
 */
export function createSynthesisClient({ webViews, storage, manifest, onError }) {
  let pageLocation = null;
  let bridge = null;
  let loading = null;
  const enqueueRequest = createSerialQueue();
  let isClosed = false;

  function unloadPage() {
    bridge?.close();
    bridge = null;
    loading = null;
  }

  async function openPage() {
    let isLoaded = false;
    // A page that is terminated while loading is retried by the next utterance, which bounds the retries.
    const onTerminated = () => isLoaded && reloadPage();
    try {
      pageLocation ??= await storage.installEngine();
      if (isClosed) throw new Error(`The client of voice "${manifest.id}" is closed`);
      bridge = openBridge(webViews, { ...pageLocation, onTerminated });
      await bridge.request("loadVoice", { manifest }, { timeoutMs: LOAD_TIMEOUT_MS });
    } catch (error) {
      unloadPage();
      throw error;
    }
    isLoaded = true;
  }

  /** Resolves when the page is ready to synthesize. */
  function loadPage() {
    loading ??= openPage();
    return loading;
  }

  function warmUp() {
    loadPage().catch((error) => {
      if (!isClosed) onError(error);
    });
  }

  function reloadPage() {
    unloadPage();
    warmUp();
  }

  async function requestWav(text, signal) {
    await withTimeout(loadPage(), LOAD_WAIT_MS, "Loading the speech page");
    if (signal.aborted) return null;
    try {
      const options = { timeoutMs: SYNTHESIS_TIMEOUT_MS };
      return fromBase64(await bridge.request("synthesizeUtterance", { text }, options));
    } catch (error) {
      if (error.name === "TimeoutError") reloadPage();
      throw error;
    }
  }

  return {
    loadPage,
    warmUp,

    /**
     * Sends one request at a time, so that an aborted one never occupies the page.
     * @returns {Promise<Uint8Array | null>} A WAV file, or null if `signal` aborted first.
     */
    synthesizeWav(text, signal) {
      return enqueueRequest(() => (signal.aborted ? null : requestWav(text, signal)));
    },

    close() {
      isClosed = true;
      unloadPage();
    },
  };
}
