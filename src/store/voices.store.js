import { createStore } from "zustand/vanilla";

/** The device's voices and their downloads, which continue after the Settings screen closes. */
export function createVoiceStore({ voices }) {
  const controllersById = new Map();

  return createStore((set, get) => {
    function setDownload(premiumId, download) {
      set({ downloadsById: { ...get().downloadsById, [premiumId]: download } });
    }

    async function loadLists(load) {
      try {
        set(await load());
      } catch (error) {
        set({ loadError: error });
      }
    }

    const loadPremiumVoices = () =>
      loadLists(async () => ({ premiumVoices: await voices.listPremiumVoices() }));

    const loadDeviceVoices = () =>
      loadLists(async () => ({ deviceVoices: await voices.listDeviceVoices() }));

    return {
      premiumVoices: undefined,
      deviceVoices: undefined,
      loadError: null,
      /** "idle", "loading" or "failed". */
      feedStatus: "idle",
      /** `{ percent }` while a download runs, and `{ error }` after it has failed. */
      downloadsById: {},

      /** Shows what the device has at once, and then what the feed lists. */
      async loadVoices() {
        set({ feedStatus: "loading", loadError: null });
        await Promise.all([loadPremiumVoices(), loadDeviceVoices()]);
        const [{ status }] = await Promise.allSettled([voices.refreshPremiumVoices()]);
        if (status === "fulfilled") await loadPremiumVoices();
        set({ feedStatus: status === "fulfilled" ? "idle" : "failed" });
      },

      async downloadVoice(voice) {
        if (controllersById.has(voice.id)) return;
        const controller = new AbortController();
        controllersById.set(voice.id, controller);
        setDownload(voice.id, { percent: 0 });

        function onProgress(fraction) {
          const percent = Math.floor(fraction * 100);
          // A native progress event can arrive after the download has ended.
          if (percent > get().downloadsById[voice.id]?.percent) setDownload(voice.id, { percent });
        }

        try {
          await voices.downloadVoice(voice, { onProgress, signal: controller.signal });
          await loadPremiumVoices();
          setDownload(voice.id, undefined);
        } catch (error) {
          setDownload(voice.id, { error });
        }
        controllersById.delete(voice.id);
      },

      cancelDownload: (premiumId) => controllersById.get(premiumId)?.abort(),

      async removeVoice(premiumId) {
        await voices.removeVoice(premiumId);
        await loadPremiumVoices();
      },

      async requestPersonalVoice() {
        await voices.requestPersonalVoicePermission();
        await loadDeviceVoices();
      },
    };
  });
}
