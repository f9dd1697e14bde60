import { randomUUID } from "node:crypto";

export function createFakeFlags() {
  const valueByKey = new Map();
  return {
    valueByKey,
    getItem: async (key) => valueByKey.get(key) ?? null,
    async setItem(key, value) {
      valueByKey.set(key, value);
    },
    async removeItem(key) {
      valueByKey.delete(key);
    },
  };
}

export function createFakeSystem() {
  const system = {
    appVersion: "1.0.0",
    openSettingsCount: 0,
    isDataExcludedFromBackup: false,
    isScreenKeptAwake: false,
    isBackButtonBlocked: false,

    createId: () => randomUUID(),
    async openSettings() {
      system.openSettingsCount += 1;
    },
    async excludeDataFromBackup() {
      system.isDataExcludedFromBackup = true;
    },
    async keepScreenAwake() {
      system.isScreenKeptAwake = true;
    },
    blockBackButton() {
      system.isBackButtonBlocked = true;
      return () => {
        system.isBackButtonBlocked = false;
      };
    },
    async reloadIfActivityWasRecreated() {},
    async allowScreenSleep() {
      system.isScreenKeptAwake = false;
    },
  };
  return system;
}

export function createFakeHaptics() {
  const haptics = {
    pulseCount: 0,
    pulse() {
      haptics.pulseCount += 1;
    },
  };
  return haptics;
}

export function createFakeSharing(files) {
  /** @type {{ uri: string, mimeType: string, bytes: Uint8Array }[]} */
  const sharedFiles = [];
  return {
    sharedFiles,
    async shareFile(uri, { mimeType }) {
      sharedFiles.push({ uri, mimeType, bytes: await files.readBytes(uri) });
    },
  };
}

export function createFakePrinter() {
  /** @type {{ html: string, orientation?: string }[]} */
  const documents = [];
  return {
    documents,
    async printHtml(html, { orientation } = {}) {
      documents.push({ html, orientation });
    },
  };
}

export function createFakeTextRecognition() {
  const textRecognition = {
    /** The result to return, or an Error to reject with. */
    nextResult: { lines: [] },
    recognizedUris: [],

    async recognizeText(jpegUri) {
      textRecognition.recognizedUris.push(jpegUri);
      if (textRecognition.nextResult instanceof Error) throw textRecognition.nextResult;
      return textRecognition.nextResult;
    },
  };
  return textRecognition;
}

/** Serves as `network` and `keyboard`: `emit(event)` calls every subscriber. */
export function createFakeEventSource() {
  const listeners = new Set();
  return {
    listeners,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
  };
}
