import { getAssetUrl } from "./files";

export function createAudio(blobStore, inspector) {
  function createPlayer(source) {
    const uri = typeof source === "string" ? source : getAssetUrl(source);
    const element = new Audio();
    let bytesPromise = null;
    let activePlayback = null;

    async function loadSource() {
      const blob = await blobStore.readBlob(uri);
      element.src = URL.createObjectURL(blob);
      return new Uint8Array(await blob.arrayBuffer());
    }

    async function startPlayback(playback, rate) {
      bytesPromise ??= loadSource();
      const bytes = await bytesPromise;
      if (activePlayback !== playback) return;
      inspector.recordAudio({ uri, bytes, rate });
      element.currentTime = 0;
      element.playbackRate = rate;
      await element.play();
    }

    function stop() {
      element.pause();
      activePlayback?.resolve();
      activePlayback = null;
    }

    function play({ rate = 1 } = {}) {
      stop();
      return new Promise((resolve, reject) => {
        activePlayback = { resolve, reject };
        startPlayback(activePlayback, rate).catch(reject);
      });
    }

    function release() {
      stop();
      URL.revokeObjectURL(element.src);
      element.removeAttribute("src");
    }

    element.addEventListener("ended", stop);
    element.addEventListener("error", () => {
      activePlayback?.reject(new Error(`Cannot play ${uri}: ${element.error.message}`));
    });
    return { play, stop, release };
  }

  return { createPlayer, configureSession: async () => {} };
}
