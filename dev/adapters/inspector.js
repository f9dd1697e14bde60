const MAX_TEXT_ENTRY_COUNT = 500;
const MAX_LARGE_ENTRY_COUNT = 40;

function appendEntry(entries, entry, maxEntryCount) {
  entries.push(entry);
  if (entries.length > maxEntryCount) entries.shift();
}

/**
 * Creates the object that the preview exposes as `window.preview`: the most recent calls of the
 * stand-ins, and `faults` that a browser test or a developer can set at any time.
 */
export function createInspector() {
  const inspector = {
    /** @type {string[]} Texts given to the system voice. */
    spokenTexts: [],
    /** @type {{ text: string, voiceId?: string, rate?: number }[]} */
    utterances: [],
    /** @type {{ uri: string, bytes: Uint8Array, rate: number }[]} */
    playedAudio: [],
    /** @type {string[]} */
    printedHtml: [],
    pulseCount: 0,
    openSettingsCount: 0,
    isScreenKeptAwake: false,
    /** @type {Set<{ pageUri: string, terminate: () => void }>} The mounted hidden pages. */
    webViews: new Set(),

    faults: {
      isCameraDenied: false,
      isSpeechStalled: false,
      /** Replaces the browser's estimate when it is a number. */
      freeBytes: null,
      personalVoiceStatus: "unsupported",
    },

    recordUtterance(utterance) {
      appendEntry(inspector.utterances, utterance, MAX_TEXT_ENTRY_COUNT);
      appendEntry(inspector.spokenTexts, utterance.text, MAX_TEXT_ENTRY_COUNT);
    },
    recordAudio: (entry) => appendEntry(inspector.playedAudio, entry, MAX_LARGE_ENTRY_COUNT),
    recordPrint: (html) => appendEntry(inspector.printedHtml, html, MAX_LARGE_ENTRY_COUNT),
  };
  return inspector;
}
